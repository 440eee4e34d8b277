import { createStore, type StoreApi } from 'zustand'
import { persist } from 'zustand/middleware'

export interface LaunchOptions {
  apiUrl: string
  /** Initial state of the stand-ins, by store name. */
  devState: Record<string, object>
}

declare global {
  /** Set by browser tests and benchmarks before the bundle loads. */
  var smidgeLaunchOptions: LaunchOptions | undefined
}

export const launchOptions: LaunchOptions = globalThis.smidgeLaunchOptions ?? {
  apiUrl: String(process.env.EXPO_PUBLIC_API_URL),
  devState: {},
}

declare global {
  /** Lets browser tests and benchmarks read and change what the dev panel does. */
  var smidgeDevStores: Record<string, StoreApi<object>> | undefined
}

/**
 * Creates the state of one stand-in. `launchOptions.devState[name]` overrides `defaultState`. With
 * `isPersisted`, the state survives a reload, as a phone's state survives an app restart.
 */
export function createDevStore<State extends object>(
  name: string,
  defaultState: State,
  { isPersisted = false } = {}
): StoreApi<State> {
  const createInitialState = (): State => ({ ...defaultState, ...launchOptions.devState[name] })
  const store = isPersisted
    ? createStore<State>()(persist(createInitialState, { name: `smidge-dev.${name}` }))
    : createStore<State>(createInitialState)

  globalThis.smidgeDevStores = { ...globalThis.smidgeDevStores, [name]: store }
  return store
}
