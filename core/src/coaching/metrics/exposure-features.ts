import { getRectArea } from '../../geometry/rect'
import { isAnimalLabel, type Subject } from '../scene-analysis'
import { getNearWhiteFraction, getFractionAbove, getQuantileEv, type Histogram } from './histogram'
import type { FrameTones } from './tones'

const REGION_QUANTILES = [0.1, 0.3, 0.5, 0.75, 0.9, 0.98]
const HIGHLIGHT_LEVEL = 200

interface ExposureFeatures {
  /** None of these falls with gain, and the network's output rises with each. */
  monotonicFeatures: number[]
  /** What is in the picture. Gain changes these only through clipping. */
  contextFeatures: number[]
}

/** The inputs of `exposure-network.json`, which must be trained again after any change here. */
export function extractExposureFeatures(
  tones: FrameTones,
  subject: Subject | null
): ExposureFeatures {
  const { frameTone, subjectTone, bodyTone, outlineLevels, surroundLevels, highlights } = tones
  const regionTones = [frameTone, subjectTone, bodyTone]
  const subjectLevels = [subjectTone.maxChannel, bodyTone.maxChannel, outlineLevels]
  const label = subject?.label
  return {
    monotonicFeatures: [
      ...[frameTone.maxChannel, ...subjectLevels, tones.groundLevels].flatMap((levels) => [
        ...REGION_QUANTILES.map((fraction) => getQuantileEv(levels, fraction)),
        Math.sqrt(getFractionAbove(levels, HIGHLIGHT_LEVEL)),
        Math.sqrt(getNearWhiteFraction(levels)),
      ]),
      ...regionTones.flatMap(({ luma }) => [
        getQuantileEv(luma, 0.5),
        getQuantileEv(luma, 0.9),
        Math.sqrt(getNearWhiteFraction(luma)),
      ]),
      getQuantileEv(frameTone.luma, 0.01),
      getQuantileEv(frameTone.luma, 0.99),
      getQuantileEv(frameTone.maxChannel, 0.998),
      ...subjectLevels.flatMap((levels) => [
        getShadowDepthEv(levels, 0.5, surroundLevels, 0.5),
        getShadowDepthEv(levels, 0.98, surroundLevels, 0.95),
      ]),
      getShadowDepthEv(subjectTone.maxChannel, 0.5, frameTone.luma, 0.9),
      getShadowDepthEv(bodyTone.maxChannel, 0.3, surroundLevels, 0.95),
      getShadowDepthEv(frameTone.maxChannel, 0.3, frameTone.luma, 0.9),
      getShadowDepthEv(tones.groundLevels, 0.75, frameTone.luma, 0.95),
    ],
    contextFeatures: [
      Number(subject !== null),
      Number(label === 'person' || label === 'group'),
      Number(label !== undefined && isAnimalLabel(label)),
      Number(label === 'document'),
      Number(label === 'food'),
      subject ? Math.sqrt(getRectArea(subject.box)) : 0,
      subject ? Math.sqrt(getRectArea(subject.focusBox)) : 0,
      highlights.warmth,
      highlights.saturation,
      highlights.centerY,
      highlights.offsetX,
      tones.surroundSaturation,
      tones.subjectSaturation,
      ...[0.95, 0.995].map((fraction) =>
        Math.max(-2, getShadowDepthEv(surroundLevels, fraction, bodyTone.maxChannel, 0.9))
      ),
    ],
  }
}

/** At most 0. It is constant under gain until the brighter quantile clips, and then rises. */
function getShadowDepthEv(
  levels: Histogram,
  fraction: number,
  referenceLevels: Histogram,
  referenceFraction: number
): number {
  return Math.min(
    0,
    getQuantileEv(levels, fraction) - getQuantileEv(referenceLevels, referenceFraction)
  )
}
