import { act, render, screen } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'

import { MERIDEN } from '../positions'
import { bootEntryPoint, emitNativePosition } from './bootEntryPoint'

it('registers a component that shows the square of a native location event', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  await bootEntryPoint()
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Squarewave')
  const Root = getComponent()
  render(<Root />)

  await act(() => emitNativePosition(MERIDEN))

  expect(screen.getByLabelText(/Sierra Papa Two Eight/)).toBeOnTheScreen()
})
