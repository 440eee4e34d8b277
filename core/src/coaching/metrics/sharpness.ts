import { measureEdgeProfile, PROFILE_RADIUS_PX, type EdgeProfile } from './edge-profile'
import { findEdgeIndices, type ScanDirection } from './edge-search'
import type { Patch } from './patch'
import type { Thumbnail } from './thumbnail'

/**
 * Width of the sharpest edges in each of four scan directions. Defocus widens all four and motion
 * only those along its path. A Gaussian blur gives a width of about 2.5 standard deviations.
 */
export interface Sharpness {
  minEdgeWidthPx: number
  maxEdgeWidthPx: number
  /** Luma step of those edges in the strongest direction, less the contribution of noise. */
  edgeContrast: number
}

/** A diagonal step advances between 1 and √2 px across an edge, depending on the edge's angle. */
const DIAGONAL_STEP_PX = 1.1
const SCAN_DIRECTIONS = [
  { x: 1, y: 0, stepPx: 1 },
  { x: 1, y: 1, stepPx: DIAGONAL_STEP_PX },
  { x: 0, y: 1, stepPx: 1 },
  { x: -1, y: 1, stepPx: DIAGONAL_STEP_PX },
]
const CELL_COUNT = 160
const MIN_CELL_SIZE = 2
const PROFILE_COUNT = 64
/** Few enough that a small sharp subject on a blurred background supplies them all. */
const SELECTED_PROFILE_COUNT = 8
/** Ranks faint edges lower, because noise distorts their slopes most. */
const RANKING_AMPLITUDE_OFFSET = 40
/** Luma levels that rounding and JPEG artefacts add to a slope. */
const QUANTIZATION_SLOPE = 2
/** Luma levels that noise adds to a profile, per unit of its standard deviation. */
const NOISE_SLOPE_GAIN = 0.6
const NOISE_AMPLITUDE_GAIN = 2.5
const MIN_EDGE_CONTRAST = 5

/** Null when `patch` has no edge that is distinguishable from noise. */
export function measureSharpness(
  thumbnail: Thumbnail,
  patch: Patch,
  noiseSigma: number
): Sharpness | null {
  const noiseAmplitude = NOISE_AMPLITUDE_GAIN * noiseSigma
  const edges = SCAN_DIRECTIONS.flatMap((direction) => {
    const profiles = measureProfiles(thumbnail, patch, direction)
    if (profiles.length === 0) return []
    const { amplitude, slope } = averageSharpestProfiles(profiles, noiseSigma)
    const contrast = amplitude - noiseAmplitude
    const stepCount = amplitude / Math.max(slope, amplitude / (2 * PROFILE_RADIUS_PX))
    return contrast > MIN_EDGE_CONTRAST ? [{ widthPx: stepCount * direction.stepPx, contrast }] : []
  })
  if (edges.length === 0) return null
  const widthsPx = edges.map(({ widthPx }) => widthPx)
  return {
    minEdgeWidthPx: Math.min(...widthsPx),
    maxEdgeWidthPx: Math.max(...widthsPx),
    edgeContrast: Math.max(...edges.map(({ contrast }) => contrast)),
  }
}

/** Locates edges on the thumbnail, so that only a few percent of the patch's pixels are read. */
function measureProfiles(
  thumbnail: Thumbnail,
  patch: Patch,
  direction: ScanDirection
): EdgeProfile[] {
  const { left, top, right, bottom } = patch.bounds
  const strideX = patch.frameSize.width / thumbnail.width
  const strideY = patch.frameSize.height / thumbnail.height
  const marginPx = PROFILE_RADIUS_PX + 2
  const searchBounds = {
    left: Math.ceil((left + marginPx) / strideX),
    top: Math.ceil((top + marginPx) / strideY),
    right: Math.floor((right - marginPx) / strideX),
    bottom: Math.floor((bottom - marginPx) / strideY),
  }
  const sampleCount = (patch.width / strideX) * (patch.height / strideY)
  const cellSize = Math.max(MIN_CELL_SIZE, Math.floor(Math.sqrt(sampleCount / CELL_COUNT)))
  return findEdgeIndices(thumbnail, searchBounds, direction, cellSize, PROFILE_COUNT).map(
    (index) => {
      const column = (index % thumbnail.width) + (1 + direction.x) / 2
      const row = Math.floor(index / thumbnail.width) + (1 + direction.y) / 2
      const centerX = Math.floor(column * strideX) - left
      return measureEdgeProfile(patch, centerX, Math.floor(row * strideY) - top, direction)
    }
  )
}

function averageSharpestProfiles(profiles: EdgeProfile[], noiseSigma: number): EdgeProfile {
  const slopeError = QUANTIZATION_SLOPE + NOISE_SLOPE_GAIN * noiseSigma
  const sharpestProfiles = profiles
    .map(({ amplitude, slope }) => ({
      amplitude,
      slope: slope - slopeError,
      score: (slope - slopeError) / (amplitude + RANKING_AMPLITUDE_OFFSET),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, SELECTED_PROFILE_COUNT)
  const getMean = (key: keyof EdgeProfile): number =>
    sharpestProfiles.reduce((sum, profile) => sum + profile[key], 0) / sharpestProfiles.length
  return { amplitude: getMean('amplitude'), slope: getMean('slope') }
}
