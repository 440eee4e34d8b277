import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { createStore } from 'zustand'
import type { ForegroundMonitor, NetworkMonitor } from '@/lib/services/device'

export function createNetworkMonitor(foregroundMonitor: ForegroundMonitor): NetworkMonitor {
  const store = createStore(() => ({ isOnline: true }))

  // `isInternetReachable` is not used: the server can be on a local network without internet.
  function applyState({ isConnected }: NetworkState): void {
    const isOnline = isConnected !== false
    // Android repeats the state on every change of signal strength.
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline })
  }

  function refreshState(): void {
    void getNetworkStateAsync().then(applyState)
  }

  addNetworkStateListener(applyState)
  // Android reports a network that it blocks in the background as absent, and not its return.
  foregroundMonitor.subscribe(({ isForeground }) => isForeground && refreshState())
  refreshState()
  return store
}
