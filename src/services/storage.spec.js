import { NativeModules } from 'react-native'

import '../../test/native/nativeModules'
import { createStorageService } from './storage'

const { RNAsyncStorage } = NativeModules
const storage = createStorageService()

it('writes several entries in one native call', async () => {
  await storage.setMany({ settings: '{}', visits: '[]' })

  expect(RNAsyncStorage.setValues).toHaveBeenCalledWith('squarewave', [
    { key: 'settings', value: '{}' },
    { key: 'visits', value: '[]' }
  ])
})

it('reads a stored value', async () => {
  await storage.setMany({ visits: '[]' })

  expect(await storage.getItem('visits')).toBe('[]')
})

it('lists the keys that remain after a removal', async () => {
  await storage.setMany({ settings: '{}', visits: '[]' })

  await storage.removeMany(['visits'])

  expect(await storage.getAllKeys()).toEqual(['settings'])
})

it('reads a missing key as null', async () => {
  expect(await storage.getItem('visits')).toBeNull()
})

it('rejects when a read fails', async () => {
  RNAsyncStorage.getValues.mockRejectedValue(new Error('Row too big'))

  await expect(storage.getItem('visits')).rejects.toThrow('Row too big')
})
