import { Linking, NativeModules, Platform } from 'react-native'

import { deviceState } from '../../../test/native/nativeModules'
import { describePlatform } from '../../../test/native/platforms'
import { createPermissionsService } from '.'

const { LocationServices, NotifeeApiModule, RNPermissions } = NativeModules

let permissions

beforeEach(() => {
  permissions = createPermissionsService()
})

it('reports every granted permission', async () => {
  expect(await permissions.getStatus()).toEqual({
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted'
  })
})

it('opens the system settings for the app', async () => {
  await permissions.openAppSettings()

  expect(RNPermissions.openSettings).toHaveBeenCalledWith('application')
})

describePlatform('android', () => {
  const NO_LOCATION = { ACCESS_FINE_LOCATION: 'denied', ACCESS_COARSE_LOCATION: 'denied' }

  async function blockLocation() {
    deviceState.permissionResults = NO_LOCATION
    RNPermissions.requestMultiple.mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': 'blocked',
      'android.permission.ACCESS_COARSE_LOCATION': 'blocked'
    })
    await permissions.requestLocation()
  }

  it('reports coarse location without fine location as approximate', async () => {
    deviceState.permissionResults.ACCESS_FINE_LOCATION = 'denied'

    expect(await permissions.getStatus()).toMatchObject({ location: 'approximate' })
  })

  it('remembers a blocked request, which a check reports as denied', async () => {
    await blockLocation()

    expect(await permissions.getStatus()).toMatchObject({ location: 'blocked' })
  })

  it('clears a block once the permission has been granted in system settings', async () => {
    await blockLocation()
    deviceState.permissionResults = {}
    await permissions.getStatus()

    deviceState.permissionResults = NO_LOCATION

    expect(await permissions.getStatus()).toMatchObject({ location: 'denied' })
  })

  it.each([
    ['requestBackgroundLocation', 'ACCESS_BACKGROUND_LOCATION', 'backgroundLocation'],
    ['requestNotifications', 'POST_NOTIFICATIONS', 'notifications']
  ])('reports a blocked result of %s', async (methodName, permission, name) => {
    deviceState.permissionResults[permission] = 'denied'
    RNPermissions.request.mockResolvedValue('blocked')

    expect(await permissions[methodName]()).toMatchObject({ [name]: 'blocked' })
  })

  it('does not request background location before location is granted', async () => {
    deviceState.permissionResults = NO_LOCATION

    await permissions.requestBackgroundLocation()

    expect(RNPermissions.request).not.toHaveBeenCalled()
  })

  it('counts a location grant as background access before Android 10', async () => {
    deviceState.permissionResults.ACCESS_BACKGROUND_LOCATION = 'unavailable'

    expect(await permissions.getStatus()).toMatchObject({ backgroundLocation: 'granted' })
  })

  it('reports disabled notifications as blocked before Android 13', async () => {
    deviceState.permissionResults.POST_NOTIFICATIONS = 'denied'
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(32)

    expect(await permissions.getStatus()).toMatchObject({ notifications: 'blocked' })
  })

  it('opens the system location settings', async () => {
    await permissions.openLocationSettings()

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS')
  })
})

describePlatform('ios', () => {
  it.each([
    ['requestLocation', 'ios.permission.LOCATION_WHEN_IN_USE'],
    ['requestBackgroundLocation', 'ios.permission.LOCATION_ALWAYS']
  ])('%s requests %s', async (methodName, permission) => {
    await permissions[methodName]()

    expect(RNPermissions.request.mock.calls).toEqual([[permission]])
  })

  it.each(['denied', 'blocked'])('reports %s location without checking accuracy', async result => {
    deviceState.permissionResults.LOCATION_WHEN_IN_USE = result
    RNPermissions.checkLocationAccuracy.mockRejectedValue(new Error('Location is not granted'))

    expect(await permissions.getStatus()).toMatchObject({ location: result })
  })

  it('reports reduced accuracy as approximate', async () => {
    RNPermissions.checkLocationAccuracy.mockResolvedValue('reduced')

    expect(await permissions.getStatus()).toMatchObject({ location: 'approximate' })
  })

  it('requests full accuracy when location is approximate', async () => {
    RNPermissions.checkLocationAccuracy.mockResolvedValue('reduced')

    await permissions.requestLocation()

    expect(RNPermissions.requestLocationAccuracy).toHaveBeenCalledWith('FindSquare')
  })

  it('does not report Location Services being off as a blocked permission', async () => {
    deviceState.permissionResults.LOCATION_WHEN_IN_USE = 'blocked'
    LocationServices.checkEnabled.mockResolvedValue(false)

    expect(await permissions.getStatus()).toMatchObject({ location: 'granted' })
  })

  it.each([
    [-1, 'denied'],
    [0, 'blocked']
  ])('reports authorizationStatus %s as %s', async (authorizationStatus, expected) => {
    NotifeeApiModule.getNotificationSettings.mockResolvedValue({ authorizationStatus })

    expect(await permissions.getStatus()).toMatchObject({ notifications: expected })
  })

  it('requests alerts and sounds, but no badge', async () => {
    await permissions.requestNotifications()

    expect(NotifeeApiModule.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({ alert: true, sound: true, badge: false })
    )
  })
})
