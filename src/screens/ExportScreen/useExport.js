import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { exportLog, showToast } from '../../store'
import { formatCount } from '../../tools'

/** Leaving the screen cancels an export that has not reached the share sheet. */
export function useExport(filter, visitCount) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [isExporting, setIsExporting] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)

  async function startExport() {
    setHasFailed(false)
    setIsExporting(true)
    try {
      const outcome = await dispatch(
        exportLog({ filter, isCancelled: () => !navigation.isFocused() })
      )
      if (outcome === 'shared') {
        const message = t('csvExport.shared', { count: visitCount, total: formatCount(visitCount) })
        dispatch(showToast({ message }))
      }
    } catch {
      setHasFailed(true)
    }
    setIsExporting(false)
  }

  return { isExporting, hasFailed, startExport }
}
