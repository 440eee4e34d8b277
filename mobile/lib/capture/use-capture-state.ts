import { useStore } from 'zustand'
import { useRuntime } from '@/lib/runtime/runtime-context'
import type { CaptureState } from './capture-controller'

export function useCaptureState<Value>(selector: (state: CaptureState) => Value): Value {
  return useStore(useRuntime().captureController.store, selector)
}
