import { afterAll, beforeEach, describe, expect, it } from 'vitest'
import { encodeFakeReceipt } from '../../../dev/server/fake-receipt'
import {
  createMockGooglePlay,
  EXPIRY_TIME,
  LINE_ITEM,
  OAUTH_PATH,
  START_TIME,
  TOKENS_PATH,
} from '../fixtures/mock-google-play'
import { startMockStoreApi } from '../fixtures/mock-store-api'
import { createSubscription } from '../fixtures/test-data'

const mockApi = await startMockStoreApi()
const { createVerifier, setPurchase } = createMockGooglePlay(mockApi)
const verifyReceipt = (receipt: string, options = {}) =>
  createVerifier(options).verifyReceipt(receipt)

beforeEach(() => {
  mockApi.clearRequests()
  setPurchase('token')
})
afterAll(mockApi.close)

describe('Google Play verifier', () => {
  it('returns the subscription that the authenticated request reports', async () => {
    setPurchase('abc.AO-J1_x', { lineItems: [{ ...LINE_ITEM, offerPhase: { freeTrial: {} } }] })

    expect(await verifyReceipt('abc.AO-J1_x')).toEqual({
      transactionId: 'abc.AO-J1_x',
      replacedTransactionIds: [],
      productId: 'smidge.elite.annual',
      purchasedAt: START_TIME,
      expiresAt: EXPIRY_TIME,
      isTrial: true,
    })
    expect(mockApi.requests.at(-1)?.authorization).toBe('Bearer access-token')
  })

  it.each([
    ['CANCELED', true],
    ['IN_GRACE_PERIOD', true],
    ['EXPIRED', false],
    ['ON_HOLD', false],
    ['PAUSED', false],
  ])('maps state %s with a future expiryTime to access %s', async (state, hasAccess) => {
    setPurchase('token', { subscriptionState: `SUBSCRIPTION_STATE_${state}` })

    expect((await verifyReceipt('token')).expiresAt > new Date()).toBe(hasAccess)
  })

  it('follows linkedPurchaseToken until a token returns 410', async () => {
    setPurchase('third', { linkedPurchaseToken: 'second' })
    setPurchase('second', { linkedPurchaseToken: 'first' })
    mockApi.setReply(`${TOKENS_PATH}/first`, {}, 410)

    expect((await verifyReceipt('third')).replacedTransactionIds).toEqual(['second', 'first'])
  })

  it('keeps productId and sets scheduledProductId during a deferred downgrade', async () => {
    const nextItem = { productId: 'smidge.premium.annual' }
    setPurchase('token', {
      lineItems: [nextItem, { ...LINE_ITEM, deferredItemReplacement: nextItem }],
    })

    expect(await verifyReceipt('token')).toMatchObject({
      productId: 'smidge.elite.annual',
      scheduledProductId: nextItem.productId,
    })
  })

  it('accepts a test purchase only with allowsSandbox', async () => {
    setPurchase('token', { testPurchase: {} })

    await expect(verifyReceipt('token')).rejects.toMatchObject({ code: 'receipt_invalid' })
    expect((await verifyReceipt('token', { allowsSandbox: true })).expiresAt).toEqual(EXPIRY_TIME)
  })

  it.each([
    ['is pending', { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', startTime: undefined }],
    ['has an unknown productId', { lineItems: [{ ...LINE_ITEM, productId: 'smidge.lifetime' }] }],
  ])('rejects a purchase that %s', async (_name, overrides) => {
    setPurchase('token', overrides)

    await expect(verifyReceipt('token')).rejects.toMatchObject({ code: 'receipt_invalid' })
  })

  it('rejects a malformed token and a fake store receipt before any request', async () => {
    for (const receipt of ['..', 'a/b', encodeFakeReceipt(createSubscription())]) {
      await expect(verifyReceipt(receipt)).rejects.toMatchObject({ code: 'receipt_invalid' })
    }
    expect(mockApi.requests).toEqual([])
  })

  it.each([
    [400, 'receipt_invalid'],
    [410, 'receipt_invalid'],
    [403, 'store_unavailable'],
    [503, 'store_unavailable'],
  ])('maps API status %i to %s', async (status, code) => {
    mockApi.setReply(`${TOKENS_PATH}/token`, {}, status)

    await expect(verifyReceipt('token')).rejects.toMatchObject({ code })
  })

  it('maps OAuth status 400 to store_unavailable', async () => {
    mockApi.setReply(OAUTH_PATH, { error: 'invalid_grant' }, 400)

    await expect(verifyReceipt('token')).rejects.toMatchObject({ code: 'store_unavailable' })
  })
})
