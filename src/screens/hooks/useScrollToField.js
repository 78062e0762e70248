import { useEffect, useRef, useState } from 'react'

/**
 * Keeps a focused field in view as the keyboard shrinks its ScrollView, which iOS does not do for
 * a multiline input. `onFieldLayout` goes on the ScrollView's direct child that holds the field.
 */
export function useScrollToField() {
  const scrollViewRef = useRef(null)
  const [viewportHeight, setViewportHeight] = useState(Infinity)
  const [{ y, height }, setFieldLayout] = useState({ y: 0, height: 0 })
  const [isFocused, setIsFocused] = useState(false)
  // A field that is taller than the viewport shows its first lines.
  const scrollOffset = Math.max(0, Math.min(y, y + height - viewportHeight))

  useEffect(() => {
    if (isFocused) scrollViewRef.current.scrollTo({ y: scrollOffset })
  }, [isFocused, scrollOffset])

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height)
    },
    viewportHeight,
    onFieldLayout: event => setFieldLayout(event.nativeEvent.layout),
    onFocusChange: setIsFocused
  }
}
