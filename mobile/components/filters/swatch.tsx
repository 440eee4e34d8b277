import { memo, useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react'
import { Platform, Pressable, type View } from 'react-native'
import { useStore } from 'zustand'
import { Text } from '@/components/ui/text'
import { getFilterName } from '@/lib/filters/filter-catalog'
import { formatItemLabel, type StripItem } from '@/lib/filters/strip-items'
import type { SwatchStore } from '@/lib/filters/swatch-loop'
import { SwatchTile } from './swatch-tile'

const INDEX_STEP_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
}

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

  function handleKeyDown(event: KeyboardEvent): void {
    const { key } = event.nativeEvent
    const indexStep = INDEX_STEP_BY_KEY[key]
    if (!indexStep && key !== ' ') return
    event.preventDefault()
    if (indexStep) onArrowKey(index, indexStep)
    else onPress(item)
  }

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
      // React Native's default typings do not declare `onKeyDown`.
      {...{ onKeyDown: handleKeyDown }}>
      <SwatchTile item={item} imageUri={imageUri} isSelected={isSelected} />
      <Text numberOfLines={1} variant={isSelected ? 'strong' : 'caption'} className="text-xs">
        {getFilterName(item.filterId)}
      </Text>
    </Pressable>
  )
})
