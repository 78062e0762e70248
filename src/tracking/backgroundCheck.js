import {
  expireAccurateFix,
  refreshPermissions,
  selectIsForeground,
  selectLive,
  setWatchStopReported
} from '../store'
import { clearWatchStopReport } from './alerts'
import { getLiveReading } from './liveReading'

/** The periodic background task. It can repair a watch that is still active, but not start one. */
export async function checkBackgroundWatch({ store, services }, { alerts, watchController }) {
  await store.dispatch(refreshPermissions())

  const state = store.getState()
  const live = selectLive(state)
  const reading = getLiveReading(live, services.clock.getTimeMs())
  // The expiry timer does not run while the app is suspended.
  if (reading.isStale) store.dispatch(expireAccurateFix())
  if (!live.watching || selectIsForeground(state)) return

  if (watchController.isBackgroundWatchHealthy()) {
    store.dispatch(clearWatchStopReport())
    if (reading.status === 'nofix') watchController.restartWatch()
  } else if (!live.hasReportedWatchStop) {
    store.dispatch(setWatchStopReported(await alerts.notifyWatchStopped()))
  }
}
