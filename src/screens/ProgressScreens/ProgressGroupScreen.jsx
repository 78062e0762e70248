import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { listGroupProgress } from '../../logbook'
import { selectVisitsByRef } from '../../store'
import { SectionHeading, useIsLandscape } from '../../ui'
import { Screen, StackHeader } from '../components'
import { useFocusedSelector } from '../hooks'
import { GroupList } from './components/GroupList'
import { GroupPicture } from './components/GroupPicture'
import { ProgressSummary } from './components/ProgressSummary'
import { RemainingSquareList } from './components/RemainingSquareList'

function listRegionsOf(group, visitsByRef) {
  if (group.kind !== 'country') return []
  return listGroupProgress(visitsByRef, 'region').filter(({ country }) => country === group.name)
}

/** One country, large square or region. A country of several regions lists those, not squares. */
export function ProgressGroupScreen({ route }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isLandscape = useIsLandscape()
  const { kind, name } = route.params
  const visitsByRef = useFocusedSelector(selectVisitsByRef)
  const group = useMemo(
    () => listGroupProgress(visitsByRef, kind).find(candidate => candidate.name === name),
    [visitsByRef, kind, name]
  )
  const regions = useMemo(() => listRegionsOf(group, visitsByRef), [group, visitsByRef])

  function openSquare(ref) {
    navigation.navigate('SquareDetail', { ref })
  }

  const picture = <GroupPicture group={group} onOpenSquare={openSquare} />
  const header = (
    <>
      <ProgressSummary counts={group} />
      {!isLandscape && picture}
      <SectionHeading>
        {t(regions.length > 1 ? 'progress.regions' : 'progress.remaining')}
      </SectionHeading>
    </>
  )
  const title = kind === 'largeSquare' ? t('progress.largeSquareTitle', { name }) : name
  return (
    <Screen header={<StackHeader title={title} />}>
      <View style={styles.panes}>
        {regions.length > 1 ? (
          <GroupList groups={regions} header={header} />
        ) : (
          <RemainingSquareList
            group={group}
            visitsByRef={visitsByRef}
            header={header}
            onOpenSquare={openSquare}
          />
        )}
        {isLandscape && picture}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } })
