import { ApiError } from './http-client'

const MIN_RETRY_DELAY_MS = 1_000
/** Keeps an endless retry within the tightest hourly limit: 60 receipts from an account. */
const MAX_RETRY_DELAY_MS = 75_000

/** The server's `Retry-After` if it sent one, and otherwise an exponential backoff. */
export function getRetryDelayMs(failureCount: number, error: unknown): number {
  if (error instanceof ApiError && error.retryAfterSeconds) return error.retryAfterSeconds * 1_000
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS)
}
