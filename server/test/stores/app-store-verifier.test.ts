import { APIError, SignedDataVerifier, Status } from '@apple/app-store-server-library'
import { decodeJwt, UnsecuredJWT } from 'jose'
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest'
import { encodeFakeReceipt } from '../../../dev/server/fake-receipt'
import { createCertificateChain } from '../fixtures/certificate-chain'
import {
  BUNDLE_ID,
  createMockAppStore,
  NOW_MS,
  OCSP_PATH,
  STATUS_PATH,
  TRANSACTION,
} from '../fixtures/mock-app-store'
import { startMockStoreApi } from '../fixtures/mock-store-api'
import { createSubscription, DAY_MS } from '../fixtures/test-data'

const mockApi = await startMockStoreApi()
const { signTransaction, createVerifier, setStoreStatus } = createMockAppStore(mockApi)
const receipt = await signTransaction()
const [header, , signature] = receipt.split('.')
const alteredPayload = (await signTransaction({ originalTransactionId: '2000' })).split('.')[1]
const invalidReceipts = Object.entries({
  'an altered payload': [header, alteredPayload, signature].join('.'),
  'no signature and the Xcode environment': new UnsecuredJWT({
    ...TRANSACTION,
    environment: 'Xcode',
  }).encode(),
  'the LocalTesting environment': await signTransaction({ environment: 'LocalTesting' }),
  "another app's bundleId": await signTransaction({ bundleId: 'com.example.other' }),
  'an unknown productId': await signTransaction({ productId: 'smidge.lifetime' }),
  "the fake store's format": encodeFakeReceipt(createSubscription()),
})

beforeEach(mockApi.clearRequests)
afterAll(mockApi.close)

