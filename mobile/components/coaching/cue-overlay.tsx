import { selectBannerView } from '@smidge/core/coaching/output/banner-view'
import { type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCoachState } from '@/components/runtime/store-hooks'
import { BrightnessTrack } from './markers/brightness-track'
import { AimGuide, DistanceGuide, LevelLine } from './markers/framing-guides'
import { MarkerLayer } from './markers/marker-drawing'
import { PinchGuide } from './markers/pinch-guide'
import { TargetRing } from './markers/target-ring'

const DEBOUNCE_MS = 1_200

/** Draws the active cue's gesture over the preview. The banner carries the same advice as text. */
export function CueOverlay(): ReactNode {
  const view = useCoachState(selectBannerView)
  const isExposureChanging = useIsExposureChanging()
  const correction = view?.correction
  const guide = view?.guide
  const targetBiasEv = correction?.control === 'exposure' ? correction.exposureBiasEv : null

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {view?.phase === 'ready' && <ReadyOutline />}
      {correction?.control === 'focus' && <TargetRing correction={correction} />}
      {correction?.control === 'zoom' && <PinchGuide targetZoomFactor={correction.zoomFactor} />}
      {guide?.type === 'aim' && <AimGuide guide={guide} />}
      {guide?.type === 'level' && <LevelLine rollDegrees={guide.rollDegrees} />}
      {guide?.type === 'distance' && <DistanceGuide />}
      {(isExposureChanging || targetBiasEv !== null) && (
        <BrightnessTrack targetBiasEv={targetBiasEv} />
      )}
    </View>
  )
}

/** Marks the `ready` phase on the preview itself, for a user who is watching the subject. */
function ReadyOutline(): ReactNode {
  return (
    <MarkerLayer>
      <View className="flex-1 rounded-xl border-[3px] border-success" />
    </MarkerLayer>
  )
}

/** True from a change of the exposure bias until it has been constant for `DEBOUNCE_MS`. */
function useIsExposureChanging(): boolean {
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
