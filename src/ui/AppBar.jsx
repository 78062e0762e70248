import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACE, useStyles } from '../styles'
import { IconButton } from './IconButton'

export function AppBar({ title, leading, trailing, minSideWidth = MIN_TOUCH_SIZE }) {
  const styles = useStyles(createStyles)
  const sideStyle = [styles.side, { minWidth: minSideWidth }]
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.root}>
      <View style={styles.row}>
        <View style={sideStyle}>{leading}</View>
        <Text
          role="heading"
          variant="appBarTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[sideStyle, styles.trailing]}>{trailing}</View>
      </View>
    </SafeAreaView>
  )
}

/** Takes IconButton's props. */
export function AppBarButton(props) {
  const { colors } = useTheme()
  return <IconButton color={colors.onAppBar} {...props} />
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { backgroundColor: colors.appBar },
    row: {
      height: SPACE * 7,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACE / 2
    },
    side: { flex: 1, flexDirection: 'row' },
    trailing: { justifyContent: 'flex-end' },
    title: { flexShrink: 1, color: colors.onAppBar }
  })
}
