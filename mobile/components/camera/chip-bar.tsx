import type { ReactNode } from 'react'
import { View } from 'react-native'
import { LiveRecordingChip } from '@/components/capture/live-recording-chip'
import { SceneChip } from '@/components/coaching/scene-chip'
import { SessionChip } from '@/components/coaching/session-chip'
import { OverlayView } from '@/components/ui/overlay-view'
import { VoiceCaption } from '@/components/voice/voice-caption'
import { getPreviewSize } from '@/lib/camera/coordinate-spaces'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { getBarInset } from '@/lib/camera/viewfinder-layout'
import { useCaptureState } from '@/lib/capture/use-capture-state'

/** With large text the bar widens to the screen, and then the scene chip takes a second line. */
export function ChipBar(): ReactNode {
  const minWidth = useCameraStore(getPreviewSize).width
  const top = useCameraStore(getBarInset)
  // The countdown takes the caption's position.
  const isCountingDown = useCaptureState((state) => state.remainingSeconds !== null)
  return (
    <OverlayView className="absolute inset-x-0 items-center" style={{ top }}>
      <View
        className="pointer-events-none max-w-full flex-row-reverse flex-wrap gap-1 p-2.5"
        style={{ minWidth }}>
        <SessionChip />
        <View className="mr-auto">
          <SceneChip />
        </View>
      </View>
      {!isCountingDown && <VoiceCaption />}
      <LiveRecordingChip />
    </OverlayView>
  )
}
