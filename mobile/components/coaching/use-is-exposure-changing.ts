import { useEffect, useState } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'

const DEBOUNCE_MS = 1_200

/** True from a change of the exposure bias until it has been constant for `DEBOUNCE_MS`. */
export function useIsExposureChanging(): boolean {
  const { store } = useRuntime().cameraController
  const [isChanging, setIsChanging] = useState(false)

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = store.subscribe(({ exposureBiasEv, lens }, previousState) => {
      // A flip resets the bias without user input.
      if (exposureBiasEv === previousState.exposureBiasEv || lens !== previousState.lens) return
      setIsChanging(true)
      clearTimeout(timeoutId)
      timeoutId = setTimeout(() => setIsChanging(false), DEBOUNCE_MS)
    })
    return () => {
      unsubscribe()
      clearTimeout(timeoutId)
    }
  }, [store])

  return isChanging
}
