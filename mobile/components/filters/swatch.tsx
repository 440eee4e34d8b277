import { memo, useEffect, useRef, type ReactNode } from 'react'
import { Platform, Pressable, type View } from 'react-native'
import { useStore } from 'zustand'
import { getRadioKeyHandlers } from '@/components/ui/key-handlers'
import { Text } from '@/components/ui/text'
import { getFilterName } from '@/lib/filter-catalog/catalog'
import { formatItemLabel, type StripItem } from '@/lib/filters/strip-items'
import type { SwatchStore } from '@/lib/filters/swatch-loop'
import { SwatchTile } from './swatch-tile'

interface SwatchProps {
  item: StripItem
  index: number
  itemCount: number
  width: number
  swatchStore: SwatchStore
  isSelected: boolean
  isTabStop: boolean
  isFocusRequested: boolean
  onPress(item: StripItem): void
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
  const imageUri = useStore(swatchStore, (state) => state.imageUris.get(item.filterId))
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
      // On Android, -1 also removes the click action that switch and voice access use.
      tabIndex={isTabStop || Platform.OS === 'android' ? 0 : -1}
      className="my-0.5 items-center gap-0.5 rounded-lg active:opacity-70"
      style={{ width }}
      onPress={() => onPress(item)}
      {...getRadioKeyHandlers(
        () => onPress(item),
        (indexStep) => onArrowKey(index, indexStep)
      )}>
      <SwatchTile item={item} imageUri={imageUri} isSelected={isSelected} />
      <Text numberOfLines={1} variant={isSelected ? 'strong' : 'caption'} className="text-xs">
        {getFilterName(item.filterId)}
      </Text>
    </Pressable>
  )
})
