import { useFocusEffect } from 'expo-router'
import Camera from 'lucide-react-native/icons/camera'
import CameraOff from 'lucide-react-native/icons/camera-off'
import { useCallback, type ReactNode } from 'react'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useRuntime } from '@/lib/runtime/runtime-context'

export function CameraPermissionView({ status }: { status: 'undetermined' | 'denied' }): ReactNode {
  const { permissions, services } = useRuntime()
  const requestCamera = useCallback(
    () => void permissions.requestPermission('camera'),
    [permissions]
  )
  useFocusEffect(requestCamera)

  return status === 'denied' ? (
    <EmptyState
      icon={CameraOff}
      headingLevel={1}
      title="Smidge can’t see yet"
      description="Smidge needs the camera to take photos and coach your shot. Turn on Camera for Smidge in your phone’s settings.">
      <Button
        label="Open Settings"
        onPress={() => services.permissionService.openSystemSettings()}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Camera}
      headingLevel={1}
      title="Let Smidge see what you see"
      description="Smidge needs the camera to take photos. While it coaches you, small preview frames go to our server and are not kept.">
      {/* Android lets the user close the prompt without deciding. */}
      <Button label="Continue" onPress={requestCamera} />
    </EmptyState>
  )
}
