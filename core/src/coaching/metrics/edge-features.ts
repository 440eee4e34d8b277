import { MIN_CLIPPED_LEVEL, type EdgeProfile } from './edge-profiles'

/** What the edge profiles of one region show. */
export interface EdgeSummary {
  /** The amplitude of the strongest edges in luma levels, less the contribution of noise. */
  edgeContrast: number
  /** A typical edge's amplitude over that of the strongest: near 0 for a lone lamp or the moon. */
  edgeDensity: number
  /** Edge width in the softest direction over that across it: 1 for defocus, more for motion. */
  anisotropy: number
  /** The largest blur that the softest distinct edges allow. */
  maxBlurSigmaPx: number
  /** Inputs of the blur network. */
  features: number[]
}

/** Added to an amplitude that divides a slope, because noise distorts faint edges most. */
const AMPLITUDE_OFFSET = 25
/** Luma levels that rounding and JPEG artifacts add to a slope. */
const QUANTIZATION_SLOPE = 2
/** Luma levels that noise adds to the strongest amplitudes, per unit of its standard deviation. */
const NOISE_AMPLITUDE_GAIN = 3
const MIN_DISTINCT_AMPLITUDE = 10
/** Blur sigma over edge width. It is low because a scan at an angle overestimates the width. */
const SIGMAS_PER_EDGE_WIDTH = 0.25
/** The score that noise alone gives to a gradient. */
const NOISE_SCORE = 0.08
/** Rank intervals. The lower ones show a blur that a few sharp edges in the region would hide. */
const SHARPNESS_BANDS: readonly Band[] = [
  [0, 0.25],
  [0.25, 0.5],
  [0.5, 0.75],
  [0.75, 0.93],
  [0.93, 1],
]
/** It omits the lowest scores, where a profile ends on an edge that its slope misses. */
const SOFT_BAND: Band = [0.1, 0.3]
const LOWER_BAND: Band = [0, 0.5]
const MIDDLE_BAND: Band = [0.25, 0.75]
const TOP_BAND: Band = [0.83, 1]
const MIN_OUTLINE_END_FRACTION = 0.6
/** Starts each sum, so that its ratios tend to typical values when it has few edges. */
const PRIOR_SUMS: ProfileSums = { amplitude: 100, slope: 35, curvature: 25 }
/** Added to a ratio that may be 0 before its logarithm is taken. */
const RATIO_OFFSET = 0.05

type Band = readonly [startFraction: number, endFraction: number]
type ProfileSums = Pick<EdgeProfile, 'amplitude' | 'slope' | 'curvature'>

