import type { CoachState } from '@smidge/core/coaching/machine/coach-state'
import type { Entitlement } from '@smidge/core/entitlement/entitlement'
import { replaceEqualDeep } from '@tanstack/react-query'
import { isFuture } from 'date-fns/isFuture'
import { useRef } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'
import type { PlanState } from '@/lib/billing/plan-store'
import type { CameraStoreState } from '@/lib/camera/camera-store'
import type { CaptureState } from '@/lib/capture/capture-controller'
import type { PhotoListState } from '@/lib/photos/photo-list'
import type { Settings } from '@/lib/settings/settings'
import type { VoiceState } from '@/lib/voice/voice-controller'
import { useRuntime } from './runtime-context'

export function useSetting<Key extends keyof Settings>(
  key: Key
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useRuntime()
  const value = useStore(settingsStore, (settings) => settings[key])
  return [value, (nextValue) => settingsStore.setState({ [key]: nextValue })]
}

/** Compares shallowly, so `selector` may return a new flat object on each call. */
export function useCameraStore<Value>(selector: (state: CameraStoreState) => Value): Value {
  return useStore(useRuntime().cameraController.store, useShallow(selector))
}

export function useCaptureState<Value>(selector: (state: CaptureState) => Value): Value {
  return useStore(useRuntime().captureController.store, selector)
}

/** Compares by value, because each measurement rebuilds the state's nested objects. */
export function useCoachState<Value>(selector: (state: CoachState) => Value): Value {
  const valueRef = useRef<Value>(undefined)
  return useStore(useRuntime().coachRunner.store, (state) => {
    valueRef.current = replaceEqualDeep(valueRef.current, selector(state))
    return valueRef.current
  })
}

export function useVoiceState<Value>(selector: (state: VoiceState) => Value): Value {
  return useStore(useRuntime().voiceController.store, selector)
}

export function usePhotoList(): PhotoListState {
  return useStore(useRuntime().photoStorage.store)
}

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
