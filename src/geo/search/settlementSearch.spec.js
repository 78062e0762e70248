import fc from 'fast-check'

import { PROPERTY_OPTIONS } from '../../../test/propertyOptions'
import { getSettlement, getSettlementTable } from './settlements'
import { searchSettlements } from './settlementSearch'

function findFirstName(query) {
  return searchSettlements(query)[0].name
}

describe('searchSettlements', () => {
  it.each([
    ['  CHEPSTOW ', 'Chepstow'],
    ['Llandrindôd Wells', 'Llandrindod Wells'],
    ['kings lynn', 'King’s Lynn'],
    ["bo'ness", 'Bo’ness'],
    ['stoke on trent', 'Stoke-on-Trent'],
    ['miltonkeynes', 'Milton Keynes'],
    ['heath & reach', 'Heath and Reach']
  ])('ignores the case, accents and punctuation of %p', (query, name) => {
    expect(findFirstName(query)).toBe(name)
  })

  it.each([
    ['Saint Albans', 'St Albans'],
    ['st.albans', 'St Albans'],
    ['st peter port', 'St Peter Port'],
    ['bury sai', 'Bury St Edmunds'],
    ['stratford on avon', 'Stratford-upon-Avon']
  ])('accepts the spelling %p', (query, name) => {
    expect(findFirstName(query)).toBe(name)
  })

  it('lists each settlement of a name, with its own region, before longer names', () => {
    const matches = searchSettlements('newport').map(({ name, region }) => `${name}, ${region}`)

    expect(matches).toEqual([
      'Newport, Newport',
      'Newport, Isle of Wight',
      'Newport, Shropshire',
      'Newport, Essex',
      'Newport, East Riding of Yorkshire',
      'Newport, Pembrokeshire',
      'Newport Pagnell, Buckinghamshire',
      'Newport-on-Tay, Fife'
    ])
  })

  it('completes a prefix with the most prominent settlement', () => {
    expect(findFirstName('bir')).toBe('Birmingham')
  })

  it('ranks a whole word of a city above the start of a village', () => {
    expect(findFirstName('hull')).toBe('Kingston upon Hull')
  })

  it('narrows a name by its region', () => {
    expect(searchSettlements('Newport, Shrop')).toMatchObject([{ ref: 'SJ71' }])
  })

  it('lists the settlements of a region', () => {
    expect(findFirstName('shetland')).toBe('Lerwick')
  })

  it('does not match inside a word', () => {
    expect(searchSettlements('zz')).toEqual([])
  })

  it.each(['', '...', '(*', 'constructor', 'Москва'])('finds nothing for %p', query => {
    expect(searchSettlements(query)).toEqual([])
  })

  it('lists at most 50 settlements', () => {
    expect(searchSettlements('s')).toHaveLength(50)
  })

  it('finds any settlement by its name', () => {
    const rowIndexes = fc.nat(getSettlementTable().names.length - 1)

    fc.assert(
      fc.property(rowIndexes.map(getSettlement), settlement => {
        expect(searchSettlements(settlement.name.toUpperCase())).toContainEqual(settlement)
      }),
      PROPERTY_OPTIONS
    )
  })
})
