import Papa from 'papaparse'

import { parseVisitsCsv } from './parseVisitsCsv'

function parseRow(cellByName, { delimiter } = {}) {
  const row = { ref: 'SK12', date: '2027-01-06T14:05:00Z', ...cellByName }
  return parseVisitsCsv(Papa.unparse([row], { delimiter }))
}

describe('an imported row', () => {
  it('needs only a square and a date', () => {
    expect(parseRow({}).visits).toEqual([
      {
        id: expect.any(String),
        ref: 'SK12',
        country: 'England',
        at: '2027-01-06T14:05:00.000Z',
        type: 'visited',
        source: 'manual',
        lat: null,
        lon: null,
        accuracyM: null,
        notes: ''
      }
    ])
  })

  it.each([
    [{ ref: ' sk 12 ' }, { ref: 'SK12' }],
    [{ type: 'Worked from' }, { type: 'worked_from' }],
    [{ type: 'ACTIVATED' }, { type: 'activated' }],
    [{ source: 'Auto' }, { source: 'auto' }],
    [
      { lat: '52,825', lon: '−1,77' },
      { lat: 52.825, lon: -1.77 }
    ],
    [{ lat: '51.5', lon: '-5.2E-05' }, { lon: -0.000052 }],
    [
      { lat: '52.8°', lon: '-1.7°', accuracy_m: '8 m' },
      { lat: 52.8, lon: -1.7, accuracyM: 8 }
    ],
    [
      { lat: 'n/a', lon: 'NaN', accuracy_m: '-' },
      { lat: null, lon: null, accuracyM: null }
    ],
    [{ accuracy_m: '0' }, { accuracyM: 0 }],
    [{ notes: '  spaced  ' }, { notes: '  spaced  ' }],
    [{ notes: '-10 dB' }, { notes: '-10 dB' }],
    [{ notes: "'tis windy" }, { notes: "'tis windy" }]
  ])('reads %j as %j', (cellByName, expectedFields) => {
    expect(parseRow(cellByName).visits).toMatchObject([expectedFields])
  })

  it('reads an accuracy of 4,125 as a decimal in a file with semicolons', () => {
    const { visits } = parseRow({ accuracy_m: '4,125' }, { delimiter: ';' })

    expect(visits).toMatchObject([{ accuracyM: 4.125 }])
  })

  it.each([
    [{ ref: '' }, 'The square is missing.'],
    [{ ref: 'ZZ99' }, '“ZZ99” is not a WAB reference.'],
    [{ ref: 'x'.repeat(99) }, `“${'x'.repeat(40)}…” is not`],
    [{ ref: 'TA99' }, 'TA99 is a sea square'],
    [{ ref: 'O13' }, 'O13 is in the Republic of Ireland'],
    [{ ref: 'TW93' }, 'TW93 is outside the WAB area'],
    [{ ref: 'NW42' }, 'NW42 is over Northern Ireland'],
    [{ date: '9999-12-31 23:00-05:00' }, 'is in the future'],
    [{ type: 'constructor' }, 'The type “constructor” is not'],
    [{ source: 'paper' }, 'The source “paper” is not'],
    [{ lat: '91', lon: '0' }, 'The latitude “91” is not'],
    [{ lat: '0x34', lon: '0' }, 'The latitude “0x34” is not'],
    [{ lat: '52', lon: '1.7W' }, 'The longitude “1.7W” is not'],
    [{ lat: '52' }, 'needs both a latitude and a longitude'],
    [{ accuracy_m: '-1' }, 'The accuracy “-1” is not'],
    [{ accuracy_m: '1e999' }, 'The accuracy “1e999” is not'],
    [{ accuracy_m: '4,125' }, 'could mark thousands or decimals'],
    [{ notes: 'x'.repeat(501) }, 'The notes have 501 characters, and the limit is 500.'],
    [{ notes: 'Caf\uFFFD' }, 'Save the file as CSV UTF-8.']
  ])('rejects %j, naming the cause', (cellByName, expectedText) => {
    expect(parseRow(cellByName)).toMatchObject({
      visits: [],
      errors: [{ line: 2, message: expect.stringContaining(expectedText) }]
    })
  })
})

describe('an imported row for a square in both Wales and England', () => {
  it.each([
    [{ region: 'Monmouthshire' }, 'Wales'],
    [{ region: 'GLOUCESTERSHIRE' }, 'England'],
    [{ country: 'wales' }, 'Wales'],
    [{ country: 'England' }, 'England'],
    [{ lat: '51.64', lon: '-2.70' }, 'Wales'],
    [{ lat: '51.66', lon: '-2.64' }, 'England']
  ])('takes its country from %j', (cellByName, country) => {
    expect(parseRow({ ref: 'ST59', ...cellByName })).toMatchObject({
      visits: [{ country }],
      assumptions: []
    })
  })

  it('reports an assumption when nothing names either country', () => {
    expect(parseRow({ ref: 'ST59', region: 'Highland' }).assumptions).toEqual(['largestCountry'])
  })
})
