// Without this mock, SafeAreaProvider waits for native insets and renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
