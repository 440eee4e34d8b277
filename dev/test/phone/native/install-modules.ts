import { jest } from '@jest/globals'
import { NativeModules, Platform } from 'react-native'
import { createBillingModules } from './billing'
import { createCameraModules } from './camera'
import { createCryptoModules } from './crypto'
import { createDeviceModules, createDeviceTurboModules } from './device'
import { createFileSystemModules } from './file-system'
import { createGlModules } from './gl'
import { createImageModules } from './images'
import { createAsyncStorageModules, createSecureStoreModules } from './key-value-storage'
import { createLivePhotoModules } from './live-photo'
import { createLockScreenModules } from './lock-screen'
import { createMediaLibraryModules } from './media-library'
import { createMotionModules } from './motion'
import { createNetworkModules } from './network'
import { createSpeechModules } from './speech'
import { createSqliteModules } from './sqlite'

const EXPO_MODULE_FACTORIES = [
  createBillingModules,
  createCameraModules,
  createDeviceModules,
  createFileSystemModules,
  createGlModules,
  createImageModules,
  createLivePhotoModules,
  createLockScreenModules,
  createMediaLibraryModules,
  createMotionModules,
  createNetworkModules,
  createSecureStoreModules,
  createSpeechModules,
  createSqliteModules,
]

// jest-expo gives every Expo module functions that return undefined. Without those, a call that no
// mock defines throws, as it would on a phone.
const { NativeUnimoduleProxy, ...presetTurboModules } = NativeModules
jest.dontMock('expo-modules-core')
jest.dontMock('expo/src/winter/FormData')

jest.doMock('react-native/Libraries/BatchedBridge/NativeModules', () => ({
  __esModule: true,
  default: {
    ...presetTurboModules,
    ...createAsyncStorageModules(),
    ...createCryptoModules(),
    ...createDeviceTurboModules(),
  },
}))

const providerByAppKey = new Map()
jest.doMock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerComponent: (appKey, provider) => providerByAppKey.set(appKey, provider) },
}))

/** Prepares the globals that a phone has before it evaluates the bundle. */
export function installNativeModules() {
  // As in a release build, no library looks for a bundler.
  globalThis.__DEV__ = false
  // Metro inlines this value, also in the libraries that the transformer leaves unchanged.
  process.env['EXPO_OS'] = Platform.OS
  globalThis.expo.modules = Object.fromEntries(
    EXPO_MODULE_FACTORIES.flatMap((createModules) => Object.entries(createModules())).map(
      ([name, members]) => [
        name,
        Object.setPrototypeOf(members, new globalThis.expo.NativeModule()),
      ]
    )
  )
  // Hermes has no Web Crypto, and React Native's FormData and AbortSignal do less than Node's.
  globalThis.crypto = undefined
  jest.requireActual('react-native/Libraries/Core/setUpXHR')
}

export function getRegisteredRoot() {
  return providerByAppKey.get('main')()
}
