import fc from 'fast-check'

import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { createVisit } from './visit'
import {
  applyVisitDraft,
  createVisitDraft,
  findInvalidDraftField,
  hasDraftChanges
} from './visitDraft'

const NOW_MS = Date.parse('2027-01-06T14:32:10Z')
const VISIT = createVisit({
  id: 'visit-1',
  ref: 'ST59',
  country: 'Wales',
  at: '2027-01-06T13:41:27.500Z',
  source: 'auto',
  lat: 51.638,
  lon: -2.683,
  accuracyM: 8
})
const DRAFT = { country: 'Wales', day: '2027-01-06', time: '13:41', type: 'visited', notes: '' }

describe('createVisitDraft', () => {
  it('holds the editable fields, with the day and time in UTC', () => {
    expect(createVisitDraft(VISIT)).toEqual(DRAFT)
  })

  it('defaults to the largest country of the square', () => {
    expect(createVisitDraft({ ...VISIT, country: null }).country).toBe('England')
  })
})

describe('hasDraftChanges', () => {
  it('is false for an untouched draft', () => {
    expect(hasDraftChanges(VISIT, DRAFT)).toBe(false)
  })

  it.each([
    { country: 'England' },
    { day: '2027-01-05' },
    { time: '13:40' },
    { type: 'activated' },
    { notes: '40 m' }
  ])('is true after the change %j', fields => {
    expect(hasDraftChanges(VISIT, { ...DRAFT, ...fields })).toBe(true)
  })
})

describe('applyVisitDraft', () => {
  it('changes the editable fields, and keeps the id, source and coordinates', () => {
    const draft = {
      country: 'England',
      day: '2026-12-25',
      time: '09:05',
      type: 'activated',
      notes: '40 m'
    }

    expect(applyVisitDraft(VISIT, draft)).toEqual({
      id: 'visit-1',
      ref: 'ST59',
      country: 'England',
      at: '2026-12-25T09:05:00.000Z',
      type: 'activated',
      source: 'auto',
      lat: 51.638,
      lon: -2.683,
      accuracyM: 8,
      notes: '40 m'
    })
  })

  it('keeps the seconds when only the day changes', () => {
    expect(applyVisitDraft(VISIT, { ...DRAFT, day: '2026-03-29' }).at).toBe(
      '2026-03-29T13:41:27.500Z'
    )
  })
})

describe('findInvalidDraftField', () => {
  it.each([
    ['the current minute', { time: '14:32' }],
    ['a later time on an earlier day', { day: '2027-01-05', time: '23:59' }],
    ['notes of 500 characters', { notes: 'x'.repeat(500) }]
  ])('accepts %s', (description, fields) => {
    expect(findInvalidDraftField(VISIT, { ...DRAFT, ...fields }, NOW_MS)).toBeNull()
  })

  it.each([
    ['the next minute', { time: '14:33' }, 'time'],
    ['the next day', { day: '2027-01-07', time: '00:00' }, 'day'],
    ['notes of 501 characters', { notes: 'x'.repeat(501) }, 'notes']
  ])('rejects %s', (description, fields, expectedField) => {
    expect(findInvalidDraftField(VISIT, { ...DRAFT, ...fields }, NOW_MS)).toBe(expectedField)
  })

  it('accepts an untouched time that is ahead of the clock', () => {
    const earlierMs = Date.parse('2027-01-01T00:00:00Z')

    expect(findInvalidDraftField(VISIT, { ...DRAFT, notes: '40 m' }, earlierMs)).toBeNull()
  })
})

describe('for any visit time', () => {
  const visitArbitrary = fc
    .integer({ min: Date.UTC(1969, 0), max: Date.UTC(2040, 0) })
    .map(at => createVisit({ ...VISIT, at }))
  const draftArbitrary = visitArbitrary.map(createVisitDraft)

  it('an untouched draft saves the same visit', () => {
    const property = fc.property(visitArbitrary, visit => {
      expect(applyVisitDraft(visit, createVisitDraft(visit))).toEqual(visit)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('a saved draft opens again unchanged', () => {
    const property = fc.property(visitArbitrary, draftArbitrary, (visit, draft) => {
      expect(createVisitDraft(applyVisitDraft(visit, draft))).toEqual(draft)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('no accepted draft moves a past visit into the future', () => {
    const property = fc.property(draftArbitrary, draft => {
      fc.pre(findInvalidDraftField(VISIT, draft, NOW_MS) === null)

      expect(Date.parse(applyVisitDraft(VISIT, draft).at)).toBeLessThanOrEqual(NOW_MS)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})
