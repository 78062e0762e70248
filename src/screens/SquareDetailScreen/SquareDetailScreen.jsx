import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { parseReference } from '../../geo'
import { ActionBar, ActionButton, AppBarButton, useIsLandscape } from '../../ui'
import { OnAirButtons, Screen, SquareMap, StackHeader } from '../components'
import { usePin } from '../hooks'
import { VisitList } from './components/VisitList'

/** Route params: `{ ref }`, which is any legal reference, logged or not, and valid or not. */
export function SquareDetailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const isLandscape = useIsLandscape()
  const square = parseReference(route.params.ref)
  const { isPinned, togglePin } = usePin(square.ref)
  const isValid = square.status === 'valid'

  // A neighbour replaces this square, so that one press of Back ends any amount of browsing.
  function openSquare(ref) {
    navigation.setParams({ ref })
  }

  const pinButton = (isValid || isPinned) && (
    <AppBarButton
      icon={isPinned ? 'pin-off' : 'pin-outline'}
      label={t(isPinned ? 'common.unpin' : 'common.pin')}
      onPress={togglePin}
    />
  )
  const actionBar = isValid && (
    <ActionBar>
      <OnAirButtons square={square} />
      <ActionButton
        icon="plus"
        label={t('squareDetail.addVisit')}
        onPress={() => navigation.navigate('VisitForm', { ref: square.ref })}
      />
    </ActionBar>
  )
  const map = (
    <SquareMap
      squareRef={square.ref}
      onOpenSquare={openSquare}
      style={isLandscape ? styles.landscapeMap : styles.portraitMap}
    />
  )
  return (
    <Screen
      header={<StackHeader title={t('squareDetail.title')} trailing={pinButton} />}
      footer={actionBar}
    >
      <View style={styles.columns}>
        <VisitList square={square} map={!isLandscape && map} onOpenSquare={openSquare} />
        {isLandscape && map}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  portraitMap: { aspectRatio: 2 },
  landscapeMap: { width: '45%' }
})
