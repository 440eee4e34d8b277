export type SqlValue = string | number | null

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>
}
