import { useTranslation } from 'react-i18next'

import { Badge } from './Badge'

const STATUS_APPEARANCES = {
  valid: { icon: 'check-circle', tone: 'valid' },
  sea: { icon: 'waves', tone: 'sea' },
  roi: { icon: 'flag-outline', tone: 'neutral' },
  outside: { icon: 'earth', tone: 'neutral' },
  nofix: { icon: 'crosshairs-question', tone: 'neutral' }
}

export function StatusBadge({ status }) {
  const { t } = useTranslation()
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`common.status.${status}`)} />
}
