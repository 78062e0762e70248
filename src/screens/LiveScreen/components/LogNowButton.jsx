import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { showToast } from '../../../store'
import { formatUtcTime } from '../../../tools'
import { logCurrentSquare } from '../../../tracking'
import { ActionButton } from '../../../ui'

export function LogNowButton({ isDisabled }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  function logVisit() {
    const visit = dispatch(logCurrentSquare())
    if (!visit) return
    const message = t('live.logged', { ref: visit.ref, time: formatUtcTime(visit.at) })
    dispatch(showToast({ message, action: { kind: 'editVisit', visit } }))
  }

  return (
    <ActionButton icon="plus" label={t('live.logNow')} isDisabled={isDisabled} onPress={logVisit} />
  )
}
