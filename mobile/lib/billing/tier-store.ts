import type { Tier } from '@smidge/core/entitlement/entitlement'
import { createStore, type StoreApi } from 'zustand'
import type { EntitlementCache } from '@/lib/account/entitlement-cache'

/** The tier that unlocks on-device features: filters and saving to the library. */
export type TierStore = Omit<StoreApi<{ tier: Tier }>, 'setState'>

export function createTierStore({ store }: EntitlementCache): TierStore {
  const readState = (): { tier: Tier } => ({ tier: store.getState().entitlement?.tier ?? 'free' })
  const tierStore = createStore(readState)
  store.subscribe(() => tierStore.setState(readState()))
  return tierStore
}
