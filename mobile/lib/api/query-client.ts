import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'
import type { ForegroundMonitor, NetworkMonitor } from '@/lib/services/device'
import { isTransientError } from './http-client'

const MAX_RETRY_COUNT = 3

export function createQueryClient(
  networkMonitor: NetworkMonitor,
  foregroundMonitor: ForegroundMonitor
): QueryClient {
  onlineManager.setEventListener((setOnline) => {
    setOnline(networkMonitor.getState().isOnline)
    return networkMonitor.subscribe(({ isOnline }) => setOnline(isOnline))
  })
  focusManager.setEventListener((setFocused) =>
    foregroundMonitor.subscribe(({ isForeground }) => setFocused(isForeground))
  )

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // By default, a mutation that starts offline pauses and runs unasked on reconnect.
      mutations: { networkMode: 'always' },
    },
  })
  // The runtime outlives React roots. Unmounted, the client would miss a reconnect or a return to
  // the foreground, and its retries would stay paused.
  queryClient.mount()
  return queryClient
}
