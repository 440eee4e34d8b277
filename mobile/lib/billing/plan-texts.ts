import type { BillingPeriod, Entitlement, Tier } from '@smidge/core/entitlement/entitlement'
import { getProductId, PLAN_BY_PRODUCT_ID, type ProductId } from '@smidge/core/entitlement/products'
import { isFuture } from 'date-fns/isFuture'
import type { StoreProduct } from '@/lib/services/billing'

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', premium: 'Premium', elite: 'Elite' }
export const PERIOD_NAMES: Record<BillingPeriod, string> = { monthly: 'Monthly', annual: 'Annual' }
export const PRICE_SUFFIXES: Record<BillingPeriod, string> = {
  monthly: 'a month',
  annual: 'a year',
}

export const QUOTA_PENDING_TEXT =
  'Your plan is on. Its coaching sessions arrive as soon as Smidge can connect.'

export function getPriceText({ productId, displayPrice }: StoreProduct): string {
  return `${displayPrice} ${PRICE_SUFFIXES[PLAN_BY_PRODUCT_ID[productId].period]}`
}

export function getTrialText(product: StoreProduct | undefined): string | null {
  return product?.trialDayCount ? `${product.trialDayCount} days free` : null
}

export function getPlanName(productId: ProductId): string {
  const { tier, period } = PLAN_BY_PRODUCT_ID[productId]
  return `${TIER_NAMES[tier]} ${PERIOD_NAMES[period]}`
}

export function getScheduledChangeText(entitlement: Entitlement | null): string | null {
  if (!entitlement?.scheduledPlan || !entitlement.expiresAt || !isFuture(entitlement.expiresAt))
    return null
  const planName = getPlanName(getProductId(entitlement.scheduledPlan))
  return `Your plan changes to ${planName} on ${formatDay(entitlement.expiresAt)}.`
}

export function getActivationText(tier: Tier): string {
  return `${TIER_NAMES[tier]} is on, with every filter and saving to Photos.`
}

/** Day and month in the order of the user's locale, joined by a no-break space. */
export function formatDay(isoDate: string): string {
  const dayText = new Date(isoDate).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
  })
  return dayText.replaceAll(' ', '\u00A0')
}
