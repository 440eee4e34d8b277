import CameraOff from 'lucide-react-native/icons/camera-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useRuntime } from '@/lib/runtime/runtime-context'

export function CameraFailureView(): ReactNode {
  const { retrySession } = useRuntime().cameraController
  return (
    <View role="alert" className="absolute inset-0 overflow-hidden rounded-xl bg-card">
      <EmptyState
        icon={CameraOff}
        title="Camera stopped"
        description="Another app may be using it. Close that app, then try again."
      />
      <Button label="Try again" className="mx-4 mb-4" onPress={retrySession} />
    </View>
  )
}
