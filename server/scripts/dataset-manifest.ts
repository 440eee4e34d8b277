import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { normalizedRectSchema } from '@smidge/core/geometry/types'
import { z } from 'zod'

export const FOLD_COUNT = 6
/** Folds from this index on are the holdout, on which no threshold or weight is chosen. */
const FIRST_HOLDOUT_FOLD_INDEX = 4
/** Changing it moves photos that were tuned on into the holdout. */
const FOLD_SEED = 288

export const PARTITIONS = ['development', 'holdout'] as const
type Partition = (typeof PARTITIONS)[number]

const phoneMoveSchema = z.enum(['up', 'down', 'left', 'right', 'back'])

const manifestEntrySchema = z.object({
  /** Relative to the dataset directory. */
  file: z.string(),
  set: z.string(),
  label: z.string(),
  /** Shared by photos of the same subject, which cross-validation keeps in one fold. */
  sceneGroup: z.string().optional(),
  tags: z.array(z.string()).default([]),
  boxes: z.array(normalizedRectSchema.extend({ label: z.string() })).optional(),
  yawDegrees: z.number().optional(),
  pitchDegrees: z.number().optional(),
  subjectKind: z.string().optional(),
  /** The right advice in each family that has one. */
  expected: z
    .object({
      brightness: z.enum(['up', 'down', 'keep']),
      zoom: z.enum(['in', 'keep']),
      framing: z.literal('keep').or(z.array(phoneMoveSchema)),
    })
    .partial()
    .optional(),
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

/** Photos of one `sceneGroup` share a fold, so no photo is validated against a copy of itself. */
export function getFoldIndex({ file, sceneGroup = file }: ManifestEntry): number {
  return (
    createHash('sha256').update(`${FOLD_SEED}:${sceneGroup}`).digest().readUInt32BE() % FOLD_COUNT
  )
}

export function getPartition(entry: ManifestEntry): Partition {
  return getFoldIndex(entry) < FIRST_HOLDOUT_FOLD_INDEX ? 'development' : 'holdout'
}
