import { useState } from 'react'

/** Returns `[size, handleLayout]`. `size` is `{ width, height }`, or null before any layout. */
export function useLayoutSize() {
  const [size, setSize] = useState(null)

  function handleLayout({ nativeEvent: { layout } }) {
    const width = Math.ceil(layout.width)
    const height = Math.ceil(layout.height)
    const hasChanged = width !== size?.width || height !== size?.height
    if (hasChanged && width > 0 && height > 0) setSize({ width, height })
  }

  return [size, handleLayout]
}
