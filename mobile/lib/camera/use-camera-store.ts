import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'
import { useRuntime } from '@/lib/runtime/runtime-context'
import type { CameraStoreState } from './camera-store'

/** Compares shallowly, so `selector` may return a new flat object on each call. */
export function useCameraStore<Value>(selector: (state: CameraStoreState) => Value): Value {
  return useStore(useRuntime().cameraController.store, useShallow(selector))
}
