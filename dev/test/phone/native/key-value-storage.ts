// AsyncStorage and expo-secure-store.
import { createTestState } from './native-module'

export const storage = createTestState(() => ({
  valueByKey: new Map<string, string>(),
  secretByKey: new Map<string, string>(),
  secretReadError: null as Error | null,
}))

export function createAsyncStorageModules() {
  const { valueByKey } = storage
  return {
    RNCAsyncStorage: {
      getAllKeys: (callback) => callback(null, [...valueByKey.keys()]),
      multiGet(keys, callback) {
        const entries = keys.map((key) => [key, valueByKey.get(key) ?? null])
        callback(null, entries)
      },
      multiSet(entries, callback) {
        for (const [key, value] of entries) valueByKey.set(key, value)
        callback(null)
      },
      multiRemove(keys, callback) {
        for (const key of keys) valueByKey.delete(key)
        callback(null)
      },
    },
  }
}

export function createSecureStoreModules() {
  return {
    ExpoSecureStore: {
      async getValueWithKeyAsync(key) {
        if (storage.secretReadError) throw storage.secretReadError
        return storage.secretByKey.get(key) ?? null
      },
      setValueWithKeyAsync: async (value, key) => void storage.secretByKey.set(key, value),
      deleteValueWithKeyAsync: async (key) => void storage.secretByKey.delete(key),
    },
  }
}
