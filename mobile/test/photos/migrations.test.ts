import { describe, expect, it } from 'vitest'
import { migrateDatabase } from '@/db/migrations'
import { createTestDatabase } from './test-device'

const CREATE_TABLE = 'CREATE TABLE items (name TEXT)'
const INSERT_ROW = "INSERT INTO items VALUES ('first')"

describe('migrateDatabase', () => {
  it('applies each migration once', async () => {
    const database = createTestDatabase()
    await migrateDatabase(database, [CREATE_TABLE])
    await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW])
    await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW])

    expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([{ name: 'first' }])
  })

  it('rejects with the cause and rolls back only the failed migration', async () => {
    const database = createTestDatabase()

    await expect(
      migrateDatabase(database, [CREATE_TABLE, `${INSERT_ROW}; DROP TABLE absent`])
    ).rejects.toMatchObject({
      message: 'Migration to user_version 2 failed',
      cause: { message: 'no such table: absent' },
    })
    expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([])
    expect(await database.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 1 }])
  })

  it('rejects a database written by a newer version', async () => {
    const database = createTestDatabase()
    await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW])

    await expect(migrateDatabase(database, [CREATE_TABLE])).rejects.toThrow('at most 1, found 2')
  })
})
