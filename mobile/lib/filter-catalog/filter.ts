import { sceneTypeSchema } from '@smidge/core/coaching/scene-analysis'
import { toByteArray } from 'base64-js'
import { z } from 'zod'

/** A swatch is wide enough for this many letters. */
export const MAX_FILTER_NAME_LENGTH = 9

export const filterSchema = z.object({
  id: z.string(),
  name: z.string().max(MAX_FILTER_NAME_LENGTH),
  /** The first tag is the scene that the filter suits best. */
  sceneTags: z.array(sceneTypeSchema).nonempty(),
  tier: z.enum(['free', 'premium']),
  /** Relative to `assets/filters/luts`. */
  lutAsset: z.string(),
})

export type Filter = z.infer<typeof filterSchema>

/** Null is Original, which applies no LUT and is not in the catalogue. */
export type FilterId = string | null

/** A 3D lookup table from sRGB to sRGB: `size`³ RGB nodes, with red varying fastest. */
export interface Lut {
  size: number
  rgbBytes: Uint8Array
}

/** The content of a file in `assets/filters/luts`. */
export interface LutAsset {
  size: number
  rgbBase64: string
}

export function decodeLut({ size, rgbBase64 }: LutAsset): Lut {
  return { size, rgbBytes: toByteArray(rgbBase64) }
}
