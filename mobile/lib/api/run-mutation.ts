import { MutationObserver, type MutationOptions, type QueryClient } from '@tanstack/react-query'
import { getRetryDelayMs } from './query-client'

/**
 * Runs one mutation outside React. By default it is attempted once and immediately: React Query
 * would otherwise pause it offline and replay it on reconnect.
 */
export function runMutation<Result>(
  queryClient: QueryClient,
  mutationFn: () => Promise<Result>,
  options: Pick<MutationOptions, 'networkMode' | 'retry' | 'retryDelay'> = {}
): Promise<Result> {
  const observer = new MutationObserver(queryClient, {
    mutationFn,
    networkMode: 'always',
    gcTime: 0,
    ...options,
  })
  // The mutation cache retains a mutation, and its request body, until its observer detaches.
  return observer.mutate().finally(() => observer.reset())
}

/** Repeats `attemptRequest` until it resolves. Retries pause offline and in the background. */
export function retryUntilResolved(
  queryClient: QueryClient,
  attemptRequest: () => Promise<void>
): Promise<void> {
  return runMutation(queryClient, attemptRequest, {
    networkMode: 'online',
    retry: true,
    retryDelay: getRetryDelayMs,
  })
}
