import { SQUARE_SIZE_M, getSquareOrigin } from '../../geo'

const LARGE_SQUARE_SIDE_COUNT = 10

function getAxisRange(indexes, kind) {
  const minIndex = Math.min(...indexes)
  if (kind !== 'largeSquare') return { start: minIndex, count: Math.max(...indexes) - minIndex + 1 }

  const start = Math.floor(minIndex / LARGE_SQUARE_SIDE_COUNT) * LARGE_SQUARE_SIDE_COUNT
  return { start, count: LARGE_SQUARE_SIDE_COUNT }
}

/**
 * Arranges the squares of a group from listGroupProgress as they lie on the grid. Returns
 * `{ columnCount, rowCount, cells: [{ ref, state, column, row }] }`, with row 0 in the north.
 * A large square is always 10 by 10, and any other group is cropped to its squares.
 */
export function createGroupLayout({ kind, refsByState }) {
  const squares = Object.entries(refsByState).flatMap(([state, refs]) =>
    refs.map(ref => {
      const { easting, northing } = getSquareOrigin(ref)
      return { ref, state, east: easting / SQUARE_SIZE_M, north: northing / SQUARE_SIZE_M }
    })
  )
  const [columns, rows] = ['east', 'north'].map(axis =>
    getAxisRange(
      squares.map(square => square[axis]),
      kind
    )
  )
  return {
    columnCount: columns.count,
    rowCount: rows.count,
    cells: squares.map(({ ref, state, east, north }) => ({
      ref,
      state,
      column: east - columns.start,
      row: rows.start + rows.count - 1 - north
    }))
  }
}
