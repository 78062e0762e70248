import { memo } from 'react'
import Svg, { Rect } from 'react-native-svg'

import { selectLandPaths } from '../../geo/map'
import { EdgeFade } from './EdgeFade'
import { LabelLayer } from './LabelLayer'
import { BorderLayer, CoastLayer, GridLayer, LandLayer, ShadingLayer } from './MapLayers'
import { SquareOutline } from './SquareOutline'

/**
 * Everything in `view` that stays the same from one fix to the next. Any change inside an
 * Svg rasterises all of it again, so the position is a separate view.
 */
export const MapCanvas = memo(function MapCanvas({
  view,
  shading,
  highlightedRef,
  pinnedRef,
  palette
}) {
  const land = selectLandPaths(view)
  return (
    <Svg width={view.width} height={view.height} aria-hidden>
      <Rect width={view.width} height={view.height} fill={palette.sea} />
      <CoastLayer land={land} palette={palette} />
      <LandLayer land={land} palette={palette} />
      <EdgeFade view={view} palette={palette} />
      <ShadingLayer view={view} shading={shading} palette={palette} />
      <GridLayer view={view} palette={palette} />
      <BorderLayer view={view} land={land} palette={palette} />
      {highlightedRef && <SquareOutline view={view} squareRef={highlightedRef} palette={palette} />}
      <LabelLayer view={view} pinnedRef={pinnedRef} palette={palette} />
    </Svg>
  )
})
