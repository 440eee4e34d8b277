import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import type { ReactNode } from 'react'
import { CountdownOverlay } from '@/components/capture/countdown-overlay'
import { ShutterButton } from '@/components/capture/shutter-button'
import { TopBar } from '@/components/capture/top-bar'
import { CoachBanner } from '@/components/coaching/coach-banner'
import { CoachButton } from '@/components/coaching/coach-button'
import { GalleryButton } from '@/components/drawer/gallery-button'
import { ThumbnailDrawer } from '@/components/drawer/thumbnail-drawer'
import { FilterStrip } from '@/components/filters/filter-strip'
import { usePermissionStatus } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { IconButton } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { Heading } from '@/components/ui/text'
import { MicrophoneButton } from '@/components/voice/microphone-button'
import { CameraLayout } from './camera-layout'
import { CameraPermissionView } from './camera-permission-view'
import { Viewfinder } from './viewfinder'

export function CameraScreen(): ReactNode {
  const permissionStatus = usePermissionStatus('camera')
  return (
    <Screen scheme="dark">
      {permissionStatus === 'granted' ? (
        <CameraControls />
      ) : (
        <CameraPermissionView status={permissionStatus} />
      )}
    </Screen>
  )
}

function CameraControls(): ReactNode {
  return (
    <>
      <Heading level={1} className="absolute size-px overflow-hidden opacity-0">
        Camera
      </Heading>
      <CameraLayout
        topBar={<TopBar />}
        viewfinder={<Viewfinder />}
        filterStrip={
          <CountdownOverlay>
            <FilterStrip />
          </CountdownOverlay>
        }
        renderBanner={(insets) => <CoachBanner viewfinderInsets={insets} />}
        renderDrawer={(bottomPx) => <ThumbnailDrawer bottomPx={bottomPx} />}
        galleryButton={<GalleryButton />}
        flipButton={<FlipButton />}
        shutterButton={<ShutterButton />}
        microphoneButton={<MicrophoneButton />}
        coachButton={<CoachButton />}
      />
    </>
  )
}

function FlipButton(): ReactNode {
  const { flipLens } = useRuntime().cameraController
  const lens = useCameraStore((state) => state.lens)
  return (
    <IconButton
      label={`Flip camera, facing ${lens === 'front' ? 'you' : 'away'}`}
      icon={SwitchCamera}
      className="size-12"
      onPress={flipLens}
    />
  )
}
