import { NativeModules } from 'react-native'

import { deviceState, emitNativeEvent, flushPromises } from '../../test/native/nativeModules'
import { describePlatform } from '../../test/native/platforms'
import { createLocationService } from './location'

const { LocationServices, RNCGeolocation } = NativeModules
const START_MS = Date.UTC(2027, 0, 6, 14, 5)
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 }

let location

afterEach(() => location.stopWatch())

async function startWatch(intervalSec) {
  const handlers = { onFix: jest.fn(), onError: jest.fn() }
  location = createLocationService()
  location.startWatch({ intervalSec, ...handlers })
  await flushPromises()
  return handlers
}

function emitPosition(offsetSec, coords) {
  return emitNativeEvent('geolocationDidChange', {
    coords: { latitude: 52.437, longitude: -1.65, accuracy: 8, heading: 90, speed: 13, ...coords },
    timestamp: START_MS + offsetSec * 1000
  })
}

function emitError(codeName) {
  return emitNativeEvent('geolocationError', { code: ERROR_CODES[codeName], ...ERROR_CODES })
}

it('converts a native position to a fix', async () => {
  const { onFix } = await startWatch(1)

  await emitPosition(0)

  expect(onFix).toHaveBeenCalledWith({
    lat: 52.437,
    lon: -1.65,
    accuracyM: 8,
    timestamp: '2027-01-06T14:05:00.000Z',
    source: 'gps',
    headingDeg: 90,
    speedMps: 13
  })
})

it.each([
  [-1, null],
  [0, 0]
])('maps a native heading and speed of %s to %s', async (value, expected) => {
  const { onFix } = await startWatch(1)

  await emitPosition(0, { heading: value, speed: value })

  expect(onFix.mock.lastCall[0]).toMatchObject({ headingDeg: expected, speedMps: expected })
})

it('requests precise fixes with no distance filter', async () => {
  await startWatch(15)

  expect(RNCGeolocation.startObserving.mock.calls).toEqual([
    [{ enableHighAccuracy: true, distanceFilter: 0, interval: 15000 }]
  ])
})

it('leaves permission prompts to the permissions service', async () => {
  await startWatch(1)

  expect(RNCGeolocation.setConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true)
})

it('delivers fixes only to the watch that replaced an earlier one', async () => {
  const { onFix: onReplacedFix } = await startWatch(1)
  const onFix = jest.fn()

  location.startWatch({ intervalSec: 1, onFix, onError: jest.fn() })
  await emitPosition(0)

  expect(onFix).toHaveBeenCalledTimes(1)
  expect(onReplacedFix).not.toHaveBeenCalled()
})

it('switches GPS off when the watch stops', async () => {
  await startWatch(1)

  location.stopWatch()

  expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1)
})

it('does not restart a stopped watch when intervalSec changes', async () => {
  await startWatch(1)
  location.stopWatch()

  location.setIntervalSec(15)

  expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(1)
})

it.each([
  ['PERMISSION_DENIED', 'denied'],
  ['TIMEOUT', 'unavailable']
])('reports %s as %s', async (codeName, reason) => {
  const { onError } = await startWatch(1)

  await emitError(codeName)

  expect(onError.mock.calls).toEqual([[{ reason }]])
})

describePlatform('android', () => {
  it('restarts the native watch with a new intervalSec', async () => {
    await startWatch(1)

    location.setIntervalSec(30)

    expect(RNCGeolocation.startObserving.mock.lastCall[0].interval).toBe(30000)
  })

  it.each([
    ['disabled', 'granted'],
    ['denied', 'denied']
  ])('reports no provider as %s when precise location is %s', async (reason, result) => {
    deviceState.permissionResults.ACCESS_FINE_LOCATION = result
    const { onError } = await startWatch(1)

    await emitError('POSITION_UNAVAILABLE')

    expect(onError.mock.calls).toEqual([[{ reason }]])
  })
})

describePlatform('ios', () => {
  it('keeps the native watch running when intervalSec changes', async () => {
    await startWatch(1)

    location.setIntervalSec(30)

    expect(RNCGeolocation.stopObserving).not.toHaveBeenCalled()
  })

  it('drops a fix that arrives within intervalSec', async () => {
    const { onFix } = await startWatch(15)

    await emitPosition(0)
    await emitPosition(14)

    expect(onFix).toHaveBeenCalledTimes(1)
  })

  it.each([
    ['a fix almost intervalSec earlier', -14.9, {}],
    ['a cached fix', -600, {}],
    ['an invalid fix', -1, { accuracy: -1 }],
    ['the clock has gone back', 3600, {}]
  ])('delivers a fix after %s', async (description, offsetSec, coords) => {
    const { onFix } = await startWatch(15)

    await emitPosition(offsetSec, coords)
    await emitPosition(0)

    expect(onFix).toHaveBeenCalledTimes(2)
  })

  it('reports a loss of signal as unavailable', async () => {
    const { onError } = await startWatch(1)

    await emitError('POSITION_UNAVAILABLE')

    expect(onError.mock.calls).toEqual([[{ reason: 'unavailable' }]])
  })

  it('reports disabled when Location Services is off at the start', async () => {
    LocationServices.checkEnabled.mockResolvedValue(false)

    const { onError } = await startWatch(1)

    expect(onError.mock.calls).toEqual([[{ reason: 'disabled' }]])
  })

  it('reports disabled when Location Services is switched off during the watch', async () => {
    const { onError } = await startWatch(1)

    LocationServices.checkEnabled.mockResolvedValue(false)
    await emitError('PERMISSION_DENIED')

    expect(onError.mock.calls).toEqual([[{ reason: 'disabled' }]])
  })
})
