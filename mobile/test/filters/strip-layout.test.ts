import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  createStripLayout,
  getFirstVisibleIndex,
  getItemOffset,
  getRevealOffset,
  listNearbyItems,
  STRIP_PADDING_PX,
} from '@/components/filters/strip-layout'

const INDEXES = Array.from({ length: 143 }, (_, index) => index)
const layoutArbitrary = fc.record({
  itemWidth: fc.integer({ min: 64, max: 160 }),
  viewportWidth: fc.integer({ min: 320, max: 480 }),
})

describe('strip layout', () => {
  it.each([320, 360, 390, 412, 440])('fits the name and cuts off an item at width %i', (width) => {
    for (const nameWidth of [62, 93, 124]) {
      const { itemWidth } = createStripLayout(width, nameWidth)
      const lastItemFraction = ((width - STRIP_PADDING_PX) / itemWidth) % 1
      expect(itemWidth).toBeGreaterThan(nameWidth)
      expect(lastItemFraction).toBeGreaterThan(0.3)
      expect(lastItemFraction).toBeLessThan(0.75)
    }
  })

  it('reveals the whole item beside the sticky swatch, and then scrolls no further', () => {
    fc.assert(
      fc.property(layoutArbitrary, fc.nat(142), fc.nat(9000), (layout, index, scrollOffset) => {
        const revealOffset = getRevealOffset(layout, index, scrollOffset)
        const itemLeft = getItemOffset(layout, index) - revealOffset
        expect(itemLeft).toBeGreaterThanOrEqual(index > 0 ? layout.itemWidth : 0)
        expect(itemLeft + layout.itemWidth).toBeLessThanOrEqual(layout.viewportWidth)
        expect(getRevealOffset(layout, index, revealOffset)).toBe(revealOffset)
      })
    )
  })

  it('lists every partly visible item and at most five others', () => {
    fc.assert(
      fc.property(layoutArbitrary, fc.nat(8000), (layout, scrollOffset) => {
        const visibleIndexes = INDEXES.filter((index) => {
          const itemLeft = getItemOffset(layout, index) - scrollOffset
          return itemLeft > -layout.itemWidth && itemLeft < layout.viewportWidth
        })
        const nearbyIndexes = listNearbyItems(
          INDEXES,
          layout,
          getFirstVisibleIndex(layout, scrollOffset)
        )
        expect(nearbyIndexes).toEqual(expect.arrayContaining(visibleIndexes))
        expect(nearbyIndexes.length).toBeLessThanOrEqual(visibleIndexes.length + 5)
      })
    )
  })
})
