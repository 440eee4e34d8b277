import { useStore } from 'zustand'
import { useRuntime } from '@/lib/runtime/runtime-context'
import type { PlanState } from './plan-store'

export function usePlan(): PlanState {
  return useStore(useRuntime().billingController.planStore)
}
