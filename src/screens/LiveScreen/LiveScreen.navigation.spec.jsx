import { act, screen } from '@testing-library/react-native'

import { BELCOO, MERIDEN } from '../../../test/positions'
import { pressButton, renderApp, renderAppAt } from '../../../test/renderApp'
import { unprojectFromGrid } from '../../geo'
import { pinSquare } from '../../store'

function createFix(system, easting, northing, fixFields) {
  return { ...unprojectFromGrid(system, { easting, northing }), ...fixFields }
}

const EASTBOUND = { headingDeg: 90, speedMps: 18 }

describe('the next square', () => {
  it.each([
    ['Next SY88 (new) in 2.4 km · 2 min', createFix('OSGB', 377600, 85600, EASTBOUND)],
    [
      'Next SZ15 (sea) in 5.0 km · 8 min',
      createFix('OSGB', 413500, 65000, { headingDeg: 180, speedMps: 10 })
    ],
    [/^Next Republic of Ireland in/, { ...BELCOO, headingDeg: 180, speedMps: 10 }],
    ['SY88 (new) is 2.4 km east', createFix('OSGB', 377600, 85600)]
  ])('shows "%s"', async (expectedText, fix) => {
    await renderAppAt(fix)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('uses miles when distanceUnit is miles', async () => {
    await renderAppAt(createFix('OSGB', 377600, 85600, EASTBOUND), {
      settings: { distanceUnit: 'miles' }
    })

    expect(screen.getByText('Next SY88 (new) in 1.5 mi · 2 min')).toBeOnTheScreen()
  })
})

describe('too close to call', () => {
  it('names the other side of a grid line', async () => {
    await renderAppAt(createFix('OSGB', 425000, 280012, { accuracyM: 18 }))

    expect(screen.getByText('SP27 is 12 m south and GPS is good to ±18 m.')).toBeOnTheScreen()
  })

  it('explains the wider margin in the Channel Islands', async () => {
    await renderAppAt(createFix('CI', 565000, 5450200))

    expect(
      screen.getByText(/^WV64 is 200 m south\. WAB maps of the Channel Islands/)
    ).toBeOnTheScreen()
  })

  it('is absent while moving', async () => {
    await renderAppAt(createFix('OSGB', 425000, 280012, EASTBOUND))

    expect(screen.queryByText('Too close to call')).toBeNull()
  })
})

describe('the pin', () => {
  it('says when the position is inside the pinned square', async () => {
    const { store } = await renderAppAt(MERIDEN)

    await act(async () => store.dispatch(pinSquare('SP28')))

    expect(screen.getByText('You’re in this square')).toBeOnTheScreen()
  })

  it('gives no distance without a fix', async () => {
    const { store } = await renderApp()

    await act(async () => store.dispatch(pinSquare('SP28')))

    expect(screen.getByText('Distance and bearing need a GPS fix')).toBeOnTheScreen()
  })

  it('is removed by Unpin', async () => {
    const { store } = await renderApp()
    await act(async () => store.dispatch(pinSquare('SY78')))

    await pressButton('Unpin')

    expect(screen.queryByText('SY78 Dorset')).toBeNull()
  })
})
