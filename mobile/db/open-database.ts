import { openDatabaseAsync } from 'expo-sqlite'
import type { SqlDatabase } from './sql-database'

export function openDatabase(): Promise<SqlDatabase> {
  return openDatabaseAsync('smidge.db')
}
