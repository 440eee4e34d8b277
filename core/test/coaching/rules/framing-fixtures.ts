import { createImageSampler } from '../../../src/coaching/metrics/image-sampler'
import { measureFrame } from '../../../src/coaching/metrics/measure-frame'
import type { Face } from '../../../src/coaching/scene-analysis'
import { createAnalysisContext } from '../../fixtures/scene-fixtures'
import { renderFrame, type Pattern } from '../metrics/synthetic-frames'

type SceneDetails = { head?: number[]; faces?: Face[]; [field: string]: unknown }

const measurePattern = (pattern: Pattern) =>
  measureFrame(createImageSampler(renderFrame(pattern)), null)

/** Their detail fractions are 0, about 0.35 and about 0.75. */
const BACKDROP_METRICS = {
  plain: measurePattern(() => 150),
  cluttered: measurePattern((x) => (x % 192 >= 64 && x % 192 < 128 ? 90 : 170)),
  detailed: measurePattern((x, y) => (((x >> 6) + (y >> 6)) % 2 ? 90 : 170)),
}

export const listCueIds = (cues) => cues.map(({ id }) => id)

export function createBoxSubject(label, [left, top, right, bottom]: number[]) {
  const box = { x: left, y: top, width: right - left, height: bottom - top }
  return { label, box, focusBox: box, confidence: 0.9 }
}

/** `focusBox` is `head`, else the first face, else the whole box. */
export function createScene(
  sceneType,
  label,
  edges: number[],
  { head, ...details }: SceneDetails = {}
) {
  const subject = createBoxSubject(label, edges)
  const focusBox = head
    ? createBoxSubject(label, head).box
    : (details.faces?.[0].box ?? subject.box)
  return { sceneType, subject: { ...subject, focusBox }, ...details }
}

export function createFramingContext({ backdrop = 'plain', ...analysis }, camera = {}) {
  return { ...createAnalysisContext(analysis, camera), metrics: BACKDROP_METRICS[backdrop] }
}
