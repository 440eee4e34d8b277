import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import type { ReactNode } from 'react'
import { IconButton } from '@/components/ui/button'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { useRuntime } from '@/lib/runtime/runtime-context'

export function FlipButton(): ReactNode {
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
