import { PRODUCT_IDS, productIdSchema } from '@smidge/core/entitlement/products'
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap'
import type { StoreProduct } from '@/lib/services/billing'

const DAY_COUNT_BY_UNIT = { day: 1, week: 7, month: 30, year: 365, unknown: 0 }

export interface StoreOffer extends StoreProduct {
  /** Selects the base plan or the trial on Google Play. */
  offerToken?: string | null
}

/** Returns the offer that this store account would get for each product on sale. */
export async function fetchOffers(isSubscribed: boolean): Promise<StoreOffer[]> {
  const products = await fetchProducts({ skus: [...PRODUCT_IDS], type: 'subs' })
  const offers = await Promise.all(
    (products as ProductSubscription[]).map((product) =>
      product.platform === 'ios'
        ? fetchAppStoreOffer(product, isSubscribed)
        : getGooglePlayOffer(product)
    )
  )
  return offers.filter((offer) => offer !== null)
}

/** The App Store lists an introductory offer for every account, eligible or not. */
async function fetchAppStoreOffer(
  product: ProductSubscriptionIOS,
  isSubscribed: boolean
): Promise<StoreOffer> {
  const { subscriptionOffers, subscriptionGroupIdIOS: groupId } = product
  const trialOffer = subscriptionOffers?.find(
    (offer) => offer.type === 'introductory' && isFreeTrial(offer)
  )
  // A plan change within the subscription group never gets the introductory offer.
  const isEligible =
    !isSubscribed && trialOffer && groupId && (await isEligibleForIntroOfferIOS(groupId))
  return {
    productId: productIdSchema.parse(product.id),
    displayPrice: product.displayPrice,
    trialDayCount: isEligible ? getDayCount(trialOffer) : null,
  }
}

/** Google Play lists only the offers that the account is eligible for, and none if not on sale. */
function getGooglePlayOffer(product: ProductSubscriptionAndroid): StoreOffer | null {
  const trialOffer = product.subscriptionOffers.find(isFreeTrial)
  const basePlan = product.subscriptionOffers.find((offer) => offer.id === offer.basePlanIdAndroid)
  const offer = trialOffer ?? basePlan
  const recurringPhase = offer?.pricingPhasesAndroid?.pricingPhaseList.at(-1)
  if (!offer || !recurringPhase) return null
  return {
    productId: productIdSchema.parse(product.id),
    displayPrice: recurringPhase.formattedPrice,
    trialDayCount: trialOffer ? getDayCount(trialOffer) : null,
    offerToken: offer.offerTokenAndroid,
  }
}

function isFreeTrial(offer: SubscriptionOffer): boolean {
  return offer.paymentMode === 'free-trial'
}

function getDayCount({ period, periodCount }: SubscriptionOffer): number | null {
  // Google Play reports a `periodCount` of 0 for a phase that does not recur.
  return (period && DAY_COUNT_BY_UNIT[period.unit] * period.value * (periodCount || 1)) || null
}
