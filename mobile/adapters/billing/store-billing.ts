import { isUpgrade, productIdSchema, type ProductId } from '@smidge/core/entitlement/products'
import Constants from 'expo-constants'
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  isUserCancelledError,
  purchaseUpdatedListener,
  restorePurchases,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'expo-iap'
import { Platform } from 'react-native'
import type { Billing, PurchaseResult, StorePurchase } from '@/lib/services/billing'
import { runPurchaseFlow } from './purchase-flow'
import { fetchOffers } from './store-offers'

const PENDING_ERROR_CODES: unknown[] = [ErrorCode.DeferredPayment, ErrorCode.Pending]

export const storeBilling: Billing = {
  currentEntitlement: findActivePurchase,
  getProducts: async () => fetchOffers((await findActivePurchase()) !== null),
  async purchase(productId) {
    try {
      return await purchaseProduct(productId)
    } catch (error) {
      const { code } = error as { code?: ErrorCode }
      if (isUserCancelledError(error)) return { status: 'canceled' }
      if (PENDING_ERROR_CODES.includes(code)) return { status: 'pending' }
      const purchase = code === ErrorCode.AlreadyOwned ? await findActivePurchase() : null
      if (!purchase) throw error
      return { status: 'purchased', purchase }
    }
  },
  async restore() {
    await ensureConnection()
    // A dismissed App Store password prompt rejects without a purchase error code.
    await restorePurchases()
    const purchase = await findActivePurchase()
    return purchase ? { status: 'restored', purchase } : { status: 'not_found' }
  },
  async finishPurchase(verifiedPurchase) {
    await ensureConnection()
    for (const purchase of await listUnfinishedPurchases(verifiedPurchase)) {
      await finishTransaction({ purchase, isConsumable: false })
    }
  },
  async openSubscriptionManagement() {
    await deepLinkToSubscriptions({
      packageNameAndroid: Constants.expoConfig?.android?.package,
      skuAndroid: (await findActivePurchase())?.productId,
    })
  },
  subscribe(listener) {
    const subscription = purchaseUpdatedListener(() => listener())
    return () => subscription.remove()
  },
}

/** `initConnection` is idempotent, and reconnects after Google Play has dropped the connection. */
async function ensureConnection(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false')
}

async function purchaseProduct(productId: ProductId): Promise<PurchaseResult> {
  const currentPurchase = await findActivePurchase()
  const offers = await fetchOffers(currentPurchase !== null)
  const offer = offers.find((candidate) => candidate.productId === productId)
  if (!offer) throw new Error(`The store has no offer for ${productId}`)

  const isDeferred = currentPurchase !== null && !isUpgrade(currentPurchase.productId, productId)
  const transaction = await runPurchaseFlow({ offer, currentPurchase, isDeferred })
  if (transaction?.purchaseState === 'pending') return { status: 'pending' }
  if (isDeferred) return { status: 'scheduled' }
  const purchase = transaction ? convertPurchase(transaction) : await findActivePurchase()
  return purchase?.productId === productId
    ? { status: 'purchased', purchase }
    : { status: 'pending' }
}

/** Returns the highest tier: Google Play has no subscription groups, so an account can hold both. */
async function findActivePurchase(): Promise<StorePurchase | null> {
  await ensureConnection()
  const purchases = (await getAvailablePurchases()).flatMap((item) => convertPurchase(item) ?? [])
  if (Platform.OS === 'ios') await finishEndedTransactions(purchases)
  const isHighestTier = ({ productId }: StorePurchase): boolean =>
    !purchases.some((otherPurchase) => isUpgrade(productId, otherPurchase.productId))
  return purchases.find(isHighestTier) ?? null
}

/**
 * StoreKit can answer a new purchase with an unfinished transaction that has expired. One in a
 * billing grace period is also past its expiry, but it is active and still needs verification.
 */
async function finishEndedTransactions(activePurchases: StorePurchase[]): Promise<void> {
  const hasEnded = ({ id, expirationDateIOS, revocationDateIOS }: PurchaseIOS): boolean =>
    (revocationDateIOS ?? expirationDateIOS ?? Infinity) <= Date.now() &&
    !activePurchases.some(({ transactionId }) => transactionId === id)
  const transactions = (await getPendingTransactionsIOS()).filter(hasEnded)
  // A failure must not hide the active purchase. The next read repeats the attempt.
  await Promise.allSettled(
    transactions.map((purchase) => finishTransaction({ purchase, isConsumable: false }))
  )
}

/** Returns null for an unpaid purchase or an unknown product. */
function convertPurchase(purchase: Purchase): StorePurchase | null {
  const { data: productId } = productIdSchema.safeParse(purchase.productId)
  if (!productId || !purchase.purchaseToken || purchase.purchaseState !== 'purchased') return null
  const platform = Platform.OS === 'ios' ? 'ios' : 'android'
  return { platform, productId, receipt: purchase.purchaseToken, transactionId: purchase.id }
}

async function listUnfinishedPurchases(verifiedPurchase: StorePurchase): Promise<Purchase[]> {
  if (verifiedPurchase.platform === 'android') {
    const purchases: PurchaseAndroid[] = await getAvailablePurchases()
    return purchases.filter(
      ({ purchaseToken, isAcknowledgedAndroid }) =>
        purchaseToken === verifiedPurchase.receipt && !isAcknowledgedAndroid
    )
  }
  // Each App Store renewal is a transaction, and the verified one supersedes those before it.
  const transactions = await getPendingTransactionsIOS()
  const verifiedTransaction = transactions.find(({ id }) => id === verifiedPurchase.transactionId)
  if (!verifiedTransaction) return []
  return transactions.filter(
    ({ transactionDate }) => transactionDate <= verifiedTransaction.transactionDate
  )
}
