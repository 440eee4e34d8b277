import { z } from 'zod'
import { MONTHLY_QUOTA_BY_TIER, type Plan, type Tier } from './entitlement'

/** The subscription product ids, identical in App Store Connect and the Play Console. */
export const PRODUCT_IDS = [
  'smidge.premium.monthly',
  'smidge.premium.annual',
  'smidge.elite.monthly',
  'smidge.elite.annual',
] as const

export const productIdSchema = z.enum(PRODUCT_IDS)

export type ProductId = z.infer<typeof productIdSchema>
export type PaidTier = Exclude<Tier, 'free'>

export const PLAN_BY_PRODUCT_ID: Record<ProductId, Plan> = {
  'smidge.premium.monthly': { tier: 'premium', period: 'monthly' },
  'smidge.premium.annual': { tier: 'premium', period: 'annual' },
  'smidge.elite.monthly': { tier: 'elite', period: 'monthly' },
  'smidge.elite.annual': { tier: 'elite', period: 'annual' },
}

export const TRIAL_PRODUCT_ID: ProductId = 'smidge.elite.annual'
export const TRIAL_DURATION_DAYS = 7

export function getProductId({ tier, period }: Plan): ProductId {
  return `smidge.${tier}.${period}`
}

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return MONTHLY_QUOTA_BY_TIER[tier] > MONTHLY_QUOTA_BY_TIER[otherTier]
}

/** An upgrade starts at once. Any other plan change starts at the next renewal. */
export function isUpgrade(currentProductId: ProductId, nextProductId: ProductId): boolean {
  return isHigherTier(
    PLAN_BY_PRODUCT_ID[nextProductId].tier,
    PLAN_BY_PRODUCT_ID[currentProductId].tier
  )
}
