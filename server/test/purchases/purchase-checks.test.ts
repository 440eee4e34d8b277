import { beforeEach, describe, expect, it, vi } from 'vitest'
import type { ErrorCode } from '@smidge/core/api/errors'
import type { ApiClient } from '../../../dev/server/api-client'
import { encodeFakeReceipt, type FakeSubscription } from '../../../dev/server/fake-receipt'
import { ApiError } from '../../src/http/api-error'
import { formatOutcome, getTier, sendFakeReceipt } from '../fixtures/requests'
import { advanceClock, createSubscription, DAY_MS } from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const CHECK_RETRY_DELAY_MS = 15 * 60_000

const context = setUpTestServer()
let client: ApiClient
let subscription: FakeSubscription

beforeEach(async () => {
  vi.setSystemTime('2027-01-10T12:00:00Z')
  await context.queryRows('truncate purchases cascade')
  client = await context.client.createAnonymousClient()
  subscription = createSubscription()
  await sendFakeReceipt(client, subscription)
})

const getStore = () => context.server.dependencies.storeVerifiers.ios!

/** Changes the subscription at the store without informing the server. */
function updateStoreExpiry(expiresAt: Date) {
  return getStore().verifyReceipt(
    encodeFakeReceipt({ ...subscription, expiresAt: expiresAt.toISOString() })
  )
}

function mockCheckFailure(code: ErrorCode) {
  return vi.spyOn(getStore(), 'fetchSubscription').mockRejectedValue(new ApiError(code, code))
}

async function getTierAfter(durationMs: number) {
  advanceClock(durationMs)
  await context.runBackgroundTasks()
  return getTier(client)
}

describe('DELETE /entitlement/receipt', () => {
  const withdrawReceipt = () => client.sendRequest('DELETE', '/entitlement/receipt')

  it("queries the store at once, and ends the plan on the account's other devices", async () => {
    client = await context.signIn(client, 'ann@example.com')
    const otherClient = await context.signIn(context.client, 'ann@example.com')
    await updateStoreExpiry(new Date())
    expect(await getTier(otherClient)).toBe('premium')

    expect((await withdrawReceipt()).body).toMatchObject({ tier: 'free' })
    expect(await getTier(otherClient)).toBe('free')
  })

  it('returns 503 and keeps the plan while the store is unreachable', async () => {
    mockCheckFailure('store_unavailable')

    expect(formatOutcome(await withdrawReceipt())).toBe('503 store_unavailable')
    expect(await getTier(client)).toBe('premium')
  })
})

describe('scheduled purchase checks', () => {
  it('apply a refund at the daily check', async () => {
    await updateStoreExpiry(new Date())

    expect(await getTierAfter(DAY_MS - 1)).toBe('premium')
    expect(await getTierAfter(1)).toBe('free')
  })

  it('end the plan at expiry', async () => {
    expect(await getTierAfter(30 * DAY_MS - 1)).toBe('premium')
    expect(await getTierAfter(1)).toBe('free')
  })

  it('apply a renewal, also one that follows a failed payment', async () => {
    expect(await getTierAfter(30 * DAY_MS)).toBe('free')
    await updateStoreExpiry(new Date('2027-03-10T12:00:00Z'))

    expect(await getTierAfter(DAY_MS)).toBe('premium')
    expect((await client.getEntitlement()).expiresAt).toBe('2027-03-10T12:00:00.000Z')
  })

  it('keep the plan past expiry until an unreachable store responds', async () => {
    const fetchSubscription = mockCheckFailure('store_unavailable')
    expect(await getTierAfter(30 * DAY_MS)).toBe('premium')
    expect(await getTierAfter(10 * DAY_MS)).toBe('premium')

    fetchSubscription.mockRestore()
    expect(await getTierAfter(CHECK_RETRY_DELAY_MS - 1)).toBe('premium')
    expect(await getTierAfter(1)).toBe('free')
  })

  it('end the plan 60 days after expiry if the store never responds', async () => {
    mockCheckFailure('store_unavailable')
    advanceClock(30 * DAY_MS)
    client = await client.obtainToken('/auth/refresh')

    expect(await getTierAfter(60 * DAY_MS - 1)).toBe('premium')
    expect(await getTierAfter(1)).toBe('free')
  })

  it('end the plan at expiry if the store rejects the transaction id', async () => {
    mockCheckFailure('receipt_invalid')

    expect(await getTierAfter(30 * DAY_MS - 1)).toBe('premium')
    expect(await getTierAfter(1)).toBe('free')
  })

  it('stop 60 days after expiry', async () => {
    advanceClock(90 * DAY_MS)
    await context.runBackgroundTasks()

    expect(await context.queryRows('select next_check_at from purchases')).toEqual([
      { next_check_at: null },
    ])
  })
})
