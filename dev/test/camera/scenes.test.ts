import { fileURLToPath } from 'node:url'
import {
  containsPoint,
  FULL_FRAME_RECT,
  getRectArea,
  intersectRects,
} from '@smidge/core/geometry/rect'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { getGroundTruth } from '../../camera/optics/lens-response'
import { NEUTRAL_OPTICS_STATE } from '../../camera/optics/optics-state'
import { createPhotoScene, SAMPLE_SCENE_IDS, SAMPLE_SCENES } from '../../camera/optics/scenes'
import { getViewTransform, mapImagePointToPhoto } from '../../camera/optics/view-transform'
import credits from '../../sample-photos/credits.json'

describe.each(SAMPLE_SCENE_IDS)('sample scene %s', (sceneId) => {
  const scene = SAMPLE_SCENES[sceneId]

  it('has a credited photo of size photoSize', async () => {
    const path = fileURLToPath(new URL(`../../sample-photos/${sceneId}.jpg`, import.meta.url))
    expect(await sharp(path).metadata()).toMatchObject(scene.photoSize)
    expect(credits.map((credit) => credit.file)).toContain(`${sceneId}.jpg`)
  })

  it('has a default framing that is inside the photo and contains focusBox', () => {
    const view = getViewTransform(scene, NEUTRAL_OPTICS_STATE, 0, 'frame')
    expect(containsPoint(FULL_FRAME_RECT, mapImagePointToPhoto(view, { x: 0, y: 0 }))).toBe(true)
    expect(containsPoint(FULL_FRAME_RECT, mapImagePointToPhoto(view, { x: 1, y: 1 }))).toBe(true)
    const box = getGroundTruth(scene, NEUTRAL_OPTICS_STATE, 0).focusBox ?? FULL_FRAME_RECT
    expect(getRectArea(intersectRects(box, FULL_FRAME_RECT))).toBeCloseTo(getRectArea(box), 5)
  })
})

it.each([
  [{ width: 4000, height: 3000 }, 0.5625, 1],
  [{ width: 900, height: 2400 }, 1, 0.5],
])('createPhotoScene frames the largest 3:4 region of %o', (photoSize, width, height) => {
  const view = getViewTransform(createPhotoScene(photoSize), NEUTRAL_OPTICS_STATE, 0, 'frame')
  expect([view.xAxis.x, view.yAxis.y]).toEqual([expect.closeTo(width), expect.closeTo(height)])
})

it('createPhotoScene moves a sideways 4:3 region toward subjectBox, up to the edge', () => {
  const subjectBox = { x: 0.7, y: 0.2, width: 0.25, height: 0.6 }
  const scene = createPhotoScene({ width: 1800, height: 900 }, subjectBox, true)
  const view = getViewTransform(scene, { ...NEUTRAL_OPTICS_STATE, rotationDegrees: 90 }, 0, 'frame')
  const corners = [0, 1].map((value) => mapImagePointToPhoto(view, { x: value, y: value }))
  expect(corners).toEqual([
    { x: expect.closeTo(1 / 3), y: expect.closeTo(0) },
    { x: expect.closeTo(1), y: expect.closeTo(1) },
  ])
})
