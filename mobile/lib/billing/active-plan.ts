import type { Entitlement } from '@smidge/core/entitlement/entitlement'
import { getProductId, isUpgrade, type ProductId } from '@smidge/core/entitlement/products'
import type { PurchaseRecord } from './purchase-record'

/** Combines the last answers of the server and the store. Null is the free tier. */
export function getActiveProductId(
  entitlement: Entitlement | null,
  purchaseRecord: PurchaseRecord | null
): ProductId | null {
  const serverProductId = entitlement && getEntitlementProductId(entitlement)
  switch (purchaseRecord?.status) {
    case 'unverified':
      return serverProductId && isUpgrade(purchaseRecord.productId, serverProductId)
        ? serverProductId
        : purchaseRecord.productId
    case 'verified':
      return entitlement ? serverProductId : purchaseRecord.productId
    case 'ended':
      // A past `expiresAt` alone proves nothing, because the plan may have renewed since.
      return Date.parse(entitlement?.expiresAt ?? '') > Date.now() ? serverProductId : null
    default:
      return serverProductId
  }
}

function getEntitlementProductId({ tier, period }: Entitlement): ProductId | null {
  return tier === 'free' || period === null ? null : getProductId({ tier, period })
}
