import { createVisit } from '../visit'
import { parseVisitsCsv } from './parseVisitsCsv'

const HEADER = 'Square,Date,Notes\n'
const VALID_ROW = 'SK12,2027-01-06,\n'
const INVALID_ROW = 'ZZ99,2027-01-06,\n'

function listErrorLines(text) {
  return parseVisitsCsv(text).errors.map(({ line }) => line)
}

describe('the layout of a file', () => {
  const TEXT = `${HEADER}SK12,2027-01-06 14:05,Windy\nJ37,2027-01-05 09:00,Wet\n`

  it.each([
    ['a byte order mark', `\uFEFF${TEXT}`],
    ['CRLF', TEXT.replace(/\n/g, '\r\n')],
    ['CR', TEXT.replace(/\n/g, '\r')],
    ['mixed line endings', TEXT.replace('Windy\n', 'Windy\r\n')],
    ['no final line ending', TEXT.trimEnd()],
    ['semicolons', TEXT.replace(/,/g, ';')],
    ['tabs', TEXT.replace(/,/g, '\t')],
    ['spaces after delimiters', TEXT.replace(/,/g, ', ')],
    ['a sep= line', `sep=|\n${TEXT.replace(/,/g, '|')}`],
    ['every cell quoted', TEXT.replace(/[^,\n]+/g, '"$&"')],
    ['blank rows', TEXT.replace(/\n/g, '\n\n, ,\n')],
    ['a title', `My log; squares, dates\n\n${TEXT}`],
    ['a title with an unclosed quote', `"My log\n${TEXT}`],
    ['a repeated header', TEXT.replace('J37', `\uFEFF${HEADER}J37`)],
    ['a repeated header in capitals', TEXT.replace('J37', `${HEADER.toUpperCase()}J37`)],
    [
      'a summit reference beside the square',
      'Ref,Square,Date,Notes\nG/SP-001,SK12,2027-01-06 14:05,Windy\n,J37,2027-01-05 09:00,Wet'
    ],
    [
      'local time beside UTC',
      'Square,Date,Time,UTC,Notes\nSK12,6/1/27,15:05,14:05,Windy\nJ37,5/1/27,10:00,09:00,Wet'
    ],
    ['other column names', TEXT.replace(HEADER, ' REF ,Date (UTC),comments\n')],
    [
      'reordered and extra columns',
      'Notes,Band,Date,Square\nWindy,2m,2027-01-06 14:05,SK12\nWet,2m,2027-01-05 09:00,J37'
    ],
    ['a time column', 'Square,Date,Time,Notes\nSK12,6 Jan 2027,1405,Windy\nJ37,5 Jan 2027,0900,Wet']
  ])('makes no difference when it has %s', (description, text) => {
    expect(parseVisitsCsv(text)).toMatchObject({
      visits: [
        { ref: 'SK12', at: '2027-01-06T14:05:00.000Z', notes: 'Windy' },
        { ref: 'J37', at: '2027-01-05T09:00:00.000Z', notes: 'Wet' }
      ],
      errors: []
    })
  })
})

describe('a rejected row', () => {
  it.each(['\n', '\r\n', '\r'])('has its physical line number when lines end in %j', newline => {
    const text = `Title\n\n${HEADER}SK12,2027-01-06,"one\ntwo"\n\n${INVALID_ROW}`

    expect(listErrorLines(text.replace(/\n/g, newline))).toEqual([7])
  })

  it('has its physical line number late in a long file', () => {
    const text = HEADER + 'SK12,2027-01-06,"one\ntwo\nthree"\n'.repeat(1000) + INVALID_ROW

    expect(listErrorLines(text)).toEqual([3002])
  })

  it('has its physical line number after a cell of 10,000 lines', () => {
    const text = `Square,Date,Extra\nSK12,2027-01-06,"${'x\n'.repeat(9999)}"\n${INVALID_ROW}`

    expect(listErrorLines(text)).toEqual([10_002])
  })

  it.each(['"unclosed', '"Windy" day'])('with the cell %s leaves later rows intact', cell => {
    const text = `${HEADER}SK12,2027-01-06,${cell}\nSK13,2027-01-06,\nSK14,2027-01-06,"a, b"\n`

    expect(parseVisitsCsv(text)).toMatchObject({
      visits: [{ ref: 'SK13' }, { ref: 'SK14', notes: 'a, b' }],
      errors: [{ line: 2, code: 'brokenQuotes' }]
    })
  })

  it('with a quote that never closes leaves a long file intact', () => {
    const text = `${HEADER}SK12,2027-01-06,"unclosed\n${VALID_ROW.repeat(2000)}`

    expect(parseVisitsCsv(text).visits).toHaveLength(2000)
  })

  it('is one whose unquoted delimiter would cut the notes short', () => {
    const { errors } = parseVisitsCsv(`${HEADER}SK12,2027-01-06,wet, windy`)

    expect(errors).toMatchObject([{ line: 2, code: 'tooManyCells' }])
  })

  it('is one that ditto marks join to the next, naming both lines', () => {
    const { errors } = parseVisitsCsv(`${HEADER}SK12,2027-01-06,"\nSK13,2027-01-06,"\n`)

    expect(errors).toMatchObject([{ line: 2, message: expect.stringContaining('lines 2 to 3') }])
  })

  it('is one dated after nowMs', () => {
    const { errors } = parseVisitsCsv(HEADER + VALID_ROW, { nowMs: Date.UTC(2027, 0, 5) })

    expect(errors).toMatchObject([{ line: 2, code: 'futureDate' }])
  })
})

