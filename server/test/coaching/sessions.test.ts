import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import type { ApiClient } from '../../../dev/server/api-client'
import { countOutcomes, formatOutcome, runInParallel } from '../fixtures/requests'
import { setUpTestServer } from '../fixtures/test-server'

const context = setUpTestServer()
let client: ApiClient

beforeEach(async () => {
  vi.setSystemTime('2027-01-31T12:00:00Z')
  client = await context.client.createAnonymousClient()
})

async function listSessionStates() {
  const { userId } = await client.getEntitlement()
  const rows = await context.queryRows(
    'select state from coaching_sessions where user_id = $1 order by state',
    [userId]
  )
  return rows.map(({ state }) => state)
}

describe('POST /coach/sessions', () => {
  it('counts the session and sets expiresAt 90 s after the start', async () => {
    const { body } = await client.sendRequest('POST', '/coach/sessions')

    expect(body).toMatchObject({
      expiresAt: '2027-01-31T12:01:30.000Z',
      entitlement: { usedThisPeriod: 1 },
    })
  })

  it('counts parallel repeats of one id once, in either case', async () => {
    const id = randomUUID()
    const responses = await runInParallel(6, (index) =>
      client.startSession(index % 2 ? id.toUpperCase() : id)
    )

    expect(countOutcomes(responses)).toEqual({ 200: 6 })
    expect((await client.getEntitlement()).usedThisPeriod).toBe(1)
  })

  it('ends the previous session, and returns 402 when usedThisPeriod equals monthlyQuota', async () => {
    await runInParallel(3, () => client.startSession())

    expect(formatOutcome(await client.startSession())).toBe('402 quota_exhausted')
    expect(await listSessionStates()).toEqual(['active', 'ended', 'ended'])
  })

  it('accepts a retry of the start that used the last session', async () => {
    await runInParallel(2, () => client.startSession())
    const { body } = await client.startSession()

    expect((await client.startSession(body.id)).body).toEqual(body)
  })

  it('returns 409 for the id of an ended session', async () => {
    const { id } = (await client.startSession()).body
    await client.endSession(id)

    expect(formatOutcome(await client.startSession(id))).toBe('409 session_ended')
  })

  it("returns 404 for another account's id and changes neither account", async () => {
    const otherClient = await context.client.createAnonymousClient()
    const { id } = (await otherClient.startSession()).body
    await client.startSession()

    expect(formatOutcome(await client.startSession(id))).toBe('404 session_not_found')
    expect(formatOutcome(await client.endSession(id))).toBe('404 session_not_found')
    expect(await listSessionStates()).toEqual(['active'])
    expect((await otherClient.startSession(id)).body.entitlement.usedThisPeriod).toBe(1)
  })
})

describe('monthly reset', () => {
  it('resets exactly at periodResetAt, counted from the original anchor', async () => {
    await client.endSession((await client.startSession()).body.id)

    vi.setSystemTime('2027-02-28T11:59:59.999Z')
    expect(await client.getEntitlement()).toMatchObject({
      usedThisPeriod: 1,
      periodResetAt: '2027-02-28T12:00:00.000Z',
    })
    vi.setSystemTime('2027-02-28T12:00:00Z')
    expect(await client.getEntitlement()).toMatchObject({
      usedThisPeriod: 0,
      periodResetAt: '2027-03-31T12:00:00.000Z',
    })
  })

  it('does not add unused sessions to a later period', async () => {
    vi.setSystemTime('2027-04-02T00:00:00Z')
    const responses = await runInParallel(5, () => client.startSession())

    expect(countOutcomes(responses)).toEqual({ 200: 3, '402 quota_exhausted': 2 })
  })
})
