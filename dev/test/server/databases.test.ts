import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import os from 'node:os'
import pg from 'pg'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { resolveDatabaseUrl } from '../../server/database-address'
import { createTemporaryDatabase, prepareDevDatabase } from '../../server/databases'
import { executeStatement } from '../../server/execute-statement'

describe('resolveDatabaseUrl', () => {
  it.each([
    [{}, { user: os.userInfo().username, database: 'smidge_dev' }],
    [
      {
        PGHOST: '/sockets',
        PGPORT: '5544',
        PGUSER: 'ann',
        PGPASSWORD: 'p@ss /word',
        PGDATABASE: 'photos',
      },
      { host: '/sockets', port: 5544, user: 'ann', password: 'p@ss /word', database: 'photos' },
    ],
    [
      {
        DATABASE_URL: 'postgres://bob:p%40ss@127.0.0.1:6000/app',
        PGHOST: '/sockets',
        PGUSER: 'ann',
      },
      { host: '127.0.0.1', port: 6000, user: 'bob', password: 'p@ss', database: 'app' },
    ],
    [
      { DATABASE_URL: 'postgresql://bob@/app?host=/sockets' },
      { host: '/sockets', user: 'bob', database: 'app' },
    ],
  ])('resolves %j', (environment, expectedParameters) => {
    const { host, port, user, password, database } = new pg.Client(resolveDatabaseUrl(environment))

    expect({ host, port, user, password, database }).toMatchObject(expectedParameters)
  })

  it('rejects a DATABASE_URL that is not a PostgreSQL URL', () => {
    expect(() => resolveDatabaseUrl({ DATABASE_URL: 'localhost:5432' })).toThrow(
      'DATABASE_URL must have the form'
    )
  })
})

describe('createTemporaryDatabase', () => {
  it('drops a database that has an open connection', async () => {
    const { url, drop } = await createTemporaryDatabase()
    await new pg.Client(url).on('error', () => {}).connect()
    await drop()

    await expect(executeStatement(url, 'select 1')).rejects.toThrow('does not exist')
  })
})

describe('prepareDevDatabase', () => {
  it('creates a missing database and preserves an existing one', async () => {
    const { url, drop } = await createTemporaryDatabase()
    onTestFinished(drop)
    await drop()

    await prepareDevDatabase({ DATABASE_URL: url })
    await executeStatement(url, 'create table marker ()')
    await prepareDevDatabase({ DATABASE_URL: url })
    await expect(executeStatement(url, 'table marker')).resolves.toBeUndefined()
  })

  it('reports the address without its password, and the remedy, for an unresponsive server', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    onTestFinished(() => void vi.useRealTimers())
    const server = createServer((socket) =>
      socket.on('data', () => vi.advanceTimersByTime(3_000))
    ).listen(0, '127.0.0.1')
    onTestFinished(() => void server.close())
    await once(server, 'listening')
    const address = `127.0.0.1:${(server.address() as AddressInfo).port}/app`
    const error = await prepareDevDatabase({
      DATABASE_URL: `postgresql://ann:s3cret@${address}`,
    }).catch((reason) => reason)

    expect(error.message).toContain(`postgresql://ann@${address}`)
    expect(error.message).toContain('Start PostgreSQL')
    expect(error.message).not.toContain('s3cret')
  })
})
