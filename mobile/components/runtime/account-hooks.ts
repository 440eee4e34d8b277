import type { Entitlement } from '@smidge/core/entitlement/entitlement'
import { isFuture } from 'date-fns/isFuture'
import { useStore } from 'zustand'
import type { PlanState } from '@/lib/billing/plan-store'
import { useRuntime } from './runtime-context'

/** Undefined unless the user is signed in. */
export function useAccountEmail(): string | undefined {
  return useStore(useRuntime().accountSession.store, (state) => state.claims?.email)
}

/**
 * Null until the server has answered once. `usedThisPeriod` is 0 once the cached period has ended,
 * and at most `monthlyQuota`, which a merge or a downgrade can exceed.
 */
export function useEntitlement(): Entitlement | null {
  const entitlement = useStore(useRuntime().entitlementCache.store, (state) => state.entitlement)
  if (!entitlement) return null
  const { monthlyQuota, periodResetAt, usedThisPeriod } = entitlement
  const usedCount = isFuture(periodResetAt) ? Math.min(usedThisPeriod, monthlyQuota) : 0
  return { ...entitlement, usedThisPeriod: usedCount }
}

export function usePlan(): PlanState {
  return useStore(useRuntime().billingController.planStore)
}
