import { randomBytes } from 'node:crypto'
import pg from 'pg'
import {
  executeStatement,
  getDatabaseName,
  readEnvironment,
  replaceDatabaseName,
  resolveDatabaseUrl,
} from './database-address'

const MAINTENANCE_DATABASE_NAME = 'postgres'
const UNDEFINED_DATABASE_SQLSTATE = '3D000'

export interface DatabaseAddress {
  url: string
}

export interface TemporaryDatabase extends DatabaseAddress {
  drop(): Promise<void>
}

/** Resolves the development database and creates it if it is missing. */
export async function prepareDevDatabase(
  environment = readEnvironment()
): Promise<DatabaseAddress> {
  const url = resolveDatabaseUrl(environment)
  await executeStatement(url, 'select 1').catch((error: Error) => {
    if ((error.cause as pg.DatabaseError).code !== UNDEFINED_DATABASE_SQLSTATE) throw error
    return createDatabase(url)
  })
  return { url }
}

/** Creates an empty database with a random name on the same server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `smidge_test_${randomBytes(8).toString('hex')}`
  const url = replaceDatabaseName(resolveDatabaseUrl(readEnvironment()), databaseName)
  await createDatabase(url)
  return {
    url,
    drop: () =>
      executeMaintenanceStatement(url, `drop database if exists ${databaseName} with (force)`),
  }
}

function createDatabase(url: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(url))
  return executeMaintenanceStatement(url, `create database ${identifier}`)
}

function executeMaintenanceStatement(url: string, statement: string): Promise<void> {
  return executeStatement(replaceDatabaseName(url, MAINTENANCE_DATABASE_NAME), statement)
}
