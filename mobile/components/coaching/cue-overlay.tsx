import { selectBannerView } from '@smidge/core/coaching/output/banner-view'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCoachState } from '@/components/runtime/store-hooks'
import { AimGuide } from './markers/aim-guide'
import { BrightnessTrack } from './markers/brightness-track'
import { DistanceGuide } from './markers/distance-guide'
import { LevelLine } from './markers/level-line'
import { MarkerLayer } from './markers/marker-layer'
import { PinchGuide } from './markers/pinch-guide'
import { TargetRing } from './markers/target-ring'
import { useIsExposureChanging } from './use-is-exposure-changing'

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
