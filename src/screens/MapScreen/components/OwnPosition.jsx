import { projectToGrid } from '../../../geo'
import { PositionMarker, useMapPalette } from '../../../ui'
import { useLiveReading } from '../../hooks'
import { MarkerLayer } from './CameraLayers'

/** The last accurate fix, greyed once it is stale. Nothing else on the map renders for a fix. */
export function OwnPosition({ liveCamera, view }) {
  const { fix, square, isStale } = useLiveReading()
  const palette = useMapPalette(isStale)
  if (!square?.system) return null

  return (
    <MarkerLayer liveCamera={liveCamera} {...projectToGrid('OSGB', fix)}>
      <PositionMarker view={view} fix={fix} hasHeading={!isStale} palette={palette} />
    </MarkerLayer>
  )
}
