import { AppState, Platform } from 'react-native'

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
