import { DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import { createCenteredRect } from '@smidge/core/geometry/rect'
import { describe, expect, it } from 'vitest'
import {
  getMarkerSpan,
  selectBannerDock,
  selectSubjectDock,
} from '@/components/coaching/banner-dock'
import { getAimLayout } from '@/components/coaching/markers/guide-layout'
import {
  getBannerTop,
  getChipBarInset,
  getRingLayout,
} from '@/components/coaching/markers/marker-layout'
import {
  getTrackLayout,
  getTrackOffset,
  TRACK_WIDTH_PX,
} from '@/components/coaching/markers/track-layout'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'

const LAYOUT = { aspect: '3:4', rotationDegrees: 0, viewfinderSize: { width: 390, height: 520 } }
const BANNER_HEIGHT_PX = 80

function createFocusCorrection(focusPoint) {
  return { control: 'focus', focusPoint, targetBox: createCenteredRect(focusPoint, 0.2, 0.2) }
}

function selectDock(currentDock, correction, height, layout) {
  const span = getMarkerSpan({ correction, guide: null }, height, layout)
  const banner = { height, viewfinderInsets: { top: 88, bottom: 100 } }
  return selectBannerDock(currentDock, span, banner, layout)
}

describe('getRingLayout', () => {
  it.each([
    [{}, { centerX: 97.5, centerY: 260 }],
    [
      { aspect: '4:3', rotationDegrees: 90 },
      { centerX: 130, centerY: 195 },
    ],
  ])('centers the ring on focusPoint for the layout %o', (layout, expectedCenter) => {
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
    const correction = createFocusCorrection({ x: 0.5, y })
    expect(selectDock(currentDock, correction, BANNER_HEIGHT_PX, LAYOUT)).toBe(expectedDock)
  })

  it.each([
    ['a high ring', createFocusCorrection({ x: 0.5, y: 0.4 }), 'outer-bottom'],
    ['a low ring', createFocusCorrection({ x: 0.5, y: 0.7 }), 'outer-top'],
    ['the pinch guide', { control: 'zoom', zoomFactor: 2 }, 'outer-bottom'],
    ['the brightness track', { control: 'exposure', exposureBiasEv: 1 }, 'outer-bottom'],
  ])('clears %s with 200%% text on a small screen', (_name, correction, expectedDock) => {
    const layout = { ...LAYOUT, viewfinderSize: { width: 320, height: 298 } }
    expect(selectDock('bottom', correction, 194, layout)).toBe(expectedDock)
  })
})

describe('selectSubjectDock', () => {
  it.each([
    ['bottom', 0.8, {}, 'top'],
    ['bottom', 0.67, {}, 'bottom'],
    ['top', 0.67, {}, 'top'],
    ['top', 0.33, {}, 'bottom'],
    ['top', 0.2, {}, 'bottom'],
    ['bottom', 0.7, { aspect: '4:3', rotationDegrees: 90 }, 'top'],
    ['outer-bottom', 0.5, { viewfinderSize: { width: 320, height: 260 } }, 'bottom'],
  ])('from %s, with a head at y = %d in %j, returns %s', (dock, y, layout, expectedDock) => {
    const focusBox = createCenteredRect({ x: 0.5, y }, 0.2, 0.2)
    const banner = { height: BANNER_HEIGHT_PX, viewfinderInsets: { top: 88, bottom: 100 } }
    expect(selectSubjectDock(dock, focusBox, banner, { ...LAYOUT, ...layout })).toBe(expectedDock)
  })
})

describe('getAimLayout', () => {
  it.each([0, 90, 270])(
    'points the arrow to the upright frame’s left at %d°',
    (rotationDegrees) => {
      const guide = { subjectPoint: { x: 0.1, y: 0.5 }, targetPoint: { x: 0.4, y: 0.5 } }
      expect(getAimLayout(guide, { ...LAYOUT, rotationDegrees }).arrowDegrees).toBeCloseTo(180)
    }
  )
})

describe('the brightness track', () => {
  it.each(['3:4', '4:3', '1:1', '16:9'])('fits the %s preview below the chips', (aspect) => {
    for (const rotationDegrees of [0, 90, 180, 270]) {
      const layout = { ...LAYOUT, aspect, rotationDegrees }
      const { left, top, length } = getTrackLayout(layout, BANNER_HEIGHT_PX)
      const { width, height } = getUprightPreviewSize(layout)

      expect(left).toBeGreaterThan(0)
      expect(left + TRACK_WIDTH_PX).toBeLessThan(width)
      expect(top).toBeGreaterThanOrEqual(getChipBarInset(layout))
      expect(top + length).toBeLessThan(height)
    }
  })

  it('ends above a banner with 200% text on a small screen', () => {
    const layout = { ...LAYOUT, viewfinderSize: { width: 320, height: 356 } }
    const { top, length } = getTrackLayout(layout, 2 * BANNER_HEIGHT_PX)
    expect(top + length).toBeLessThan(getBannerTop(layout, 2 * BANNER_HEIGHT_PX))
  })

  it('puts a brighter value higher, and clamps one beyond the range', () => {
    const offsets = [5, 2, 0, -2].map((biasEv) =>
      getTrackOffset(biasEv, DEFAULT_CAMERA_STATE.capabilities, 200)
    )
    expect(offsets).toEqual([18, 18, 100, 182])
  })
})
