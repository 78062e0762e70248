import { StyleSheet, View } from 'react-native'

import { SPACE, useStyles } from '../styles'

/** `fraction` and the `accentFraction` drawn over it each run from 0 to 1. */
export function ProgressBar({ label, fraction, accentFraction = 0 }) {
  const styles = useStyles(createStyles)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.track}
    >
      {fraction > 0 && <View style={[styles.fill, { width: `${fraction * 100}%` }]} />}
      {accentFraction > 0 && (
        <View style={[styles.fill, styles.accentFill, { width: `${accentFraction * 100}%` }]} />
      )}
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    track: { height: SPACE, borderRadius: SPACE / 2, backgroundColor: colors.neutral },
    fill: {
      position: 'absolute',
      height: SPACE,
      minWidth: SPACE,
      borderRadius: SPACE / 2,
      backgroundColor: colors.visited
    },
    accentFill: { backgroundColor: colors.activated }
  })
}
