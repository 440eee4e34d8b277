import { describe, expect, it } from 'vitest'
import { loadRenderer } from '../../../../bench/simulated-user/trial-photos'
import { SAMPLE_SCENE_IDS } from '../../../../dev/camera/optics/scenes'
import { evaluateFocusCues, getFocusStatus } from '../../../src/coaching/rules/focus-rules'
import { containsPoint, getRectCenter } from '../../../src/geometry/rect'
import { createFrameContext, renderPhoto } from '../metrics/synthetic-frames'

const RENDERERS = Object.fromEntries(
  await Promise.all(SAMPLE_SCENE_IDS.map(async (id) => [id, await loadRenderer(id)]))
)
const OCCLUDERS = {
  'a wire mesh': (x, y) => (x + y) % 64 === 0 || (x - y) % 64 === 0,
  'the bars of a cage': (x) => x % 45 < 3,
  raindrops: (x, y) => Math.abs(Math.hypot((x % 37) - 18, (y % 43) - 21) - 3) < 0.7,
}

/** `getLevel` returns undefined for each pixel that keeps its color. */
function paintFrame({ width, data }, getLevel) {
  for (let index = 0; index < data.length / 4; index++) {
    const level = getLevel(index % width, Math.floor(index / width), 4 * index)
    if (level !== undefined) data.fill(level, 4 * index, 4 * index + 3)
  }
}

function getPhotoStatus({ frame, ...overrides }) {
  return getFocusStatus(createFrameContext(frame, overrides))
}

// The focusBox of pet-dog is a head that is slightly soft in the photo itself.
describe.each(SAMPLE_SCENE_IDS.filter((sceneId) => sceneId !== 'pet-dog'))(
  'the focus of %s',
  (sceneId) => {
    it.each([
      [{}, 'sharp'],
      [{ zoomFactor: 2.5 }, 'sharp'],
      [{ defocusSigmaPx: 1.5 }, 'blurred'],
      [{ defocusSigmaPx: 1.5, zoomFactor: 2 }, 'blurred'],
      [{ defocusSigmaPx: 2, lightErrorEv: -1.5, lowLightEv: 5 }, 'blurred'],
    ])('with %j is %s', (conditions, expectedStatus) => {
      expect(getPhotoStatus(renderPhoto(RENDERERS[sceneId], conditions))).toBe(expectedStatus)
    })

    it('has a blurSigmaPx within a factor of √2 of defocusSigmaPx', () => {
      const { frame, subject } = renderPhoto(RENDERERS[sceneId], { defocusSigmaPx: 3 })
      const { blurSigmaPx } = createFrameContext(frame, { subject }).metrics
      expect(Math.abs(Math.log2(blurSigmaPx / 3))).toBeLessThan(0.5)
    })
  }
)

describe.each(['pet-dog-with-people', 'person-portrait'])('the head in %s', (sceneId) => {
  const renderer = RENDERERS[sceneId]

  it.each([
    [2, 0, 'blurred'],
    [0, 3, 'sharp'],
  ])(
    'at a blur of %i px, with the rest at %i px, is %s',
    (headSigmaPx, restSigmaPx, expectedStatus) => {
      const head = renderPhoto(renderer, { defocusSigmaPx: headSigmaPx }).frame
      const photo = renderPhoto(renderer, { defocusSigmaPx: restSigmaPx })
      paintFrame(photo.frame, (x, y, offset) =>
        containsPoint(photo.subject.focusBox, { x: x / head.width, y: y / head.height })
          ? head.data[offset + 1]
          : undefined
      )
      expect(getPhotoStatus(photo)).toBe(expectedStatus)
    }
  )

  it.each(Object.entries(OCCLUDERS))('is judged behind %s', (_, isOccluded) => {
    const statuses = [0, 2].map((defocusSigmaPx) => {
      const photo = renderPhoto(renderer, { defocusSigmaPx })
      paintFrame(photo.frame, (x, y) => (isOccluded(x, y) ? 40 : undefined))
      return getPhotoStatus(photo)
    })
    expect(statuses).toEqual(['sharp', 'blurred'])
  })
})

describe('the slightly soft head in pet-dog', () => {
  it.each([
    [0, 'sharp'],
    [1.5, 'blurred'],
  ])('with a defocusSigmaPx of %f is %s after a tap', (defocusSigmaPx, expectedStatus) => {
    const photo = renderPhoto(RENDERERS['pet-dog'], { defocusSigmaPx })
    photo.cameraState.focusPoint = getRectCenter(photo.subject.focusBox)
    expect(getPhotoStatus(photo)).toBe(expectedStatus)
  })
})

describe('a night view with clipped lamps', () => {
  it.each([
    ['sharp', {}, 1.5, 0],
    ['defocused', { defocusSigmaPx: 3 }, 6, 1],
  ])(
    'is judged %s apart from their hard edges',
    (_, conditions, lampRadiusPx, expectedCueCount) => {
      const { frame } = renderPhoto(RENDERERS['night-city'], { lightErrorEv: -1, ...conditions })
      paintFrame(frame, (x, y) =>
        Math.hypot((x % 71) - 35, (y % 131) - 65) < lampRadiusPx ? 255 : undefined
      )
      expect(evaluateFocusCues(createFrameContext(frame))).toHaveLength(expectedCueCount)
    }
  )

  it('raises camera_shake for their trails', () => {
    const { frame } = renderPhoto(RENDERERS['night-city'], { shakeRadPerS: 1.2, lightErrorEv: 1 })
    expect(evaluateFocusCues(createFrameContext(frame))).toMatchObject([{ id: 'camera_shake' }])
  })
})
