import pLimit from 'p-limit'
import { migrateDatabase } from '@/db/migrations'
import { enableWriteAheadLog, isCorruptionError, type SqlDatabase } from '@/db/sql-database'
import type { PhotoFileStore } from '@/lib/services/photos'
import { recoverPhotos } from './photo-recovery'
import type { PhotoRepository } from './photo-writes'

/** Runs `task` exclusively, so that a write and the matching change of the photo list are atomic. */
export type RunWithRepository = <Result>(
  task: (repository: PhotoRepository) => Promise<Result>
) => Promise<Result>

/** The first task opens, migrates and recovers the repository. If that fails, the next retries. */
export function createRepositoryQueue(
  openDatabase: () => Promise<SqlDatabase>,
  fileStore: PhotoFileStore
): RunWithRepository {
  const runExclusive = pLimit(1)
  let database: SqlDatabase | undefined
  let openedRepository: PhotoRepository | undefined

  async function openRepository(): Promise<PhotoRepository> {
    await fileStore.openStore()
    database ??= await openDatabase()
    await enableWriteAheadLog(database)
    await migrateDatabase(database)
    await recoverPhotos({ database, fileStore })
    return { database, fileStore }
  }

  /** A corrupt index would fail every later save. An empty one is rebuilt from the photo files. */
  async function deleteCorruptIndex(error: unknown): Promise<void> {
    if (!database || !isCorruptionError(error)) throw error
    console.error('The photo index is corrupt and will be rebuilt', error)
    const corruptDatabase = database
    database = undefined
    openedRepository = undefined
    await corruptDatabase.deleteDatabase()
  }

  return (task) =>
    runExclusive(async () => {
      try {
        return await task((openedRepository ??= await openRepository()))
      } catch (error) {
        // SQLite reports a corrupt page only to the statement that reads it.
        await deleteCorruptIndex(error)
        return task((openedRepository = await openRepository()))
      }
    })
}
