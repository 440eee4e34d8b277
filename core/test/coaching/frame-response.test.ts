import { describe, expect, it } from 'vitest'
import { frameResponseSchema } from '../../src/api/coaching'
import { DEFAULT_CAMERA_STATE } from '../../src/camera/camera-state'
import { createFrameResponse } from '../../src/coaching/output/frame-response'
import { createImageSampler } from '../../src/coaching/metrics/image-sampler'
import { createSceneAnalysis, createSubject } from '../fixtures/scene-fixtures'

const FRAME_SIZE = { width: 384, height: 512 }
const NARROW_DOG = { ...createSubject('dog'), box: { x: 0.3, y: 0.2, width: 0.4, height: 0.6 } }

function createCheckerboard([darkLevel, lightLevel]: number[]) {
  const data = new Uint8Array(FRAME_SIZE.width * FRAME_SIZE.height * 4).map((_, offset) => {
    const column = (offset >> 2) % FRAME_SIZE.width
    const row = Math.floor((offset >> 2) / FRAME_SIZE.width)
    return ((column >> 4) + (row >> 4)) % 2 === 0 ? darkLevel : lightLevel
  })
  return createImageSampler({ ...FRAME_SIZE, data })
}

describe('createFrameResponse', () => {
  it.each([
    ['a good frame', [70, 220], createSubject('dog'), ['capture_ready']],
    ['a good frame with an idea', [70, 220], NARROW_DOG, ['style_pet', 'capture_ready']],
    ['a blank wall', [150, 150], null, ['no_subject']],
    [
      'a dark frame of a distant dog',
      [10, 80],
      createSubject('dog', 0.2),
      ['underexposure', 'zoom_in'],
    ],
  ])('replies to %s with its first cue', (_name, levels, subject, expectedCueIds) => {
    const analysis = createSceneAnalysis({ subject })
    const { response, cues } = createFrameResponse(
      createCheckerboard(levels),
      analysis,
      DEFAULT_CAMERA_STATE
    )
    expect(cues.map(({ id }) => id)).toEqual(expectedCueIds)
    expect(frameResponseSchema.parse(response).tip.cueId).toBe(expectedCueIds[0])
  })
})
