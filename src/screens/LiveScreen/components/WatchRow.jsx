import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { countNewSquaresOnDay } from '../../../logbook'
import {
  selectIsLocationDisabled,
  selectIsWatching,
  selectPermissions,
  selectVisitsByRef,
  setWatching
} from '../../../store'
import { SwitchRow } from '../../../ui'
import { useFocusedSelector, useStartWatching } from '../../hooks'

export const WatchRow = memo(function WatchRow({ utcDay }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isWatching = useSelector(selectIsWatching)
  const startWatching = useStartWatching()
  const { location } = useSelector(selectPermissions)
  const isLocationDisabled = useSelector(selectIsLocationDisabled)
  const visitsByRef = useFocusedSelector(selectVisitsByRef)
  const newSquareCount = useMemo(
    () => countNewSquaresOnDay(visitsByRef, utcDay),
    [visitsByRef, utcDay]
  )

  function changeWatching(shouldWatch) {
    if (shouldWatch) startWatching()
    else dispatch(setWatching(false))
  }

  function describeWatch() {
    if (isLocationDisabled) return t('live.watch.needsLocationOn')
    if (location !== 'granted') return t('live.watch.needsLocation')
    return isWatching ? t('live.watch.on', { count: newSquareCount }) : t('live.watch.off')
  }

  return (
    <SwitchRow
      icon="crosshairs-gps"
      title={t('live.watch.title')}
      description={describeWatch()}
      isOn={isWatching}
      onChange={changeWatching}
    />
  )
})
