import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { MIN_TOUCH_SIZE, SPACE, useStyles } from '../../../styles'
import { AppBar, AppBarButton, Logo, useIsLandscape } from '../../../ui'
import { TabBar } from './TabBar'

/** The app bar and the tabs. In landscape they share one row, which leaves more height for Live. */
export function HomeHeader({ state, navigation, position }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isLandscape = useIsLandscape()

  const tabBar = <TabBar state={state} navigation={navigation} position={position} />
  const buttons = (
    <>
      {state.routes[state.index].name === 'Logbook' && (
        <AppBarButton
          icon="export-variant"
          label={t('common.export')}
          onPress={() => navigation.navigate('Export', state.routes[state.index].params)}
        />
      )}
      <AppBarButton
        icon="cog"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  )

  if (isLandscape) {
    return (
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.row}>
        {tabBar}
        <View style={styles.landscapeButtons}>{buttons}</View>
      </SafeAreaView>
    )
  }

  const logo = (
    <View style={styles.logo}>
      <Logo size={SPACE * 3.75} />
    </View>
  )
  return (
    <>
      <AppBar
        title={t('common.appName')}
        leading={logo}
        trailing={buttons}
        minSideWidth={SPACE * 11}
      />
      <View style={styles.row}>{tabBar}</View>
    </>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    row: { flexDirection: 'row', backgroundColor: colors.appBar },
    landscapeButtons: {
      width: MIN_TOUCH_SIZE * 2,
      flexDirection: 'row',
      justifyContent: 'flex-end'
    },
    logo: { paddingLeft: SPACE * 1.5 }
  })
}
