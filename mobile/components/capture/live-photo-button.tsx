import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed'
import CircleOff from 'lucide-react-native/icons/circle-off'
import Disc2 from 'lucide-react-native/icons/disc-2'
import type { ReactNode } from 'react'
import { useCaptureState, useSetting } from '@/components/runtime/store-hooks'
import { OptionButton } from './option-button'

const APPEARANCE_BY_STATUS = {
  on: { text: 'Live', icon: Disc2 },
  off: { text: 'Live', icon: CircleDotDashed },
  unavailable: { text: 'Unavailable', icon: CircleOff },
}

export function LivePhotoButton(): ReactNode {
  const status = useCaptureState((state) => state.livePhotoStatus)
  const [isEnabled, setIsEnabled] = useSetting('livePhotoEnabled')
  return (
    <OptionButton
      {...APPEARANCE_BY_STATUS[status]}
      label={`Live Photo, ${status}`}
      status={status}
      onPress={() => setIsEnabled(!isEnabled)}
    />
  )
}
