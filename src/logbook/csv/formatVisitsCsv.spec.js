import { createVisit } from '../visit'
import { formatVisitsCsv } from './formatVisitsCsv'

const HEADER = 'ref,region,date_utc,type,source,lat,lon,accuracy_m,notes\r\n'
const CELLS_BEFORE_NOTES = 'SY78,Dorset,2027-01-06T14:05:00.000Z,visited,manual,,,,'

function formatVisit(fields) {
  return formatVisitsCsv([createVisit({ ref: 'SY78', at: '2027-01-06T14:05:00Z', ...fields })])
}

describe('formatVisitsCsv', () => {
  it('writes only the header for no visits', () => {
    expect(formatVisitsCsv([])).toBe(HEADER)
  })

  it('writes the nine columns, leaving a negative longitude unescaped', () => {
    const text = formatVisit({
      type: 'activated',
      source: 'auto',
      lat: 50.67,
      lon: -2.318,
      accuracyM: 6,
      notes: '40 m'
    })

    expect(text).toBe(
      `${HEADER}SY78,Dorset,2027-01-06T14:05:00.000Z,activated,auto,50.67,-2.318,6,40 m\r\n`
    )
  })

  it.each([
    ['Wales', 'ST59,Monmouthshire,'],
    ['England', 'ST59,Gloucestershire,']
  ])('writes the region that a two-country square has in %s', (country, expectedText) => {
    expect(formatVisit({ ref: 'ST59', country })).toContain(expectedText)
  })

  it.each([
    ['wet, windy', '"wet, windy"'],
    ['6" whip', '"6"" whip"'],
    ['two\nlines', '"two\nlines"'],
    ['=1+1', `"'=1+1"`],
    ['=1\n+1', `"'=1\n+1"`],
    [' =1+1', `"' =1+1"`],
    ['+44', `"'+44"`],
    ['-10 dB', `"'-10 dB"`],
    ['@home', `"'@home"`],
    ["'=1+1", `"''=1+1"`],
    ["'tis windy", "'tis windy"],
    ['📻', '📻'],
    ['cut \uD83D', 'cut ?'],
    ['caf\uFFFD', 'caf?']
  ])('writes the notes %j as %j', (notes, expectedCell) => {
    expect(formatVisit({ notes })).toBe(`${HEADER}${CELLS_BEFORE_NOTES}${expectedCell}\r\n`)
  })
})
