import { FRAME_LONG_EDGE_PX } from '@smidge/core/coaching/limits'
import type { RgbaImage } from '@smidge/core/geometry/types'
import type { Region } from 'sharp'
import { decodeFrame, readRgbaImage } from '../../src/analysis/image/decode-frame'
import { applyGain } from '../../src/analysis/image/normalize-brightness'
import { encodeFrame, openImage } from '../../src/analysis/image/photo-frame'
import { createRandomBytes, getRandomNumber } from './random-bytes'

export type Range = readonly [minimum: number, maximum: number]

interface Augmentation {
  isMirrored?: boolean
  /** Width over height of the crop. The default is the photo's own. */
  aspect?: number
  cropScale?: Range
  saturation?: Range
  blurSigmaPx?: Range
  gainEv?: Range
  /** Half-width of uniform noise, in 8-bit levels. */
  noiseAmplitude?: Range
}

/** These add the exposure errors, blur and noise of preview frames, which published photos lack. */
export const AUGMENTATIONS: readonly Augmentation[] = [
  {},
  { isMirrored: true, aspect: 3 / 4, gainEv: [-3, -1.5], saturation: [0.7, 1] },
  { cropScale: [0.75, 1], blurSigmaPx: [1, 2.5], gainEv: [-2, 0], noiseAmplitude: [0, 6] },
  { isMirrored: true, cropScale: [0.55, 0.75], saturation: [0.5, 0.9] },
  { aspect: 1, cropScale: [0.85, 1], gainEv: [0.5, 1.8], saturation: [0.6, 1] },
  { isMirrored: true, cropScale: [0.8, 1], gainEv: [-3, -1], noiseAmplitude: [5, 14] },
  { aspect: 3 / 4, cropScale: [0.8, 1], saturation: [0.8, 1.2] },
  { isMirrored: true, aspect: 1, blurSigmaPx: [1.5, 6], gainEv: [-1, 1] },
]

/** Each leaves nothing to recognize: extreme defocus, a plain surface and a covered lens. */
export const DEGRADATIONS: readonly Augmentation[] = [
  { aspect: 3 / 4, blurSigmaPx: [11, 18], gainEv: [-2, 0], noiseAmplitude: [0, 4] },
  { cropScale: [0.5, 1], blurSigmaPx: [16, 35], gainEv: [-2, 1] },
  {
    cropScale: [0.01, 0.02],
    saturation: [0.1, 0.6],
    blurSigmaPx: [20, 30],
    noiseAmplitude: [0, 5],
  },
  { cropScale: [0.02, 0.1], blurSigmaPx: [20, 30], gainEv: [-9, -4], noiseAmplitude: [0, 10] },
]

/** Returns the augmented photo as the server would decode it from the app's JPEG. */
export async function augmentPhoto(
  photo: RgbaImage,
  augmentation: Augmentation,
  seed: string
): Promise<RgbaImage> {
  const { isMirrored = false, saturation, blurSigmaPx, gainEv, noiseAmplitude } = augmentation
  const pipeline = openImage(photo)
    .removeAlpha()
    .extract(selectCrop(photo, augmentation, seed))
    .resize(FRAME_LONG_EDGE_PX, FRAME_LONG_EDGE_PX, { fit: 'inside' })
    .flop(isMirrored)
  if (saturation) {
    pipeline.modulate({ saturation: getRandomNumber(`${seed}:saturation`, ...saturation) })
  }
  if (blurSigmaPx) pipeline.blur(getRandomNumber(`${seed}:blur`, ...blurSigmaPx))

  let image = await readRgbaImage(pipeline)
  if (gainEv) image = applyGain(image, getRandomNumber(`${seed}:gain`, ...gainEv))
  if (noiseAmplitude) {
    image = addNoise(image, getRandomNumber(`${seed}:noise`, ...noiseAmplitude), seed)
  }
  return decodeFrame(await encodeFrame(image))
}

/** Crops stay near the center, where the subject that the label names usually is. */
function selectCrop(photo: RgbaImage, augmentation: Augmentation, seed: string): Region {
  const { aspect = photo.width / photo.height, cropScale = [1, 1] } = augmentation
  const scale = getRandomNumber(`${seed}:scale`, ...cropScale)
  const width = Math.round(scale * Math.min(photo.width, photo.height * aspect))
  const height = Math.round(scale * Math.min(photo.height, photo.width / aspect))
  const left = Math.floor((photo.width - width) * getRandomNumber(`${seed}:left`, 0.3, 0.7))
  const top = Math.floor((photo.height - height) * getRandomNumber(`${seed}:top`, 0.3, 0.7))
  return { left, top, width, height }
}

function addNoise(image: RgbaImage, amplitude: number, seed: string): RgbaImage {
  const randomBytes = createRandomBytes(seed, image.data.length)
  const data = new Uint8ClampedArray(image.data)
  for (let offset = 0; offset < data.length; offset++) {
    if (offset % 4 !== 3) data[offset] += amplitude * (randomBytes[offset] / 127.5 - 1)
  }
  return { ...image, data }
}
