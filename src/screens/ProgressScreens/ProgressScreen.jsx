import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { PROGRESS_GROUP_KINDS, getProgress, listGroupProgress } from '../../logbook'
import { selectVisitsByRef } from '../../store'
import { SPACE } from '../../styles'
import { SecondaryText, SegmentedControl } from '../../ui'
import { Screen, StackHeader } from '../components'
import { useFocusedSelector } from '../hooks'
import { GroupList } from './components/GroupList'
import { ProgressSummary } from './components/ProgressSummary'

export function ProgressScreen() {
  const { t } = useTranslation()
  const [kind, setKind] = useState('country')
  const visitsByRef = useFocusedSelector(selectVisitsByRef)
  const { overall } = useMemo(() => getProgress(visitsByRef), [visitsByRef])
  const groups = useMemo(() => listGroupProgress(visitsByRef, kind), [visitsByRef, kind])

  const header = (
    <>
      <ProgressSummary counts={overall} />
      {overall.loggedCount === 0 && (
        <SecondaryText style={styles.hint}>{t('progress.emptyHint')}</SecondaryText>
      )}
      <SegmentedControl
        label={t('progress.groupBy')}
        options={PROGRESS_GROUP_KINDS.map(value => ({ value, label: t(`progress.kind.${value}`) }))}
        selectedValue={kind}
        onChange={setKind}
      />
    </>
  )
  const footer = (
    <SecondaryText variant="bodySmall" style={styles.footnote}>
      {t(`progress.kindHelp.${kind}`)} {t('progress.disclaimer')}
    </SecondaryText>
  )
  return (
    <Screen header={<StackHeader title={t('progress.title')} />}>
      <GroupList
        groups={groups}
        hasCountryHeadings={kind === 'region'}
        header={header}
        footer={footer}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE * 2, paddingBottom: SPACE * 2 },
  footnote: { padding: SPACE * 2 }
})
