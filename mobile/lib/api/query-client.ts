import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'
import type { ForegroundMonitor, NetworkMonitor } from '@/lib/services/device'
import { ApiError, isTransientError } from './http-client'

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

const MIN_RETRY_DELAY_MS = 1_000
/** Keeps an endless retry within the tightest hourly limit: 60 receipts from an account. */
const MAX_RETRY_DELAY_MS = 75_000

/** The server's `Retry-After` if it sent one, and otherwise an exponential backoff. */
export function getRetryDelayMs(failureCount: number, error: unknown): number {
  if (error instanceof ApiError && error.retryAfterSeconds) return error.retryAfterSeconds * 1_000
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS)
}
