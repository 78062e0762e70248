import fc from 'fast-check'

import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import { isReferencePrefix, listValidSquares, parseReference } from './parseReference'

const validRefs = fc.constantFrom(...listValidSquares().map(square => square.ref))

describe('parseReference', () => {
  it('describes a valid square', () => {
    expect(parseReference('NN17')).toEqual({
      ref: 'NN17',
      system: 'OSGB',
      letters: 'NN',
      e: 1,
      n: 7,
      status: 'valid',
      region: 'Highland',
      country: 'Scotland',
      areas: ['Highland'],
      countries: ['Scotland'],
      isDisputed: false,
      irishGridRef: null
    })
  })

  it('lists the areas and countries of a border square, largest first', () => {
    expect(parseReference('ST59')).toMatchObject({
      areas: ['Gloucestershire', 'Monmouthshire'],
      countries: ['England', 'Wales']
    })
  })

  it.each([
    [' s k 1 2 ', 'SK12', 'OSGB'],
    ['sk\u00a012\n', 'SK12', 'OSGB'],
    ['OV00', 'OV00', 'OSGB'],
    ['j37', 'J37', 'IRISH'],
    ['wv65', 'WV65', 'CI']
  ])('reads %j as %s on the %s grid', (text, ref, system) => {
    expect(parseReference(text)).toMatchObject({ ref, system, status: 'valid' })
  })

  it.each([
    '',
    'SK1',
    'SK123',
    'ZZ9',
    'ZZ99',
    'I12',
    'SI12',
    'TX55',
    '12SK',
    'SK-12',
    '__proto__',
    null
  ])('rejects %j', text => {
    expect(parseReference(text)).toBeNull()
  })

  it.each([
    ['TA99', 'sea'],
    ['WV26', 'sea'],
    ['O13', 'roi'],
    ['SG19', 'roi'],
    ['TW67', 'outside'],
    ['WV99', 'outside']
  ])('gives %s the status of its centre, %s', (ref, status) => {
    expect(parseReference(ref)).toMatchObject({ status, region: null, areas: [] })
  })

  it('points an OSGB square over Northern Ireland to the Irish Grid', () => {
    expect(parseReference('NW42')).toMatchObject({ status: 'sea', irishGridRef: 'J36' })
  })

  it('does not count an Irish Grid square over Scotland as valid', () => {
    expect(parseReference('D45')).toMatchObject({ status: 'sea', irishGridRef: null })
  })

  it.each(['SY38', 'TV79'])('counts %s, which only one source has, as disputed', ref => {
    expect(parseReference(ref)).toMatchObject({ status: 'valid', isDisputed: true })
  })

  it('reads any valid reference in lower case with spaces', () => {
    const property = fc.property(validRefs, ref => {
      expect(parseReference(ref.toLowerCase().split('').join(' ')).ref).toBe(ref)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('never reads any text as a reference other than the one it spells', () => {
    const texts = fc.oneof(fc.string(), fc.stringMatching(/^[a-zA-Z]{1,3} ?\d{1,3}$/))
    const property = fc.property(texts, text => {
      const spelledRef = text.replaceAll(' ', '').toUpperCase()

      expect([undefined, spelledRef]).toContain(parseReference(text)?.ref)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('isReferencePrefix', () => {
  it('accepts every prefix of any valid reference', () => {
    const property = fc.property(validRefs, fc.nat(4), (ref, length) => {
      expect(isReferencePrefix(ref.slice(0, length).toLowerCase())).toBe(true)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  it.each(['I', 'ZZ', 'ZZ9', '1', 'SKA', 'S1K', 'SK123'])('rejects %j', text => {
    expect(isReferencePrefix(text)).toBe(false)
  })
})

describe('listValidSquares', () => {
  it.each([
    [3087, 'valid squares', square => square.status === 'valid'],
    [189, 'Irish Grid squares', square => square.system === 'IRISH'],
    [20, 'Channel Islands squares', square => square.system === 'CI'],
    [14, 'Isle of Man squares', square => square.country === 'Isle of Man'],
    [64, 'two-country squares', square => square.countries.length > 1],
    [17, 'disputed squares', square => square.isDisputed]
  ])('has %d %s', (expectedCount, _description, isCounted) => {
    expect(listValidSquares().filter(isCounted)).toHaveLength(expectedCount)
  })
})
