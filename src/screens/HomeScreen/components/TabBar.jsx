import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'

import { MIN_TOUCH_SIZE, SPACE, useStyles } from '../../../styles'

// The longest label has to fit a quarter of a 320 dp screen.
const MAX_LABEL_FONT_SCALE = 1.15

/** `position` is the pager's animated, fractional tab index. */
export function TabBar({ state, navigation, position }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [barWidth, setBarWidth] = useState(0)
  const tabWidth = barWidth / state.routes.length
  const indicatorLayout = {
    width: tabWidth,
    transform: [{ translateX: Animated.multiply(position, tabWidth) }]
  }

  return (
    <View
      role="tablist"
      onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
      style={styles.root}
    >
      {state.routes.map((route, index) => (
        <TouchableRipple
          key={route.key}
          role="tab"
          aria-selected={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
          style={styles.tab}
        >
          <Text
            variant="titleSmall"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={[styles.label, index === state.index && styles.selectedLabel]}
          >
            {t(`common.tabs.${route.name}`)}
          </Text>
        </TouchableRipple>
      ))}
      <Animated.View style={[styles.indicator, indicatorLayout]} />
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { flex: 1, flexDirection: 'row' },
    tab: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
    label: { color: colors.onAppBarVariant, letterSpacing: 0.4, textTransform: 'uppercase' },
    selectedLabel: { color: colors.onAppBar },
    indicator: {
      position: 'absolute',
      bottom: 0,
      height: SPACE / 2,
      backgroundColor: colors.accent
    }
  })
}
