import { G } from 'react-native-svg'

import { SQUARE_SIZE_M } from '../../geo'
import { formatSvgTransform, selectGridPaths } from '../../geo/map'
import { MapPath } from './MapPath'

// The 10 km lines fade in between these sides of a square.
const MIN_LINED_SQUARE_DP = 8
const FULLY_LINED_SQUARE_DP = 28
const GRID_LINE_OPACITY = 0.26

// Small squares need solid colour to be seen, and large ones have to show the map through it.
const MAX_OPAQUE_SQUARE_DP = 8
const MIN_SHADING_OPACITY = 0.3

/** `land` is a result of selectLandPaths. */
export function LandLayer({ land, palette }) {
  return (
    <G transform={land.transform}>
      <MapPath d={land.paths.outsideLand} fill={palette.outsideLand} />
      <MapPath d={land.paths.land} fill={palette.land} />
    </G>
  )
}

/** Goes under LandLayer, whose fill hides the inner half of the stroke and the edges of tiles. */
export function CoastLayer({ land, palette }) {
  return (
    <MapPath
      d={land.paths.outsideLand + land.paths.land}
      transform={land.transform}
      fill="none"
      stroke={palette.coast}
      strokeWidth={1.5 * land.unitsPerDp}
      strokeLinejoin="round"
    />
  )
}

export function BorderLayer({ view, land, palette }) {
  const width = (view.squareSizeDp < MIN_LINED_SQUARE_DP ? 0.75 : 1.25) * land.unitsPerDp
  return (
    <MapPath
      d={land.paths.borders}
      transform={land.transform}
      fill="none"
      stroke={palette.border}
      strokeWidth={width}
      strokeDasharray={[4 * width, 2 * width]}
      strokeLinejoin="round"
    />
  )
}

function getShadingOpacity({ squareSizeDp }) {
  return Math.max(Math.min(Math.sqrt(MAX_OPAQUE_SQUARE_DP / squareSizeDp), 1), MIN_SHADING_OPACITY)
}

/** `shading` is a result of buildShading. */
export function ShadingLayer({ view, shading, palette, opacity = getShadingOpacity(view) }) {
  return Object.entries(shading).flatMap(([kind, pathBySystem]) =>
    Object.entries(pathBySystem).map(([system, path]) => (
      <MapPath
        key={`${kind}-${system}`}
        testID={`${kind}-${system}`}
        d={path}
        transform={formatSvgTransform(view, system, SQUARE_SIZE_M)}
        fill={palette[kind]}
        fillOpacity={opacity}
      />
    ))
  )
}

export function GridLayer({ view, palette }) {
  const { paths, transform, unitsPerDp } = selectGridPaths(view)
  const hasSquareLines = view.squareSizeDp >= MIN_LINED_SQUARE_DP
  const fadeFraction = Math.min(view.squareSizeDp / FULLY_LINED_SQUARE_DP, 1)
  return (
    <G transform={transform} fill="none" stroke={palette.gridLine}>
      {hasSquareLines && (
        <MapPath
          d={paths.squareLines + paths.limits}
          strokeWidth={unitsPerDp}
          strokeOpacity={GRID_LINE_OPACITY * fadeFraction}
        />
      )}
      <MapPath
        d={paths.blockLines}
        strokeWidth={(hasSquareLines ? 1.5 : 0.75) * unitsPerDp}
        strokeOpacity={GRID_LINE_OPACITY}
      />
    </G>
  )
}
