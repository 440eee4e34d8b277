import { useStore } from 'zustand'
import { useRuntime } from '@/lib/runtime/runtime-context'
import type { VoiceState } from './voice-state'

export function useVoiceState<Value>(selector: (state: VoiceState) => Value): Value {
  return useStore(useRuntime().voiceController.store, selector)
}
