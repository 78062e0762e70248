import fc from 'fast-check'

import { PROPERTY_OPTIONS } from '../../../test/propertyOptions'
import { listValidSquares } from '../../geo'
import { createVisit, MAX_NOTES_LENGTH, VISIT_TYPES } from '../visit'
import { formatVisitsCsv } from './formatVisitsCsv'
import { parseVisitsCsv } from './parseVisitsCsv'

const AT = '2027-01-06T14:05:00.000Z'
const SPECIAL_TEXTS = [
  ...'"\',;|\t\r\n =+-@\uFEFFé📻',
  '\r\n',
  '""',
  '=1+1',
  'SK12',
  'ref,date_utc'
]

const SQUARE_COUNTRIES = listValidSquares().flatMap(({ ref, countries }) =>
  countries.map(country => ({ ref, country }))
)

// Adding 0 turns -0, which storage does not keep either, into 0.
function createNumberArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true }).map(number => number + 0)
}

const notesArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...SPECIAL_TEXTS) }),
  fc.string({ unit: fc.constantFrom(...SPECIAL_TEXTS), maxLength: 40, size: 'max' }),
  fc.string({ unit: 'binary' }).filter(notes => !notes.includes('\uFFFD'))
)

const visitArbitrary = fc
  .tuple(
    fc.constantFrom(...SQUARE_COUNTRIES),
    fc.option(
      fc.record({ lat: createNumberArbitrary(-90, 90), lon: createNumberArbitrary(-180, 180) })
    ),
    fc.record({
      at: fc.integer({ min: Date.UTC(1969, 0, 1), max: Date.UTC(2027, 0, 6) }),
      type: fc.constantFrom(...VISIT_TYPES),
      source: fc.constantFrom('auto', 'manual'),
      accuracyM: fc.option(createNumberArbitrary(0, 5000)),
      notes: notesArbitrary
    })
  )
  .map(fieldGroups => createVisit(Object.assign({}, ...fieldGroups)))

function omitIds(visits) {
  return visits.map(({ id, ...fields }) => fields)
}

function expectRoundTrip(visits) {
  const fileText = Buffer.from(formatVisitsCsv(visits), 'utf8').toString('utf8')
  expect(omitIds(parseVisitsCsv(fileText).visits)).toEqual(omitIds(visits))
}

describe('export, then import', () => {
  it('restores every field of any log', () => {
    const logArbitrary = fc.array(visitArbitrary, { maxLength: 100, size: 'max' })

    fc.assert(fc.property(logArbitrary, expectRoundTrip), PROPERTY_OPTIONS)
  })

  it('restores each country of every valid square', () => {
    expectRoundTrip(SQUARE_COUNTRIES.map(fields => createVisit({ ...fields, at: AT })))
  })

  it('restores a visit that is in the future by the clock of the importing phone', () => {
    const text = formatVisitsCsv([createVisit({ ref: 'SY78', country: 'England', at: AT })])

    const { visits } = parseVisitsCsv(text, { nowMs: Date.UTC(2020, 0, 1) })

    expect(visits).toMatchObject([{ at: '2027-01-06T14:05:00.000Z' }])
  })

  it('restores notes that contain a row of an export', () => {
    const notes = `Copied:\nSK12,Staffordshire,${AT},visited,manual,,,,`

    expectRoundTrip([createVisit({ ref: 'SY78', country: 'England', at: AT, notes })])
  })

  it('restores two visits with the same square, time and type', () => {
    const fields = { ref: 'SY78', country: 'England', at: AT }

    expectRoundTrip([createVisit(fields), createVisit(fields)])
  })

  it('restores notes of the maximum length that need escaping', () => {
    const notes = '='.repeat(MAX_NOTES_LENGTH)

    expectRoundTrip([createVisit({ ref: 'SY78', country: 'England', at: AT, notes })])
  })
})
