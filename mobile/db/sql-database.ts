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
