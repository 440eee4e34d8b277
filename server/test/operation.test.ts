import { sql } from 'drizzle-orm'
import { describe, expect, it, vi } from 'vitest'
import { getDatabaseName } from '../../dev/server/database-address'
import { executeMaintenanceStatement } from '../../dev/server/databases'
import { runTransaction } from '../src/db/database'
import { formatOutcome } from './fixtures/requests'
import { advanceClock, createEmail, createImage, DAY_MS } from './fixtures/test-data'
import { setUpTestServer } from './fixtures/test-server'

const context = setUpTestServer()

describe('logging', () => {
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
})

describe('database operation', () => {
  it('reports an outage on /health and resumes after losing a connection in a transaction', async () => {
    const { database } = context.server.dependencies
    const { url } = context.database
    const databaseName = getDatabaseName(url)
    const getHealth = async () => formatOutcome(await context.client.sendRequest('GET', '/health'))
    const client = await context.client.createAnonymousClient()

    const interruptedTransaction = runTransaction(database, async (transaction) => {
      await executeMaintenanceStatement(
        url,
        `alter database ${databaseName} allow_connections false`
      )
      await executeMaintenanceStatement(
        url,
        `select pg_terminate_backend(pid, 10000) from pg_stat_activity
         where datname = '${databaseName}' and usename = current_user`
      )
      await transaction.execute(sql`select 1`)
    })
    await expect(interruptedTransaction).rejects.toThrow('Failed query')
    expect(await getHealth()).toBe('503 database_unavailable')

    await executeMaintenanceStatement(url, `alter database ${databaseName} allow_connections true`)
    expect(await getHealth()).toBe('200')
    expect((await client.startSession()).body.entitlement.usedThisPeriod).toBe(1)
    expect(database.$client.idleCount).toBe(database.$client.totalCount)
  })

  it('deletes a session and its tips after 90 days', async () => {
    advanceClock(0)
    const client = await context.client.createAnonymousClient()
    const { id } = (await client.startSession()).body
    await client.sendFrame(id, await createImage().jpeg().toBuffer())
    async function countRowsAfter(durationMs: number) {
      advanceClock(durationMs)
      await context.runBackgroundTasks()
      const query = `select from coaching_sessions where id = $1
        union all select from coach_tips where session_id = $1`
      return (await context.queryRows(query, [id])).length
    }

    expect([await countRowsAfter(90 * DAY_MS), await countRowsAfter(1)]).toEqual([2, 0])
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
})
