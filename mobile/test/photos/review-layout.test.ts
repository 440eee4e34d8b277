import { describe, expect, it } from 'vitest'
import {
  createAnchor,
  createGridRows,
  findPhotoRow,
  getAnchorOffset,
} from '@/components/gallery/grid-layout'
import { getPinchedColumnCount, getSwipeDirection } from '@/components/gallery/photo-gestures'
import { MAX_SCALE, zoomAboutPoint } from '@/components/viewer/photo-zoom'

describe('grid anchors', () => {
  const viewportHeight = 700
  const photos = Array.from({ length: 10_000 }, (_, index) => ({
    id: `photo-${index}`,
    width: 300,
    height: [400, 225, 300][index % 3],
  }))
  const createRows = (columnCount) =>
    createGridRows(photos, { columnCount, width: 390, headerHeight: 80 })

  it.each([
    [3, 1],
    [3, 5],
    [1, 3],
    [5, 3],
  ])('keep a photo wholly visible from %i to %i columns at any depth', (fromCount, toCount) => {
    const [rows, nextRows] = [createRows(fromCount), createRows(toCount)]
    const maxOffset = rows.at(-1).top + rows.at(-1).height - viewportHeight
    for (const offset of [0, 8_700, maxOffset / 2, maxOffset]) {
      for (const viewportY of [0, 350, 699]) {
        const anchor = createAnchor(rows, offset, { columnIndex: 2, viewportY })
        const { top, height } = findPhotoRow(nextRows, anchor.photoId)
        const viewportTop = top - getAnchorOffset(nextRows, anchor, viewportHeight)
        expect(viewportTop).toBeGreaterThanOrEqual(0)
        expect(viewportTop + height).toBeLessThanOrEqual(viewportHeight)
      }
    }
  })

  it('select the photo under the point, and restore the same offset in the same layout', () => {
    const rows = createRows(3)
    const anchor = createAnchor(rows, 8_400, { columnIndex: 2, viewportY: 300 })
    expect(anchor.photoId).toBe('photo-200')
    expect(getAnchorOffset(rows, anchor, viewportHeight)).toBe(8_400)
  })
})

describe('zoomAboutPoint', () => {
  const layout = { viewportSize: { width: 400, height: 600 }, photoSize: { width: 40, height: 30 } }

  it.each([
    [3, { x: 100, y: -50 }, { scale: 3, x: -200, y: 100 }],
    [3, { x: 200, y: 290 }, { scale: 3, x: -400, y: -150 }],
    [20, { x: 10, y: 10 }, { scale: MAX_SCALE, x: -70, y: -70 }],
    [0.5, { x: 10, y: 10 }, { scale: 1, x: 0, y: 0 }],
  ])('with requestedScale %d at %j gives %j', (requestedScale, point, expectedTransform) => {
    const transform = zoomAboutPoint({ scale: 1, x: 0, y: 0 }, requestedScale, point, layout)
    expect(transform).toEqual(expectedTransform)
  })
})

it.each([
  [3, 2, 1],
  [3, 0.5, 5],
  [3, 1.05, 3],
  [1, 2, 1],
  [5, 0.5, 5],
  [5, 2, 3],
])('getPinchedColumnCount(%i, %f) returns %i', (columnCount, scale, expectedColumnCount) => {
  expect(getPinchedColumnCount(columnCount, scale)).toBe(expectedColumnCount)
})

it.each([
  ['a long drag', -100, 0, -1],
  ['a short drag', 30, 0, 0],
  ['a short flick', 30, 900, 1],
  ['a long drag flicked back', 100, -2_000, 0],
])('getSwipeDirection classifies %s', (_name, translationPx, velocityPxPerS, expectedDirection) => {
  expect(getSwipeDirection(translationPx, velocityPxPerS, 80)).toBe(expectedDirection)
})
