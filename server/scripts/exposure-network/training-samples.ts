import { extractExposureFeatures } from '@smidge/core/coaching/metrics/exposure-features'
import { getNearWhiteFraction } from '@smidge/core/coaching/metrics/histogram'
import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import { readThumbnail } from '@smidge/core/coaching/metrics/thumbnail'
import { measureTones } from '@smidge/core/coaching/metrics/tones'
import type { SceneAnalysis, Subject } from '@smidge/core/coaching/scene-analysis'
import { clipRectToFrame, FULL_FRAME_RECT, getRectCenter } from '@smidge/core/geometry/rect'
import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import { clampNumber } from '@smidge/core/math'
import { readRgbaImage } from '../../src/analysis/image/decode-frame'
import { openImage } from '../../src/analysis/image/photo-frame'
import type { ManifestEntry } from '../dataset-manifest'
import { getRandomNumber } from '../training/random-bytes'
import { createBoxMask, createOutlineMask, createShadeMask, cutMaskGaps } from './foreground-masks'
import {
  LIGHTING_SCENARIOS,
  type DrawNumber,
  type LabeledLighting,
  type SourceView,
} from './lighting-scenarios'
import { relightImage } from './relight-image'

/** The `scenes` set has mostly edited photos, and the other sets amateurs' photos. */
const VIEW_COUNTS = { edited: 3, amateur: 6, faulty: 18 }
/** A view's size relative to the frame. Histograms need no more pixels than that. */
const VIEW_SCALE = 0.125
const UNCROPPED_VIEW_PROBABILITY = 0.4
const BLURRED_VIEW_PROBABILITY = 0.15
const MISSED_SUBJECT_PROBABILITY = 0.2
/** The typical error of a photo with each label of the `exposure` set. */
const LABEL_ERRORS_EV: Partial<Record<string, number>> = { under: -2.2, backlit: -2.2, over: 1.8 }
/** Added to every target: published photos are a little brighter than a safe exposure. */
const SOURCE_ERROR_EV = 0.13
/** Added for a fully clipped frame, because a source photo's own clipping is an error too. */
const MAX_CLIPPING_PENALTY_EV = 0.45

export interface ExposureSample {
  features: number[]
  monotonicFeatureCount: number
  errorEv: number
}

/** Relights crops of one photo, and labels each result with its known exposure error. */
export async function createExposureSamples(
  entry: ManifestEntry,
  photo: RgbaImage,
  analysis: SceneAnalysis
): Promise<ExposureSample[]> {
  let drawCount = 0
  const drawNumber: DrawNumber = (minimum, maximum) =>
    getRandomNumber(`${entry.file}:${drawCount++}`, minimum, maximum)
  const labelErrorEv = LABEL_ERRORS_EV[entry.label] ?? 0
  const scenarios = labelErrorEv
    ? [LIGHTING_SCENARIOS.unchanged]
    : Object.values(LIGHTING_SCENARIOS)
  const photoKind = labelErrorEv ? 'faulty' : entry.set === 'scenes' ? 'edited' : 'amateur'
  const samples: ExposureSample[] = []
  for (let viewIndex = 0; viewIndex < VIEW_COUNTS[photoKind]; viewIndex++) {
    const view = await createView(photo, analysis, drawNumber)
    for (const scenario of scenarios) {
      for (let count = scenario.getSampleCount(view) + drawNumber(0, 1); count >= 1; count--) {
        const sample = createSample(view, scenario.drawLighting(view, drawNumber), drawNumber)
        samples.push({ ...sample, errorEv: sample.errorEv + labelErrorEv + SOURCE_ERROR_EV })
      }
    }
  }
  return samples
}

function createSample(
  view: SourceView,
  lighting: LabeledLighting,
  drawNumber: DrawNumber
): ExposureSample {
  const image = relightImage(view.image, lighting, {
    gainEv: lighting.errorEv,
    shoulder: Math.max(0, drawNumber(-0.7, 0.85)),
    blackOffset: drawNumber(-0.002, 0.002),
  })
  const subject = drawNumber(0, 1) < MISSED_SUBJECT_PROBABILITY ? null : view.subject
  const tones = measureTones(readThumbnail(createImageSampler(image)), subject)
  const { monotonicFeatures, contextFeatures } = extractExposureFeatures(tones, subject)
  const clippedFraction = lighting.mask ? 0 : getNearWhiteFraction(tones.frameTone.luma)
  return {
    features: [...monotonicFeatures, ...contextFeatures],
    monotonicFeatureCount: monotonicFeatures.length,
    errorEv: lighting.errorEv + MAX_CLIPPING_PENALTY_EV * Math.sqrt(clippedFraction),
  }
}

/** A crop around the subject. A `size` above 1 repeats the photo's edges. */
async function createView(
  photo: RgbaImage,
  analysis: SceneAnalysis,
  drawNumber: DrawNumber
): Promise<SourceView> {
  const size =
    drawNumber(0, 1) < UNCROPPED_VIEW_PROBABILITY ? 1 : drawNumber(0.5, analysis.subject ? 1.7 : 1)
  const center = getRectCenter(analysis.subject?.focusBox ?? FULL_FRAME_RECT)
  const [x, y] = [center.x, center.y].map((position) =>
    clampNumber(
      position - size * drawNumber(0.25, 0.75),
      Math.min(0, 1 - size),
      Math.max(0, 1 - size)
    )
  )
  const crop = { x, y, width: size, height: size }
  let image = createImageSampler(photo).readRegion(crop, {
    width: Math.round(VIEW_SCALE * photo.width),
    height: Math.round(VIEW_SCALE * photo.height),
  })
  if (drawNumber(0, 1) < BLURRED_VIEW_PROBABILITY) {
    image = await readRgbaImage(openImage(image).removeAlpha().blur(drawNumber(0.4, 0.8)))
  }
  const subject = analysis.subject && cropSubject(analysis.subject, crop)
  const outlineMask = subject ? createOutlineMask(image, subject) : undefined
  return {
    image,
    sceneType: analysis.sceneType,
    subject: subject && {
      ...subject,
      box: displaceBox(subject.box, drawNumber),
      focusBox: displaceBox(subject.focusBox, drawNumber),
    },
    outlineMask:
      outlineMask &&
      cutMaskGaps(
        outlineMask,
        image,
        analysis.faces.length > 0 && subject && drawNumber(0, 1) < 0.85 ? subject.focusBox : null,
        drawNumber(-1.8, 0.1)
      ),
    boxMask: subject ? createBoxMask(image, subject.box) : undefined,
    shadeMask: createShadeMask(image, outlineMask ?? null, drawNumber(0.06, 0.5)),
  }
}

function cropSubject(subject: Subject, crop: NormalizedRect): Subject {
  const cropBox = ({ x, y, width, height }: NormalizedRect): NormalizedRect =>
    clipRectToFrame({
      x: (x - crop.x) / crop.width,
      y: (y - crop.y) / crop.height,
      width: width / crop.width,
      height: height / crop.height,
    })
  return { ...subject, box: cropBox(subject.box), focusBox: cropBox(subject.focusBox) }
}

/** A detector's box is less exact on a badly exposed frame than on the source photo. */
function displaceBox(box: NormalizedRect, drawNumber: DrawNumber): NormalizedRect {
  const drawOffset = (): number => 0.07 * drawNumber(-1, 1) ** 3
  return clipRectToFrame({ ...box, x: box.x + drawOffset(), y: box.y + drawOffset() })
}
