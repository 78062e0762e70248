import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { describePlatform } from '../../test/native/platforms'
import { openTab, pressButton, renderApp } from '../../test/renderApp'
import { renderLookup } from '../../test/renderLookup'

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
}

async function renderEditedForm() {
  await renderLookup('SY78')
  await pressButton('Log visit')
  fireEvent.changeText(screen.getByLabelText('Notes'), '40 m net')
}

it('opens Live for a second notification as for the first', async () => {
  const { links } = await renderApp()
  await act(async () => links.emitOpenLive())
  await openTab('Logbook')

  await act(async () => links.emitOpenLive())

  expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected()
})

describePlatform('android', () => {
  it('asks before the back button discards changes', async () => {
    await renderEditedForm()

    await pressHardwareBack()

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen()
  })

  it('closes only the dialog with the back button', async () => {
    await renderEditedForm()
    await pressButton('Close')

    await pressHardwareBack()

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('40 m net')
  })

  it('returns to the previous step of first run with the back button', async () => {
    await renderApp({ settings: { onboarded: false } })
    await pressButton('Continue')

    await pressHardwareBack()

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen()
  })
})
