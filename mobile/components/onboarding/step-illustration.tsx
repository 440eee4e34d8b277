import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'
import type { PermissionName } from '@/lib/services/device'
import { CameraScene } from './illustrations/camera-scene'
import { LibraryScene } from './illustrations/library-scene'
import { MicrophoneScene } from './illustrations/microphone-scene'
import { SpeechScene } from './illustrations/speech-scene'

const SCENE_BY_STEP = {
  camera: CameraScene,
  microphone: MicrophoneScene,
  speech: SpeechScene,
  photoLibrary: LibraryScene,
}

// The lower corners lie on the ground, which is dark in both schemes.
const CORNER_CLASS_NAMES = [
  'left-4 top-4 rounded-tl-sm border-l-[3px] border-t-[3px] border-foreground',
  'right-4 top-4 rounded-tr-sm border-r-[3px] border-t-[3px] border-foreground',
  'bottom-4 left-4 rounded-bl-sm border-b-[3px] border-l-[3px] border-white',
  'bottom-4 right-4 rounded-br-sm border-b-[3px] border-r-[3px] border-white',
]

/** Takes the height that the text leaves. Each scene extends past its view box to fill the card. */
export function StepIllustration({ step }: { step: PermissionName }): ReactNode {
  const Scene = SCENE_BY_STEP[step]
  return (
    <View
      aria-hidden
      className="max-h-[390px] min-h-24 grow overflow-hidden rounded-2xl bg-secondary">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 342 312" preserveAspectRatio="xMidYMid meet">
          <Scene />
        </Svg>
      </View>
      {CORNER_CLASS_NAMES.map((className) => (
        <View key={className} className={`absolute aspect-square h-[10%] ${className}`} />
      ))}
    </View>
  )
}
