import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'
import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

/**
 * Loads a store that writes every change to `storage`. Each field of `schema` needs a `.catch()`
 * default, so that one invalid field does not discard the others.
 *
 * After a failed write the state stays in memory, and the next change stores all of it. `onWrite`
 * receives each write as a promise of whether it succeeds.
 */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
  onWrite?: (writeResult: Promise<boolean>) => void
): Promise<StoreApi<State>> {
  function setItem(name: string, value: string): void {
    const writeResult = storage.setItem(name, value).then(
      () => true,
      () => false
    )
    onWrite?.(writeResult)
  }

  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name: `smidge.${key}`,
      storage: createJSONStorage(() => ({ ...storage, setItem })),
      merge: (storedState) => schema.parse({ ...(storedState as object) }),
      skipHydration: true,
    })
  )
  await store.persist.rehydrate()
  return store
}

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
