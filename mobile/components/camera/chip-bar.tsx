import { getPreviewSize } from '@smidge/core/camera/coordinate-spaces'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { LiveRecordingChip } from '@/components/capture/live-recording-chip'
import { SceneChip } from '@/components/coaching/scene-chip'
import { SessionChip } from '@/components/coaching/session-chip'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { OverlayView } from '@/components/ui/overlay-view'
import { getBarInset } from '@/components/ui/viewfinder-layout'
import { VoiceCaption } from '@/components/voice/voice-caption'

/** With large text the bar widens to the screen, and then the scene chip takes a second line. */
export function ChipBar(): ReactNode {
  const minWidth = useCameraStore(getPreviewSize).width
  const top = useCameraStore(getBarInset)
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
      <VoiceCaption />
      <LiveRecordingChip />
    </OverlayView>
  )
}