describe('App Store verifier', () => {
  it('returns the subscription that the authenticated status request reports', async () => {
    await setStoreStatus(Status.ACTIVE, { offerDiscountType: 'FREE_TRIAL' })

    expect(await createVerifier().verifyReceipt(receipt)).toEqual({
      transactionId: 'Production:1000',
      replacedTransactionIds: [],
      productId: 'smidge.elite.annual',
      purchasedAt: new Date(TRANSACTION.purchaseDate),
      expiresAt: new Date(TRANSACTION.expiresDate),
      isTrial: true,
    })
    const apiToken = mockApi.requests[0].authorization!.replace('Bearer ', '')
    expect(decodeJwt(apiToken)).toMatchObject({ iss: 'issuer-id', bid: BUNDLE_ID })
  })

  it.each(invalidReceipts)(
    'rejects a receipt with %s before any request',
    async (_name, invalidReceipt) => {
      await setStoreStatus(Status.ACTIVE)

      for (const allowsSandbox of [false, true]) {
        await expect(
          createVerifier({ allowsSandbox }).verifyReceipt(invalidReceipt)
        ).rejects.toMatchObject({ code: 'receipt_invalid' })
      }
      expect(mockApi.requests).toEqual([])
    }
  )

  it('accepts a sandbox receipt only with allowsSandbox', async () => {
    await setStoreStatus(Status.ACTIVE, { environment: 'Sandbox' })
    const sandboxReceipt = await signTransaction({ environment: 'Sandbox' })

    await expect(createVerifier().verifyReceipt(sandboxReceipt)).rejects.toMatchObject({
      code: 'receipt_invalid',
    })
    expect(
      await createVerifier({ allowsSandbox: true }).verifyReceipt(sandboxReceipt)
    ).toMatchObject({ transactionId: 'Sandbox:1000' })
  })

  it.each([
    ['revoked', Status.REVOKED, { revocationDate: NOW_MS - DAY_MS }],
    ['expired', Status.EXPIRED, { expiresDate: NOW_MS - DAY_MS }],
    ['in billing retry', Status.BILLING_RETRY, { expiresDate: NOW_MS - DAY_MS }],
  ])(
    'ends access for a valid receipt whose subscription is now %s',
    async (_name, status, overrides) => {
      await setStoreStatus(status, overrides)

      expect((await createVerifier().verifyReceipt(receipt)).expiresAt).toEqual(
        new Date(NOW_MS - DAY_MS)
      )
    }
  )

  it('extends access to the end of a billing grace period', async () => {
    const gracePeriodExpiresDate = NOW_MS + 15 * DAY_MS
    await setStoreStatus(
      Status.BILLING_GRACE_PERIOD,
      { expiresDate: NOW_MS - DAY_MS },
      { gracePeriodExpiresDate }
    )

    expect((await createVerifier().verifyReceipt(receipt)).expiresAt).toEqual(
      new Date(gracePeriodExpiresDate)
    )
  })

  it('reports the original purchase date for a renewal', async () => {
    await setStoreStatus(Status.ACTIVE, { transactionReason: 'RENEWAL' })

    expect(await createVerifier().fetchSubscription('Production:1000')).toMatchObject({
      purchasedAt: new Date(TRANSACTION.originalPurchaseDate),
      isTrial: false,
    })
  })

  it('reuses one SignedDataVerifier, which holds the OCSP cache, for all receipts', async () => {
    const decodeTransaction = vi.spyOn(SignedDataVerifier.prototype, 'verifyAndDecodeTransaction')
    onTestFinished(() => decodeTransaction.mockRestore())
    await setStoreStatus(Status.ACTIVE)
    const verifier = createVerifier()
    await verifier.verifyReceipt(receipt)
    await verifier.verifyReceipt(receipt)

    expect(new Set(decodeTransaction.mock.contexts).size).toBe(1)
  })

  it.each([
    [1, 'smidge.premium.monthly', 'smidge.premium.monthly'],
    [1, TRANSACTION.productId, undefined],
    [0, 'smidge.premium.monthly', undefined],
  ])(
    'maps autoRenewStatus %i for %s to scheduledProductId %s',
    async (autoRenewStatus, autoRenewProductId, expectedProductId) => {
      await setStoreStatus(Status.ACTIVE, {}, { autoRenewStatus, autoRenewProductId })

      expect((await createVerifier().verifyReceipt(receipt)).scheduledProductId).toBe(
        expectedProductId
      )
    }
  )

  it('keeps access for status ACTIVE with a past expiresDate', async () => {
    await setStoreStatus(Status.ACTIVE, { expiresDate: NOW_MS - 5_000 })

    expect((await createVerifier().verifyReceipt(receipt)).expiresAt > new Date()).toBe(true)
  })

  it('distinguishes a forged chain from a wrong root certificate on the server', async () => {
    await setStoreStatus(Status.ACTIVE)
    const { rootCertificate, signPayload } = createCertificateChain()

    await expect(
      createVerifier().verifyReceipt(await signPayload(TRANSACTION))
    ).rejects.toMatchObject({ code: 'receipt_invalid' })
    await expect(
      createVerifier({ rootCertificates: [rootCertificate] }).verifyReceipt(receipt)
    ).rejects.toMatchObject({
      code: 'store_unavailable',
      message: expect.stringContaining('APP_STORE_ROOT_CERTIFICATE_PATHS'),
      cause: expect.any(Error),
    })
  })

  it('rejects with store_unavailable when the OCSP responder replies tryLater', async () => {
    await setStoreStatus(Status.ACTIVE)
    mockApi.setReply(OCSP_PATH, Buffer.from('30030a0103', 'hex'))

    await expect(
      createVerifier({ checksRevocation: true }).verifyReceipt(receipt)
    ).rejects.toMatchObject({
      code: 'store_unavailable',
      cause: { cause: { message: 'The OCSP reply contains no certificate status' } },
    })
  })

  it.each([
    ['ACCOUNT_NOT_FOUND', 'receipt_invalid'],
    ['ORIGINAL_TRANSACTION_ID_NOT_FOUND', 'receipt_invalid'],
    ['TRANSACTION_ID_NOT_FOUND', 'receipt_invalid'],
    ['ACCOUNT_NOT_FOUND_RETRYABLE', 'store_unavailable'],
    ['ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE', 'store_unavailable'],
  ] as const)('maps errorCode %s to %s', async (errorName, code) => {
    mockApi.setReply(STATUS_PATH, { errorCode: APIError[errorName] }, 404)

    await expect(createVerifier().fetchSubscription('Production:1000')).rejects.toMatchObject({
      code,
    })
  })

  it.each([401, 429, 500])('rejects with store_unavailable on status %i', async (status) => {
    mockApi.setReply(STATUS_PATH, {}, status)

    await expect(createVerifier().verifyReceipt(receipt)).rejects.toMatchObject({
      code: 'store_unavailable',
    })
  })
})
