import { lensSchema } from '@smidge/core/camera/camera-state'
import { aspectRatioSchema } from '@smidge/core/camera/capture-options'
import { sceneTypeSchema } from '@smidge/core/coaching/scene-analysis'
import { z } from 'zod'
import type { PhotoRecord } from '@/lib/photos/photo'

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
