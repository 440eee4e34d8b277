import {
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
  type RequestSubscriptionAndroidProps,
} from 'expo-iap'
import type { StorePurchase } from '@/lib/services/billing'
import type { StoreOffer } from './store-offers'

/** How long the outcome's event may follow the end of `requestPurchase`. */
const EVENT_TIMEOUT_MS = 1_000

interface PurchaseFlowOptions {
  offer: StoreOffer
  currentPurchase: StorePurchase | null
  /** The change starts at renewal. The App Store derives this from the products' ranks. */
  isDeferred: boolean
}

/**
 * Shows the store's sheet. The outcome arrives as an event: on Android, `requestPurchase` also
 * resolves after a failure. Resolves to null if the sheet closes with no transaction for the
 * product, as it does for a deferred change.
 */
export function runPurchaseFlow(options: PurchaseFlowOptions): Promise<Purchase | null> {
  const { productId } = options.offer
  const request = { apple: { sku: productId }, google: createGooglePlayRequest(options) }
  const subscriptions: { remove(): void }[] = []

  return new Promise<Purchase | null>((resolve, reject) => {
    subscriptions.push(
      purchaseUpdatedListener((purchase) => purchase.productId === productId && resolve(purchase)),
      purchaseErrorListener(reject)
    )
    requestPurchase({ type: 'subs', request }).then(
      () => setTimeout(() => resolve(null), EVENT_TIMEOUT_MS),
      reject
    )
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()))
}

function createGooglePlayRequest({
  offer: { productId: sku, offerToken },
  currentPurchase,
  isDeferred,
}: PurchaseFlowOptions): RequestSubscriptionAndroidProps {
  return {
    skus: [sku],
    subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    // Without the old token, Google Play would bill both subscriptions.
    purchaseToken: currentPurchase?.receipt,
    subscriptionProductReplacementParams: currentPurchase && {
      oldProductId: currentPurchase.productId,
      replacementMode: isDeferred ? 'deferred' : 'with-time-proration',
    },
  }
}
