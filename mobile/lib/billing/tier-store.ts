import type { Tier } from '@smidge/core/entitlement/entitlement'
import type { StoreApi } from 'zustand'

/** The tier that unlocks on-device features: filters and saving to the library. */
export type TierStore = Omit<StoreApi<{ tier: Tier }>, 'setState'>
