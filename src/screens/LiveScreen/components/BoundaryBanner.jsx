import { useTranslation } from 'react-i18next'

import { formatMetres } from '../../../tools'
import { Banner } from '../../../ui'
import { formatDirection, formatFarSide } from '../formatBoundary'

/** `boundary` is a result of findCloseBoundary on the grid `system`. */
export function BoundaryBanner({ boundary, system }) {
  const { t } = useTranslation()
  const body = t(system === 'CI' ? 'live.tooClose.channelIslands' : 'live.tooClose.body', {
    name: formatFarSide(boundary, { hasCountry: boundary.kind === 'border' }),
    distance: formatMetres(boundary.distanceM),
    direction: formatDirection(boundary),
    margin: formatMetres(boundary.marginM)
  })
  return <Banner icon="arrow-collapse-horizontal" title={t('live.tooClose.title')} body={body} />
}
