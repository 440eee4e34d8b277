import type { TokenStore } from '@/lib/services/device'
import type { KeyValueStorage } from '@/lib/storage/persisted-store'

export function createMemoryStorage(initialItems: Record<string, string> = {}): KeyValueStorage {
  const items = new Map(Object.entries(initialItems))
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  }
}

export function createMemoryTokenStore(): TokenStore {
  const { getItem, setItem, removeItem } = createMemoryStorage()
  return { readSecret: getItem, writeSecret: setItem, deleteSecret: removeItem }
}
