import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import type { ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { IconButton } from '@/components/ui/button'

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
