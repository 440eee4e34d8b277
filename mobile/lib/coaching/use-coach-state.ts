import type { CoachState } from '@smidge/core/coaching/machine/coach-state'
import { replaceEqualDeep } from '@tanstack/react-query'
import { useRef } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '@/lib/runtime/runtime-context'

/** Compares by value, because each measurement rebuilds the state's nested objects. */
export function useCoachState<Value>(selector: (state: CoachState) => Value): Value {
  const valueRef = useRef<Value>(undefined)
  return useStore(useRuntime().coachRunner.store, (state) => {
    valueRef.current = replaceEqualDeep(valueRef.current, selector(state))
    return valueRef.current
  })
}
