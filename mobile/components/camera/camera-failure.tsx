import CameraOff from 'lucide-react-native/icons/camera-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Notice } from '@/components/ui/notice'

const TITLE = 'Camera stopped'
const DESCRIPTION = 'Another app may be using it. Close that app, then try again.'
const FALLBACK_TEXT = 'Coaching and live filters are unavailable. You can still take photos.'

export function CameraFailureView(): ReactNode {
  const { retrySession } = useRuntime().cameraController
  useAnnouncement(`${TITLE}. ${DESCRIPTION}`)
  return (
    <View role="alert" className="absolute inset-0 overflow-hidden rounded-xl bg-card">
      <EmptyState
        icon={CameraOff}
        title={TITLE}
        description={DESCRIPTION}
        footer={<Button label="Try again" onPress={retrySession} />}
      />
    </View>
  )
}

export function FallbackNotice(): ReactNode {
  const { retrySession } = useRuntime().cameraController
  useAnnouncement(FALLBACK_TEXT)
  return (
    <View role="alert" className="self-stretch p-2.5">
      <Notice text={FALLBACK_TEXT} action={{ label: 'Try again', onPress: retrySession }} />
    </View>
  )
}
