import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { pinSquare, selectPinnedRef, showToast, unpinSquare } from '../../store'

export function usePin(ref) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isPinned = useSelector(selectPinnedRef) === ref

  function togglePin() {
    dispatch(isPinned ? unpinSquare() : pinSquare(ref))
    dispatch(showToast({ message: t(isPinned ? 'common.unpinned' : 'common.pinned', { ref }) }))
  }

  return { isPinned, togglePin }
}
