import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { dismissNewSquareAlert, selectNewSquareAlert } from '../../store'
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACE, useStyles } from '../../styles'
import { formatPhonetic, joinDetails } from '../../tools'
import { Icon, IconButton, useIsLandscape } from '../../ui'

const ALERT_DURATION_MS = 8000

/** The in-app alert. It covers the app bar, so that it never hides or moves the square itself. */
export function NewSquareAlert() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const isLandscape = useIsLandscape()
  const alert = useSelector(selectNewSquareAlert)

  useEffect(() => {
    if (!alert) return undefined
    AccessibilityInfo.announceForAccessibility(
      t('alerts.newSquare', { ref: formatPhonetic(alert.ref) })
    )
    const timeoutId = setTimeout(() => dispatch(dismissNewSquareAlert()), ALERT_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [alert, dispatch, t])

  if (!alert) return null

  const textProps = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE, style: styles.text }
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.root}>
      <View style={[styles.row, isLandscape && styles.landscapeRow]}>
        <Icon name="star-four-points" color={colors.onAccent} />
        <View role="alert" accessible style={styles.texts}>
          <Text variant="titleMedium" {...textProps}>
            {t('alerts.newSquare', { ref: alert.ref })}
          </Text>
          <Text variant="bodyMedium" {...textProps}>
            {joinDetails(t(alert.isLogged ? 'alerts.logged' : 'alerts.notLogged'), alert.region)}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={t('alerts.dismiss')}
          color={colors.onAccent}
          onPress={() => dispatch(dismissNewSquareAlert())}
        />
      </View>
    </SafeAreaView>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { position: 'absolute', top: 0, left: 0, right: 0 },
    row: {
      minHeight: SPACE * 7,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE * 1.5,
      paddingLeft: SPACE * 2,
      paddingRight: SPACE / 2,
      backgroundColor: colors.accent
    },
    landscapeRow: { minHeight: MIN_TOUCH_SIZE },
    texts: { flex: 1, paddingVertical: SPACE / 4 },
    text: { color: colors.onAccent }
  })
}
