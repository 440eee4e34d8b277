import { androidpublisher, auth } from '@googleapis/androidpublisher'
import { beforeEach, describe, expect, it } from 'vitest'
import { encodeFakeReceipt } from '../../../dev/server/fake-receipt'
import { createGooglePlayVerifier } from '../../src/entitlement/stores/google-play-verifier'
import { setUpMockStoreApi } from '../fixtures/mock-store-api'
import { createSubscription, DAY_MS } from '../fixtures/test-server'

const PACKAGE_NAME = 'com.example.smidge'
const TOKENS_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens`
const OAUTH_PATH = '/oauth'
const START_TIME = new Date(Date.now() - DAY_MS)
const EXPIRY_TIME = new Date(Date.now() + 6 * DAY_MS)
const LINE_ITEM = { productId: 'smidge.elite.annual', expiryTime: EXPIRY_TIME }

const mockApi = setUpMockStoreApi()

beforeEach(() => {
  mockApi.setReply(OAUTH_PATH, { access_token: 'access-token' })
})

function verifyReceipt(receipt: string, { allowsSandbox = false } = {}) {
  const authClient = new auth.OAuth2({
    endpoints: { oauth2TokenUrl: mockApi.url + OAUTH_PATH },
    credentials: { refresh_token: 'refresh-token' },
  })
  const publisher = androidpublisher({ version: 'v3', auth: authClient, rootUrl: mockApi.url })
  return createGooglePlayVerifier({
    packageName: PACKAGE_NAME,
    allowsSandbox,
    publisher,
  }).verifyReceipt(receipt)
}

function setPurchase(token: string, overrides = {}) {
  mockApi.setReply(`${TOKENS_PATH}/${token}`, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    startTime: START_TIME,
    lineItems: [LINE_ITEM],
    ...overrides,
  })
}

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

  it('follows linkedPurchaseToken until a token is no longer on record', async () => {
    setPurchase('third', { linkedPurchaseToken: 'second' })
    setPurchase('second', { linkedPurchaseToken: 'first' })
    mockApi.setReply(`${TOKENS_PATH}/first`, {}, 410)

    expect((await verifyReceipt('third')).replacedTransactionIds).toEqual(['second', 'first'])
  })

  it('keeps the current plan during a deferred downgrade', async () => {
    setPurchase('token', { lineItems: [{ productId: 'smidge.premium.annual' }, LINE_ITEM] })

    expect((await verifyReceipt('token')).productId).toBe('smidge.elite.annual')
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
    setPurchase('token')
    mockApi.setReply(OAUTH_PATH, { error: 'invalid_grant' }, 400)

    await expect(verifyReceipt('token')).rejects.toMatchObject({ code: 'store_unavailable' })
  })
})
