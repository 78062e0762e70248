import { replayRoute } from './replay'

const HEADER = 'timestamp,latitude,longitude,accuracy_m'
const MERIDEN_ROWS = ['2027-03-01T09:00:00Z,52.437,-1.65,8', '2027-03-01T09:00:20Z,52.437,-1.65,8']

describe('replayRoute', () => {
  it('logs a visit at the time in the file', async () => {
    const visits = await replayRoute([HEADER, ...MERIDEN_ROWS].join('\n'))

    expect(visits).toMatchObject([{ ref: 'SP28', at: '2027-03-01T09:00:20.000Z', source: 'auto' }])
  })

  it('accepts a BOM, CRLF and blank lines', async () => {
    const visits = await replayRoute([`\ufeff${HEADER}`, '', ...MERIDEN_ROWS, ''].join('\r\n'))

    expect(visits).toMatchObject([{ ref: 'SP28' }])
  })

  it.each([
    ['timestamp,latitude', 'The header row lacks these columns: longitude, accuracy_m'],
    ['', 'The header row lacks these columns: timestamp'],
    [HEADER, 'The route has no fixes'],
    [`${HEADER}\n2027-03-01T09:00:00,52,-1,8`, 'Line 2: timestamp must be an ISO 8601 time'],
    [
      `${HEADER}\n\n2027-03-01T09:00:00Z,N52,-1,8`,
      'Line 3: latitude must be a number, received "N52"'
    ],
    [`${HEADER}\n2027-03-01T09:00:00Z,52,-1`, 'Line 2: accuracy_m must be a number, received ""']
  ])('rejects %j', async (csvText, expectedMessage) => {
    await expect(replayRoute(csvText)).rejects.toThrow(expectedMessage)
  })
})
