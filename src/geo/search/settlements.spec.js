import { listValidSquares, parseReference } from '../parseReference'
import { resolvePosition } from '../resolvePosition'
import {
  findSquareSettlement,
  getMainSettlement,
  getSettlement,
  getSettlementTable
} from './settlements'

describe('the settlement table', () => {
  const settlements = getSettlementTable().names.map((_, index) => getSettlement(index))

  it('puts each settlement in the square and country of its position', () => {
    const misplacedSettlements = settlements.filter(settlement => {
      const { ref, country } = resolvePosition(settlement)
      return ref !== settlement.ref || country !== settlement.country
    })

    expect(misplacedSettlements).toEqual([])
  })

  it('gives each settlement one of the areas of its square', () => {
    const misplacedSettlements = settlements.filter(
      ({ ref, region }) => !parseReference(ref).areas.includes(region)
    )

    expect(misplacedSettlements).toEqual([])
  })
})

describe('getMainSettlement', () => {
  it.each([
    ['TQ38', 'London'],
    ['NT27', 'Edinburgh'],
    ['ST59', 'Chepstow'],
    ['J37', 'Belfast'],
    ['SC37', 'Douglas'],
    ['WV64', 'St Helier'],
    ['HU44', 'Lerwick'],
    ['SV91', 'Hugh Town']
  ])('labels %s with %s', (ref, name) => {
    expect(getMainSettlement(ref).name).toBe(name)
  })

  it('ranks a suburb that carries the population of its borough below a town', () => {
    expect(getMainSettlement('TQ18').name).toBe('Harrow')
  })

  it('gives coordinates on the grid of the square', () => {
    expect(getMainSettlement('J37')).toMatchObject({
      easting: expect.closeTo(334000, -3),
      northing: expect.closeTo(374000, -3)
    })
  })

  it('returns null for a square with no settlement', () => {
    expect(getMainSettlement('SH65')).toBeNull()
  })
})

describe('findSquareSettlement', () => {
  it('prefers the main settlement inside the square', () => {
    expect(findSquareSettlement('ST59')).toMatchObject({ name: 'Chepstow', isInside: true })
  })

  it('measures from the nearest settlement to the centre of an empty square', () => {
    // Portree is at NG 482 436, so the centre of NG45 is 3.2 km west and 11.4 km north of it.
    expect(findSquareSettlement('NG45')).toEqual({
      name: 'Portree',
      distanceM: expect.closeTo(11800, -3),
      bearingDeg: expect.closeTo(341, -1),
      isInside: false
    })
  })

  it('labels a sea square', () => {
    expect(findSquareSettlement('SZ06')).toMatchObject({ name: 'Swanage', isInside: false })
  })

  it('labels every valid square', () => {
    expect(listValidSquares().filter(({ ref }) => !findSquareSettlement(ref).name)).toEqual([])
  })

  it.each(['O13', 'TW44', 'NW42', 'ZZ99'])('returns null for %s, which is not in WAB', ref => {
    expect(findSquareSettlement(ref)).toBeNull()
  })
})
