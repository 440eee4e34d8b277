import { captureModeSchema } from '@smidge/core/camera/camera-state'
import { z } from 'zod'
import { photoMetadataSchema } from '@/db/photo-record'
import type { PhotoFileStore } from '@/lib/services/photos'

const PENDING_DIRECTORY = 'photos/pending'
const FILE_NAME_PATTERN = /^([\w-]+)\.(?:json|(\d+)\.jpg)$/

const saveManifestSchema = z.object({
  metadata: photoMetadataSchema,
  /** Null for an imported photo, which keeps its camera's framing. */
  capture: z
    .object({
      captureMode: captureModeSchema,
      rotationDegrees: z.literal([0, 90, 180, 270]),
      isLive: z.boolean(),
    })
    .nullable()
    .catch(null),
  /** How often the save was started again from its files. */
  resumeCount: z.int().optional(),
})

/** Everything besides the still that a later launch needs to finish a save. */
export type SaveManifest = z.infer<typeof saveManifestSchema>

/** Kept in files and not in the index, so that a capture never waits for the database. */
export interface PendingSave {
  manifest: SaveManifest
  /** `CameraStill.rotationDegrees`, or null if no still is stored. */
  stillRotationDegrees: number | null
}

/** The rotation is part of the name, so that one rename stores all that the camera delivers. */
export function getStillPath(id: string, stillRotationDegrees: number): string {
  return `${PENDING_DIRECTORY}/${id}.${stillRotationDegrees}.jpg`
}

export function writeManifest(fileStore: PhotoFileStore, manifest: SaveManifest): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(manifest))
  return fileStore.writeFile(getManifestPath(manifest.metadata.id), bytes)
}

/** Returns the saves in capture order. */
export async function listPendingSaves(fileStore: PhotoFileStore): Promise<PendingSave[]> {
  const saveById = new Map<string, PendingSave>()
  for (const { name, modifiedAtMs } of await fileStore.listFiles(PENDING_DIRECTORY)) {
    const [, id, rotationText] = FILE_NAME_PATTERN.exec(name) ?? []
    if (!id) continue
    const save = saveById.get(id) ?? {
      manifest: await readManifest(fileStore, id, modifiedAtMs),
      stillRotationDegrees: null,
    }
    if (rotationText) save.stillRotationDegrees = Number(rotationText)
    saveById.set(id, save)
  }
  const getTimeMs = (save: PendingSave): number => save.manifest.metadata.createdAt.getTime()
  return [...saveById.values()].sort((first, second) => getTimeMs(first) - getTimeMs(second))
}

export async function deletePendingSave(
  fileStore: PhotoFileStore,
  { manifest, stillRotationDegrees }: PendingSave
): Promise<void> {
  const { id } = manifest.metadata
  if (stillRotationDegrees !== null) {
    await fileStore.deleteFile(getStillPath(id, stillRotationDegrees))
  }
  await fileStore.deleteFile(getManifestPath(id))
}

/** A still without a readable manifest is saved as the camera framed it, and dated by its file. */
async function readManifest(
  fileStore: PhotoFileStore,
  id: string,
  modifiedAtMs: number
): Promise<SaveManifest> {
  try {
    const bytes = await fileStore.readFile(getManifestPath(id))
    return saveManifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)))
  } catch {
    return { metadata: photoMetadataSchema.parse({ id, createdAt: modifiedAtMs }), capture: null }
  }
}

function getManifestPath(id: string): string {
  return `${PENDING_DIRECTORY}/${id}.json`
}
