import { sceneTypeSchema } from '@smidge/core/coaching/scene-analysis'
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
