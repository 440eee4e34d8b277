import { DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import { createCenteredRect } from '@smidge/core/geometry/rect'
import { describe, expect, it } from 'vitest'
import { getPreviewSize } from '@/lib/camera/coordinate-spaces'
import {
  getBannerTop,
  getChipBarInset,
  getRingLayout,
  selectBannerDock,
} from '@/lib/coaching/marker-layout'
import { getTrackLayout, getTrackOffset, TRACK_WIDTH } from '@/lib/coaching/track-layout'

const LAYOUT = { aspect: '3:4', rotationDegrees: 0, viewfinderSize: { width: 390, height: 520 } }
const BANNER_HEIGHT = 80

function createFocusCorrection(focusPoint) {
  return { control: 'focus', focusPoint, targetBox: createCenteredRect(focusPoint, 0.2, 0.2) }
}

describe('getRingLayout', () => {
  it.each([
    [{}, { centerX: 97.5, centerY: 260 }],
    [
      { aspect: '4:3', rotationDegrees: 90 },
      { centerX: 195, centerY: 390 },
    ],
  ])('centres the ring on focusPoint for the layout %o', (layout, expectedCenter) => {
    const ring = getRingLayout(createFocusCorrection({ x: 0.25, y: 0.5 }), { ...LAYOUT, ...layout })
    expect(ring).toEqual({ ...expectedCenter, radius: expect.closeTo(39) })
  })
})

describe('selectBannerDock', () => {
  it.each([
    ['bottom', 0.8, 'top'],
    ['top', 0.2, 'bottom'],
    ['bottom', 0.5, 'bottom'],
    ['top', 0.5, 'top'],
  ])('from %s, with the ring at y = %d, returns %s', (currentDock, y, expectedDock) => {
    const ring = getRingLayout(createFocusCorrection({ x: 0.5, y }), LAYOUT)
    expect(selectBannerDock(currentDock, BANNER_HEIGHT, ring, LAYOUT)).toBe(expectedDock)
  })
})

describe('the brightness track', () => {
  it.each(['3:4', '4:3', '1:1', '16:9'])('fits the %s preview below the chips', (aspect) => {
    for (const rotationDegrees of [0, 90, 180, 270]) {
      const layout = { ...LAYOUT, aspect, rotationDegrees }
      const { left, top, length } = getTrackLayout(layout, BANNER_HEIGHT)
      const [width, height] = rotationDegrees % 180 ? [length, TRACK_WIDTH] : [TRACK_WIDTH, length]
      const [centerX, centerY] = [left + TRACK_WIDTH / 2, top + length / 2]

      expect(centerX - width / 2).toBeGreaterThan(0)
      expect(centerX + width / 2).toBeLessThan(getPreviewSize(layout).width)
      expect(Math.round(centerY - height / 2)).toBeGreaterThanOrEqual(getChipBarInset(layout))
      expect(centerY + height / 2).toBeLessThan(getPreviewSize(layout).height)
    }
  })

  it('ends above a banner with 200% text on a small screen', () => {
    const layout = { ...LAYOUT, viewfinderSize: { width: 320, height: 356 } }
    const { top, length } = getTrackLayout(layout, 2 * BANNER_HEIGHT)
    expect(top + length).toBeLessThan(getBannerTop(layout, 2 * BANNER_HEIGHT))
  })

  it('puts a brighter value higher, and clamps one beyond the range', () => {
    const offsets = [5, 2, 0, -2].map((biasEv) =>
      getTrackOffset(biasEv, DEFAULT_CAMERA_STATE.capabilities, 200)
    )
    expect(offsets).toEqual([18, 18, 100, 182])
  })
})
