import { useTranslation } from 'react-i18next'

import { ProgressBar } from '../../../ui'

export function CountsBar({ counts: { loggedCount, activatedCount, totalCount } }) {
  const { t } = useTranslation()
  return (
    <ProgressBar
      label={t('progress.bar')}
      fraction={loggedCount / totalCount}
      accentFraction={activatedCount / totalCount}
    />
  )
}
