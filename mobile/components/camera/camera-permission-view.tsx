import { router, useFocusEffect } from 'expo-router'
import Camera from 'lucide-react-native/icons/camera'
import CameraOff from 'lucide-react-native/icons/camera-off'
import { useCallback, type ReactNode } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button, TextButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { openGallery } from '@/components/ui/navigation'

const CONTENT_BY_STATUS = {
  undetermined: {
    icon: Camera,
    title: 'Let Smidge see what you see',
    description:
      'Smidge needs the camera to take photos. While it coaches you, small preview frames go to our server and are not kept.',
    actionLabel: 'Continue',
  },
  denied: {
    icon: CameraOff,
    title: 'Smidge can’t see yet',
    description:
      'Smidge needs the camera to take photos and coach your shot. Turn on Camera for Smidge in your phone’s settings.',
    actionLabel: 'Open Settings',
  },
}

export function CameraPermissionView({ status }: { status: 'undetermined' | 'denied' }): ReactNode {
  const { onboardingController, permissions, services } = useRuntime()
  const requestCamera = useCallback(
    () => void permissions.requestPermission('camera'),
    [permissions]
  )
  useFocusEffect(
    useCallback(() => {
      // In the first launch the user has just chosen "Not now".
      if (!onboardingController.isFirstLaunch) requestCamera()
    }, [onboardingController, requestCamera])
  )

  // Android lets the user close the prompt without deciding, so Continue asks again.
  const { actionLabel, ...explanation } = CONTENT_BY_STATUS[status]
  const openSettings = (): void => void services.permissionService.openSystemSettings()
  return (
    <EmptyState
      headingLevel={1}
      {...explanation}
      footer={
        <>
          <Button
            label={actionLabel}
            onPress={status === 'denied' ? openSettings : requestCamera}
          />
          <View className="-mb-2 flex-row flex-wrap justify-center gap-x-3">
            <TextButton label="Gallery" onPress={openGallery} />
            <TextButton label="Account and help" onPress={() => router.navigate('/settings')} />
          </View>
        </>
      }
    />
  )
}
