import { Image } from 'expo-image'
import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { mergeClassNames } from '@/components/ui/theme'
import type { StripItem } from '@/lib/filters/strip-items'

interface SwatchTileProps {
  item: StripItem
  /** Undefined until the swatch has been rendered. */
  imageUri: string | undefined
  isSelected: boolean
}

export function SwatchTile({ item, imageUri, isSelected }: SwatchTileProps): ReactNode {
  return (
    // Takes no touches: a browser drops a touch's end event if its target, the image, is replaced.
    <View
      aria-hidden
      className={mergeClassNames(
        'pointer-events-none size-[60px] rounded-[15px] border-2 p-0.5',
        isSelected ? 'border-primary' : 'border-transparent'
      )}>
      <View className="flex-1 overflow-hidden rounded-[11px] bg-secondary">
        {imageUri && (
          <Image source={{ uri: imageUri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
        )}
        {item.isSuggested && <Badge icon={Sparkles} className="left-0.5" />}
        {item.isLocked && <Badge icon={Lock} className="right-0.5" />}
        {isSelected && (
          <Badge icon={Check} color="primary-foreground" className="right-0.5 bg-primary" />
        )}
      </View>
    </View>
  )
}
