import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE, useStyles } from '../../styles'
import { Logo } from '../../ui'

/** Continues the native launch screen until the stored data has been read. */
export function LoadingScreen() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.root}>
      <Logo size={SPACE * 12} />
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.appBar
    }
  })
}
