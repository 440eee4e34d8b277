import { beforeAll, describe, expect, it } from 'vitest'
import { loadRenderer } from '../../../../bench/simulated-user/trial-photos'
import { getGroundTruth } from '../../../../dev/camera/optics/lens-response'
import { NEUTRAL_OPTICS_STATE } from '../../../../dev/camera/optics/optics-state'
import { SAMPLE_SCENE_IDS, SAMPLE_SCENES } from '../../../../dev/camera/optics/scenes'
import { DEFAULT_CAMERA_STATE } from '../../../src/camera/camera-state'
import { evaluateExposureCues } from '../../../src/coaching/rules/exposure-rules'
import { clipRectToFrame } from '../../../src/geometry/rect'
import { createFrameContext } from '../metrics/synthetic-frames'

function createPhotoContext(renderer, conditions, latchedCueIds = []) {
  const optics = { ...NEUTRAL_OPTICS_STATE, ...conditions }
  const { sceneType } = renderer.scene
  const { subjectBox, focusBox } = getGroundTruth(renderer.scene, optics, 0)
  return createFrameContext(renderer.renderImage(optics, 0), {
    subject: subjectBox && {
      label: sceneType === 'other' ? 'object' : sceneType,
      box: clipRectToFrame(subjectBox),
      focusBox: clipRectToFrame(focusBox ?? subjectBox),
      confidence: 0.9,
    },
    cameraState: { ...DEFAULT_CAMERA_STATE, exposureBiasEv: optics.exposureBiasEv },
    latchedCueIds,
  })
}

function findFault(context) {
  return evaluateExposureCues(context).find(({ id }) => !id.endsWith('_background'))
}

describe.each(SAMPLE_SCENE_IDS)('brightness of %s', (sceneId) => {
  let renderer
  beforeAll(async () => {
    renderer = await loadRenderer(sceneId)
  })

  it('raises no fault at the exposure of the photo', () => {
    expect(findFault(createPhotoContext(renderer, {}))).toBeUndefined()
  })

  it('has an exposureErrorEv that rises with gain', () => {
    const errorsEv = [-3, -2, -1, -0.5, 0, 0.5, 1, 2, 3].map(
      (lightErrorEv) => createPhotoContext(renderer, { lightErrorEv }).metrics.exposureErrorEv
    )
    expect(errorsEv).toEqual(errorsEv.toSorted((first, second) => first - second))
  })

  it.each([-2, 2])(
    'corrects an error of %i EV with one slide, and does not reverse',
    (lightErrorEv) => {
      const { id, correction } = findFault(createPhotoContext(renderer, { lightErrorEv }))
      const { exposureBiasEv } = correction
      expect(Math.abs(lightErrorEv + exposureBiasEv)).toBeLessThan(1)
      const nextFault = findFault(
        createPhotoContext(renderer, { lightErrorEv, exposureBiasEv }, [id])
      )
      expect(nextFault?.id ?? id).toBe(id)
    }
  )

  if (['person', 'pet'].includes(SAMPLE_SCENES[sceneId].sceneType)) {
    it('brightens the subject at a backlightEv of 2.5', () => {
      const { id } = findFault(createPhotoContext(renderer, { backlightEv: 2.5 }))
      expect(['backlight', 'underexposure']).toContain(id)
    })
  }
})
