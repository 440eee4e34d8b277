import { existsSync, readFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { parseEnv } from 'node:util'

const ENV_FILE_URL = new URL('../../.env', import.meta.url)
const DEFAULT_DATABASE_NAME = 'smidge_dev'
/** libpq's compiled-in socket directory on Debian and on Homebrew. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp']

type Environment = Record<string, string | undefined>

/** Merges the repository's `.env` file with the process environment, which takes precedence. */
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

function parseDatabaseUrl(text: string): URL {
  // libpq accepts credentials before an empty host, which the URL standard does not.
  const [, credentials] = text.match(/^[a-z]+:\/\/([^/]*)@\//) ?? []
  const standardText = credentials ? text.replace(`${credentials}@/`, '/') : text
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(standardText)) {
    throw new Error(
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
