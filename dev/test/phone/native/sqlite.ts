// expo-sqlite's native classes, on SQLite compiled to WebAssembly.
import { beforeAll } from '@jest/globals'
import { createTestState, requireOnHost } from './native-module'

let Database
beforeAll(async () => void ({ Database } = await requireOnHost('sql.js')()))

const sqlite = createTestState(() => ({ databaseByPath: new Map() }))

export function corruptDatabases() {
  for (const path of sqlite.databaseByPath.keys()) {
    sqlite.databaseByPath.set(path, new Database(new Uint8Array(4096).fill(1)))
  }
}

export function createSqliteModules() {
  return {
    ExpoSQLite: {
      NativeDatabase,
      NativeStatement,
      defaultDatabaseDirectory: '/mock/SQLite',
      async ensureDatabasePathExistsAsync() {},
      deleteDatabaseAsync: async (path) => void sqlite.databaseByPath.delete(path),
    },
  }
}

class NativeDatabase {
  constructor(path: string) {
    this.database = sqlite.databaseByPath.get(path) ?? new Database()
    sqlite.databaseByPath.set(path, this.database)
  }

  async initAsync() {}
  async closeAsync() {}

  async execAsync(sql: string) {
    this.database.exec(sql)
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.database.prepare(sql)
  }
}

class NativeStatement {
  /** Steps once. `getAllAsync` returns the remaining rows. */
  async runAsync({ database }: NativeDatabase, valueByIndex) {
    this.statement.bind(Object.values(valueByIndex))
    const firstRowValues = this.statement.step() ? this.statement.get() : []
    return { firstRowValues, changes: database.getRowsModified() }
  }

  async getAllAsync() {
    const rows = []
    while (this.statement.step()) rows.push(this.statement.get())
    return rows
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames()
  }

  async finalizeAsync() {
    this.statement.free()
  }
}
