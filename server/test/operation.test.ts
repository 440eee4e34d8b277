import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { describe, expect, it, vi } from 'vitest'
import {
  executeStatement,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/server/database-address'
import { runTransaction } from '../src/db/database'
import { startHttpServer } from '../src/http/http-server'
import {
  advanceClock,
  createEmail,
  createImage,
  DAY_MS,
  formatOutcome,
  setUpTestServer,
} from './fixtures/test-server'

describe('logging and database faults', () => {
  const context = setUpTestServer()

  it('logs requests as JSON without tokens, codes, addresses or frames', async () => {
    const email = createEmail()
    const code = await context.requestCode(email)
    const client = await context.client.obtainToken('/auth/verify', { email, code })
    await client.sendFrame(
      (await client.startSession()).body.id,
      await createImage().jpeg().toBuffer()
    )
    await client.sendRequest('POST', '/auth/code', { email: 'ann@example.invalid' })
    await client.sendRequest('GET', `/unknown?email=${email}`)
    await vi.waitUntil(() => context.logLines.at(-1)?.includes('/unknown'), 30_000)

    expect(JSON.parse(context.logLines.at(-1)!)).toMatchObject({
      req: { method: 'GET', path: '/unknown' },
      res: { statusCode: 404, errorCode: 'route_not_found' },
    })
    for (const secret of [client.token, `"${code}"`, email, 'ann@example.invalid', 'Buffer']) {
      expect(context.logLines.join('')).not.toContain(secret)
    }
  })

  it('logs a failed query without its parameters', async () => {
    const client = await context.client.createAnonymousClient()
    await context.queryRows('alter table support_messages add constraint reject_all check (false)')
    const response = await client.sendSupportMessage({
      body: 'A private message',
      email: createEmail(),
    })

    expect(response.body.error).toEqual({
      code: 'internal_error',
      message: 'Internal server error',
    })
    expect(context.logLines.join('')).toContain('reject_all')
    expect(context.logLines.join('')).not.toContain('A private message')
  })

  it('reports an outage on /health and resumes after losing a connection in a transaction', async () => {
    const { database } = context.server.dependencies
    const databaseName = getDatabaseName(context.database.url)
    const executeOnServer = (statement: string) =>
      executeStatement(replaceDatabaseName(context.database.url, 'postgres'), statement)
    const getHealth = async () => formatOutcome(await context.client.sendRequest('GET', '/health'))
    const client = await context.client.createAnonymousClient()

    const interruptedTransaction = runTransaction(database, async (transaction) => {
      await executeOnServer(`alter database ${databaseName} allow_connections false`)
      await executeOnServer(
        `select pg_terminate_backend(pid, 10000) from pg_stat_activity
         where datname = '${databaseName}' and usename = current_user`
      )
      await transaction.execute(sql`select 1`)
    })
    await expect(interruptedTransaction).rejects.toThrow('Failed query')
    expect(await getHealth()).toBe('503 database_unavailable')

    await executeOnServer(`alter database ${databaseName} allow_connections true`)
    expect(await getHealth()).toBe('200')
    expect((await client.startSession()).body.entitlement.usedThisPeriod).toBe(1)
    expect(database.$client.idleCount).toBe(database.$client.totalCount)
  })

  it('deletes expired codes and rate limit rows', async () => {
    const selectRows = () =>
      context.queryRows('select from sign_in_codes union all select from rate_limits')
    await context.requestCode(createEmail())
    await context.runBackgroundTasks()
    expect(await selectRows()).not.toHaveLength(0)

    advanceClock(2 * DAY_MS)
    await context.runBackgroundTasks()
    expect(await selectRows()).toHaveLength(0)
  })

  it.each([
    ['malformed JSON', '/auth/anonymous', '{', '400 request_invalid'],
    ['a body above 32 KB', '/auth/anonymous', ' '.repeat(40_000), '413 request_too_large'],
    ['a malformed path', '/coach/sessions/%E0/end', '', '400 request_invalid'],
  ])('returns a JSON error for %s', async (_name, path, body, expectedOutcome) => {
    const response = await context.client.sendRequest('POST', path, Buffer.from(body), {
      'Content-Type': 'application/json',
    })

    expect(formatOutcome(response)).toBe(expectedOutcome)
  })
})

describe.each([0, 1])('per-client limits with trustedProxyCount %i', (trustedProxyCount) => {
  const rateLimitOverrides = {
    installationsPerClient: 1,
    codesPerClient: 1,
    codeAttemptsPerClient: 1,
  }
  const context = setUpTestServer({ settings: { trustedProxyCount, rateLimitOverrides } })

  it.each([
    ['/auth/anonymous', () => ({ installationId: randomUUID() })],
    ['/auth/code', () => ({ email: createEmail() })],
    ['/auth/verify', () => ({ email: createEmail(), code: '123456' })],
  ])('count %s by the address that a trusted proxy appended', async (path, createBody) => {
    const isLimited = async (forwardedFor: string) =>
      (
        await context.client.sendRequest('POST', path, createBody(), {
          'X-Forwarded-For': forwardedFor,
        })
      ).status === 429

    expect(await isLimited('2001:db8::1')).toBe(false)
    expect(await isLimited('2001:db8::2')).toBe(true)
    expect(await isLimited('192.0.2.1, 2001:db8::1')).toBe(true)
    expect(await isLimited('192.0.2.1')).toBe(trustedProxyCount === 0)
    expect(await isLimited('::ffff:192.0.2.1')).toBe(true)
  })
})

describe('HTTP server shutdown', () => {
  it('completes a request in flight and refuses new connections', async () => {
    let closed: Promise<void> | undefined
    const httpServer = await startHttpServer(
      (_request, response) => {
        closed = httpServer.close()
        setTimeout(() => response.end('complete'), 120)
      },
      { port: 0, host: '127.0.0.1' }
    )
    const url = `http://127.0.0.1:${httpServer.port}`

    expect(await (await fetch(url)).text()).toBe('complete')
    await closed
    await expect(fetch(url)).rejects.toThrow('fetch failed')
  })
})
