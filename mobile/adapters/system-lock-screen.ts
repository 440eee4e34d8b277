import { Directory, File } from 'expo-file-system'
import { Platform } from 'react-native'
import { createStore } from 'zustand'
import type { LockScreenService, LockStateMonitor, Unsubscribe } from '@/lib/services/device'
import { lockScreenModule } from '@/modules/lock-screen'

export function createLockStateMonitor(): LockStateMonitor {
  const store = createStore(() => ({ isLocked: false }))
  // iOS never shows the app over the Lock Screen; it shows the locked camera extension.
  if (Platform.OS === 'ios') return { ...store, requestUnlock: async () => true }

  function refreshState(): void {
    const { isSecureActivity, isKeyguardLocked } = lockScreenModule.getKeyguardState()
    // The keyguard covers the main activity, whose screens must keep their state behind it.
    const isLocked = isSecureActivity && isKeyguardLocked
    if (isLocked !== store.getState().isLocked) store.setState({ isLocked })
  }

  lockScreenModule.addListener('onKeyguardChange', refreshState)
  refreshState()

  return {
    ...store,
    async requestUnlock() {
      try {
        await lockScreenModule.dismissKeyguard()
      } catch (error) {
        console.error('The unlock prompt failed', error)
      }
      refreshState()
      return !store.getState().isLocked
    },
  }
}

export const systemLockScreen: LockScreenService = {
  listSessionUris: async () => (Platform.OS === 'ios' ? lockScreenModule.listSessionUris() : []),
  listFileNames: async (sessionUri) => new Directory(sessionUri).list().map(({ name }) => name),
  readFile: (sessionUri, fileName) => new File(sessionUri, fileName).bytes(),
  invalidateSession: (sessionUri) => lockScreenModule.invalidateSession(sessionUri),
  subscribeToSessions: (listener) => subscribeToEvent('onSessionsChange', listener),
  subscribeToCameraRequests: (listener) => subscribeToEvent('onCameraRequest', listener),
}

function subscribeToEvent(...args: Parameters<typeof lockScreenModule.addListener>): Unsubscribe {
  const subscription = lockScreenModule.addListener(...args)
  return () => subscription.remove()
}
