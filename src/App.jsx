import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { KeyboardAvoidingView, StatusBar, StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets
} from 'react-native-safe-area-context'
import { Provider as StoreProvider, useSelector } from 'react-redux'

import { i18n } from './i18n'
import { CrashScreen } from './screens/CrashScreen/CrashScreen'
import { ServicesContext, useSetting } from './screens/hooks'
import { LoadingScreen } from './screens/LoadingScreen/LoadingScreen'
import { RootNavigator } from './screens/RootNavigator'
import { selectIsLoaded } from './store'
import { THEMES } from './styles'
import { DialogHost } from './ui'

export function App({ runtime }) {
  return (
    <StoreProvider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemedApp />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    </StoreProvider>
  )
}

function ThemedApp() {
  const isLoaded = useSelector(selectIsLoaded)
  const insets = useSafeAreaInsets()
  const themeSetting = useSetting('theme')
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light'
  const theme = THEMES[themeSetting === 'system' ? systemThemeName : themeSetting]

  // An edge-to-edge window is not resized for the keyboard. The padding is outside PaperProvider,
  // so that it applies to dialogs as well as screens. The keyboard may cover the bottom inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.root, { backgroundColor: theme.colors.background }]}
    >
      <StatusBar barStyle="light-content" />
      <PaperProvider theme={theme}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <DialogHost>{isLoaded ? <RootNavigator /> : <LoadingScreen />}</DialogHost>
        </ErrorBoundary>
      </PaperProvider>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
