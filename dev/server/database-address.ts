import { existsSync, readFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { parseEnv } from 'node:util'
import pg from 'pg'

const ENV_FILE_URL = new URL('../../.env', import.meta.url)
const DEFAULT_DATABASE_NAME = 'smidge_dev'
/** libpq's compiled-in socket directory on Debian and on Homebrew. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp']
const CONNECTION_TIMEOUT_MS = 3_000

export type Environment = Record<string, string | undefined>

/** Its message states the address, the cause and the remedy, and needs no stack trace. */
export class DatabaseConnectionError extends Error {}

/** The process environment over the repository's `.env` file. */
export function readEnvironment(): Environment {
  const fileText = existsSync(ENV_FILE_URL) ? readFileSync(ENV_FILE_URL, 'utf8') : ''
  return { ...parseEnv(fileText), ...process.env }
}

/** Returns `DATABASE_URL`, or else the address that `psql` would connect to. */
export function resolveDatabaseUrl(environment: Environment): string {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER, PGPASSWORD, PGDATABASE } = environment
  const url = parseDatabaseUrl(DATABASE_URL || 'postgresql:///')
  const setDefault = (name: string, value: string): void => {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value)
  }

  if (url.pathname.length <= 1) url.pathname = `/${PGDATABASE || DEFAULT_DATABASE_NAME}`
  if (!url.port && PGPORT) setDefault('port', PGPORT)
  if (!url.hostname) setDefault('host', PGHOST || findSocketDirectory(url.searchParams.get('port')))
  if (!url.username) setDefault('user', PGUSER || os.userInfo().username)
  if (!url.password && PGPASSWORD) setDefault('password', PGPASSWORD)
  return url.href
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1))
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href
}

/** Runs one statement on its own connection. Rejects with `DatabaseConnectionError`. */
export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  try {
    await client.connect()
    await client.query(statement)
  } catch (error) {
    throw createConnectionError(databaseUrl, error as NodeJS.ErrnoException)
  } finally {
    await client.end()
  }
}

function parseDatabaseUrl(text: string): URL {
  // libpq accepts credentials before an empty host, which the URL standard does not.
  const [, credentials] = text.match(/^[a-z]+:\/\/([^/]*)@\//) ?? []
  const standardText = credentials ? text.replace(`${credentials}@/`, '/') : text
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(standardText)) {
    throw new DatabaseConnectionError(
      'DATABASE_URL must have the form postgresql://user:password@host:port/database, ' +
        'with reserved characters percent-encoded.'
    )
  }
  const url = new URL(standardText)
  const [user, password] = credentials?.split(':').map(decodeURIComponent) ?? []
  if (user) url.searchParams.set('user', user)
  if (password) url.searchParams.set('password', password)
  return url
}

function findSocketDirectory(port: string | null): string {
  const socketName = `.s.PGSQL.${port ?? 5432}`
  const directory = SOCKET_DIRECTORIES.find((name) => existsSync(path.join(name, socketName)))
  // A server in a container or on Windows has no local socket.
  return directory ?? 'localhost'
}

function createConnectionError(
  databaseUrl: string,
  cause: NodeJS.ErrnoException
): DatabaseConnectionError {
  const url = Object.assign(new URL(databaseUrl), { password: '' })
  url.searchParams.delete('password')
  const address = url.href.replaceAll('%2F', '/')
  const lines = [
    `Cannot use PostgreSQL at ${address}: ${cause.message || cause.code}`,
    getRemedy(cause),
    'To use another server or login, set DATABASE_URL in the environment or in .env.',
  ]
  return new DatabaseConnectionError(lines.join('\n'), { cause })
}

function getRemedy({ code, message }: NodeJS.ErrnoException): string {
  if (code === '42501') {
    return `Grant CREATEDB: sudo -u postgres psql -c "ALTER ROLE \\"$USER\\" CREATEDB"`
  }
  if (code === '28P01' || message.startsWith('SASL')) {
    return 'Check the user name and password in DATABASE_URL or PGPASSWORD.'
  }
  if (code === '28000') return 'Create a role for your user: sudo -u postgres createuser -d "$USER"'
  return 'Start PostgreSQL: "sudo service postgresql start" or "brew services start postgresql".'
}
