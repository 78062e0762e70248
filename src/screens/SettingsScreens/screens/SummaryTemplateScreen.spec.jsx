import { fireEvent, screen } from '@testing-library/react-native'

import { EDINBURGH } from '../../../../test/positions'
import { pressButton, renderAppAt } from '../../../../test/renderApp'
import { selectSettings } from '../../../store'

async function openEditor(summaryTemplate) {
  const app = await renderAppAt(EDINBURGH, { settings: { summaryTemplate } })
  await pressButton('Settings')
  await pressButton(/^Summary/)
  return app
}

describe('the summary editor', () => {
  it('previews the template while it is typed', async () => {
    await openEditor('{ref}')

    fireEvent.changeText(screen.getByLabelText('Template'), '{ref} {country}')

    expect(screen.getByText('NT27 Scotland')).toBeOnTheScreen()
  })

  it('adds a placeholder from its chip', async () => {
    await openEditor('{ref}')

    await pressButton('Add locator')

    expect(screen.getByLabelText('Template')).toHaveDisplayValue('{ref} {locator}')
  })

  it('names unknown placeholders', async () => {
    await openEditor('{constructor} {ref}')

    expect(screen.getByText('{constructor} will be copied exactly as typed.')).toBeOnTheScreen()
  })

  it('disables a chip that would exceed 200 characters', async () => {
    await openEditor('x'.repeat(196))

    expect(screen.getByRole('button', { name: 'Add ref' })).toBeDisabled()
  })

  it('does not save a blank template', async () => {
    const { store } = await openEditor('{ref}')

    fireEvent.changeText(screen.getByLabelText('Template'), ' ')

    expect(selectSettings(store.getState()).summaryTemplate).toBe('{ref}')
  })

  it('resets to the default after confirmation', async () => {
    await openEditor('{ref}')

    await pressButton('Reset to default')
    await pressButton('Reset')

    expect(screen.getByText('WAB NT27 City of Edinburgh Valid 14:32Z')).toBeOnTheScreen()
  })
})
