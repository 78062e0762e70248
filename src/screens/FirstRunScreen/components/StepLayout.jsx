import { useEffect } from 'react'
import { AccessibilityInfo, ScrollView, StatusBar, StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'

import { CONTENT_COLUMN, MAX_BAR_FONT_SCALE, SPACE } from '../../../styles'
import { SecondaryText, useIsLandscape } from '../../../ui'
import { StepIllustration } from './StepIllustration'

/** The illustration, above the text in portrait and beside it in landscape. `children` follow the text. */
export function StepLayout({ stepName, title, body, buttons, children }) {
  const { dark } = useTheme()
  const isLandscape = useIsLandscape()
  const illustration = <StepIllustration stepName={stepName} hasAppIcon={!isLandscape} />

  useEffect(() => {
    // The steps share one native screen, so a screen reader is not told that it has changed.
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`)
  }, [title, body])

  return (
    <View style={styles.columns}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {isLandscape && <View style={styles.column}>{illustration}</View>}
      <SafeAreaView
        edges={isLandscape ? ['top', 'right', 'bottom'] : ['bottom']}
        style={styles.column}
      >
        <ScrollView contentContainerStyle={styles.scrollContent}>
          {!isLandscape && illustration}
          <View style={styles.texts}>
            <Text
              role="heading"
              variant="headlineLarge"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <SecondaryText variant="bodyLarge" style={styles.body}>
              {body}
            </SecondaryText>
            {children}
          </View>
        </ScrollView>
        <View style={styles.buttons}>{buttons}</View>
      </SafeAreaView>
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  texts: {
    ...CONTENT_COLUMN,
    minHeight: SPACE * 31,
    alignItems: 'center',
    gap: SPACE * 1.5,
    padding: SPACE * 2
  },
  title: { maxWidth: SPACE * 33, textAlign: 'center' },
  body: { maxWidth: SPACE * 43, textAlign: 'center' },
  buttons: { ...CONTENT_COLUMN, gap: SPACE, padding: SPACE * 2, paddingTop: SPACE }
})
