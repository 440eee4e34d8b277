import pg from 'pg'

const CONNECTION_TIMEOUT_MS = 3_000

/** Runs one statement on its own connection. An error states address, cause and remedy. */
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

function createConnectionError(databaseUrl: string, cause: NodeJS.ErrnoException): Error {
  const url = Object.assign(new URL(databaseUrl), { password: '' })
  url.searchParams.delete('password')
  const address = url.href.replaceAll('%2F', '/')
  const lines = [
    `Cannot use PostgreSQL at ${address}: ${cause.message || cause.code}`,
    getRemedy(cause),
    'To use another server or login, set DATABASE_URL in the environment or in .env.',
  ]
  return new Error(lines.join('\n'), { cause })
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
