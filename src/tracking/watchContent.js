import { i18n } from '../i18n'
import { selectIsLocationDisabled, selectLive } from '../store'
import { getLiveReading } from './liveReading'
import { formatAreaLabel, formatStatusLabel } from './squareLabels'

function formatSquareTitle(square) {
  const { ref, status, isOffshore } = square
  const isOnLand = status === 'valid' && !isOffshore
  const detail = isOnLand ? formatAreaLabel(square) : formatStatusLabel(square)
  return ref === null ? detail : i18n.t('notifications.watch.title', { ref, detail })
}

function formatTitle({ square, isStale }, isLocationDisabled) {
  if (isLocationDisabled) return i18n.t('notifications.watch.locationOff')
  return square && !isStale ? formatSquareTitle(square) : i18n.t('notifications.watch.waiting')
}

function formatBody({ square, isStale }) {
  return isStale && square.ref
    ? i18n.t('notifications.watch.lastSquare', { ref: square.ref })
    : i18n.t('notifications.watch.body')
}

/** Returns the text of the foreground service's notification. */
export function createWatchContent(state, nowMs) {
  const reading = getLiveReading(selectLive(state), nowMs)
  return {
    title: formatTitle(reading, selectIsLocationDisabled(state)),
    body: formatBody(reading),
    stopLabel: i18n.t('notifications.watch.stop')
  }
}
