import { createHistogram, getQuantile } from '@smidge/core/coaching/metrics/histogram'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { decodeSrgb, encodeSrgb } from '@smidge/core/math'
import type { Mask } from './foreground-masks'

const LINEAR_BY_LEVEL = Float32Array.from({ length: 256 }, (_, level) => decodeSrgb(level / 255))
/** Limits the gain of a layer that is almost black. */
const MIN_ANCHOR_LEVEL = 30
const MAX_LINEAR_INDEX = 8191
const LEVEL_BY_LINEAR_INDEX = Uint8ClampedArray.from(
  { length: MAX_LINEAR_INDEX + 1 },
  (_, index) => 255 * encodeSrgb(index / MAX_LINEAR_INDEX)
)

/** A change of linear light, applied in the order of the fields. 1 is the source's white. */
interface LayerLight {
  saturation?: number
  gainEv?: number
  /** Replaces `gainEv` by the gain that brings this quantile of the layer to this light. */
  anchor?: [quantile: number, light: number]
  addedLight?: number
  /** Gains of red, green and blue. */
  tint?: readonly number[]
}

export interface Lighting {
  /** Without a mask the whole image is foreground. */
  mask?: Mask
  foreground?: LayerLight
  background?: LayerLight
}

interface CameraResponse {
  gainEv: number
  /** In [0, 1). How far the tone curve compresses highlights; 0 is linear up to clipping. */
  shoulder: number
  /** Linear light added last: positive for lens flare, negative for crushed shadows. */
  blackOffset: number
}

/** Inverts the tone curve, changes the light of both layers and exposes the image again. */
export function relightImage(
  image: RgbaImage,
  {
    mask = new Float32Array(image.data.length / 4).fill(1),
    foreground = {},
    background = {},
  }: Lighting,
  { gainEv, shoulder, blackOffset }: CameraResponse
): RgbaImage {
  const source = new Uint8Array(image.data)
  const data = new Uint8Array(source)
  const lightByLevel = LINEAR_BY_LEVEL.map(
    (value) => (value * (1 - shoulder)) / (1 - shoulder * value)
  )
  const getGain = ({ anchor, gainEv = 0 }: LayerLight, maskValue: number): number =>
    anchor
      ? anchor[1] / lightByLevel[measureLayerLevel(image, mask, maskValue, anchor[0])]
      : 2 ** gainEv
  const foregroundGain = getGain(foreground, 1)
  const backgroundGain = getGain(background, 0)
  for (let channel = 0; channel < 3; channel++) {
    const [frontColor, frontGray, frontConstant] = getCoefficients(
      foreground,
      foregroundGain,
      channel
    )
    const [backColor, backGray, backConstant] = getCoefficients(background, backgroundGain, channel)
    const cameraGain = 2 ** gainEv
    for (let index = 0, offset = 0; offset < data.length; index++, offset += 4) {
      const color = lightByLevel[source[offset + channel]]
      const gray = lightByLevel[source[offset + 1]]
      const front = frontColor * color + frontGray * gray + frontConstant
      const back = backColor * color + backGray * gray + backConstant
      const light = cameraGain * (back + mask[index] * (front - back))
      const value = light / (1 + shoulder * (light - 1)) + blackOffset
      data[offset + channel] =
        value >= 1 ? 255 : value <= 0 ? 0 : LEVEL_BY_LINEAR_INDEX[(value * MAX_LINEAR_INDEX) | 0]
    }
  }
  return { ...image, data }
}

/** A quantile of the green channel where `mask` rounds to `maskValue`. */
function measureLayerLevel(
  { data }: RgbaImage,
  mask: Mask,
  maskValue: number,
  quantile: number
): number {
  const counts = new Uint32Array(256)
  for (let index = 0; index < mask.length; index++) {
    if (Math.round(mask[index]) === maskValue) counts[data[4 * index + 1]]++
  }
  return Math.max(MIN_ANCHOR_LEVEL, getQuantile(createHistogram(counts), quantile))
}

/** The layer's light in `channel` is color × the channel + gray × green + constant. */
function getCoefficients(
  { saturation = 1, addedLight = 0, tint = [1, 1, 1] }: LayerLight,
  gain: number,
  channel: number
): [color: number, gray: number, constant: number] {
  const scale = tint[channel]
  return [scale * gain * saturation, scale * gain * (1 - saturation), scale * addedLight]
}
