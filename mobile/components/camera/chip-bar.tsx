import type { ReactNode } from 'react'
import { View } from 'react-native'
import { LiveRecordingChip } from '@/components/capture/live-recording-chip'
import { SceneChip } from '@/components/coaching/scene-chip'
import { SessionChip } from '@/components/coaching/session-chip'
import { getPreviewSize } from '@/lib/camera/coordinate-spaces'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { getBarInset } from '@/lib/camera/viewfinder-layout'

/** With large text the bar widens to the screen, and then the scene chip takes a second line. */
export function ChipBar(): ReactNode {
  const minWidth = useCameraStore(getPreviewSize).width
  const top = useCameraStore(getBarInset)
  return (
    <View className="pointer-events-none absolute inset-x-0 items-center" style={{ top }}>
      <View className="max-w-full flex-row-reverse flex-wrap gap-1 p-2.5" style={{ minWidth }}>
        <SessionChip />
        <View className="mr-auto">
          <SceneChip />
        </View>
      </View>
      <LiveRecordingChip />
    </View>
  )
}
