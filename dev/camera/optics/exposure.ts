import type { NormalizedPoint, RgbaImage } from '@smidge/core/geometry/types'
import { clampNumber, encodeSrgb } from '@smidge/core/math'
import { createSeededRandom } from '../../seeded-random'
import { FOCUS_REGION_SIZE } from './lens-response'
import { type LinearImage, type MipLevel, resampleView } from './resample'
import type { ViewTransform } from './view-transform'

const TONE_STEPS_PER_UNIT = 4096
/** The table extends to twice white, so that noise cannot darken a saturated pixel. */
const MAX_TONE_INDEX = 2 * TONE_STEPS_PER_UNIT
const LEVEL_BY_TONE_INDEX = Float32Array.from(
  { length: MAX_TONE_INDEX + 1 },
  (_, index) => 255 * encodeSrgb((index + 0.5) / TONE_STEPS_PER_UNIT) + 0.5
)

const NOISE_PIXEL_COUNT = 1 << 15
/** Demosaicing correlates the channels, so most of the noise variance is common to all three. */
const LUMA_NOISE_FRACTION = 0.8
const UNIT_NOISE = createUnitNoise()

const MIDDLE_GRAY = 0.18
/** Phones weight the tapped region against the whole frame, so a tap corrects only this fraction. */
const SPOT_WEIGHT = 0.5
const MAX_CHANGE_EV = 2
const SAMPLE_EDGE_PX = 12

interface SensorExposure {
  gain: number
  /** In 8-bit levels. The sRGB curve makes shot noise nearly independent of brightness. */
  noiseSigma: number
  noiseSeed: number
}

/** Scales linear light, encodes it as sRGB, adds noise and clips. */
export function exposeImage(image: LinearImage, exposure: SensorExposure): RgbaImage {
  const { width, height, data } = image
  const { noiseSigma } = exposure
  const pixels = new Int32Array(width * height)
  const toneScale = exposure.gain * TONE_STEPS_PER_UNIT
  const getRandom = createSeededRandom(exposure.noiseSeed)

  for (let row = 0, index = 0; row < height; row++) {
    let noiseOffset = 3 * ((getRandom() * (NOISE_PIXEL_COUNT - width)) | 0)
    for (let column = 0; column < width; column++, index++, noiseOffset += 3) {
      const offset = 3 * index
      const red = encodeLevel(data[offset] * toneScale, noiseOffset, noiseSigma)
      const green = encodeLevel(data[offset + 1] * toneScale, noiseOffset + 1, noiseSigma)
      const blue = encodeLevel(data[offset + 2] * toneScale, noiseOffset + 2, noiseSigma)
      pixels[index] = red | (green << 8) | (blue << 16) | (255 << 24)
    }
  }
  return { width, height, data: new Uint8Array(pixels.buffer) }
}

function encodeLevel(tone: number, noiseOffset: number, noiseSigma: number): number {
  const level = LEVEL_BY_TONE_INDEX[Math.min(MAX_TONE_INDEX, tone | 0)]
  return Math.min(255, Math.max(0, (level + UNIT_NOISE[noiseOffset] * noiseSigma) | 0))
}

function createUnitNoise(): Float32Array {
  const getRandom = createSeededRandom(1)
  const getGaussian = (variance: number): number =>
    Math.sqrt(-2 * variance * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom())
  const noise = new Float32Array(3 * NOISE_PIXEL_COUNT)
  for (let offset = 0; offset < noise.length; offset += 3) {
    const lumaNoise = getGaussian(LUMA_NOISE_FRACTION)
    for (let channel = 0; channel < 3; channel++) {
      noise[offset + channel] = lumaNoise + getGaussian(1 - LUMA_NOISE_FRACTION)
    }
  }
  return noise
}

/** The exposure change that moves the region around `photoPoint` toward `MIDDLE_GRAY`. */
export function measureSpotChangeEv(
  mipLevels: MipLevel[],
  view: ViewTransform,
  photoPoint: NormalizedPoint
): number {
  const [xAxis, yAxis] = [view.xAxis, view.yAxis].map(({ x, y }) => ({
    x: x * FOCUS_REGION_SIZE,
    y: y * FOCUS_REGION_SIZE,
  }))
  const data = new Float32Array(3 * SAMPLE_EDGE_PX ** 2)
  const samples = { width: SAMPLE_EDGE_PX, height: SAMPLE_EDGE_PX, data }
  resampleView(mipLevels, { center: photoPoint, xAxis, yAxis }, null, samples)
  const meanLight = data.reduce((sum, light) => sum + light, 0) / data.length
  const changeEv = SPOT_WEIGHT * Math.log2(MIDDLE_GRAY / meanLight)
  return clampNumber(changeEv, -MAX_CHANGE_EV, MAX_CHANGE_EV)
}
