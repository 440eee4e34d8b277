import { productIdSchema } from '@smidge/core/entitlement/products'
import { z } from 'zod'
import type { StoreApi } from 'zustand'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'

const purchaseRecordSchema = z.object({
  productId: productIdSchema,
  transactionId: z.string(),
  /** `ended` once the store no longer reports it; otherwise the server's answer for this account. */
  status: z.enum(['unverified', 'verified', 'rejected', 'ended']),
})
const stateSchema = z.object({ purchaseRecord: purchaseRecordSchema.nullable().catch(null) })

/** The last subscription that the store reported on this device. The receipt is not stored. */
export type PurchaseRecord = z.infer<typeof purchaseRecordSchema>
export type PurchaseRecordStore = StoreApi<z.infer<typeof stateSchema>>

export function loadPurchaseRecordStore(storage: KeyValueStorage): Promise<PurchaseRecordStore> {
  return loadPersistedStore(storage, 'purchase', stateSchema)
}
