import { SIGN_IN_RESEND_DELAY_SECONDS } from '@smidge/core/api/auth'
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants'
import { getTableName } from 'drizzle-orm'
import { RateLimiterPostgres } from 'rate-limiter-flexible'
import type { KeyedHash } from '../auth/keyed-hash'
import type { Database } from '../db/database'
import { rateLimits } from '../db/schema'
import { ApiError } from './api-error'

const DEFAULT_RATE_LIMITS = {
  installationsPerClient: { maxCount: 30, windowSeconds: secondsInHour },
  codeResendsPerEmail: { maxCount: 1, windowSeconds: SIGN_IN_RESEND_DELAY_SECONDS },
  codesPerEmail: { maxCount: 5, windowSeconds: secondsInHour },
  codesPerClient: { maxCount: 30, windowSeconds: secondsInHour },
  codeAttemptsPerClient: { maxCount: 60, windowSeconds: secondsInHour },
  codeFailuresPerEmail: { maxCount: 10, windowSeconds: secondsInDay },
  sessionStartsPerAccount: { maxCount: 60, windowSeconds: secondsInMinute },
  // The app sends at most 11 frames per window in one session. Each restart adds one.
  framesPerAccount: { maxCount: 20, windowSeconds: 15 },
  receiptsPerAccount: { maxCount: 60, windowSeconds: secondsInHour },
  supportRequestsPerAccount: { maxCount: 60, windowSeconds: secondsInHour },
}

type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS
/** Replacement `maxCount` values. */
export type RateLimitOverrides = Partial<Record<RateLimitName, number>>

export const RATE_LIMIT_NAMES = Object.keys(DEFAULT_RATE_LIMITS) as RateLimitName[]

export interface RateLimiter {
  /** Counts one event atomically, and rejects with `rate_limited` if it exceeds the limit. */
  consumePoint(name: RateLimitName, key: string): Promise<void>
  restorePoint(name: RateLimitName, key: string): Promise<void>
}

export function createRateLimiter(
  database: Database,
  computeHash: KeyedHash,
  overrides: RateLimitOverrides
): RateLimiter {
  const createStore = (name: RateLimitName): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      // A background task deletes the expired rows of all limits.
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: overrides[name] ?? DEFAULT_RATE_LIMITS[name].maxCount,
      duration: DEFAULT_RATE_LIMITS[name].windowSeconds,
    })
  const storeByName = Object.fromEntries(RATE_LIMIT_NAMES.map((name) => [name, createStore(name)]))

  return {
    async consumePoint(name, key) {
      const store = storeByName[name]
      const { consumedPoints, msBeforeNext } = await store.penalty(computeHash(name, key))
      if (consumedPoints > store.points) throw createRateLimitError(name, msBeforeNext)
    },
    async restorePoint(name, key) {
      await storeByName[name].reward(computeHash(name, key))
    },
  }
}

export function createRateLimitError(limitName: string, retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1_000))
  const message = `Rate limit ${limitName} exceeded; retry after ${retryAfterSeconds} s`
  return new ApiError('rate_limited', message, { retryAfterSeconds })
}
