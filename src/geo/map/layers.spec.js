import { createSquareView } from '../../../test/createSquareView'
import { selectGridPaths, selectLandPaths } from './layers'

function listDrawnLayers({ paths }) {
  return Object.keys(paths).filter(name => paths[name] !== '')
}

it.each([
  ['the North Sea', 'OM00', []],
  ['Rockall', 'MC01', ['land']],
  ['Chepstow', 'ST59', ['land', 'borders']],
  ['Coldstream', 'NT84', ['land', 'borders']],
  ['the Irish border', 'J01', ['land', 'outsideLand', 'borders']],
  ['Galway', 'M32', ['outsideLand']]
])('selects only the layers that are near %s', (_, ref, expectedLayers) => {
  expect(listDrawnLayers(selectLandPaths(createSquareView(ref)))).toEqual(expectedLayers)
})

it.each([100, 500, 2500])('keeps the Hebrides under 80 kB of path at %d m per dp', metresPerDp => {
  const { paths } = selectLandPaths(createSquareView('NF86', { metresPerDp }))

  expect(paths.land.length).toBeLessThan(80000)
})

it('maps table units to the view, with north up', () => {
  const { transform } = selectLandPaths(createSquareView('SV91'))

  expect(transform.match(/-?[\d.]+/g).map(Number)).toEqual([0.25, 0, 0, -0.25, -750, 300])
})

it('selects only the grid lines that cross the view', () => {
  const { paths } = selectGridPaths(createSquareView('SP28', { width: 320, height: 320 }))

  expect(paths.squareLines.match(/M/g)).toHaveLength(8)
})

it('selects no grid lines in the Republic of Ireland', () => {
  expect(selectGridPaths(createSquareView('M32')).paths.squareLines).toBe('')
})
