import { SIGN_IN_RESEND_DELAY_SECONDS } from '@smidge/core/api/auth'
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants'

/**
 * A client is a network address, which a mobile carrier shares among many phones. The `PerEmail`
 * limits count one requester's use of an address, so that no requester can lock its owner out.
 */
export const DEFAULT_RATE_LIMITS = {
  installationsPerClient: { maxCount: 1_000, windowSeconds: secondsInHour },
  codesPerClient: { maxCount: 300, windowSeconds: secondsInHour },
  codeAttemptsPerClient: { maxCount: 600, windowSeconds: secondsInHour },
  codeResendsPerEmail: { maxCount: 1, windowSeconds: SIGN_IN_RESEND_DELAY_SECONDS },
  codesPerEmail: { maxCount: 5, windowSeconds: secondsInHour },
  codesPerEmailAndClient: { maxCount: 15, windowSeconds: secondsInHour },
  codesPerEmailTotal: { maxCount: 75, windowSeconds: secondsInHour },
  codeFailuresPerEmail: { maxCount: 10, windowSeconds: secondsInHour },
  codeFailuresPerEmailAndClient: { maxCount: 30, windowSeconds: secondsInDay },
  codeFailuresPerEmailTotal: { maxCount: 150, windowSeconds: secondsInDay },
  sessionStartsPerAccount: { maxCount: 60, windowSeconds: secondsInMinute },
  // The app sends at most 11 frames per window in one session. Each restart adds one.
  framesPerAccount: { maxCount: 20, windowSeconds: 15 },
  receiptsPerAccount: { maxCount: 60, windowSeconds: secondsInHour },
  signOutsPerAccount: { maxCount: 60, windowSeconds: secondsInHour },
  supportRequestsPerAccount: { maxCount: 60, windowSeconds: secondsInHour },
}

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS
/** Replacement `maxCount` values. */
export type RateLimitOverrides = Partial<Record<RateLimitName, number>>

export const RATE_LIMIT_NAMES = Object.keys(DEFAULT_RATE_LIMITS) as RateLimitName[]
