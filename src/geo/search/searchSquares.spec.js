import fc from 'fast-check'

import { PROPERTY_OPTIONS } from '../../../test/propertyOptions'
import { unprojectFromGrid } from '../grids'
import { formatGridReference, formatLocator } from '../readouts'
import { resolvePosition } from '../resolvePosition'
import { SQUARE_SIZE_M, getSquareOrigin } from '../squareRef'
import { listValidRefs } from '../squareTable'
import { classifyUnmatchedQuery, searchSquares } from './searchSquares'

const OFFSETS_M = fc.integer({ min: 1, max: SQUARE_SIZE_M - 1 })
const VALID_POSITIONS = fc
  .tuple(fc.constantFrom(...listValidRefs()).map(getSquareOrigin), OFFSETS_M, OFFSETS_M)
  .map(([{ system, easting, northing }, eastM, northM]) =>
    unprojectFromGrid(system, { easting: easting + eastM, northing: northing + northM })
  )
  .filter(position => resolvePosition(position).status === 'valid')

function searchRefs(query) {
  return searchSquares(query).map(match => match.ref)
}

describe('searchSquares with a reference', () => {
  it('ignores case and spaces', () => {
    expect(searchSquares(' s h 6 5 ')).toEqual([
      {
        ref: 'SH65',
        kind: 'reference',
        name: 'SH65',
        region: 'Gwynedd',
        country: 'Wales',
        status: 'valid',
        position: null
      }
    ])
  })

  it('matches a square that is not valid', () => {
    expect(searchSquares('TA99')).toMatchObject([{ ref: 'TA99', status: 'sea' }])
  })

  it('completes a prefix with valid squares only', () => {
    expect(searchRefs('sy7')).toEqual(['SY77', 'SY78', 'SY79'])
  })

  it.each([
    ['sy', 'reference'],
    ['j', 'settlement']
  ])('for %p, suggests a %s first', (query, expectedKind) => {
    expect(searchSquares(query)[0].kind).toBe(expectedKind)
  })

  it.each(['', '  ', 'ZZ9', 'ZZ99', 'ZZ 123 456'])('finds nothing for %p', query => {
    expect(searchSquares(query)).toEqual([])
  })
})

describe('searchSquares with a grid reference', () => {
  it.each([
    ['sp8908', 'SP80'],
    ['SP 890 089', 'SP80'],
    ['SP 8900, 0890', 'SP80'],
    ['NT0816416287', 'NT01'],
    ['SP 899999 099999', 'SP80'],
    ['SP 80000 00000', 'SP80'],
    ['J 338 740', 'J37'],
    ['WV 650 485', 'WV64'],
    ['TA 950 950', 'TA99']
  ])('puts %s in %s', (query, ref) => {
    expect(searchSquares(query)).toMatchObject([{ ref, kind: 'gridReference' }])
  })

  it('names the match in the standard form', () => {
    expect(searchSquares('sp890089')[0].name).toBe('SP 890 089')
  })

  it.each([
    ['ST 530 935', 'Wales'],
    ['ST 547 935', 'England']
  ])('puts %s, in a border square, in %s', (query, country) => {
    expect(searchSquares(query)).toMatchObject([{ ref: 'ST59', country }])
  })

  it('converts a British grid reference in Belfast to its Irish Grid square', () => {
    expect(searchRefs('NW 465 295')).toEqual(['J37'])
  })

  it.each(['SP 890', 'SP89008', 'SP 890 0', 'SP 890 089 12'])(
    'does not guess at the unequal halves of %p',
    query => {
      expect(searchSquares(query)).toEqual([])
    }
  )

  it('reads the grid reference of any position as its square', () => {
    fc.assert(
      fc.property(VALID_POSITIONS.map(resolvePosition), resolved => {
        expect(searchRefs(formatGridReference(resolved))).toEqual([resolved.ref])
      }),
      PROPERTY_OPTIONS
    )
  })
})

describe('searchSquares with coordinates', () => {
  it('gives the square and the position', () => {
    expect(searchSquares('52.4412, -1.6534')).toMatchObject([
      { ref: 'SP28', kind: 'coordinates', position: { lat: 52.4412, lon: -1.6534 } }
    ])
  })

  it('finds nothing where WAB has no squares', () => {
    expect(searchSquares('53.345, -6.265')).toEqual([])
  })

  it('reads the coordinates of any position as its square', () => {
    fc.assert(
      fc.property(VALID_POSITIONS, position => {
        const query = `${position.lat.toFixed(7)}, ${position.lon.toFixed(7)}`

        expect(searchRefs(query)).toEqual([resolvePosition(position).ref])
      }),
      PROPERTY_OPTIONS
    )
  })
})

describe('searchSquares with a locator', () => {
  it('lists each square that it overlaps, starting at its centre', () => {
    expect(searchRefs('io80uq')).toEqual(['SY78', 'SY88'])
  })

  it('lists a border square whose corner of the locator is in the Republic of Ireland', () => {
    expect(searchRefs('IO64dr')).toContain('H18')
  })

  it('narrows to one square with more characters', () => {
    expect(searchSquares('IO80UQ25')).toMatchObject([
      { ref: 'SY78', kind: 'locator', name: 'IO80uq25', position: null }
    ])
  })

  it.each(['IO80', 'IP4 1AA', 'JN18eu'])('finds nothing for %p', query => {
    expect(searchSquares(query)).toEqual([])
  })

  it('lists the square of any position among those of its locator', () => {
    fc.assert(
      fc.property(VALID_POSITIONS, position => {
        expect(searchRefs(formatLocator(position))).toContain(resolvePosition(position).ref)
      }),
      PROPERTY_OPTIONS
    )
  })
})

describe('searchSquares with other text', () => {
  it('gives the square, region and country of a town', () => {
    expect(searchSquares('chepstow')).toMatchObject([
      {
        ref: 'ST59',
        kind: 'settlement',
        name: 'Chepstow',
        region: 'Monmouthshire',
        country: 'Wales'
      }
    ])
  })

  it('never throws', () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[NSWJIO\d .,°-]*$/))

    fc.assert(
      fc.property(texts, text => {
        expect(() => searchSquares(text)).not.toThrow()
      }),
      PROPERTY_OPTIONS
    )
  })
})

describe('classifyUnmatchedQuery', () => {
  it.each([
    ['TA9', 'reference'],
    ['SP 890 0', 'gridReference'],
    ['IO80', 'locator'],
    ['52.4412,', 'coordinates'],
    ['53.345, -6.265', 'roi'],
    ['JN18eu', 'outside'],
    ['ZZ9', 'unknown']
  ])('classifies %p as %s', (query, category) => {
    expect(classifyUnmatchedQuery(query)).toBe(category)
  })

  it.each([
    'OV00',
    'SP 890 089',
    'NT0816416287',
    '52.4412, -1.6534',
    'N 52° 26.472 W 001° 39.204',
    'IO80uq25',
    'Saint Albans',
    'Weston-super-Mare'
  ])('never calls %p unknown while it is being typed', query => {
    const prefixes = Array.from(query, (_, index) => query.slice(0, index + 1))
    const unmatchedPrefixes = prefixes.filter(prefix => searchSquares(prefix).length === 0)

    expect(unmatchedPrefixes.map(classifyUnmatchedQuery)).not.toContain('unknown')
  })
})
