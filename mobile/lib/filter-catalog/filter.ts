import { sceneTypeSchema } from '@smidge/core/coaching/scene-analysis'
import { toByteArray } from 'base64-js'
import { z } from 'zod'

/** A swatch is wide enough for this many letters. */
export const MAX_FILTER_NAME_LENGTH = 9

/** In strip order. */
export const FILTER_FAMILIES = [
  'portrait',
  'consumer',
  'slide',
  'cinema',
  'instant',
  'faded',
  'night',
  'monochrome',
] as const

export type FilterFamily = (typeof FILTER_FAMILIES)[number]

const lightTraitSchema = z.enum(['dark', 'bright', 'lowContrast', 'highContrast'])
const colorTraitSchema = z.enum(['neutral', 'colorful', 'red', 'warm', 'green', 'blue'])

export type PictureTrait = z.infer<typeof lightTraitSchema | typeof colorTraitSchema>

export const filterSchema = z.object({
  id: z.string(),
  name: z.string().max(MAX_FILTER_NAME_LENGTH),
  family: z.enum(FILTER_FAMILIES),
  /** The first tag is the scene that the filter suits best. */
  sceneTags: z.array(sceneTypeSchema).nonempty(),
  /** The light and the color of the pictures that the filter is suggested for. */
  pictureTraits: z.tuple([lightTraitSchema, colorTraitSchema]),
  tier: z.enum(['free', 'premium']),
  /** Relative to `assets/filters/luts`. */
  lutAsset: z.string(),
  /** From none to the strongest and coarsest. */
  grain: z.number().min(0).max(1),
  /** The fraction by which the sRGB levels fall in the frame's corners. */
  vignette: z.number().min(0).max(1),
})

export type Filter = z.infer<typeof filterSchema>

/** Null is Original, which applies no LUT and is not in the catalog. */
export type FilterId = string | null

/** 255 is a multiple of 15, so every node lies on a whole 8-bit level. */
export const LUT_SIZE = 16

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
