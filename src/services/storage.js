import { createAsyncStorage } from '@react-native-async-storage/async-storage'

export function createStorageService() {
  // Not the default export: that legacy store replaces a manifest that iOS cannot parse.
  const database = createAsyncStorage('squarewave')

  return {
    getAllKeys: () => database.getAllKeys(),
    getItem: key => database.getItem(key),
    setMany: entries => database.setMany(entries),
    removeMany: keys => database.removeMany(keys)
  }
}
