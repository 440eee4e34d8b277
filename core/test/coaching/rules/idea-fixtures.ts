import type { Cue } from '../../../src/coaching/cue'
import { createImageSampler } from '../../../src/coaching/metrics/image-sampler'
import { measureFrame } from '../../../src/coaching/metrics/measure-frame'
import type { CueContext } from '../../../src/coaching/rules/cue-context'
import { createTipContext, formatTip } from '../../../src/coaching/tips/format-tip'
import { createAnalysisContext, createFace } from '../../fixtures/scene-fixtures'
import { renderFrame, type Pattern } from '../metrics/synthetic-frames'
import { createScene } from './framing-fixtures'

export const DOG = createScene('pet', 'dog', [0.2, 0.2, 0.8, 0.8])
export const FOOD = createScene('food', 'food', [0.2, 0.2, 0.8, 0.8])
export const PAGE = createScene('document', 'document', [0.1, 0.1, 0.9, 0.9])
export const LANDSCAPE = { sceneType: 'landscape', subject: null }
export const NIGHT = { sceneType: 'night', subject: null }
export const AMBER_TINT = [1, 0.75, 0.35]

/** Has both coarse outlines and fine edges. */
export const drawClutter: Pattern = (x, y) =>
  (((x >> 5) + (y >> 5)) % 2 ? 70 : 160) + ((x >> 2) % 2) * 40

export function createCouple(secondFaceX: number) {
  const faces = [0.3, secondFaceX].map((x) => createFace(x, 0.3, 0.15))
  const analysis = createScene('person', 'group', [0.1, 0.15, 0.9, 1], { faces })
  return { ...analysis, subject: { ...analysis.subject, memberCount: 2 } }
}

export function createHorizonView(centerY: number, angleDegrees = 0) {
  return { ...LANDSCAPE, horizon: { centerY, angleDegrees, confidence: 0.9 } }
}

/** The remaining options are those of `renderFrame`. */
export function createIdeaContext(
  analysis,
  { pattern = () => 150, lens = 'back', motion = null, ...renderOptions } = {}
): CueContext {
  const context = createAnalysisContext(analysis, { lens })
  const sampler = createImageSampler(renderFrame(pattern, renderOptions))
  return {
    ...context,
    metrics: measureFrame(sampler, context.subject),
    motion: motion && { pitchDegrees: 0, angularSpeedRadPerS: 0, ...motion },
  }
}

export function formatCueText(cue: Cue, { subject, sceneType, cameraState }: CueContext) {
  const { label: subjectLabel = null, memberCount } = subject ?? {}
  const scene = { subjectLabel, memberCount, sceneType, lens: cameraState.lens }
  return formatTip(cue.id, createTipContext(cue, scene)).text
}
