import { Image } from 'expo-image'
import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { memo, useEffect, useRef, type ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Badge } from '@/components/ui/icon'
import { getRadioKeyHandlers } from '@/components/ui/key-handlers'
import { Text } from '@/components/ui/text'
import { getFilterName } from '@/lib/filter-catalog/catalog'
import { formatItemLabel, type StripItem } from '@/lib/filters/strip-items'
import type { SwatchStore } from '@/lib/filters/swatch-loop'
import { getTabIndex } from './use-strip-focus'

interface SwatchContentProps {
  item: StripItem
  swatchStore: SwatchStore
  isSelected: boolean
}

interface StickySwatchProps extends SwatchContentProps {
  width: number
  onPress(item: StripItem): void
}

interface SwatchProps extends StickySwatchProps {
  index: number
  itemCount: number
  isTabStop: boolean
  isFocusRequested: boolean
  onArrowKey(index: number, indexStep: number): void
  onFocusTaken(): void
}

export const Swatch = memo(function Swatch({
  item,
  index,
  itemCount,
  width,
  swatchStore,
  isSelected,
  isTabStop,
  isFocusRequested,
  onPress,
  onArrowKey,
  onFocusTaken,
}: SwatchProps): ReactNode {
  const viewRef = useRef<View>(null)

  useEffect(() => {
    if (!isFocusRequested) return
    viewRef.current?.focus()
    onFocusTaken()
  }, [isFocusRequested, onFocusTaken])

  return (
    <Pressable
      ref={viewRef}
      role="radio"
      aria-label={formatItemLabel(item)}
      aria-checked={isSelected}
      aria-posinset={index + 1}
      aria-setsize={itemCount}
      tabIndex={getTabIndex(isTabStop)}
      className="items-center rounded-lg active:opacity-70"
      style={{ width }}
      onPress={() => onPress(item)}
      {...getRadioKeyHandlers(
        () => onPress(item),
        (indexStep) => onArrowKey(index, indexStep)
      )}>
      <SwatchContent item={item} swatchStore={swatchStore} isSelected={isSelected} />
    </Pressable>
  )
})

/** Repeats, at the strip's left edge, a swatch that has scrolled out of the viewport. */
export function StickySwatch({ width, onPress, ...contentProps }: StickySwatchProps): ReactNode {
  return (
    <View className="absolute inset-y-0 left-0 border-r border-border bg-background">
      <Pressable
        role="button"
        tabIndex={getTabIndex(false)}
        className="items-center active:opacity-70"
        style={{ width }}
        onPress={() => onPress(contentProps.item)}>
        <SwatchContent {...contentProps} />
      </Pressable>
    </View>
  )
}

function SwatchContent({ item, swatchStore, isSelected }: SwatchContentProps): ReactNode {
  const imageUri = useStore(swatchStore, (state) => state.imageUris.get(item.filterId))
  return (
    <>
      {/* Takes no touches: a browser drops a touch's end event if its target, the image, is replaced. */}
      <View
        aria-hidden
        className="pointer-events-none h-12 w-14 overflow-hidden rounded-[11px] bg-secondary">
        {imageUri && (
          <Image source={{ uri: imageUri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
        )}
        {isSelected && <View className="absolute inset-0 rounded-[11px] border-2 border-primary" />}
        {item.isSuggested && <Badge icon={Sparkles} className="left-0.5" />}
        {item.isLocked && <Badge icon={Lock} className="right-0.5" />}
        {isSelected && (
          <Badge icon={Check} color="primary-foreground" className="right-0.5 bg-primary" />
        )}
      </View>
      <Text numberOfLines={1} variant={isSelected ? 'strong' : 'caption'} className="text-xs">
        {getFilterName(item.filterId)}
      </Text>
    </>
  )
}
