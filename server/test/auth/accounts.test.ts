import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import type { ApiClient } from '../../../dev/server/api-client'
import { formatOutcome, runInParallel, sendFakeReceipt } from '../fixtures/requests'
import {
  advanceClock,
  createEmail,
  createImage,
  createSubscription,
  DAY_MS,
} from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const context = setUpTestServer()
let email: string
let installationId: string
let anonymousClient: ApiClient

const signOut = () => context.client.createAnonymousClient(installationId)
const getUsedCount = async (client: ApiClient) => (await client.getEntitlement()).usedThisPeriod

beforeEach(async () => {
  email = createEmail()
  installationId = randomUUID()
  anonymousClient = await context.client.createAnonymousClient(installationId)
})

async function consumeSessions(client: ApiClient, sessionCount: number) {
  for (let index = 0; index < sessionCount; index++) {
    await client.endSession((await client.startSession()).body.id)
  }
}

describe('account merge', () => {
  it('transfers usage and periodResetAt, and invalidates the anonymous token', async () => {
    await consumeSessions(anonymousClient, 2)
    const { periodResetAt } = await anonymousClient.getEntitlement()
    advanceClock(5 * DAY_MS)
    const client = await context.signIn(anonymousClient, email)

    expect(await client.getEntitlement()).toMatchObject({ usedThisPeriod: 2, periodResetAt })
    expect(formatOutcome(await anonymousClient.startSession())).toBe('401 token_invalid')
  })

  it('sums the usage of two installations whose sessions are both active', async () => {
    const firstClient = await context.signIn(anonymousClient, email)
    advanceClock(5 * DAY_MS)
    const secondClient = await context.client.createAnonymousClient()
    await firstClient.startSession()
    const { id } = (await secondClient.startSession()).body
    const mergedClient = await context.signIn(secondClient, email)
    expect(await getUsedCount(firstClient)).toBe(2)

    await mergedClient.endSession(id, { endReason: 'failed' })
    expect(await getUsedCount(firstClient)).toBe(1)
  })

  it('transfers the plan and its usage', async () => {
    await sendFakeReceipt(anonymousClient, createSubscription())
    await consumeSessions(anonymousClient, 1)
    const client = await context.signIn(anonymousClient, email)

    expect(await client.getEntitlement()).toMatchObject({ tier: 'premium', usedThisPeriod: 1 })
  })

  it('counts every session that starts during the merge', async () => {
    const code = await context.requestCode(email)
    const [responses, client] = await Promise.all([
      runInParallel(3, () => anonymousClient.startSession()),
      anonymousClient.obtainToken('/auth/verify', { email, code }),
    ])
    const statuses = responses.map(({ status }) => status)

    expect([200, 401]).toEqual(expect.arrayContaining(statuses))
    expect(await getUsedCount(client)).toBe(statuses.filter((status) => status === 200).length)
  })

  it('does not redeem the code of a request with a stale bearer token', async () => {
    await anonymousClient.sendRequest('DELETE', '/account')
    const credentials = { email, code: await context.requestCode(email) }

    await expect(anonymousClient.obtainToken('/auth/verify', credentials)).rejects.toThrow('401')
    await expect((await signOut()).obtainToken('/auth/verify', credentials)).resolves.toBeDefined()
  })
})

