import type { Entitlement } from '@smidge/core/entitlement/entitlement'
import { useStore } from 'zustand'
import { useRuntime } from '@/lib/runtime/runtime-context'

/** Null until the server has answered once. */
export function useEntitlement(): Entitlement | null {
  return useStore(useRuntime().entitlementCache.store, (state) => state.entitlement)
}
