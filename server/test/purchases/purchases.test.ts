import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import type { ProductId } from '@smidge/core/entitlement/products'
import type { ApiClient } from '../../../dev/server/api-client'
import type { FakeSubscription } from '../../../dev/server/fake-receipt'
import { countOutcomes, formatOutcome, runInParallel, sendFakeReceipt } from '../fixtures/requests'
import { advanceClock, createSubscription, DAY_MS } from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const context = setUpTestServer()
let client: ApiClient
let subscription: FakeSubscription

beforeEach(async () => {
  vi.setSystemTime('2027-01-10T12:00:00Z')
  await context.queryRows('truncate purchases cascade')
  client = await context.client.createAnonymousClient()
  subscription = createSubscription()
})

const getStore = () => context.server.dependencies.storeVerifiers.ios!

describe('POST /entitlement/verify', () => {
  it('starts a full quota that resets monthly on the purchase anniversary', async () => {
    await runInParallel(3, () => client.startSession())
    vi.setSystemTime('2027-01-20T08:00:00Z')
    const trial = createSubscription({ productId: 'smidge.elite.annual', isTrial: true })

    expect((await sendFakeReceipt(client, trial)).body).toMatchObject({
      tier: 'elite',
      period: 'annual',
      isTrial: true,
      expiresAt: trial.expiresAt,
      monthlyQuota: 300,
      usedThisPeriod: 0,
      periodResetAt: '2027-02-20T08:00:00.000Z',
    })
  })

  it('keeps usage on a replay and on an upgrade to Elite', async () => {
    await sendFakeReceipt(client, subscription)
    await client.startSession()
    const upgrade = { ...subscription, productId: 'smidge.elite.monthly' } as const

    expect((await sendFakeReceipt(client, subscription)).body).toMatchObject({
      monthlyQuota: 100,
      usedThisPeriod: 1,
    })
    expect((await sendFakeReceipt(client, upgrade)).body).toMatchObject({
      monthlyQuota: 300,
      usedThisPeriod: 1,
    })
  })

  it('shares one quota among accounts that restore one purchase in parallel', async () => {
    const clients = await runInParallel(5, () => context.client.createAnonymousClient())
    await runInParallel(5, (index) => sendFakeReceipt(clients[index], subscription))
    await clients[0].sendRequest('PUT', '/dev/usage', { usedThisPeriod: 98 })
    const responses = await runInParallel(10, (index) => clients[index % 5].startSession())

    expect(countOutcomes(responses)).toEqual({ 200: 2, '402 quota_exhausted': 8 })
  })

  it('keeps the usage of a purchase after its account is deleted', async () => {
    await sendFakeReceipt(client, subscription)
    await client.startSession()
    await client.sendRequest('DELETE', '/account')
    const { body } = await sendFakeReceipt(
      await context.client.createAnonymousClient(),
      subscription
    )

    expect(body).toMatchObject({ tier: 'premium', usedThisPeriod: 1 })
  })

  it('keeps usage across replaced transaction ids and rejects a superseded one', async () => {
    const sendToken = (
      productId: ProductId,
      [transactionId, ...replacedTransactionIds]: string[]
    ) => {
      vi.spyOn(getStore(), 'verifyReceipt').mockResolvedValueOnce({
        transactionId,
        replacedTransactionIds,
        productId,
        purchasedAt: new Date(),
        expiresAt: new Date(subscription.expiresAt),
        isTrial: false,
      })
      return client.verifyReceipt({ platform: 'android', receipt: transactionId })
    }
    await sendToken('smidge.premium.monthly', ['first'])
    await client.startSession()
    await sendToken('smidge.elite.annual', ['third', 'second', 'first'])

    expect(formatOutcome(await sendToken('smidge.premium.annual', ['second', 'first']))).toBe(
      '422 receipt_expired'
    )
    expect(await client.getEntitlement()).toMatchObject({ tier: 'elite', usedThisPeriod: 1 })
  })

  it('starts a full quota when a lapsed subscription is bought again', async () => {
    await sendFakeReceipt(client, { ...subscription, expiresAt: '2027-01-17T12:00:00Z' })
    await client.endSession((await client.startSession()).body.id)
    vi.setSystemTime('2027-01-20T12:00:00Z')
    const { originalTransactionId } = subscription
    const { body } = await sendFakeReceipt(client, createSubscription({ originalTransactionId }))

    expect(body).toMatchObject({ usedThisPeriod: 0, periodResetAt: '2027-02-20T12:00:00.000Z' })
  })

  it('refunds a free session to the free quota after a purchase', async () => {
    const { id } = (await client.startSession()).body
    await sendFakeReceipt(client, subscription)
    await client.startSession()

    expect(
      (await client.endSession(id, { endReason: 'failed' })).body.entitlement.usedThisPeriod
    ).toBe(1)
    await sendFakeReceipt(client, { ...subscription, expiresAt: new Date().toISOString() })
    expect(await client.getEntitlement()).toMatchObject({ tier: 'free', usedThisPeriod: 0 })
  })

  it('applies the higher tier of two active purchases', async () => {
    await sendFakeReceipt(client, createSubscription({ productId: 'smidge.elite.monthly' }))

    expect((await sendFakeReceipt(client, subscription)).body.tier).toBe('elite')
  })

  it('grants nothing for an invalid or an expired receipt', async () => {
    advanceClock(30 * DAY_MS)

    expect(
      formatOutcome(await client.verifyReceipt({ platform: 'ios', receipt: randomUUID() }))
    ).toBe('422 receipt_invalid')
    expect(formatOutcome(await sendFakeReceipt(client, subscription))).toBe('422 receipt_expired')
    expect((await client.getEntitlement()).tier).toBe('free')
  })
})
