import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { createStore } from 'zustand'
import type { NetworkMonitor } from '@/lib/services/device'

export function createNetworkMonitor(): NetworkMonitor {
  const store = createStore(() => ({ isOnline: true }))
  // `isInternetReachable` is not used: the server can be on a local network without internet.
  const applyState = ({ isConnected }: NetworkState): void =>
    store.setState({ isOnline: isConnected !== false })

  addNetworkStateListener(applyState)
  void getNetworkStateAsync().then(applyState)
  return store
}
