import { act, screen } from '@testing-library/react-native'

import { BELCOO, COVENTRY, MERIDEN } from '../../../test/positions'
import { pressButton, renderApp, renderAppAt } from '../../../test/renderApp'
import { unprojectFromGrid } from '../../geo'
import { pinSquare } from '../../store'

function createFix(system, easting, northing, fixFields) {
  return { ...unprojectFromGrid(system, { easting, northing }), ...fixFields }
}

const NEAR_SP27 = createFix('OSGB', 425000, 280012)
const EASTBOUND = { headingDeg: 90, speedMps: 18 }

describe('the next square', () => {
  it.each([
    ['Next SY88 (new) in 2.4 km · 2 min', createFix('OSGB', 377600, 85600, EASTBOUND)],
    [
      'Next SZ15 (sea) in 5.0 km · 8 min',
      createFix('OSGB', 413500, 65000, { headingDeg: 180, speedMps: 10 })
    ],
    [/^Republic of Ireland in/, { ...BELCOO, headingDeg: 180, speedMps: 10 }],
    ['The edge of WAB in 528 m · 58 s', { lat: 49.715, lon: -2.07, headingDeg: 90, speedMps: 9 }],
    ['SY88 (new) is 2.4 km east', createFix('OSGB', 377600, 85600)]
  ])('shows "%s"', async (expectedText, fix) => {
    await renderAppAt(fix)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('is the nearest edge when a moving fix has no heading', async () => {
    await renderAppAt(createFix('OSGB', 377600, 85600, { speedMps: 3 }))

    expect(screen.getByText('SY88 (new) is 2.4 km east')).toBeOnTheScreen()
  })

  it('is phonetic for a screen reader', async () => {
    await renderAppAt(createFix('OSGB', 377600, 85600))

    expect(
      screen.getByRole('group', { name: 'Sierra Yankee Eight Eight (new) is 2.4 km east' })
    ).toBeOnTheScreen()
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
    await renderAppAt({ ...NEAR_SP27, accuracyM: 18 })

    expect(screen.getByText('SP27 is 12 m south. The margin of error is 23 m.')).toBeOnTheScreen()
  })

  it('names the other country of the same square', async () => {
    await renderAppAt({ lat: 51.6458, lon: -2.6722, accuracyM: 60 })

    expect(screen.getByText(/^ST59 England is .* The margin of error is 85 m\.$/)).toBeOnTheScreen()
  })

  it('stays through 9 s of fixes that are just clear of the margin', async () => {
    const { location } = await renderAppAt({ ...NEAR_SP27, accuracyM: 18 })

    await location.emitFixes(NEAR_SP27, { durationSec: 9, accuracyM: 6 })

    expect(screen.getByText('Too close to call')).toBeOnTheScreen()
  })

  it('ends after 10 s of fixes that are clear of the margin', async () => {
    const { location } = await renderAppAt({ ...NEAR_SP27, accuracyM: 18 })

    await location.emitFixes(NEAR_SP27, { durationSec: 10, accuracyM: 6 })

    expect(screen.queryByText('Too close to call')).toBeNull()
  })

  it('ends at once in the square that it named', async () => {
    const { location } = await renderAppAt({ ...NEAR_SP27, accuracyM: 18 })

    await location.emitFixes(createFix('OSGB', 425000, 279980), { durationSec: 1, accuracyM: 6 })

    expect(screen.queryByText('Too close to call')).toBeNull()
  })

  it('explains the wider margin in the Channel Islands', async () => {
    await renderAppAt(createFix('CI', 565000, 5450200))

    expect(
      screen.getByText(/^WV64 is 200 m south\. WAB maps of the Channel Islands/)
    ).toBeOnTheScreen()
  })

  it('is absent while moving', async () => {
    await renderAppAt({ ...NEAR_SP27, ...EASTBOUND })

    expect(screen.queryByText('Too close to call')).toBeNull()
  })
})

describe('a position that is out of date but not yet stale', () => {
  async function renderAfterInaccurateFixes() {
    const app = await renderAppAt(MERIDEN)
    await app.location.emitFixes(COVENTRY, { durationSec: 12, accuracyM: 150 })
    return app
  }

  it('gives its age', async () => {
    await renderAfterInaccurateFixes()

    expect(screen.getByText('Last accurate fix 12 s ago')).toBeOnTheScreen()
  })

  it('has no grid reference', async () => {
    await renderAfterInaccurateFixes()

    expect(screen.queryByText('SP 238 821')).toBeNull()
  })

  it('is not said to be in the pinned square', async () => {
    const { store } = await renderAfterInaccurateFixes()

    await act(async () => store.dispatch(pinSquare('SP28')))

    expect(screen.getByText('Your last fix was in this square')).toBeOnTheScreen()
  })

  it('has no next square 10 s into a tunnel', async () => {
    const { clock } = await renderAppAt({ ...MERIDEN, ...EASTBOUND })

    await clock.advanceTime(10_000)

    expect(screen.queryByText(/^Next SP38/)).toBeNull()
  })

  it('does not include a stationary fix with no successor', async () => {
    const { clock } = await renderAppAt(MERIDEN)

    await clock.advanceTime(60_000)

    expect(screen.getByText('SP 238 821')).toBeOnTheScreen()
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
