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
  library_asset_id AS libraryAssetId`

/** File names derive from `id` alone, so any other unreadable field takes a default. */
export const photoRowSchema: z.ZodType<PhotoRecord> = z.object({
  id: z.string(),
  state: z.enum(['draft', 'complete', 'deleting', 'deleted']).catch('complete'),
  createdAt: z.coerce.date().catch(new Date(0)),
  width: z.int().positive().catch(0),
  height: z.int().positive().catch(0),
  aspect: aspectRatioSchema.catch('3:4'),
  lens: lensSchema.catch('back'),
  filterId: z.string().nullable().catch(null),
  sceneType: sceneTypeSchema.nullable().catch(null),
  isLive: z.coerce.boolean(),
  libraryAssetId: z.string().nullable().catch(null),
})
