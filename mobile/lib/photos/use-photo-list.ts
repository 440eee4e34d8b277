import { useStore } from 'zustand'
import { useRuntime } from '@/lib/runtime/runtime-context'
import type { PhotoListState } from './photo-list'

export function usePhotoList(): PhotoListState {
  return useStore(useRuntime().photoStorage.store)
}
