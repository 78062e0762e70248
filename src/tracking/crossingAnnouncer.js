import { isNearBoundary } from '../geo'
import { i18n } from '../i18n'
import { selectLastAccurateFix, selectLive, selectPinnedRef, selectSettings } from '../store'
import { formatPhonetic, MINUTE_MS } from '../tools'
import { isRecent, resolveFix } from './fixes'
import { tryServiceCall } from './tryServiceCall'

// A return within RETURN_WINDOW_MS, or one that is too close to call, may be flapping along a grid
// line or border. It is deferred until it has lasted RETURN_DELAY_MS and is clear of the line, not
// dropped: the last square heard must be the right one.
const RETURN_WINDOW_MS = 5 * MINUTE_MS
const RETURN_DELAY_MS = MINUTE_MS

/** The unit of announcement: a square and country, or 'roi', 'outside' or 'atSea'. */
function getZone({ status, ref, country, isOffshore }) {
  if (status === 'sea' || isOffshore) return 'atSea'
  return status === 'valid' ? `${ref} ${country}` : status
}

/** "Speak every crossing". */
export function createCrossingAnnouncer({ store, services: { clock, speech } }) {
  const exitTimesMsByZone = new Map()
  let confirmedZone = null
  let lastAnnouncement = null
  let deferredAnnouncement = null

  function listPhrases({ square, isNew }) {
    const state = store.getState()
    const { confirmedRef, confirmedCountry } = selectLive(state)
    if (confirmedRef === null) return [i18n.t(`notifications.speech.${getZone(square)}`)]

    return [
      formatPhonetic(confirmedRef),
      confirmedCountry !== lastAnnouncement?.country && confirmedCountry,
      isNew && i18n.t('notifications.speech.newSquare'),
      confirmedRef === selectPinnedRef(state) && i18n.t('notifications.speech.pinnedSquare')
    ].filter(Boolean)
  }

  function speakCrossing(crossing) {
    const text = `${listPhrases(crossing).join('. ')}.`
    lastAnnouncement = {
      zone: confirmedZone,
      country: selectLive(store.getState()).confirmedCountry
    }
    tryServiceCall('speech.speakText', () => speech.speakText(text))
  }

  function isPossibleFlap(nowMs) {
    if (!exitTimesMsByZone.has(confirmedZone)) return false
    return (
      isRecent(exitTimesMsByZone.get(confirmedZone), nowMs, RETURN_WINDOW_MS) ||
      isNearBoundary(selectLastAccurateFix(store.getState()))
    )
  }

  function resetHistory() {
    exitTimesMsByZone.clear()
    confirmedZone = null
    lastAnnouncement = null
    deferredAnnouncement = null
  }

  return {
    handleCrossing(crossing) {
      if (!selectSettings(store.getState()).speakCrossings) return

      const nowMs = clock.getTimeMs()
      exitTimesMsByZone.set(confirmedZone, nowMs)
      confirmedZone = getZone(crossing.square)
      deferredAnnouncement = null
      if (confirmedZone === lastAnnouncement?.zone) return

      if (isPossibleFlap(nowMs)) deferredAnnouncement = { crossing, sinceMs: nowMs }
      else speakCrossing(crossing)
    },

    handleStateChange() {
      const state = store.getState()
      const { watching, lastAccurateFix } = selectLive(state)
      if (!watching || !selectSettings(state).speakCrossings || !lastAccurateFix) resetHistory()
      if (!deferredAnnouncement) return

      const { crossing, sinceMs } = deferredAnnouncement
      if (getZone(resolveFix(lastAccurateFix)) !== confirmedZone) return
      if (isRecent(sinceMs, lastAccurateFix.receivedAtMs, RETURN_DELAY_MS)) return
      if (isNearBoundary(lastAccurateFix)) return

      speakCrossing(crossing)
      deferredAnnouncement = null
    }
  }
}