/** `profilesByDirection` is a result of `measureEdgeProfiles`. */
export function summarizeEdges(
  profilesByDirection: EdgeProfile[][],
  noiseSigma: number
): EdgeSummary {
  const profiles = concatLists(profilesByDirection)
  const scoresByDirection = profilesByDirection.map((list) => list.map(getSharpnessScore))
  const scores = sortValues(concatLists(scoresByDirection))
  const amplitudes = sortValues(profiles.map(({ amplitude }) => amplitude))
  const sortedScoresByDirection = scoresByDirection.map(sortValues)
  const [topScores, middleScores] = [TOP_BAND, MIDDLE_BAND].map((band) =>
    orderDirections(sortedScoresByDirection.map((values) => getBandMean(values, band)))
  )
  const sumsByDirection = profilesByDirection.map(sumProfiles)
  const curvatures = orderDirections(sumsByDirection.map((sums) => sums.curvature))
  const curvatureRatios = orderDirections(
    sumsByDirection.map((sums) => sums.curvature / sums.slope)
  )
  const minLevelSum = profiles.reduce((sum, { minLevel }) => sum + minLevel, 0)
  const peakAmplitude = getBandMean(amplitudes, [0.95, 1])
  const minAmplitude = MIN_DISTINCT_AMPLITUDE + NOISE_AMPLITUDE_GAIN * noiseSigma
  const distinctProfiles = profiles.filter(({ amplitude }) => amplitude > minAmplitude)
  const softScore = getBandMean(sortValues(distinctProfiles.map(getSharpnessScore)), SOFT_BAND)

  return {
    edgeContrast: peakAmplitude - NOISE_AMPLITUDE_GAIN * noiseSigma,
    edgeDensity: getBandMean(amplitudes, [0.5, 0.75]) / Math.max(1, peakAmplitude),
    anisotropy: Math.exp(getLogAnisotropy(topScores)),
    maxBlurSigmaPx: SIGMAS_PER_EDGE_WIDTH / Math.max(0.01, softScore - NOISE_SCORE),
    features: [
      ...topScores,
      ...middleScores,
      ...curvatureRatios,
      ...[topScores, middleScores, curvatureRatios, curvatures].map(getLogAnisotropy),
      ...SHARPNESS_BANDS.map((band) => getBandMean(scores, band)),
      ...[LOWER_BAND, TOP_BAND].map((band) => Math.log1p(getBandMean(amplitudes, band))),
      Math.sqrt(minLevelSum / Math.max(1, profiles.length)),
      ...groupByShape(profiles)
        .map(sumProfiles)
        .flatMap(({ amplitude, slope, curvature }) => [
          amplitude,
          slope / amplitude,
          curvature / slope,
        ])
        .map(Math.log),
    ],
  }
}

/** About 1 / width in pixels for a strong edge, and 0 for none. */
function getSharpnessScore({ slope, amplitude }: EdgeProfile): number {
  return slope > QUANTIZATION_SLOPE
    ? (slope - QUANTIZATION_SLOPE) / (amplitude + AMPLITUDE_OFFSET)
    : 0
}

/** Clipped edges, outlines and thin lines, so that lamps and wires are weighed apart. */
function groupByShape(profiles: readonly EdgeProfile[]): EdgeProfile[][] {
  const [clipped, outlines, lines]: EdgeProfile[][] = [[], [], []]
  profiles.forEach((profile) => {
    const { minLevel, amplitude, endDifference } = profile
    if (minLevel + amplitude > MIN_CLIPPED_LEVEL) clipped.push(profile)
    else if (endDifference > MIN_OUTLINE_END_FRACTION * amplitude) outlines.push(profile)
    else lines.push(profile)
  })
  return [clipped, outlines, lines]
}

function sumProfiles(profiles: readonly EdgeProfile[]): ProfileSums {
  let { amplitude, slope, curvature } = PRIOR_SUMS
  for (let index = 0; index < profiles.length; index++) {
    const profile = profiles[index]
    amplitude += profile.amplitude
    slope += profile.slope
    curvature += profile.curvature
  }
  return { amplitude, slope, curvature }
}

/** Logarithms, ascending within the axes and within the diagonals: a turned phone gives the same. */
function orderDirections(ratios: readonly number[]): number[] {
  const values = ratios.map((ratio) => Math.log(ratio + RATIO_OFFSET))
  return [values.slice(0, 2), values.slice(2)].flatMap((pair) => [
    Math.min(...pair),
    Math.max(...pair),
  ])
}

/** For a result of `orderDirections`. It is about the same at any angle of the streak. */
function getLogAnisotropy(values: readonly number[]): number {
  return Math.hypot(values[1] - values[0], values[3] - values[2])
}

/** Several times faster than `flat`. */
function concatLists<Item>([first, ...rest]: Item[][]): Item[] {
  return first.concat(...rest)
}

function sortValues(values: readonly number[]): Float32Array {
  return new Float32Array(values).sort()
}

function getBandMean(sortedValues: Float32Array, [startFraction, endFraction]: Band): number {
  const start = Math.floor(startFraction * sortedValues.length)
  const end = Math.ceil(endFraction * sortedValues.length)
  let sum = 0
  for (let index = start; index < end; index++) sum += sortedValues[index]
  return sum / Math.max(1, end - start)
}
