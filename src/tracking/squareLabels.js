// Text for notifications and the widget. Each function takes a result of resolvePosition.
import { i18n } from '../i18n'

/** 'Dorset, England', or just 'Jersey' where the region is the whole country. */
export function formatAreaLabel({ region, country }) {
  return region === country ? country : `${region}, ${country}`
}

export function formatStatusLabel({ status, isOffshore }) {
  return isOffshore ? i18n.t('notifications.offshore') : i18n.t(`common.status.${status}`)
}
