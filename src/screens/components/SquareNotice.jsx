import { useTranslation } from 'react-i18next'

import { Banner } from '../../ui'

const NOTICE_APPEARANCES = {
  sea: { icon: 'waves', tone: 'sea' },
  roi: { icon: 'information-outline', tone: 'neutral' },
  outside: { icon: 'information-outline', tone: 'neutral' },
  disputed: { icon: 'alert-outline', tone: 'notice' },
  irishGrid: { icon: 'swap-horizontal', tone: 'notice' }
}

function getNoticeName({ status, isDisputed, irishGridRef }) {
  if (irishGridRef) return 'irishGrid'
  if (isDisputed) return 'disputed'
  return status === 'valid' ? null : status
}

/** Says why a Square does not count, or might not. `onOpenSquare` receives the one to use instead. */
export function SquareNotice({ square, onOpenSquare }) {
  const { t } = useTranslation()
  const noticeName = getNoticeName(square)
  if (!noticeName) return null

  const { ref, irishGridRef } = square
  const openAction = irishGridRef && {
    label: t('lookup.notice.irishGrid.action', { irishGridRef }),
    onPress: () => onOpenSquare(irishGridRef)
  }
  return (
    <Banner
      {...NOTICE_APPEARANCES[noticeName]}
      title={t(`lookup.notice.${noticeName}.title`)}
      body={t(`lookup.notice.${noticeName}.body`, { ref, irishGridRef })}
      actions={openAction ? [openAction] : []}
    />
  )
}
