import { useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_TIMEOUT_MS = 300

/**
 * Captures taps for a moment after mounting and after `contentKey` changes. The second tap of a
 * double tap would otherwise press whatever has appeared under the finger, such as Clear all.
 */
export function DoubleTapGuard({ contentKey, children }) {
  const isCapturingRef = useRef(false)

  useLayoutEffect(() => {
    isCapturingRef.current = true
    const timeoutId = setTimeout(() => {
      isCapturingRef.current = false
    }, DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [contentKey])

  return (
    <View onStartShouldSetResponderCapture={() => isCapturingRef.current} style={styles.root}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
