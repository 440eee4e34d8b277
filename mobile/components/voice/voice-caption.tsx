import { selectBannerView } from '@smidge/core/coaching/machine/banner-view'
import { useState, type ReactNode } from 'react'
import { Pressable } from 'react-native'
import { OverlayView } from '@/components/ui/overlay-view'
import { getPreviewSize } from '@/lib/camera/coordinate-spaces'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { useBannerDock } from '@/lib/coaching/use-banner-dock'
import { useBannerMetrics } from '@/lib/coaching/use-banner-metrics'
import { useCoachState } from '@/lib/coaching/use-coach-state'
import { useRuntime } from '@/lib/runtime/runtime-context'
import { getCaptionOffset } from '@/lib/voice/caption-layout'
import { useVoiceState } from '@/lib/voice/use-voice-state'
import { CaptionChip } from './caption-chip'

const MIN_HEIGHT = 44

/** A row of the chip bar. It yields to the banner, and a press lists the commands. */
export function VoiceCaption(): ReactNode {
  const { openCommandList } = useRuntime().voiceController
  // It stays mounted under its dialog, so that the focus can return to it.
  const isVisible = useVoiceState(({ status, dialog }) => status !== 'off' || dialog === 'commands')
  const [y, setY] = useState(0)
  const [height, setHeight] = useState(MIN_HEIGHT)
  const banner = {
    dock: useBannerDock(useCoachState(selectBannerView)),
    height: useBannerMetrics((metrics) => metrics.height),
  }
  const minWidth = useCameraStore(getPreviewSize).width
  const offset = useCameraStore((layout) => getCaptionOffset({ y, height }, banner, layout))
  if (!isVisible) return null

  return (
    <OverlayView
      className="-mt-2.5 max-w-full items-start px-2.5"
      style={{ minWidth }}
      onLayout={({ nativeEvent }) => setY(nativeEvent.layout.y)}>
      {offset !== null && (
        <Pressable
          role="button"
          aria-label="What can I say?"
          className="max-w-full justify-center py-1 active:opacity-70"
          style={{ marginTop: offset, minHeight: MIN_HEIGHT }}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          onPress={openCommandList}>
          <CaptionChip />
        </Pressable>
      )}
    </OverlayView>
  )
}
