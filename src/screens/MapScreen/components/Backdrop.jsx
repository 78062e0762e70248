import { memo } from 'react'
import Svg from 'react-native-svg'

import { createView, selectLandPaths } from '../../../geo/map'
import { EdgeFade, LandLayer, ShadingLayer } from '../../../ui'
import { WorldFrame } from './CameraLayers'

const BACKDROP_AREA = {
  centre: { system: 'OSGB', easting: 250000, northing: 510000 },
  metresPerDp: 3000,
  width: 400,
  height: 500
}

/** All the land at low resolution. It shows wherever a gesture outruns the sharp canvas. */
export const Backdrop = memo(function Backdrop({ shading, palette }) {
  const view = createView(BACKDROP_AREA)
  return (
    <WorldFrame view={view}>
      <Svg width={view.width} height={view.height} aria-hidden>
        <LandLayer land={selectLandPaths(view)} palette={palette} />
        <EdgeFade view={view} palette={palette} />
        <ShadingLayer view={view} shading={shading} palette={palette} opacity={0.45} />
      </Svg>
    </WorldFrame>
  )
})
