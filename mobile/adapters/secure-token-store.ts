import * as SecureStore from 'expo-secure-store'
import type { TokenStore } from '@/lib/services/device'

// Device-only, so that a backup restored to another phone does not share an installation id.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secureTokenStore: TokenStore = {
  readSecret: (name) => SecureStore.getItemAsync(name, OPTIONS).catch(handleReadError),
  writeSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
}

/** A value that the Android Keystore can no longer decrypt would otherwise fail every launch. */
function handleReadError(error: { code?: string }): null {
  if (error.code !== 'ERR_DECRYPT') throw error
  return null
}
