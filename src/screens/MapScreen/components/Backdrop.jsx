import { memo } from 'react'
import Svg from 'react-native-svg'

import { createView, selectLandPaths } from '../../../geo/map'
import { LandLayer, ShadingLayer } from '../../../ui'
import { WorldFrame } from './CameraLayers'

const BACKDROP_AREA = {
  centre: { system: 'OSGB', easting: 250000, northing: 510000 },
  metresPerDp: 2000,
  width: 600,
  height: 740
}

/** All the land at low resolution. It shows wherever a gesture outruns the sharp canvas. */
export const Backdrop = memo(function Backdrop({ shading, palette }) {
  const view = createView(BACKDROP_AREA)
  return (
    <WorldFrame view={view}>
      <Svg width={view.width} height={view.height} aria-hidden>
        <LandLayer land={selectLandPaths(view)} palette={palette} />
        <ShadingLayer view={view} shading={shading} palette={palette} opacity={0.45} />
      </Svg>
    </WorldFrame>
  )
})
