import { createVisit } from './visit'

const REQUIRED_FIELDS = { ref: 'SP28', at: '2027-01-06T14:05:00.000Z' }

describe('createVisit', () => {
  it('fills in the defaults', () => {
    expect(createVisit(REQUIRED_FIELDS)).toEqual({
      id: expect.stringMatching(/^[\w-]{21}$/),
      ref: 'SP28',
      country: null,
      at: '2027-01-06T14:05:00.000Z',
      type: 'visited',
      source: 'manual',
      lat: null,
      lon: null,
      accuracyM: null,
      notes: ''
    })
  })

  it('gives each visit its own id', () => {
    expect(createVisit(REQUIRED_FIELDS).id).not.toBe(createVisit(REQUIRED_FIELDS).id)
  })

  it.each([1799244300000, '2027-01-06T14:05:00Z'])('normalises the time %p', at => {
    expect(createVisit({ ref: 'SP28', at }).at).toBe('2027-01-06T14:05:00.000Z')
  })

  it('accepts notes of 500 characters', () => {
    expect(createVisit({ ...REQUIRED_FIELDS, notes: 'x'.repeat(500) }).notes).toHaveLength(500)
  })

  it('rejects notes of 501 characters', () => {
    expect(() => createVisit({ ...REQUIRED_FIELDS, notes: 'x'.repeat(501) })).toThrow('visit.notes')
  })

  it.each([
    ['id', ''],
    ['ref', 'sp 28'],
    ['ref', 'ZZ99'],
    ['country', 7],
    ['at', undefined],
    ['at', '06/01/2027'],
    ['at', '2027-13-01T00:00:00.000Z'],
    ['type', 'Visited'],
    ['source', 'gps'],
    ['lat', 91],
    ['lon', NaN],
    ['accuracyM', -1]
  ])('rejects %s = %p', (name, value) => {
    expect(() => createVisit({ ...REQUIRED_FIELDS, [name]: value })).toThrow(
      `visit.${name} is invalid, received ${value}`
    )
  })
})
