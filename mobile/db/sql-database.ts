export type SqlValue = string | number | null

/** A connection to one SQLite file. The query methods are expo-sqlite's. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>
  /** Closes the connection and deletes the database file. */
  deleteDatabase(): Promise<void>
}

/** Matches the messages of `SQLITE_NOTADB` and `SQLITE_CORRUPT`, which no retry resolves. */
export function isCorruptionError(error: unknown): boolean {
  return /file is not a database|database disk image is malformed/.test(String(error))
}

/**
 * The drawer waits for a commit, which then syncs one file once and is still durable. The app has
 * one connection, and with an exclusive lock the log needs no shared memory, which a browser lacks.
 */
export function enableWriteAheadLog(database: SqlDatabase): Promise<void> {
  return database.execAsync(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL'
  )
}
