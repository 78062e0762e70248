import { selectLive } from '../../store'
import { SECOND_MS } from '../../tools'
import { getLiveReading } from '../../tracking'
import { useCurrentTimeMs } from './useCurrentTimeMs'
import { useFocusedSelector } from './useFocusedSelector'

const STALENESS_CHECK_INTERVAL_MS = 10 * SECOND_MS

/** Returns getLiveReading's result, for a component that needs `isStale` but shows no fix age. */
export function useLiveReading() {
  const live = useFocusedSelector(selectLive)
  return getLiveReading(live, useCurrentTimeMs(STALENESS_CHECK_INTERVAL_MS))
}
