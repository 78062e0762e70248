/**
 * Runs in the page, and imitates the phone's text size setting, which a browser lacks.
 * react-native-web leaves the scaling props out of the DOM, so they are read from React's fibers.
 */
export function scaleText(fontScale) {
  function getElementScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'))
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (allowFontScaling === false) return 1
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier)
    }
    return fontScale
  }

  // Nested text inherits its size, so every element is measured before any is changed.
  const measurements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')].map(
    element => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      return { element, fontSize, lineHeight, scale: getElementScale(element) }
    }
  )
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`
  }
}
