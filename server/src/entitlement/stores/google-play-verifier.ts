import type { androidpublisher_v3 } from '@googleapis/androidpublisher'
import { ApiError } from '../../http/api-error'
import {
  createSandboxError,
  getAccessEnd,
  parseProductId,
  STORE_TIMEOUT_MS,
} from './store-verifier'
import type { StoreSubscription, StoreVerifier } from './store-verifier'

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2

interface GooglePlayOptions {
  packageName: string
  allowsSandbox: boolean
  publisher: androidpublisher_v3.Androidpublisher
}

const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,2047}$/
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410]
const MAX_REPLACED_TOKEN_COUNT = 10
/** A cancelled subscription lasts until its expiry time. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]

/** Its receipts and transaction ids are both purchase tokens. */
export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  const fetchSubscription = (token: string): Promise<StoreSubscription> =>
    querySubscription(options, token)
  return { verifyReceipt: fetchSubscription, fetchSubscription }
}

async function querySubscription(
  options: GooglePlayOptions,
  token: string
): Promise<StoreSubscription> {
  const purchase = await fetchPurchase(options, token)
  if (!purchase) {
    throw new ApiError(
      'receipt_invalid',
      `receipt is not a purchase token of ${options.packageName}`
    )
  }
  if (purchase.testPurchase && !options.allowsSandbox) throw createSandboxError()

  // A deferred plan change adds a line item that has no expiryTime until it takes effect.
  const lineItem = (purchase.lineItems ?? [])
    .flatMap((item) =>
      item.expiryTime ? { ...item, expiryTimeMs: Date.parse(item.expiryTime) } : []
    )
    .sort((first, second) => second.expiryTimeMs - first.expiryTimeMs)
    .at(0)
  if (!purchase.startTime || !lineItem) {
    throw new ApiError('receipt_invalid', `The purchase is unpaid: ${purchase.subscriptionState}`)
  }

  const hasAccess = STATES_WITH_ACCESS.includes(purchase.subscriptionState ?? '')
  return {
    transactionId: token,
    replacedTransactionIds: await listReplacedTokens(options, purchase),
    productId: parseProductId(lineItem.productId),
    purchasedAt: new Date(purchase.startTime),
    expiresAt: getAccessEnd(lineItem.expiryTimeMs, hasAccess),
    isTrial: Boolean(lineItem.offerPhase?.freeTrial),
  }
}

async function listReplacedTokens(
  options: GooglePlayOptions,
  purchase: PlayPurchase
): Promise<string[]> {
  const tokens: string[] = []
  let token = purchase.linkedPurchaseToken
  while (token && tokens.length < MAX_REPLACED_TOKEN_COUNT) {
    tokens.push(token)
    token = (await fetchPurchase(options, token))?.linkedPurchaseToken
  }
  return tokens
}

/** Returns undefined for a token that is malformed, of another app, or no longer on record. */
async function fetchPurchase(
  { publisher, packageName }: GooglePlayOptions,
  token: string
): Promise<PlayPurchase | undefined> {
  if (!PURCHASE_TOKEN_PATTERN.test(token)) return undefined
  try {
    const { data } = await publisher.purchases.subscriptionsv2.get(
      { packageName, token },
      { timeout: STORE_TIMEOUT_MS, retry: false }
    )
    return data
  } catch (error) {
    const { status, code, config } = error as {
      status?: number
      code?: string
      config?: { url: URL }
    }
    // The OAuth endpoint also returns 400, when the service account's key has been revoked.
    const isPurchaseRequest = String(config?.url).includes('/purchases/')
    if (isPurchaseRequest && UNKNOWN_TOKEN_STATUSES.includes(status ?? 0)) return undefined
    // The library's message can contain the request URL, and with it the purchase token.
    const cause = new Error(`${isPurchaseRequest ? 'API' : 'OAuth'} error ${status ?? code}`)
    throw new ApiError('store_unavailable', 'Google Play request failed', { cause })
  }
}
