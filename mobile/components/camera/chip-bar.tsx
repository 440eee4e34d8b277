import Disc2 from 'lucide-react-native/icons/disc-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { SceneChip } from '@/components/coaching/scene-chip'
import { SessionChip } from '@/components/coaching/session-chip'
import { useDrawerInsets } from '@/components/drawer/drawer-sheet'
import { useCameraStore, useCaptureState } from '@/components/runtime/store-hooks'
import { Chip } from '@/components/ui/chip'
import { OverlayView } from '@/components/ui/overlay-view'
import {
  getBarInset,
  getUprightPreviewSize,
  getUprightViewfinderSize,
} from '@/components/ui/viewfinder-layout'
import { VoiceCaption } from '@/components/voice/voice-caption'
import { FallbackNotice } from './camera-failure'

/** With large text the bar widens to the screen, and then the scene chip takes a second line. */
export function ChipBar(): ReactNode {
  const isFallback = useCameraStore((state) => state.isFallback)
  const { left, right } = useDrawerInsets()
  const availableWidth = useCameraStore(getUprightViewfinderSize).width - left - right
  const minWidth = Math.min(useCameraStore(getUprightPreviewSize).width, availableWidth)
  const top = useCameraStore(getBarInset)
  return (
    <OverlayView className="absolute items-center" style={{ top, left, right }}>
      {isFallback ? (
        <FallbackNotice />
      ) : (
        <View
          className="pointer-events-none max-w-full flex-row-reverse flex-wrap gap-1 p-2.5"
          style={{ minWidth }}>
          <SessionChip />
          <View className="mr-auto">
            <SceneChip />
          </View>
        </View>
      )}
      <VoiceCaption minWidth={minWidth} />
      <LiveRecordingChip />
    </OverlayView>
  )
}

/** The movie runs on after the shutter, so this asks the user not to lower the phone yet. */
function LiveRecordingChip(): ReactNode {
  const isLive = useCaptureState((state) => state.livePhotoStatus === 'on')
  const isExposing = useCameraStore((state) => state.pendingExposureCount > 0)
  if (!isLive || !isExposing) return null
  return (
    <View className="pointer-events-none max-w-full px-2.5">
      <Chip icon={Disc2} text="Live · hold still" className="border border-primary" />
    </View>
  )
}
