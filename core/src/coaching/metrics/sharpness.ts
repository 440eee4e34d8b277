import {
  createCenteredRect,
  FULL_FRAME_RECT,
  getRectArea,
  getRectCenter,
} from '../../geometry/rect'
import type { NormalizedRect, PixelSize, RgbaImage } from '../../geometry/types'
import { clampNumber } from '../../math'
import { evaluateEnsemble } from '../../neural-network'
import { isAnimalLabel, type Subject } from '../scene-analysis'
import blurNetworks from './blur-network.json'
import { summarizeEdges, type EdgeSummary } from './edge-features'
import { measureEdgeProfiles, type EdgeSearch } from './edge-profiles'
import { measureNoiseSigma } from './noise'
import type { Thumbnail } from './thumbnail'

interface FrameEdges {
  /** Of typical edges across the frame. */
  frameSharpness: EdgeSummary
  /** Of the strongest edges of the part that must be sharp, which without a subject is the frame. */
  subjectSharpness: EdgeSummary
  noiseSigma: number
  blurFeatures: number[]
}

/** Scale of `focusBox`. An `object` keeps its outline, which may be its only edge. */
const REGION_SCALE = { head: 0.8, object: 1 }
const MIN_REGION_EDGE_PX = 56
const MAX_REGION_EDGE_COUNT = 40
const CELL_EDGE_PX = 14
const GRID_SIZE_RANGE = [7, 12] as const
const FRAME_SEARCH: EdgeSearch = {
  region: createCenteredRect(getRectCenter(FULL_FRAME_RECT), 0.8, 0.8),
  gridSize: 5,
  maxEdgeCount: 20,
}

export function measureFrameEdges(
  frame: RgbaImage,
  thumbnail: Thumbnail,
  subject: Subject | null
): FrameEdges {
  const noiseSigma = measureNoiseSigma(frame)
  const region = subject ? getFocusRegion(subject, frame) : FULL_FRAME_RECT
  const regionEdgePx = Math.sqrt(getRectArea(region) * frame.width * frame.height)
  const gridSize = clampNumber(Math.round(regionEdgePx / CELL_EDGE_PX), ...GRID_SIZE_RANGE)
  const [subjectSharpness, frameSharpness] = [
    { region, gridSize, maxEdgeCount: MAX_REGION_EDGE_COUNT },
    FRAME_SEARCH,
  ].map((search) => summarizeEdges(measureEdgeProfiles(frame, thumbnail, search), noiseSigma))
  const blurFeatures = [
    ...subjectSharpness.features,
    ...frameSharpness.features,
    Math.log1p(noiseSigma),
    Math.log(regionEdgePx),
    Number(subject !== null),
    Number(subject !== null && isAnimateSubject(subject)),
    Number(subject !== null && isAnimalLabel(subject.label)),
  ]
  return { frameSharpness, subjectSharpness, noiseSigma, blurFeatures }
}

/** The standard deviation of the blur on the part that must be sharp. It is about 0.5 px in focus. */
export function estimateBlurSigmaPx({ blurFeatures, subjectSharpness }: FrameEdges): number {
  // `maxBlurSigmaPx` bounds the estimate, because the networks overestimate on a sharp grid.
  return Math.min(
    subjectSharpness.maxBlurSigmaPx,
    2 ** evaluateEnsemble(blurNetworks, blurFeatures)
  )
}

export function isAnimateSubject({ label }: Subject): boolean {
  return label === 'person' || label === 'group' || isAnimalLabel(label)
}

function getFocusRegion(subject: Subject, frameSize: PixelSize): NormalizedRect {
  const { focusBox } = subject
  const scale = REGION_SCALE[isAnimateSubject(subject) ? 'head' : 'object']
  const getLength = (axis: keyof PixelSize): number =>
    Math.max(scale * focusBox[axis], MIN_REGION_EDGE_PX / frameSize[axis])
  return createCenteredRect(getRectCenter(focusBox), getLength('width'), getLength('height'))
}
