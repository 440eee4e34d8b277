import Disc2 from 'lucide-react-native/icons/disc-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCameraStore, useCaptureState } from '@/components/runtime/store-hooks'
import { Chip } from '@/components/ui/chip'

/** The movie runs on after the shutter, so this asks the user not to lower the phone yet. */
export function LiveRecordingChip(): ReactNode {
  const isLive = useCaptureState((state) => state.livePhotoStatus === 'on')
  const isExposing = useCameraStore((state) => state.pendingExposureCount > 0)
  if (!isLive || !isExposing) return null
  return (
    <View className="pointer-events-none max-w-full px-2.5">
      <Chip icon={Disc2} text="Live · hold still" className="border border-primary" />
    </View>
  )
}
