import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { Text } from 'react-native-svg'

const ANIMATION_DURATION_MS = 500

/** A map draws nothing until it has a size. */
export function fireLayout(element, layout) {
  fireEvent(element, 'layout', { nativeEvent: { layout } })
}

/** Runs the gesture `testID` through `events`, and lets any animation finish. */
export function fireGesture(testID, events) {
  return act(() => {
    fireGestureHandler(getByGestureTestId(testID), events)
    return jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS)
  })
}

export function fireTap(testID, point) {
  return fireGesture(testID, [{ ...point, state: State.ACTIVE }])
}

/** Finds a part of the drawing, which is hidden from screen readers. */
export function queryMapPart(testID) {
  return screen.queryByTestId(testID, { includeHiddenElements: true })
}

/** Returns the text of every label on the map. */
export function getMapText() {
  return screen
    .UNSAFE_queryAllByType(Text)
    .map(text => text.props.children)
    .join(' ')
}
