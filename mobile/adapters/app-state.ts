import { AppState, Platform } from 'react-native'
import { createStore } from 'zustand'
import type { ForegroundMonitor } from '@/lib/services/device'

const SUSPENDED_APP_STATES = ['inactive', 'background']

/**
 * expo-gl runs no commands while an iOS app is not active, as under a permission prompt. A call
 * that returns a value then blocks the JavaScript thread until the app is active again.
 */
export function isGlSuspended(): boolean {
  return Platform.OS === 'ios' && SUSPENDED_APP_STATES.includes(AppState.currentState)
}

export async function waitForGlResumption(): Promise<void> {
  while (isGlSuspended()) await waitForAppStateChange()
}

function waitForAppStateChange(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove()
      resolve()
    })
  })
}

export function createForegroundMonitor(): ForegroundMonitor {
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }))

  AppState.addEventListener('change', (appState) => {
    // iOS reports `inactive` under a permission prompt or Control Center, where the app stays open.
    const isForeground = appState !== 'background'
    if (isForeground !== store.getState().isForeground) store.setState({ isForeground })
  })
  return store
}
