import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, useMemo } from 'react'
import { Keyboard } from 'react-native'
import { useTheme } from 'react-native-paper'

import { DoubleTapGuard } from '../ui'
import { NewSquareAlert } from './components/NewSquareAlert'
import { ExportScreen } from './ExportScreen/ExportScreen'
import { FirstRunScreen } from './FirstRunScreen/FirstRunScreen'
import { HomeScreen } from './HomeScreen/HomeScreen'
import { useServices, useSetting } from './hooks'
import { ImportScreen } from './ImportScreen/ImportScreen'
import { openTab } from './openTab'
import { ProgressGroupScreen } from './ProgressScreens/ProgressGroupScreen'
import { ProgressScreen } from './ProgressScreens/ProgressScreen'
import { AboutScreen } from './SettingsScreens/screens/AboutScreen'
import { PermissionsScreen } from './SettingsScreens/screens/PermissionsScreen'
import { SettingsScreen } from './SettingsScreens/screens/SettingsScreen'
import { SummaryTemplateScreen } from './SettingsScreens/screens/SummaryTemplateScreen'
import { SquareDetailScreen } from './SquareDetailScreen/SquareDetailScreen'
import { VisitFormScreen } from './VisitFormScreen/VisitFormScreen'

const Stack = createNativeStackNavigator()

// iOS presents a native modal outside the root view, above the dialogs and the keyboard avoidance.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false }
// A covered screen stays mounted, so its field would keep the keyboard open.
const SCREEN_LISTENERS = { focus: () => Keyboard.dismiss() }

export function RootNavigator() {
  const { links } = useServices()
  const theme = useTheme()
  const isOnboarded = useSetting('onboarded')
  const navigationRef = useNavigationContainerRef()
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])

  useEffect(() => {
    if (!isOnboarded) return undefined
    return links.subscribeToOpenLive(() => openTab(navigationRef, 'Live'))
  }, [isOnboarded, links, navigationRef])

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        layout={renderStackLayout}
        screenListeners={SCREEN_LISTENERS}
        screenOptions={{ headerShown: false }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="SquareDetail" component={SquareDetailScreen} />
            <Stack.Screen name="VisitForm" component={VisitFormScreen} options={MODAL_OPTIONS} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="ProgressGroup" component={ProgressGroupScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SummaryTemplate" component={SummaryTemplateScreen} />
            <Stack.Screen name="Permissions" component={PermissionsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
      </Stack.Navigator>
      <NewSquareAlert />
    </NavigationContainer>
  )
}

function renderStackLayout({ state, children }) {
  return <DoubleTapGuard contentKey={state.routes[state.index].key}>{children}</DoubleTapGuard>
}

function createNavigationTheme({ colors, dark }) {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background }
  }
}
