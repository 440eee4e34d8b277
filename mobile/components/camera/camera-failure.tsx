import CameraOff from 'lucide-react-native/icons/camera-off'
import Info from 'lucide-react-native/icons/info'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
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

/** It collapses to a chip, because on a phone where GL never works it would always cover the view. */
export function FallbackNotice(): ReactNode {
  const { retrySession } = useRuntime().cameraController
  const [isCollapsed, setIsCollapsed] = useState(false)
  useAnnouncement(FALLBACK_TEXT)
  if (isCollapsed) {
    return (
      <Pressable
        role="button"
        className="self-end rounded-full p-2.5 active:opacity-70"
        onPress={() => setIsCollapsed(false)}>
        <Chip icon={Info} text="No coaching" />
      </Pressable>
    )
  }
  return (
    <View role="alert" className="self-stretch p-2.5">
      <Notice
        text={FALLBACK_TEXT}
        action={{ label: 'Try again', onPress: retrySession }}
        onDismiss={() => setIsCollapsed(true)}
      />
    </View>
  )
}
