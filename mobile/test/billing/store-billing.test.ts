import * as iap from 'expo-iap'
import { Platform } from 'react-native'
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest'
import { storeBilling } from '@/adapters/billing/store-billing'

vi.mock('react-native', () => ({ Platform: {} }))
vi.mock('expo-constants', () => ({ default: {} }))
vi.mock('expo-iap', () => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
  },
  isUserCancelledError: (error) => error.code === 'user-cancelled',
  initConnection: vi.fn(async () => true),
  fetchProducts: vi.fn(),
  finishTransaction: vi.fn(),
  getAvailablePurchases: vi.fn(async () => []),
  getPendingTransactionsIOS: vi.fn(async () => []),
  isEligibleForIntroOfferIOS: vi.fn(),
  purchaseErrorListener: vi.fn(() => ({ remove() {} })),
  purchaseUpdatedListener: vi.fn(() => ({ remove() {} })),
  requestPurchase: vi.fn(async () => []),
}))

const PREMIUM_ID = 'smidge.premium.annual'
const ELITE_ID = 'smidge.elite.annual'
const TRIAL_FIELDS = { paymentMode: 'free-trial', period: { unit: 'week', value: 1 } }

function createPurchase(productId, fields = {}) {
  const purchaseToken = `token-${productId}`
  return { id: `id-${productId}`, productId, purchaseToken, purchaseState: 'purchased', ...fields }
}

/** Has the next `requestPurchase` call the newest listener of `addListener` with `payload`. */
function emitOnRequest(addListener, payload) {
  iap.requestPurchase.mockImplementationOnce(async () => addListener.mock.lastCall[0](payload))
}

const getFinishedIds = () => iap.finishTransaction.mock.calls.map(([{ purchase }]) => purchase.id)

beforeEach(() => void vi.resetAllMocks())

describe('storeBilling on the App Store', () => {
  beforeEach(() => {
    Platform.OS = 'ios'
    const subscriptionOffers = [{ type: 'introductory', periodCount: 1, ...TRIAL_FIELDS }]
    const product = { platform: 'ios', displayPrice: '£59.99', subscriptionGroupIdIOS: 'group' }
    iap.fetchProducts.mockResolvedValue([{ ...product, id: ELITE_ID, subscriptionOffers }])
  })

  it.each([
    [true, 7],
    [false, null],
  ])('maps trial eligibility %s to trialDayCount %s', async (isEligible, trialDayCount) => {
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible)

    expect(await storeBilling.getProducts()).toEqual([
      { productId: ELITE_ID, displayPrice: '£59.99', trialDayCount },
    ])
  })

  it('offers no trial to a current subscriber', async () => {
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(true)
    iap.getAvailablePurchases.mockResolvedValue([createPurchase(PREMIUM_ID)])

    expect(await storeBilling.getProducts()).toMatchObject([{ trialDayCount: null }])
  })

  it.each([
    ['user-cancelled', 'canceled'],
    ['deferred-payment', 'pending'],
  ])('maps the error %s to the status %s', async (code, status) => {
    iap.requestPurchase.mockRejectedValue({ code })

    expect(await storeBilling.purchase(ELITE_ID)).toEqual({ status })
  })

  it('finishes the verified transaction and earlier renewals, but not a later one', async () => {
    iap.getPendingTransactionsIOS.mockResolvedValue(
      [1, 2, 3].map((index) => createPurchase(ELITE_ID, { id: `${index}`, transactionDate: index }))
    )

    await storeBilling.finishPurchase({ platform: 'ios', transactionId: '2' })

    expect(getFinishedIds()).toEqual(['1', '2'])
  })

  it('finishes expired and revoked transactions, but not one in a grace period', async () => {
    const [pastMs, futureMs] = [Date.now() - 60_000, Date.now() + 60_000]
    const transactions = [
      { id: 'grace', expirationDateIOS: pastMs },
      { id: 'expired', expirationDateIOS: pastMs },
      { id: 'revoked', expirationDateIOS: futureMs, revocationDateIOS: pastMs },
      { id: 'unlisted', expirationDateIOS: futureMs },
    ].map((fields) => createPurchase(ELITE_ID, fields))
    iap.getPendingTransactionsIOS.mockResolvedValue(transactions)
    iap.getAvailablePurchases.mockResolvedValue([transactions[0]])

    expect(await storeBilling.currentEntitlement()).toMatchObject({ transactionId: 'grace' })
    expect(getFinishedIds()).toEqual(['expired', 'revoked'])
  })

  it('rejects when the connection fails, so that the plan is not treated as ended', async () => {
    iap.initConnection.mockResolvedValue(false)

    await expect(storeBilling.currentEntitlement()).rejects.toThrow('initConnection')
  })
})

