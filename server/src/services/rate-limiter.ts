import { getTableName, or, sql } from 'drizzle-orm'
import { RateLimiterPostgres } from 'rate-limiter-flexible'
import { DEFAULT_RATE_LIMITS, RATE_LIMIT_NAMES } from '../config/rate-limits'
import type { RateLimitName, RateLimitOverrides } from '../config/rate-limits'
import type { Database, Transaction } from '../db/database'
import { rateLimits } from '../db/schema'
import { ApiError } from '../http/api-error'

/** `purpose` separates the hash domains, so equal values in two tables cannot be correlated. */
export type KeyedHash = (purpose: string, value: string) => string

/** Identifies one count. Each `subkey` of a `key` is counted separately. */
export type RateLimitCounter = [name: RateLimitName, key: string, subkey?: string]

export interface RateLimiter {
  /** Counts one event atomically, and rejects with `rate_limited` if it exceeds the limit. */
  consumePoint(...counter: RateLimitCounter): Promise<void>
  /** Counts one event on all `counters`, or on none if it exceeds any of their limits. */
  consumePoints(counters: RateLimitCounter[]): Promise<void>
  restorePoints(counters: RateLimitCounter[]): Promise<void>
  /** Deletes the counts of `key` and its subkeys under every limit. */
  deleteCounts(transaction: Transaction, key: string): Promise<void>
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

  function hashKey(...[name, key, subkey]: RateLimitCounter): string {
    return computeHash(name, key) + (subkey ? computeHash(name, `${key} ${subkey}`) : '')
  }

  async function consumePoint(...counter: RateLimitCounter): Promise<void> {
    const [name] = counter
    const store = storeByName[name]
    const { consumedPoints, msBeforeNext } = await store.penalty(hashKey(...counter))
    if (consumedPoints > store.points) throw createRateLimitError(name, msBeforeNext)
  }

  async function restorePoints(counters: RateLimitCounter[]): Promise<void> {
    for (const counter of counters) await storeByName[counter[0]].reward(hashKey(...counter))
  }

  return {
    consumePoint,
    restorePoints,
    async consumePoints(counters) {
      for (const [index, counter] of counters.entries()) {
        await consumePoint(...counter).catch(async (error: unknown) => {
          await restorePoints(counters.slice(0, index + 1))
          throw error
        })
      }
    },
    async deleteCounts(transaction, key) {
      const prefixes = RATE_LIMIT_NAMES.map((name) => storeByName[name].getKey(hashKey(name, key)))
      await transaction
        .delete(rateLimits)
        .where(or(...prefixes.map((prefix) => sql`starts_with(${rateLimits.key}, ${prefix})`)))
    },
  }
}

export function createRateLimitError(limitName: string, retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1_000))
  const message = `Rate limit ${limitName} exceeded; retry after ${retryAfterSeconds} s`
  return new ApiError('rate_limited', message, { retryAfterSeconds })
}
