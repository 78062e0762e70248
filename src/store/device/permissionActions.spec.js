import { startRuntime } from '../../../test/startRuntime'
import { refreshPermissions, repairPermission, requestPermission } from './permissionActions'

describe('refreshPermissions', () => {
  it('keeps the last known status when the service fails', async () => {
    const { permissions, store } = await startRuntime()
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    permissions.getStatus = () => Promise.reject(new Error('No activity'))

    expect(await store.dispatch(refreshPermissions())).toMatchObject({ location: 'granted' })
  })
})

describe('requestPermission', () => {
  it('resolves to the new value of that permission', async () => {
    const { permissions, store } = await startRuntime({ permissions: { location: 'denied' } })
    permissions.setAnswers({ location: 'approximate' })

    expect(await store.dispatch(requestPermission('location'))).toBe('approximate')
  })
})

describe('repairPermission', () => {
  it.each([
    ['denied', 'granted', []],
    ['denied', 'denied', []],
    ['denied', 'approximate', []],
    ['denied', 'blocked', ['app']],
    ['approximate', 'granted', []],
    ['approximate', 'approximate', ['app']],
    ['blocked', 'blocked', ['app']]
  ])('from %s, answered %s, opens the settings pages %j', async (value, answer, expected) => {
    const { permissions, store } = await startRuntime({ permissions: { location: value } })
    permissions.setAnswers({ location: answer })

    await store.dispatch(repairPermission('location'))

    expect(permissions.openedSettings).toEqual(expected)
  })

  it.each([
    ['granted', ['location', 'backgroundLocation']],
    ['denied', ['location']]
  ])('for backgroundLocation, with location answered %s, requests %j', async (answer, expected) => {
    const { permissions, store } = await startRuntime({
      permissions: { location: 'denied', backgroundLocation: 'denied' }
    })
    permissions.setAnswers({ location: answer })

    await store.dispatch(repairPermission('backgroundLocation'))

    expect(permissions.requestedNames).toEqual(expected)
  })
})
