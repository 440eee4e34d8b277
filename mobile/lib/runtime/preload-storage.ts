import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'
import type { KeyValueStorage } from '@/lib/persisted-store'

/**
 * Reads every stored value in one batch, and rejects if that fails. A store whose own read
 * failed would start from its defaults and then overwrite the stored value.
 */
export async function preloadStorage(asyncStorage: AsyncStorageStatic): Promise<KeyValueStorage> {
  const valueByKey = new Map(await asyncStorage.multiGet(await asyncStorage.getAllKeys()))
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem(key, value) {
      valueByKey.set(key, value)
      return asyncStorage.setItem(key, value)
    },
    removeItem(key) {
      valueByKey.delete(key)
      return asyncStorage.removeItem(key)
    },
  }
}
