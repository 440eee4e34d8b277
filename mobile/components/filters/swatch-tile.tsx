import { Image } from 'expo-image'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import type { StripItem } from '@/lib/filters/strip-items'
import { mergeClassNames } from '@/lib/theme/merge-class-names'
import type { ColorToken } from '@/lib/theme/tokens'

interface SwatchTileProps {
  item: StripItem
  /** Undefined until the swatch has been rendered. */
  imageUri: string | undefined
  isSelected: boolean
}

interface BadgeProps {
  icon: LucideIcon
  color?: ColorToken
  className: string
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
        {item.isSuggested && <Badge icon={Sparkles} className="left-0.5 bg-card" />}
        {item.isLocked && <Badge icon={Lock} className="right-0.5 bg-card" />}
        {isSelected && (
          <Badge icon={Check} color="primary-foreground" className="right-0.5 bg-primary" />
        )}
      </View>
    </View>
  )
}

function Badge({ icon, color, className }: BadgeProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'absolute bottom-0.5 size-5 items-center justify-center rounded-full',
        className
      )}>
      <Icon icon={icon} color={color} size={12} strokeWidth={2.4} />
    </View>
  )
}
