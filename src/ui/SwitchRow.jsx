import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { SPACE, useStyles } from '../styles'
import { ListRow } from './ListRow'

const THUMB_SIZE = SPACE * 2.5
const THUMB_TRAVEL = SPACE * 2.5
const TRACK_PADDING = SPACE * 0.5
const ANIMATION_DURATION_MS = 140

/** A ListRow that is one large switch. It takes ListRow's props. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...rowProps}
    />
  )
}

function SwitchIndicator({ isOn }) {
  const styles = useStyles(createStyles)
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) }
    ]
  }))
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    track: {
      padding: TRACK_PADDING,
      paddingRight: TRACK_PADDING + THUMB_TRAVEL,
      borderRadius: THUMB_SIZE,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.neutral
    },
    trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: THUMB_SIZE / 2,
      backgroundColor: colors.onSurfaceVariant
    },
    thumbOn: { backgroundColor: colors.onPrimary }
  })
}
