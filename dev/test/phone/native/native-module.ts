// Shared parts of the mocks. Each mock exports the state that tests read and set, and a factory
// for its native modules, which runs on every launch.
import { beforeEach } from '@jest/globals'
import { Platform } from 'react-native'

export const IS_IOS = Platform.OS === 'ios'

/** Loads a package outside Jest's sandbox, in which the app replaces `Buffer` and `fetch`. */
export const requireOnHost = process.getBuiltinModule('node:module').createRequire(__filename)

/** Returns an object that survives a relaunch, and is reset before each test. */
export function createTestState<State extends object>(createInitialState: () => State): State {
  const state = createInitialState()
  beforeEach(() => void Object.assign(state, createInitialState()))
  return state
}

/** A native event reaches JavaScript in a later task. */
export function emitModuleEvent(moduleName: string, eventName: string, payload?: unknown) {
  setTimeout(() => globalThis.expo.modules[moduleName].emit(eventName, payload))
}

/** Expo derives `code` from the name of the native exception's class. */
export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code })
}

/** For a native call that never settles. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {})
}
