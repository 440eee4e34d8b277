import type { SqlDatabase } from './sql-database'

/**
 * The drawer waits for a commit, which then syncs one file once and is still durable. The app has
 * one connection, and with an exclusive lock the log needs no shared memory, which a browser lacks.
 */
export function enableWriteAheadLog(database: SqlDatabase): Promise<void> {
  return database.execAsync(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL'
  )
}
