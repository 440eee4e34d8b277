import { isAnimalLabel, type SceneType, type Subject } from '@smidge/core/coaching/scene-analysis'
import {
  createCenteredRect,
  FULL_FRAME_RECT,
  getRectArea,
  getRectCenter,
} from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { createBoxMask, cutMaskGaps, type Mask } from './foreground-masks'
import type { Lighting } from './relight-image'

/** The fraction of samples whose exposure error is near 0, as it usually is under auto exposure. */
const CORRECT_EXPOSURE_PROBABILITY = 0.42
/** In the other backlit samples the user has begun or finished the correction. */
const METERED_ON_BACKGROUND_PROBABILITY = 0.68
/** One pixel in this many keeps half of its light, as the specular highlights of black fur do. */
const HIGHLIGHT_INTERVAL_PX = 29

/** Returns a uniform random number in [minimum, maximum). */
export type DrawNumber = (minimum: number, maximum: number) => number

/** A well-exposed picture and its masks. `outlineMask` and `boxMask` need a subject. */
export interface SourceView {
  image: RgbaImage
  sceneType: SceneType
  subject: Subject | null
  outlineMask?: Mask
  boxMask?: Mask
  shadeMask: Mask
}

/** The lighting is correctly exposed at a gain of 0, so the camera's gain is the error. */
export type LabeledLighting = Lighting & { errorEv: number }

interface LightingScenario {
  /** The mean number of samples to draw from `view`, which sets the scenario's prior. */
  getSampleCount(view: SourceView): number
  drawLighting(view: SourceView, drawNumber: DrawNumber): LabeledLighting
}

/** The training photos have few faults and few of these kinds of light, so both are synthesized. */
export const LIGHTING_SCENARIOS: Record<string, LightingScenario> = {
  unchanged: {
    getSampleCount: ({ sceneType }) => (sceneType === 'night' ? 5 : 8),
    drawLighting: (_, drawNumber) => ({ errorEv: drawErrorEv(drawNumber) }),
  },
  subjectAtWindow: {
    getSampleCount: ({ sceneType, subject }) => (subject && !isCloseUp(sceneType) ? 0.8 : 0),
    drawLighting({ image, subject, outlineMask }, drawNumber) {
      const { x, y } = getRectCenter(subject?.focusBox ?? FULL_FRAME_RECT)
      const windowBox = createCenteredRect(
        { x: x + drawNumber(-0.2, 0.2), y: y * drawNumber(0.5, 1) },
        2 ** drawNumber(-1.7, 0.8),
        drawNumber(0.4, 0.9)
      )
      const mask = createBoxMask(image, windowBox).map((value, index) =>
        Math.max(1 - value, outlineMask?.[index] ?? 0)
      )
      return drawBacklight(mask, 0, drawNumber)
    },
  },
  subjectInShadow: {
    getSampleCount: ({ subject }) => (subject ? 3.5 : 0),
    drawLighting({ boxMask }, drawNumber) {
      const contrastEv = drawNumber(1.8, 3.5)
      const errorEv = drawBacklightErrorEv(0.85 * contrastEv, drawNumber)
      return { mask: boxMask, background: { gainEv: contrastEv }, errorEv }
    },
  },
  brightSky: {
    getSampleCount: ({ sceneType }) => (sceneType === 'night' || isCloseUp(sceneType) ? 0 : 4.5),
    drawLighting: ({ shadeMask, subject }, drawNumber) =>
      drawBacklight(shadeMask, subject ? 0.1 : 0.3, drawNumber),
  },
  darkBackground: {
    getSampleCount: ({ subject }) => (subject ? 3 : 0),
    drawLighting({ outlineMask }, drawNumber) {
      const tint = drawNumber(0, 1) < 0.35 ? drawWarmTint(drawNumber) : undefined
      return {
        mask: outlineMask,
        foreground: { tint, anchor: [0.95, drawNumber(0.45, 0.95)] },
        background: { tint, anchor: [0.9, 2 ** drawNumber(-9, -3)] },
        errorEv: drawErrorEv(drawNumber),
      }
    },
  },
  whiteBackground: {
    getSampleCount: ({ subject }) => (subject ? 0.8 : 0),
    drawLighting: ({ outlineMask }, drawNumber) => ({
      mask: outlineMask,
      background: { saturation: 0.1, gainEv: -3, addedLight: drawNumber(0.75, 1.3) },
      errorEv: drawErrorEv(drawNumber),
    }),
  },
  sunset: {
    getSampleCount: ({ sceneType }) => (sceneType === 'landscape' ? 3 : 0),
    drawLighting({ shadeMask }, drawNumber) {
      const light = { tint: drawWarmTint(drawNumber), saturation: drawNumber(0, 0.7) }
      return {
        mask: shadeMask,
        foreground: { ...light, gainEv: drawNumber(-2, 0) },
        background: { ...light, anchor: [0.9, drawNumber(0.5, 1)] },
        errorEv: drawErrorEv(drawNumber),
      }
    },
  },
  blackFur: {
    getSampleCount: ({ subject }) => (subject && isAnimalLabel(subject.label) ? 20 : 0),
    drawLighting: ({ outlineMask }, drawNumber) => ({
      mask: outlineMask?.map((value, index) =>
        index % HIGHLIGHT_INTERVAL_PX === 0 ? value / 2 : value
      ),
      foreground: { saturation: 0.15, anchor: [0.5, 2 ** drawNumber(-7.2, -4.5)] },
      background: {
        saturation: drawNumber(0.2, 1),
        anchor: [0.9, drawNumber(0.3, 0.65)],
        addedLight: Math.max(0, drawNumber(-0.1, 0.3)),
      },
      errorEv: drawErrorEv(drawNumber),
    }),
  },
  whiteFur: {
    getSampleCount: ({ subject }) => (subject && isAnimalLabel(subject.label) ? 2.5 : 0),
    drawLighting: ({ outlineMask }, drawNumber) => ({
      mask: outlineMask,
      foreground: { saturation: 0.15, anchor: [0.9, drawNumber(0.45, 0.7)], addedLight: 0.15 },
      background: { gainEv: drawNumber(-1.5, 0.3) },
      errorEv: drawErrorEv(drawNumber),
    }),
  },
  snow: {
    getSampleCount: ({ subject }) => (subject && getRectArea(subject.box) < 0.4 ? 6 : 0),
    drawLighting: ({ outlineMask }, drawNumber) => ({
      mask: outlineMask,
      background: {
        saturation: 0.1,
        anchor: [0.97, drawNumber(0.2, 0.45)],
        addedLight: drawNumber(0.5, 0.65),
        tint: [drawNumber(0.8, 1.05), 1, drawNumber(0.95, 1.25)],
      },
      errorEv: drawNumber(-2.5, 0.5),
    }),
  },
  candlelight: {
    getSampleCount: ({ sceneType }) => (['night', 'food', 'other'].includes(sceneType) ? 1.5 : 0),
    drawLighting({ image }, drawNumber) {
      const center = { x: drawNumber(0.4, 0.6), y: drawNumber(0.4, 0.65) }
      const litBox = createCenteredRect(center, drawNumber(0.25, 0.8), drawNumber(0.2, 0.6))
      const tint = drawWarmTint(drawNumber)
      return {
        mask: cutMaskGaps(createBoxMask(image, litBox), image, null, drawNumber(-0.8, 0.7)),
        foreground: { tint, saturation: 0.3, anchor: [0.9, 2 ** drawNumber(-0.5, 2.5)] },
        background: { tint, saturation: 0.3, anchor: [0.9, 2 ** drawNumber(-8, -4)] },
        errorEv: drawErrorEv(drawNumber),
      }
    },
  },
  // The face's median varies apart from the error, so that the networks learn no target skin tone.
  darkSkin: {
    getSampleCount: ({ sceneType, subject }) => (subject && sceneType === 'person' ? 4 : 0),
    drawLighting: ({ image, subject }, drawNumber) => ({
      mask: createBoxMask(image, subject?.focusBox ?? FULL_FRAME_RECT),
      foreground: { anchor: [0.5, 2 ** drawNumber(-5.3, -3)] },
      errorEv: drawErrorEv(drawNumber),
    }),
  },
}

