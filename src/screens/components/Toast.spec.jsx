import { screen } from '@testing-library/react-native'

import { MERIDEN } from '../../../test/positions'
import { pressButton, renderAppAt } from '../../../test/renderApp'

describe('Toast', () => {
  it('gives screen readers the reference phonetically', async () => {
    await renderAppAt(MERIDEN)

    await pressButton('Log now')

    expect(screen.getByLabelText('Sierra Papa Two Eight logged at 14:32z')).toBeOnTheScreen()
  })
})