describe('storeBilling on Google Play', () => {
  const createOffer = (id, prices, fields = {}) => ({
    id,
    basePlanIdAndroid: 'base',
    offerTokenAndroid: `offer-${id}`,
    pricingPhasesAndroid: { pricingPhaseList: prices.map((price) => ({ formattedPrice: price })) },
    ...fields,
  })
  const getLastRequest = () => iap.requestPurchase.mock.lastCall[0].request.google

  beforeEach(() => {
    Platform.OS = 'android'
    const offersById = {
      [PREMIUM_ID]: [createOffer('discount', ['€10', '€30']), createOffer('base', ['€30'])],
      [ELITE_ID]: [
        createOffer('base', ['€60']),
        createOffer('trial', ['Free', '€60'], { ...TRIAL_FIELDS, periodCount: 0 }),
      ],
      'smidge.elite.monthly': [],
    }
    iap.fetchProducts.mockResolvedValue(
      Object.entries(offersById).map(([id, subscriptionOffers]) => ({
        platform: 'android',
        id,
        subscriptionOffers,
      }))
    )
  })

  it('lists recurring prices, and omits a product without offers', async () => {
    expect(await storeBilling.getProducts()).toEqual([
      { productId: PREMIUM_ID, displayPrice: '€30', trialDayCount: null, offerToken: 'offer-base' },
      { productId: ELITE_ID, displayPrice: '€60', trialDayCount: 7, offerToken: 'offer-trial' },
    ])
  })

  it('replaces the old token at once on an upgrade, and leaves the purchase unfinished', async () => {
    iap.getAvailablePurchases.mockResolvedValue([createPurchase(PREMIUM_ID)])
    emitOnRequest(iap.purchaseUpdatedListener, createPurchase(ELITE_ID))

    const { purchase } = await storeBilling.purchase(ELITE_ID)

    expect(purchase).toMatchObject({ platform: 'android', receipt: `token-${ELITE_ID}` })
    expect(getLastRequest()).toEqual({
      skus: [ELITE_ID],
      subscriptionOffers: [{ sku: ELITE_ID, offerToken: 'offer-trial' }],
      purchaseToken: `token-${PREMIUM_ID}`,
      subscriptionProductReplacementParams: {
        oldProductId: PREMIUM_ID,
        replacementMode: 'with-time-proration',
      },
    })
    expect(getFinishedIds()).toEqual([])
  })

  it('defers a downgrade, which emits no event for the new product', async () => {
    vi.useFakeTimers()
    onTestFinished(vi.useRealTimers)
    iap.getAvailablePurchases.mockResolvedValue([createPurchase(ELITE_ID)])

    const result = storeBilling.purchase(PREMIUM_ID)
    await vi.runAllTimersAsync()

    expect(await result).toEqual({ status: 'scheduled' })
    expect(getLastRequest().subscriptionProductReplacementParams.replacementMode).toBe('deferred')
  })

  it('takes a cancellation or a failure from the error event', async () => {
    emitOnRequest(iap.purchaseErrorListener, { code: 'user-cancelled' })
    expect(await storeBilling.purchase(ELITE_ID)).toEqual({ status: 'canceled' })

    emitOnRequest(iap.purchaseErrorListener, { code: 'service-error' })
    await expect(storeBilling.purchase(ELITE_ID)).rejects.toEqual({ code: 'service-error' })
  })

  it('reports no entitlement for a pending purchase', async () => {
    const pendingPurchase = createPurchase(ELITE_ID, { purchaseState: 'pending' })
    emitOnRequest(iap.purchaseUpdatedListener, pendingPurchase)
    expect(await storeBilling.purchase(ELITE_ID)).toEqual({ status: 'pending' })

    iap.getAvailablePurchases.mockResolvedValue([pendingPurchase])
    expect(await storeBilling.currentEntitlement()).toBeNull()
  })

  it('selects the higher of two tiers, and acknowledges it once', async () => {
    const elitePurchase = createPurchase(ELITE_ID)
    iap.getAvailablePurchases.mockResolvedValue([createPurchase(PREMIUM_ID), elitePurchase])
    const purchase = await storeBilling.currentEntitlement()

    await storeBilling.finishPurchase(purchase)
    elitePurchase.isAcknowledgedAndroid = true
    await storeBilling.finishPurchase(purchase)

    expect(getFinishedIds()).toEqual([elitePurchase.id])
  })
})
