import { getGroundTruth } from '../../../../dev/camera/optics/lens-response'
import { NEUTRAL_OPTICS_STATE } from '../../../../dev/camera/optics/optics-state'
import { createSeededRandom } from '../../../../dev/seeded-random'
import { DEFAULT_CAMERA_STATE, type CameraCapabilities } from '../../../src/camera/camera-state'
import { createImageSampler } from '../../../src/coaching/metrics/image-sampler'
import { measureFrame } from '../../../src/coaching/metrics/measure-frame'
import type { CueContext } from '../../../src/coaching/rules/cue-context'
import type { Subject, SubjectLabel } from '../../../src/coaching/scene-analysis'
import { clipRectToFrame, containsPoint } from '../../../src/geometry/rect'
import type { NormalizedRect, RgbaImage } from '../../../src/geometry/types'
import { clampNumber, decodeSrgb, encodeSrgb } from '../../../src/math'
import { createSubject } from '../../fixtures/scene-fixtures'

/** Gray level at a pixel. */
export type Pattern = (x: number, y: number) => number

const FRAME_SIZE = { width: 384, height: 512 }

export function renderFrame(
  pattern: Pattern,
  { size = FRAME_SIZE, gainEv = 0, noiseSigma = 0, tint = [1, 1, 1] } = {}
): RgbaImage {
  const exposedLevels = Array.from(
    { length: 256 },
    (_, level) => 255 * encodeSrgb(decodeSrgb(level / 255) * 2 ** gainEv)
  )
  const data = new Uint8ClampedArray(4 * size.width * size.height).fill(255)
  const random = createSeededRandom(1)
  const getUniform = () => random() - 0.5
  for (let y = 0, offset = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, offset += 4) {
      const noise = noiseSigma && 2 * noiseSigma * (getUniform() + getUniform() + getUniform())
      const level = exposedLevels[Math.round(pattern(x, y))] + noise
      for (let channel = 0; channel < 3; channel++) data[offset + channel] = level * tint[channel]
    }
  }
  return { ...size, data }
}

/** A grid of discs whose edges are linear ramps of the given horizontal and vertical width. */
export function createDiscs({ low = 70, high = 220, widthX = 1, widthY = 1 } = {}): Pattern {
  return (x, y) => {
    const offsetX = (x % 37.3) - 18.6
    const offsetY = (y % 37.3) - 18.6
    const radius = Math.sqrt(offsetX ** 2 + offsetY ** 2)
    if (radius < 1) return high
    const edgeWidth = Math.sqrt((widthX * offsetX) ** 2 + (widthY * offsetY) ** 2) / radius
    return low + (high - low) * clampNumber(0.5 + (12 - radius) / edgeWidth, 0, 1)
  }
}

export function overlayPattern(background: Pattern, box: NormalizedRect, inner: Pattern): Pattern {
  return (x, y) =>
    containsPoint(box, { x: x / FRAME_SIZE.width, y: y / FRAME_SIZE.height })
      ? inner(x, y)
      : background(x, y)
}

/** An off-center subject whose focusBox is its whole box. */
export function createWholeSubject(label: SubjectLabel, size = 0.35): Subject {
  const subject = createSubject(label, size, 0.45, 0.55)
  return { ...subject, focusBox: subject.box }
}

export function createCameraState(capabilities: Partial<CameraCapabilities>) {
  return {
    ...DEFAULT_CAMERA_STATE,
    capabilities: { ...DEFAULT_CAMERA_STATE.capabilities, ...capabilities },
  }
}

export function createFrameContext(
  frame: RgbaImage,
  overrides: Partial<CueContext> = {}
): CueContext {
  return {
    metrics: measureFrame(createImageSampler(frame), overrides.subject ?? null),
    sceneType: 'other',
    sceneAnalysis: null,
    subject: null,
    subjectExtent: null,
    subjectSpeedPerS: 0,
    cameraState: DEFAULT_CAMERA_STATE,
    motion: null,
    latchedCueIds: [],
    ...overrides,
  }
}

/** A sample photo through the optics, and the `CueContext` fields that its true boxes give. */
export function renderPhoto(renderer, conditions) {
  const optics = { ...NEUTRAL_OPTICS_STATE, ...conditions }
  const { zoomFactor, exposureBiasEv } = optics
  const { sceneType } = renderer.scene
  const { subjectBox, focusBox } = getGroundTruth(renderer.scene, optics, 0)
  return {
    frame: renderer.renderImage(optics, 0),
    subject: subjectBox && {
      label: sceneType === 'other' ? 'object' : sceneType,
      box: clipRectToFrame(subjectBox),
      focusBox: clipRectToFrame(focusBox ?? subjectBox),
      confidence: 0.9,
    },
    cameraState: { ...DEFAULT_CAMERA_STATE, zoomFactor, exposureBiasEv },
  }
}
