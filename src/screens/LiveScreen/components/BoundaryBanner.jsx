import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { findCloseBoundary } from '../../../geo'
import { formatMetres } from '../../../tools'
import { Banner } from '../../../ui'
import { useSetting } from '../../hooks'
import { describeBoundary } from '../describeBoundary'

export function BoundaryBanner({ reading: { fix, square } }) {
  const { t } = useTranslation()
  const distanceUnit = useSetting('distanceUnit')
  const boundary = useMemo(() => findCloseBoundary(fix), [fix])
  if (!boundary) return null

  const body = t(square.system === 'CI' ? 'live.tooClose.channelIslands' : 'live.tooClose.body', {
    ...describeBoundary(boundary, { distanceUnit }),
    accuracy: formatMetres(fix.accuracyM)
  })
  return <Banner icon="arrow-collapse-horizontal" title={t('live.tooClose.title')} body={body} />
}
