import { createGroupLayout } from './groupLayout'

describe('createGroupLayout', () => {
  it('places a square in its 10 by 10 large square, with north at the top', () => {
    expect(createGroupLayout({ kind: 'largeSquare', refsByState: { visited: ['SY78'] } })).toEqual({
      columnCount: 10,
      rowCount: 10,
      cells: [{ ref: 'SY78', state: 'visited', column: 7, row: 1 }]
    })
  })

  it('places Rockall, whose easting is negative', () => {
    const { cells } = createGroupLayout({ kind: 'largeSquare', refsByState: { needed: ['MC01'] } })

    expect(cells).toMatchObject([{ column: 0, row: 8 }])
  })

  it('crops a region that spans large squares', () => {
    const refsByState = { needed: ['SY99'], activated: ['SU00'] }

    expect(createGroupLayout({ kind: 'region', refsByState })).toEqual({
      columnCount: 2,
      rowCount: 2,
      cells: [
        { ref: 'SY99', state: 'needed', column: 0, row: 1 },
        { ref: 'SU00', state: 'activated', column: 1, row: 0 }
      ]
    })
  })
})
