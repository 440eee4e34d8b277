import pLimit from 'p-limit'
import { migrateDatabase } from '@/db/migrations'
import type { SqlDatabase } from '@/db/sql-database'
import type { PhotoFileStore } from '@/lib/services/photo-file-store'
import { recoverPhotos } from './photo-recovery'
import type { PhotoRepository } from './photo-writes'

/** Runs `task` alone, so that a write and the matching change of the photo list are one step. */
export type RunWithRepository = <Result>(
  task: (repository: PhotoRepository) => Promise<Result>
) => Promise<Result>

/** The first task opens, migrates and recovers the repository. If that fails, the next retries. */
export function createRepositoryQueue(
  openDatabase: () => Promise<SqlDatabase>,
  fileStore: PhotoFileStore
): RunWithRepository {
  const runExclusive = pLimit(1)
  let openedRepository: PhotoRepository | undefined

  async function openRepository(): Promise<PhotoRepository> {
    const [database] = await Promise.all([openDatabase(), fileStore.openStore()])
    await migrateDatabase(database)
    await recoverPhotos({ database, fileStore })
    return { database, fileStore }
  }

  return (task) => runExclusive(async () => task((openedRepository ??= await openRepository())))
}
