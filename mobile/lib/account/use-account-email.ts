import { useStore } from 'zustand'
import { useRuntime } from '@/lib/runtime/runtime-context'

/** Undefined unless the user is signed in. */
export function useAccountEmail(): string | undefined {
  return useStore(useRuntime().accountSession.store, (state) => state.claims?.email)
}
