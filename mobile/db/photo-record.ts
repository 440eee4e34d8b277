import {
  aspectRatioSchema,
  lensSchema,
  type AspectRatio,
  type Lens,
} from '@smidge/core/camera/camera-state'
import { sceneTypeSchema, type SceneType } from '@smidge/core/coaching/scene-analysis'
import type { PixelSize } from '@smidge/core/geometry/types'
import { z } from 'zod'

export interface PhotoMetadata {
  id: string
  createdAt: Date
  /** Minutes east of UTC where the photo was taken, or null if that was not recorded. */
  utcOffsetMinutes: number | null
  filterId: string | null
  aspect: AspectRatio
  lens: Lens
  sceneType: SceneType | null
}

export interface PhotoRecord extends PhotoMetadata, PixelSize {
  /** A `deleted` record is kept so that a repeated save does not restore the photo. */
  state: 'draft' | 'complete' | 'deleting' | 'deleted'
  isLive: boolean
  libraryAssetId: string | null
}

export const PHOTO_COLUMNS = `id, state, created_at_ms AS createdAt, width, height, aspect, lens,
  filter_id AS filterId, scene_type AS sceneType, is_live AS isLive,
  library_asset_id AS libraryAssetId, utc_offset_minutes AS utcOffsetMinutes`

/** File names derive from `id` alone, so any other unreadable field takes a default. */
export const photoMetadataSchema = z.object({
  id: z.string(),
  createdAt: z.coerce.date().catch(new Date(0)),
  utcOffsetMinutes: z.int().min(-1_440).max(1_440).nullable().catch(null),
  aspect: aspectRatioSchema.catch('3:4'),
  lens: lensSchema.catch('back'),
  filterId: z.string().nullable().catch(null),
  sceneType: sceneTypeSchema.nullable().catch(null),
}) satisfies z.ZodType<PhotoMetadata>

export const photoRowSchema: z.ZodType<PhotoRecord> = photoMetadataSchema.extend({
  state: z.enum(['draft', 'complete', 'deleting', 'deleted']).catch('complete'),
  width: z.int().positive().catch(0),
  height: z.int().positive().catch(0),
  isLive: z.coerce.boolean(),
  libraryAssetId: z.string().nullable().catch(null),
})
