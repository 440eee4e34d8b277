import { z } from 'zod'

const tierSchema = z.enum(['free', 'premium', 'elite'])
export const billingPeriodSchema = z.enum(['monthly', 'annual'])

export const entitlementSchema = z.object({
  userId: z.string(),
  tier: tierSchema,
  period: billingPeriodSchema.nullable(),
  isTrial: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  monthlyQuota: z.int(),
  usedThisPeriod: z.int(),
  periodResetAt: z.iso.datetime(),
})

export type Tier = z.infer<typeof tierSchema>
export type BillingPeriod = z.infer<typeof billingPeriodSchema>
export type Entitlement = z.infer<typeof entitlementSchema>

export const MONTHLY_QUOTA_BY_TIER: Record<Tier, number> = { free: 3, premium: 100, elite: 300 }

export function getRemainingSessionCount(entitlement: Entitlement): number {
  return Math.max(0, entitlement.monthlyQuota - entitlement.usedThisPeriod)
}
