import { memo } from 'react'
import Svg, { Rect } from 'react-native-svg'

import { selectLandPaths } from '../../geo/map'
import { LabelLayer } from './LabelLayer'
import { BorderLayer, CoastLayer, GridLayer, LandLayer, ShadingLayer } from './MapLayers'

/**
 * Everything in `view` that stays the same from one fix or tap to the next. Any change inside an
 * Svg rasterises all of it again, so the position and the highlight are separate views.
 */
export const MapCanvas = memo(function MapCanvas({ view, shading, pinnedRef, palette }) {
  const land = selectLandPaths(view)
  return (
    <Svg width={view.width} height={view.height} aria-hidden>
      <Rect width={view.width} height={view.height} fill={palette.sea} />
      <CoastLayer land={land} palette={palette} />
      <LandLayer land={land} palette={palette} />
      <ShadingLayer view={view} shading={shading} palette={palette} />
      <GridLayer view={view} palette={palette} />
      <BorderLayer land={land} palette={palette} />
      <LabelLayer view={view} pinnedRef={pinnedRef} palette={palette} />
    </Svg>
  )
})
