import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppBar, Button, EmptyState } from '../../ui'
import { ScreenScrollView } from '../components'

/** The error boundary's fallback. The runtime lives outside React, so it is still running. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <View style={styles.root}>
      <AppBar title={t('common.appName')} />
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.crash.title')}
          body={t('common.crash.body')}
        >
          <Button icon="refresh" label={t('common.tryAgain')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScreenScrollView>
    </View>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
