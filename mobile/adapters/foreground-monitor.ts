import { AppState } from 'react-native'
import { createStore } from 'zustand'
import type { ForegroundMonitor } from '@/lib/services/device'

export function createForegroundMonitor(): ForegroundMonitor {
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }))

  AppState.addEventListener('change', (appState) => {
    // iOS reports `inactive` under a permission prompt or Control Center, where the app stays open.
    const isForeground = appState !== 'background'
    if (isForeground !== store.getState().isForeground) store.setState({ isForeground })
  })
  return store
}