describe('the last row of an export', () => {
  const TEXT =
    'ref,region,date_utc,type,source,lat,lon,accuracy_m,notes\r\n' +
    'SY78,Dorset,2027-01-12T09:12:30.250Z,activated,auto,50.67,-2.318,6,'

  it.each(['2027-01-1', '250Z,', '-2.3'])('is rejected when the file ends at %s', ending => {
    const text = TEXT.slice(0, TEXT.indexOf(ending) + ending.length)

    expect(parseVisitsCsv(text).errors).toMatchObject([{ line: 2, code: 'truncatedRow' }])
  })

  it('needs no line ending', () => {
    expect(parseVisitsCsv(TEXT).visits).toMatchObject([{ ref: 'SY78', accuracyM: 6 }])
  })
})

describe('a whole file', () => {
  it.each([
    ['is empty', '\uFEFF\r\n', 'emptyFile'],
    ['has no header', VALID_ROW, 'noHeader'],
    ['has no square column', `Grid,Date\n${VALID_ROW}`, 'noSquareColumn'],
    ['has no date column', `Square,When\n${VALID_ROW}`, 'noDateColumn'],
    ['has two date columns', `Square,Date,date\n${VALID_ROW}`, 'repeatedColumn'],
    ['has a second, different header', `${HEADER}${VALID_ROW}Square,Date,Type`, 'secondHeader'],
    ['is UTF-16', Buffer.from(`\uFEFF${HEADER}`, 'utf16le').toString('utf8'), 'notUtf8'],
    ['is a workbook', 'PK\x03\x04\x14\0\x06\0', 'notUtf8'],
    ['is over 25 MB', HEADER.padEnd(25_000_001), 'fileTooLarge'],
    ['has 100,001 rows', HEADER + VALID_ROW.repeat(100_001), 'tooManyRows'],
    [
      'has 100,001 rows after a stray quote',
      `${HEADER}6" ${VALID_ROW.repeat(100_001)}`,
      'tooManyRows'
    ],
    ['has a month-first date beside an invalid square', `${HEADER}ZZ99,1/13/26,`, 'monthFirstDate']
  ])('is refused when it %s', (description, text, code) => {
    expect(parseVisitsCsv(text)).toMatchObject({ isRefused: true, visits: [], errors: [{ code }] })
  })

  it('is refused for one month-first date, naming its line and value', () => {
    const result = parseVisitsCsv(`${HEADER}SK12,01/06/2026,\nSK13,01/13/2026 14:05,`)

    expect(result).toMatchObject({
      visits: [],
      errors: [
        { line: 3, message: expect.stringContaining('“01/13/2026 14:05” on line 3 is month first') }
      ]
    })
  })

  it('is accepted with 100,000 rows on more than 100,000 lines', () => {
    const text = `${HEADER}\n\nSK12,2027-01-06,"one\ntwo"\n${VALID_ROW.repeat(99_999)}`

    expect(parseVisitsCsv(text).visits).toHaveLength(100_000)
  })
})

describe('the summary', () => {
  const TEXT = `${HEADER}SK12,2 Jan 2026\nSK13,3 Jan 2026\nSK12,1 Jan 2026\nZZ99,1 Jan 2020`

  it('counts the squares of the new visits', () => {
    expect(parseVisitsCsv(TEXT).squareCount).toBe(2)
  })

  it('gives the time range of the new visits', () => {
    expect(parseVisitsCsv(TEXT).timeRange).toEqual({
      firstAt: '2026-01-01T00:00:00.000Z',
      lastAt: '2026-01-03T00:00:00.000Z'
    })
  })

  it('lists each assumption once', () => {
    const text = `${HEADER}SK12,06/01/2027 14:05\nSK13,06/01/2027 14:25`

    expect(parseVisitsCsv(text).assumptions).toEqual(['dayFirst', 'utc'])
  })

  it('names the columns that are not imported', () => {
    const text = 'Band,Square,Date,Comment,Notes,,'

    expect(parseVisitsCsv(text).ignoredColumnNames).toEqual(['Band', 'Comment'])
  })

  it('numbers a column that has values but no name', () => {
    const text = 'Square,Date,,\nSK12,2027-01-06,,Windy'

    expect(parseVisitsCsv(text).ignoredColumnNames).toEqual(['Column 4 (no name)'])
  })
})

describe('against a log with an activation of SK12 at 14:05:30', () => {
  const visitsByRef = {
    SK12: [createVisit({ ref: 'SK12', at: '2027-01-06T14:05:30Z', type: 'activated' })]
  }

  function parseRow(row) {
    return parseVisitsCsv(`Square,Date,Type\n${row}`, { visitsByRef })
  }

  it('a row with the same square, minute and type is a duplicate', () => {
    expect(parseRow('sk 12,06/01/2027 14:05,Activated')).toMatchObject({
      visits: [],
      duplicateCount: 1
    })
  })

  it.each([
    ['square', 'SK13,06/01/2027 14:05,Activated'],
    ['minute', 'SK12,06/01/2027 14:06,Activated'],
    ['type', 'SK12,06/01/2027 14:05,Visited']
  ])('a row with another %s is new', (fieldName, row) => {
    expect(parseRow(row).visits).toHaveLength(1)
  })
})
