import type { CoachState } from '@smidge/core/coaching/machine/coach-state'
import { replaceEqualDeep } from '@tanstack/react-query'
import { useRef } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'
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
