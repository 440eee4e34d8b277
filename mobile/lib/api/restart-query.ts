import type { QueryClient, QueryKey } from '@tanstack/react-query'

/** Refetches an observed query. Invalidation alone would reuse a first fetch still in flight. */
export function restartQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  void queryClient.cancelQueries({ queryKey })
  return queryClient.invalidateQueries({ queryKey })
}
