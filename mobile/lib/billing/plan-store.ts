import type { Entitlement, Tier } from '@smidge/core/entitlement/entitlement'
import {
  getProductId,
  isHigherTier,
  isUpgrade,
  PLAN_BY_PRODUCT_ID,
  type ProductId,
} from '@smidge/core/entitlement/products'
import type { DerivedStore, EntitlementData } from '@/lib/account/entitlement-cache'

export interface PlanState {
  /** Unlocks the on-device features: filters and saving to the library. */
  tier: Tier
  productId: ProductId | null
  /** A purchase that awaits approval or payment. */
  pendingProductId: ProductId | null
  /** The plan is paid for, but the server has not granted its sessions yet. */
  isQuotaPending: boolean
  /** The plan came with the account, and this device's store account cannot change it. */
  isBilledElsewhere: boolean
  /** The server refused the store's receipt, and has not granted that product since. */
  isReceiptRejected: boolean
}

export type PlanStore = DerivedStore<PlanState>

export function selectPlan(data: EntitlementData): PlanState {
  const { entitlement, purchaseRecord, pendingProductId } = data
  const productId = selectActiveProductId(data)
  const tier = productId ? PLAN_BY_PRODUCT_ID[productId].tier : 'free'
  return {
    tier,
    productId,
    pendingProductId,
    isQuotaPending: isHigherTier(tier, entitlement?.tier ?? 'free'),
    isBilledElsewhere: productId !== null && purchaseRecord === null,
    isReceiptRejected:
      purchaseRecord?.status === 'rejected' && purchaseRecord.productId !== productId,
  }
}

/** Combines the last answers of the server and the store. Null is the free tier. */
function selectActiveProductId({ entitlement, purchaseRecord }: EntitlementData): ProductId | null {
  const serverProductId = entitlement && getEntitlementProductId(entitlement)
  switch (purchaseRecord?.status) {
    case 'unverified':
      return serverProductId && isUpgrade(purchaseRecord.productId, serverProductId)
        ? serverProductId
        : purchaseRecord.productId
    case 'verified':
      return entitlement ? serverProductId : purchaseRecord.productId
    case 'ended':
      // Only here does a past `expiresAt` end the plan. In the other cases it may have renewed.
      return Date.parse(entitlement?.expiresAt ?? '') > Date.now() ? serverProductId : null
    default:
      return serverProductId
  }
}

function getEntitlementProductId({ tier, period }: Entitlement): ProductId | null {
  return tier === 'free' || period === null ? null : getProductId({ tier, period })
}
