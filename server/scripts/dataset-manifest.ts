import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { normalizedRectSchema } from '@smidge/core/geometry/types'
import { z } from 'zod'

const manifestEntrySchema = z.object({
  /** Relative to the dataset directory. */
  file: z.string(),
  set: z.string(),
  label: z.string(),
  /** Shared by photos of the same subject, which cross-validation keeps in one fold. */
  sceneGroup: z.string().optional(),
  boxes: z.array(normalizedRectSchema.extend({ label: z.string() })).optional(),
  yawDegrees: z.number().optional(),
  pitchDegrees: z.number().optional(),
})

export type ManifestEntry = z.infer<typeof manifestEntrySchema>

export async function readManifest(datasetDirectory: string): Promise<ManifestEntry[]> {
  const manifestPath = path.join(datasetDirectory, 'manifest.json')
  const result = z
    .array(manifestEntrySchema)
    .safeParse(JSON.parse(await readFile(manifestPath, 'utf8')))
  if (!result.success)
    throw new Error(`${manifestPath} is invalid:\n${z.prettifyError(result.error)}`)
  return result.data
}
