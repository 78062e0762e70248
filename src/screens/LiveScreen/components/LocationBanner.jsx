import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  repairPermission,
  selectIsLocationDisabled,
  selectIsWatching,
  selectPermissions
} from '../../../store'
import { Banner } from '../../../ui'
import { useServices } from '../../hooks'

/** Explains the most serious obstacle to tracking, if there is one. */
export function LocationBanner() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { permissions } = useServices()
  const { location, backgroundLocation } = useSelector(selectPermissions)
  const isLocationDisabled = useSelector(selectIsLocationDisabled)
  const isWatching = useSelector(selectIsWatching)

  const lookUp = () => navigation.navigate('Lookup')
  const repairLocation = () => dispatch(repairPermission('location'))
  const openSettings = () => permissions.openAppSettings()

  function renderBanner(name, icon, handlersByLabelKey) {
    const actions = Object.entries(handlersByLabelKey).map(([labelKey, onPress]) => ({
      label: t(`live.banners.${labelKey}`),
      onPress
    }))
    return (
      <Banner
        icon={icon}
        title={t(`live.banners.${name}.title`)}
        body={t(`live.banners.${name}.body`)}
        actions={actions}
      />
    )
  }

  if (isLocationDisabled) {
    return renderBanner('disabled', 'crosshairs-off', {
      openSettings: () => permissions.openLocationSettings(),
      lookUp
    })
  }
  if (location === 'denied')
    return renderBanner('denied', 'map-marker-off', { allow: repairLocation, openSettings, lookUp })
  if (location === 'blocked')
    return renderBanner('denied', 'map-marker-off', { openSettings, lookUp })
  if (location === 'approximate')
    return renderBanner('approximate', 'map-marker-question', {
      allowPrecise: repairLocation,
      lookUp
    })
  if (isWatching && backgroundLocation !== 'granted') {
    return renderBanner('foregroundOnly', 'cellphone-lock', {
      allowAlways: () => dispatch(repairPermission('backgroundLocation'))
    })
  }
  return null
}
