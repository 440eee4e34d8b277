import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  getFirstVisibleIndex,
  getItemOffset,
  getRevealOffset,
  listNearbyItems,
} from '@/lib/filters/strip-layout'

const INDEXES = Array.from({ length: 143 }, (_, index) => index)
const layoutArbitrary = fc.record({
  itemWidth: fc.integer({ min: 64, max: 220 }),
  viewportWidth: fc.integer({ min: 320, max: 480 }),
})

describe('strip layout', () => {
  it('reveals the whole item from any scroll offset, and then scrolls no further', () => {
    fc.assert(
      fc.property(layoutArbitrary, fc.nat(142), fc.nat(9000), (layout, index, scrollOffset) => {
        const revealOffset = getRevealOffset(layout, index, scrollOffset)
        const itemLeft = getItemOffset(layout, index) - revealOffset
        expect(itemLeft).toBeGreaterThanOrEqual(0)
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
