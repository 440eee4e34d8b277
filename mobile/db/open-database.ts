import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'
import type { SqlDatabase } from './sql-database'

const DATABASE_NAME = 'smidge.db'

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME)
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) => database.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
    async deleteDatabase() {
      await database.closeAsync()
      await deleteDatabaseAsync(DATABASE_NAME)
    },
  }
}
