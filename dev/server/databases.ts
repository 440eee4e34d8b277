import { randomBytes } from 'node:crypto'
import pg from 'pg'
import {
  getDatabaseName,
  readEnvironment,
  replaceDatabaseName,
  resolveDatabaseUrl,
} from './database-address'
import { executeStatement } from './execute-statement'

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
  return { url, drop: () => dropDatabase(url) }
}

/** Runs `statement` on the maintenance database of the server at `url`. */
export function executeMaintenanceStatement(url: string, statement: string): Promise<void> {
  return executeStatement(replaceDatabaseName(url, MAINTENANCE_DATABASE_NAME), statement)
}

function createDatabase(url: string): Promise<void> {
  return executeMaintenanceStatement(url, `create database ${quoteDatabaseName(url)}`)
}

/**
 * `DROP DATABASE ... WITH (FORCE)` fails for a non-superuser while an autovacuum worker is
 * connected. A plain drop stops that worker itself, so only this role's connections are terminated.
 */
async function dropDatabase(url: string): Promise<void> {
  await executeMaintenanceStatement(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${pg.escapeLiteral(getDatabaseName(url))} and usename = current_user`
  )
  await executeMaintenanceStatement(url, `drop database if exists ${quoteDatabaseName(url)}`)
}

function quoteDatabaseName(url: string): string {
  return pg.escapeIdentifier(getDatabaseName(url))
}
