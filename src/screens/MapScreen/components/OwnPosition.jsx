import { projectToGrid } from '../../../geo'
import { selectLive } from '../../../store'
import { getLiveReading } from '../../../tracking'
import { PositionMarker, useMapPalette } from '../../../ui'
import { useCurrentTimeMs, useFocusedSelector } from '../../hooks'
import { MarkerLayer } from './CameraLayers'

const STALENESS_CHECK_INTERVAL_MS = 10000

/** The last accurate fix, greyed once it is stale. Nothing else on the map renders for a fix. */
export function OwnPosition({ liveCamera, view }) {
  const live = useFocusedSelector(selectLive)
  const nowMs = useCurrentTimeMs(STALENESS_CHECK_INTERVAL_MS)
  const { fix, square, isStale } = getLiveReading(live, nowMs)
  const palette = useMapPalette(isStale)
  if (!square?.system) return null

  return (
    <MarkerLayer liveCamera={liveCamera} {...projectToGrid('OSGB', fix)}>
      <PositionMarker view={view} fix={fix} hasHeading={!isStale} palette={palette} />
    </MarkerLayer>
  )
}
