import { clampNumber } from '@smidge/core/math'

export const STRIP_PADDING_PX = 10
const MIN_ITEM_WIDTH_PX = 64
const NAME_GAP_PX = 2
const LAST_ITEM_FRACTION = { minimum: 0.35, maximum: 0.7 }
const OVERSCAN_ITEM_COUNT = 2
/** How much of the neighbor stays visible beside a revealed item, to show that there are more. */
const NEIGHBOR_FRACTION = 0.6

/** In layout points. */
export interface StripLayout {
  itemWidth: number
  viewportWidth: number
}

/** Items fit `nameWidth`, and the last visible one is cut off, to show that the strip scrolls. */
export function createStripLayout(viewportWidth: number, nameWidth: number): StripLayout {
  const { minimum, maximum } = LAST_ITEM_FRACTION
  const availableWidth = viewportWidth - STRIP_PADDING_PX
  const maxItemCount = availableWidth / Math.max(MIN_ITEM_WIDTH_PX, nameWidth + NAME_GAP_PX)
  const itemCount = Math.min(maxItemCount, Math.floor(maxItemCount - minimum) + maximum)
  return { viewportWidth, itemWidth: Math.round(availableWidth / itemCount) }
}

export function getItemOffset({ itemWidth }: StripLayout, index: number): number {
  return STRIP_PADDING_PX + index * itemWidth
}

/** The first item of which at least half is visible. */
export function getFirstVisibleIndex({ itemWidth }: StripLayout, scrollOffset: number): number {
  return Math.max(0, Math.round((scrollOffset - STRIP_PADDING_PX) / itemWidth))
}

/**
 * The scroll offset nearest to `scrollOffset` at which the item at `index` is fully visible, to the
 * right of the sticky swatch.
 */
export function getRevealOffset(layout: StripLayout, index: number, scrollOffset: number): number {
  const { itemWidth, viewportWidth } = layout
  const margin = Math.min(NEIGHBOR_FRACTION * itemWidth, viewportWidth / 2 - itemWidth)
  const itemOffset = getItemOffset(layout, index)
  const minOffset = itemOffset + itemWidth + margin - viewportWidth
  return Math.max(0, clampNumber(scrollOffset, minOffset, itemOffset - itemWidth - margin))
}

/** The visible items and then those just outside the viewport. */
export function listNearbyItems<Item>(
  items: Item[],
  layout: StripLayout,
  firstVisibleIndex: number
): Item[] {
  const endIndex = firstVisibleIndex + Math.ceil(layout.viewportWidth / layout.itemWidth)
  return [
    ...items.slice(firstVisibleIndex, endIndex + OVERSCAN_ITEM_COUNT),
    ...items
      .slice(Math.max(0, firstVisibleIndex - OVERSCAN_ITEM_COUNT), firstVisibleIndex)
      .reverse(),
  ]
}
