import type { Entitlement } from '@smidge/core/entitlement/entitlement'
import { useStore } from 'zustand'
import type { PlanState } from '@/lib/billing/plan-store'
import { useRuntime } from './runtime-context'

/** Undefined unless the user is signed in. */
export function useAccountEmail(): string | undefined {
  return useStore(useRuntime().accountSession.store, (state) => state.claims?.email)
}

/** Null until the server has answered once. */
export function useEntitlement(): Entitlement | null {
  return useStore(useRuntime().entitlementCache.store, (state) => state.entitlement)
}

export function usePlan(): PlanState {
  return useStore(useRuntime().billingController.planStore)
}
