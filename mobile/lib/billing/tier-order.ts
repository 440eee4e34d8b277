import { MONTHLY_QUOTA_BY_TIER, type Tier } from '@smidge/core/entitlement/entitlement'
import { PLAN_BY_PRODUCT_ID, type ProductId } from '@smidge/core/entitlement/products'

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
