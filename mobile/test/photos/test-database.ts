import initSqlJs from 'sql.js'
import type { SqlDatabase } from '@/db/sql-database'

const { Database } = await initSqlJs()

/** An in-memory SQLite database behind expo-sqlite's interface. */
export function createTestDatabase(fileBytes?: Uint8Array): SqlDatabase {
  let database = new Database(fileBytes)
  return {
    deleteDatabase: async () => void (database = new Database()),
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters)
      return values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]]))
      )
    },
  }
}
