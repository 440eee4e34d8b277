import type { Tier } from '@smidge/core/entitlement/entitlement'
import { isHigherTier, PLAN_BY_PRODUCT_ID, type ProductId } from '@smidge/core/entitlement/products'
import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { EntitlementCache } from '@/lib/account/entitlement-cache'
import { getActiveProductId } from './active-plan'
import type { PurchaseRecordStore } from './purchase-record'

export interface PlanState {
  /** Unlocks the on-device features: filters and saving to the library. */
  tier: Tier
  productId: ProductId | null
  /** The plan is paid for, but the server has not granted its sessions yet. */
  isQuotaPending: boolean
  /** The plan came with the account, and this device's store account cannot change it. */
  isBilledElsewhere: boolean
}

export type PlanStore = StoreApi<PlanState>

export function createPlanStore(
  entitlementStore: EntitlementCache['store'],
  recordStore: PurchaseRecordStore
): PlanStore {
  function readState(): PlanState {
    const { entitlement } = entitlementStore.getState()
    const { purchaseRecord } = recordStore.getState()
    const productId = getActiveProductId(entitlement, purchaseRecord)
    const tier = productId ? PLAN_BY_PRODUCT_ID[productId].tier : 'free'
    return {
      tier,
      productId,
      isQuotaPending: isHigherTier(tier, entitlement?.tier ?? 'free'),
      isBilledElsewhere: productId !== null && purchaseRecord === null,
    }
  }

  const store = createStore(readState)
  function updateState(): void {
    const nextState = readState()
    if (!shallow(nextState, store.getState())) store.setState(nextState)
  }
  entitlementStore.subscribe(updateState)
  recordStore.subscribe(updateState)
  return store
}
