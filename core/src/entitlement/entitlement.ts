import { utc } from '@date-fns/utc'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { z } from 'zod'

const tierSchema = z.enum(['free', 'premium', 'elite'])
export const billingPeriodSchema = z.enum(['monthly', 'annual'])

const planSchema = z.object({ tier: tierSchema.exclude(['free']), period: billingPeriodSchema })

export const entitlementSchema = z.object({
  userId: z.string(),
  tier: tierSchema,
  period: billingPeriodSchema.nullable(),
  isTrial: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  monthlyQuota: z.int(),
  usedThisPeriod: z.int(),
  periodResetAt: z.iso.datetime(),
  /** The plan that replaces this one at `expiresAt`. */
  scheduledPlan: planSchema.optional(),
})

export type Tier = z.infer<typeof tierSchema>
export type BillingPeriod = z.infer<typeof billingPeriodSchema>
export type Plan = z.infer<typeof planSchema>
export type Entitlement = z.infer<typeof entitlementSchema>

export const MONTHLY_QUOTA_BY_TIER: Record<Tier, number> = { free: 3, premium: 100, elite: 300 }

export function getRemainingSessionCount(entitlement: Entitlement): number {
  return Math.max(0, entitlement.monthlyQuota - entitlement.usedThisPeriod)
}

/** The half-open interval [startAt, resetAt). */
interface QuotaPeriod {
  startAt: Date
  resetAt: Date
}

/**
 * Returns the monthly period that contains `time`, or the first one if `time` precedes `anchorAt`.
 * Each boundary is computed from the anchor, so a short month does not shift the later ones.
 */
export function getQuotaPeriod(anchorAt: Date, time: Date): QuotaPeriod {
  const getBoundary = (index: number): Date => new Date(addMonths(anchorAt, index, { in: utc }))
  const monthCount = differenceInCalendarMonths(time, anchorAt, { in: utc })
  const periodIndex = Math.max(0, getBoundary(monthCount) > time ? monthCount - 1 : monthCount)
  return { startAt: getBoundary(periodIndex), resetAt: getBoundary(periodIndex + 1) }
}