function isCloseUp(sceneType: SceneType): boolean {
  return sceneType === 'document' || sceneType === 'food'
}

function drawErrorEv(drawNumber: DrawNumber): number {
  return drawNumber(0, 1) < CORRECT_EXPOSURE_PROBABILITY
    ? drawNumber(-0.3, 0.3)
    : drawNumber(-3.8, 3)
}

/** At the target exposure the foreground is underexposed by `backgroundWeight` × the contrast. */
function drawBacklight(
  mask: Mask,
  backgroundWeight: number,
  drawNumber: DrawNumber
): LabeledLighting {
  const contrastEv = drawNumber(1.5, 6.5)
  const backgroundEv = (1 - backgroundWeight) * contrastEv
  return {
    mask,
    foreground: { gainEv: backgroundEv - contrastEv },
    background: { saturation: drawNumber(0, 0.8), anchor: [0.5, 0.6 * 2 ** backgroundEv] },
    errorEv: drawBacklightErrorEv(backgroundEv, drawNumber),
  }
}

/** `backgroundEv` is how far the background is overexposed when the foreground is right. */
function drawBacklightErrorEv(backgroundEv: number, drawNumber: DrawNumber): number {
  return drawNumber(0, 1) < METERED_ON_BACKGROUND_PROBABILITY
    ? drawNumber(-0.9, 1.1) - backgroundEv
    : drawNumber(-1.3, 1.2)
}

/** From the yellow of a low sun to the red of a stage light, which clips the red channel. */
function drawWarmTint(drawNumber: DrawNumber): number[] {
  const greenGain = drawNumber(0.2, 0.9)
  return [drawNumber(1, 1.6), greenGain, greenGain * drawNumber(0.1, 0.7)]
}
