import { EDINBURGH, MERIDEN } from '../../test/positions'
import { parseReference } from '../geo'
import { createSummaryValues } from './summaryValues'

function createValuesForSp28(position) {
  return createSummaryValues({
    square: parseReference('SP28'),
    position,
    timeMs: Date.UTC(2027, 0, 6, 14, 32)
  })
}

describe('createSummaryValues', () => {
  it('describes the square', () => {
    expect(createValuesForSp28()).toMatchObject({
      ref: 'SP28',
      country: 'England',
      status: 'Valid',
      time: '14:32',
      phonetic: 'Sierra Papa Two Eight'
    })
  })

  it('describes a position inside the square', () => {
    expect(createValuesForSp28(MERIDEN)).toMatchObject({ grid: 'SP 238 821', locator: 'IO92ek' })
  })

  it('omits a position outside the square', () => {
    expect(createValuesForSp28(EDINBURGH)).toMatchObject({ grid: null, locator: null })
  })
})
