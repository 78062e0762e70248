import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectPermissions, setWatching, updateSettings } from '../../../store'
import { Button } from '../../../ui'
import { StepLayout } from './StepLayout'

/** Ends first run, with an offer to start watching if location was allowed. */
export function WatchStep() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const canWatch = useSelector(selectPermissions).location === 'granted'

  function finishFirstRun() {
    dispatch(updateSettings({ onboarded: true }))
  }

  function startWatching() {
    dispatch(setWatching(true))
    finishFirstRun()
  }

  const textName = canWatch ? 'watch' : 'withoutLocation'
  const buttons = canWatch ? (
    <>
      <Button icon="crosshairs-gps" label={t('firstRun.watch.start')} onPress={startWatching} />
      <Button variant="text" label={t('firstRun.notNow')} onPress={finishFirstRun} />
    </>
  ) : (
    <Button label={t('firstRun.withoutLocation.finish')} onPress={finishFirstRun} />
  )
  return (
    <StepLayout
      stepName="watch"
      title={t(`firstRun.${textName}.title`)}
      body={t(`firstRun.${textName}.body`)}
      buttons={buttons}
    />
  )
}
