import type { androidpublisher_v3 } from '@googleapis/androidpublisher'
import { ApiError } from '../http/api-error'
import {
  createSandboxError,
  getAccessEnd,
  getScheduledProductId,
  parseProductId,
  STORE_TIMEOUT_MS,
} from './store-verifier'
import type { AccessState, StoreSubscription, StoreVerifier } from './store-verifier'

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2

interface GooglePlayOptions {
  packageName: string
  allowsSandbox: boolean
  publisher: androidpublisher_v3.Androidpublisher
}

const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,2047}$/
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410]
const MAX_REPLACED_TOKEN_COUNT = 10
const REQUEST_OPTIONS = { timeout: STORE_TIMEOUT_MS, retry: false }
const ACCESS_BY_SUBSCRIPTION_STATE: Partial<Record<string, AccessState>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'canceled',
}

interface RequestFailure {
  status?: number
  code?: string
  config?: { url: URL }
}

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

  const productId = parseProductId(lineItem.productId)
  const accessState = ACCESS_BY_SUBSCRIPTION_STATE[purchase.subscriptionState ?? ''] ?? 'ended'
  const renewalProductId = accessState === 'active' && lineItem.deferredItemReplacement?.productId
  const needsAcknowledgment =
    accessState !== 'ended' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
  return {
    transactionId: token,
    replacedTransactionIds: await listReplacedTokens(options, purchase),
    productId,
    scheduledProductId: getScheduledProductId(productId, renewalProductId),
    purchasedAt: new Date(purchase.startTime),
    expiresAt: getAccessEnd(lineItem.expiryTimeMs, accessState),
    isTrial: Boolean(lineItem.offerPhase?.freeTrial),
    ...(needsAcknowledgment && {
      acknowledgePurchase: () => acknowledgePurchase(options, token, productId),
    }),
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
    const { subscriptionsv2 } = publisher.purchases
    return (await subscriptionsv2.get({ packageName, token }, REQUEST_OPTIONS)).data
  } catch (error) {
    const failure = error as RequestFailure
    if (isApiFailure(failure) && UNKNOWN_TOKEN_STATUSES.includes(failure.status ?? 0))
      return undefined
    throwUnavailableError(failure)
  }
}

async function acknowledgePurchase(
  { publisher, packageName }: GooglePlayOptions,
  token: string,
  subscriptionId: string
): Promise<void> {
  await publisher.purchases.subscriptions
    .acknowledge({ packageName, subscriptionId, token, requestBody: {} }, REQUEST_OPTIONS)
    .catch(throwUnavailableError)
}

/** False for the OAuth endpoint, which returns 400 when the service account's key is revoked. */
function isApiFailure({ config }: RequestFailure): boolean {
  return String(config?.url).includes('/purchases/')
}

function throwUnavailableError(failure: RequestFailure): never {
  // The library's message can contain the request URL, and with it the purchase token.
  const endpointName = isApiFailure(failure) ? 'API' : 'OAuth'
  const cause = new Error(`${endpointName} error ${failure.status ?? failure.code}`)
  throw new ApiError('store_unavailable', 'Google Play request failed', { cause })
}
