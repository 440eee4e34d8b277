// expo-iap's module. Its purchase tokens are receipts that the test server's store accepts.
import { randomUUID } from 'node:crypto'
import { PRODUCT_IDS, TRIAL_PRODUCT_ID } from '@smidge/core/entitlement/products'
import { encodeFakeReceipt } from '../../../server/fake-receipt'
import { waitForDuration } from './clock'
import { setAppState } from './device'
import { createNativeError, createTestState, emitModuleEvent, IS_IOS } from './native-module'

const SHEET_DURATION_MS = 500
const WEEK_MS = 7 * 24 * 3_600_000
const TRIAL_OFFER = { paymentMode: 'free-trial', period: { unit: 'week', value: 1 } }
const DISPLAY_PRICES = ['€4.49', '€34.99', '€8.99', '€69.99']

export const store = createTestState(() => ({
  isAvailable: true,
  /** `purchased`, `pending` or an expo-iap error code. */
  sheetOutcome: 'purchased',
  purchases: [],
  finishedTokens: new Set<string>(),
}))

export function addPurchase(productId, { isTrial = false, purchaseState = 'purchased' } = {}) {
  const id = randomUUID()
  const expiresAtMs = Date.now() + WEEK_MS
  const purchase = {
    id,
    productId,
    purchaseState,
    transactionId: id,
    transactionDate: Date.now(),
    quantity: 1,
    isAutoRenewing: true,
    purchaseToken: encodeFakeReceipt({
      originalTransactionId: id,
      productId,
      isTrial,
      purchasedAt: new Date().toISOString(),
      expiresAt: new Date(expiresAtMs).toISOString(),
    }),
    ...(IS_IOS ? { store: 'apple', expirationDateIOS: expiresAtMs } : { store: 'google' }),
  }
  store.purchases = [purchase]
  emitModuleEvent('ExpoIap', 'purchase-updated', purchase)
  return purchase
}

export function createBillingModules() {
  return {
    ExpoIap: {
      async initConnection() {
        if (store.isAvailable) return true
        throw createNativeError('init-connection', 'Failed to initialize billing connection')
      },
      ...(IS_IOS ? APP_STORE_FUNCTIONS : GOOGLE_PLAY_FUNCTIONS),
    },
  }
}

const APP_STORE_FUNCTIONS = {
  fetchProducts: async ({ skus }) => skus.map(createAppStoreProduct),
  isEligibleForIntroOfferIOS: async () => store.purchases.length === 0,
  getAvailableItems: async () => store.purchases,
  getPendingTransactionsIOS: async () => store.purchases.filter((item) => !isFinished(item)),
  finishTransaction: async ({ purchaseToken }) => void store.finishedTokens.add(purchaseToken),
  syncIOS: async () => true,
  requestPurchase: ({ request: { apple } }) => showSheet(apple.sku, apple.sku === TRIAL_PRODUCT_ID),
}

const GOOGLE_PLAY_FUNCTIONS = {
  fetchProducts: async (_type, skus) => skus.map(createGooglePlayProduct),
  getAvailableItems: async () =>
    store.purchases.map((item) => ({ ...item, isAcknowledgedAndroid: isFinished(item) })),
  acknowledgePurchaseAndroid: async (token) => void store.finishedTokens.add(token),
  requestPurchase: ({ subscriptionOffers: [{ sku, offerToken }] }) =>
    showSheet(sku, offerToken === 'trial-token'),
}

function isFinished({ purchaseToken }) {
  return store.finishedTokens.has(purchaseToken)
}

async function showSheet(productId: string, isTrial: boolean) {
  setAppState(IS_IOS ? 'inactive' : 'background')
  await waitForDuration(SHEET_DURATION_MS)
  setAppState('active')

  // StoreKit has no transaction for a purchase that awaits approval.
  const code = IS_IOS && store.sheetOutcome === 'pending' ? 'deferred-payment' : store.sheetOutcome
  if (code === 'purchased' || code === 'pending') {
    const purchase = addPurchase(productId, { isTrial, purchaseState: code })
    return IS_IOS ? purchase : [purchase]
  }
  const error = { code, message: code, productId }
  emitModuleEvent('ExpoIap', 'purchase-error', error)
  throw createNativeError(code, `OPENIAP_ERROR_JSON:${JSON.stringify(error)}`)
}

function createAppStoreProduct(id) {
  const trialOffer = { ...TRIAL_OFFER, type: 'introductory', periodCount: 1 }
  return {
    id,
    platform: 'ios',
    displayPrice: DISPLAY_PRICES[PRODUCT_IDS.indexOf(id)],
    subscriptionGroupIdIOS: 'plans',
    subscriptionOffers: id === TRIAL_PRODUCT_ID ? [trialOffer] : [],
  }
}

function createGooglePlayProduct(id) {
  const recurringPhase = { formattedPrice: DISPLAY_PRICES[PRODUCT_IDS.indexOf(id)] }
  const createOffer = (offerId, pricingPhaseList) => ({
    id: offerId,
    basePlanIdAndroid: 'base',
    offerTokenAndroid: `${offerId}-token`,
    pricingPhasesAndroid: { pricingPhaseList },
  })
  const subscriptionOffers = [createOffer('base', [recurringPhase])]
  if (id === TRIAL_PRODUCT_ID) {
    const offer = createOffer('trial', [{ formattedPrice: 'Free' }, recurringPhase])
    subscriptionOffers.push({ ...offer, ...TRIAL_OFFER, periodCount: 0 })
  }
  return { id, platform: 'android', subscriptionOffers }
}
