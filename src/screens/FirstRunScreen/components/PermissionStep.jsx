import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { repairPermission, requestPermission, selectPermissions } from '../../../store'
import { Badge, Button } from '../../../ui'
import { PERMISSION_ICONS } from '../../permissionIcons'
import { StepLayout } from './StepLayout'

/** Explains and requests the permission `name`. After a refusal it says what still works. */
export function PermissionStep({ name, onDone, children }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const permissions = useSelector(selectPermissions)
  const [requestStage, setRequestStage] = useState('idle')
  const isGranted = permissions[name] === 'granted'

  async function askForPermission() {
    setRequestStage('pending')
    // Neither platform grants background location before foreground location.
    const canRequest =
      name !== 'backgroundLocation' ||
      permissions.location === 'granted' ||
      (await dispatch(requestPermission('location'))) === 'granted'
    const answer = canRequest && (await dispatch(requestPermission(name)))
    setRequestStage('answered')
    if (answer === 'granted') onDone()
  }

  const continueButton = <Button label={t('firstRun.continue')} onPress={onDone} />

  if (requestStage === 'answered' && !isGranted) {
    const lacksForeground = name === 'backgroundLocation' && permissions.location !== 'granted'
    const refusedName = lacksForeground ? 'location' : name
    const status = permissions[refusedName]
    const textName = status === 'approximate' ? status : refusedName
    const retryLabel = t(status === 'blocked' ? 'firstRun.openSettings' : 'common.tryAgain')
    const refusalButtons = (
      <>
        {continueButton}
        <Button
          variant="text"
          label={retryLabel}
          onPress={() => dispatch(repairPermission(name))}
        />
      </>
    )
    return (
      <StepLayout
        stepName={name}
        title={t(`firstRun.${textName}.refusedTitle`)}
        body={t(`firstRun.${textName}.refusedBody`)}
        buttons={refusalButtons}
      >
        {children}
      </StepLayout>
    )
  }

  const requestButtons = (
    <>
      <Button
        icon={PERMISSION_ICONS[name]}
        label={t(`firstRun.${name}.allow`)}
        isBusy={requestStage === 'pending'}
        onPress={askForPermission}
      />
      <Button variant="text" label={t('firstRun.notNow')} onPress={onDone} />
    </>
  )
  return (
    <StepLayout
      stepName={name}
      title={t(`firstRun.${name}.title`)}
      body={t(`firstRun.${name}.body`)}
      buttons={isGranted ? continueButton : requestButtons}
    >
      {isGranted && <Badge icon="check-circle" tone="valid" label={t('firstRun.allowed')} />}
      {children}
    </StepLayout>
  )
}
