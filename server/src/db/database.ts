import { sql } from 'drizzle-orm'
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Logger } from 'pino'

export type QueryExecutor = NodePgDatabase
export type Database = QueryExecutor & { $client: pg.Pool }
export type Transaction = QueryExecutor & { $client: pg.PoolClient }

const CONNECTION_TIMEOUT_MS = 5_000
const KEEP_ALIVE_DELAY_MS = 10_000
/** Releases the row locks of a replica that crashed without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000

export function connectDatabase(url: string, logger: Logger, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  })
  // An 'error' event without a listener terminates the process. The pool emits those of idle
  // clients. A checked-out client emits its own, and also rejects its current or next query.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'))
  pool.on('connect', (client) => client.on('error', () => {}))
  return drizzle(pool)
}

export function migrateDatabase(database: Database, migrationDirectory: string): Promise<void> {
  return runWithMigrationLock(database, () =>
    migrate(database, { migrationsFolder: migrationDirectory })
  )
}

/** Serializes schema changes, so that replicas which start together apply each one once. */
export async function runWithMigrationLock(
  database: Database,
  changeSchema: () => Promise<void>
): Promise<void> {
  const client = await database.$client.connect()
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`)
    await changeSchema()
  } finally {
    // Destroying the connection releases the lock.
    client.release(true)
  }
}

/** Checks the client out here because Drizzle never releases one on which BEGIN has failed. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect()
  try {
    const connection = drizzle(client)
    return await connection.transaction(() => callback(connection))
  } finally {
    client.release()
  }
}

/** Serializes the transactions that may each insert the row identified by `key`. */
export async function acquireAdvisoryLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`)
}