describe('sign-out', () => {
  it('revokes every token of its family until they expire, and no other token', async () => {
    const client = await context.signIn(anonymousClient, email)
    const refreshedClient = await client.obtainToken('/auth/refresh')
    const otherClient = await context.signIn(await context.client.createAnonymousClient(), email)

    expect(formatOutcome(await client.sendRequest('POST', '/auth/sign-out'))).toBe('204')
    const nextClient = await context.signIn(await signOut(), email)
    advanceClock(89 * DAY_MS)
    await context.runBackgroundTasks()

    const clients = [client, refreshedClient, otherClient, nextClient]
    const responses = await Promise.all(
      clients.map((item) => item.sendRequest('POST', '/auth/refresh'))
    )
    expect(responses.map(({ status }) => status)).toEqual([401, 401, 200, 200])
  })

  it('creates an anonymous account that keeps the free usage of the installation', async () => {
    await consumeSessions(anonymousClient, 1)
    const client = await context.signIn(anonymousClient, email)
    await consumeSessions(client, 1)
    const { userId } = await client.getEntitlement()
    const entitlement = await (await signOut()).getEntitlement()

    expect(entitlement).toMatchObject({ tier: 'free', usedThisPeriod: 2 })
    expect(entitlement.userId).not.toBe(userId)
  })

  it('counts each session once over repeated sign-ins', async () => {
    await consumeSessions(anonymousClient, 1)
    await context.signIn(anonymousClient, email)
    await consumeSessions(await signOut(), 1)
    await context.signIn(await signOut(), email)

    expect(await getUsedCount(await context.signIn(await signOut(), email))).toBe(2)
  })

  it("does not count an installation's sessions again after the account's reset", async () => {
    await context.signIn(context.client, email)
    advanceClock(20 * DAY_MS)
    installationId = randomUUID()
    await consumeSessions(await context.signIn(await signOut(), email), 3)
    advanceClock(15 * DAY_MS)

    expect(await getUsedCount(await context.signIn(await signOut(), email))).toBe(0)
  })

  it('does not reset usage for another address on the same installation', async () => {
    await consumeSessions(await context.signIn(anonymousClient, email), 3)
    const secondClient = await context.signIn(await signOut(), createEmail())
    const thirdClient = await context.signIn(secondClient, createEmail())

    expect(formatOutcome(await secondClient.startSession())).toBe('402 quota_exhausted')
    expect(formatOutcome(await thirdClient.startSession())).toBe('402 quota_exhausted')
  })
})

describe('DELETE /account', () => {
  it('deletes the messages that other accounts sent with the address, and no others', async () => {
    const otherEmail = createEmail()
    for (const replyEmail of [email.toUpperCase(), otherEmail]) {
      await anonymousClient.sendSupportMessage({ body: 'How do I zoom in?', email: replyEmail })
    }
    const client = await context.signIn(await context.client.createAnonymousClient(), email)
    await client.sendRequest('DELETE', '/account')

    expect(await context.queryRows('select reply_email from support_messages')).toEqual([
      { reply_email: otherEmail },
    ])
  })

  it("deletes the address's codes and rate limit counts", async () => {
    await context.queryRows('truncate sign_in_codes, rate_limits')
    const client = await context.signIn(anonymousClient, email)
    await context.requestCode(email)
    const selectRows = () =>
      context.queryRows(
        `select from sign_in_codes union all select from rate_limits where key like '%PerEmail%'`
      )
    expect(await selectRows()).not.toHaveLength(0)

    await client.sendRequest('DELETE', '/account')
    expect(await selectRows()).toHaveLength(0)
  })

  it('reports account_deleted on a repeat, until the address has a new account', async () => {
    const client = await context.signIn(anonymousClient, email)
    const requestDeletion = async () =>
      formatOutcome(await client.sendRequest('DELETE', '/account'))

    expect(await requestDeletion()).toBe('204')
    expect(await requestDeletion()).toBe('401 token_invalid account_deleted')
    await context.signIn(context.client, email)
    expect(await requestDeletion()).toBe('401 token_invalid')
  })

  it('deletes the address, sessions, tips and support messages, and keeps the usage', async () => {
    const jpegBytes = await createImage().jpeg().toBuffer()
    const sessionId = (await anonymousClient.startSession()).body.id
    await anonymousClient.sendFrame(sessionId, jpegBytes)
    await anonymousClient.sendSupportMessage({ body: 'How do I zoom in?', email }, jpegBytes)
    const client = await context.signIn(anonymousClient, email)
    const selectOwnedRows = () =>
      context.queryRows(
        `select from accounts where email = $1
         union all select from support_messages where reply_email = $1
         union all select from coaching_sessions where id = $2
         union all select from coach_tips where session_id = $2`,
        [email, sessionId]
      )
    expect(await selectOwnedRows()).toHaveLength(4)

    expect(formatOutcome(await client.sendRequest('DELETE', '/account'))).toBe('204')
    expect(await selectOwnedRows()).toHaveLength(0)
    expect(formatOutcome(await client.sendRequest('POST', '/auth/refresh'))).toBe(
      '401 token_invalid account_deleted'
    )
    expect(await getUsedCount(await signOut())).toBe(1)
    expect(await getUsedCount(await context.signIn(await signOut(), email))).toBe(1)
  })
})
