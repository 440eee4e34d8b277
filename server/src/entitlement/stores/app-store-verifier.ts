import { setTimeout as delay } from 'node:timers/promises'
import {
  APIException,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  TransactionReason,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
} from '@apple/app-store-server-library'
import { z } from 'zod'
import { ApiError } from '../../http/api-error'
import { getAccessEnd, parseProductId, STORE_TIMEOUT_MS } from './store-verifier'
import type { StoreSubscription, StoreVerifier } from './store-verifier'

export interface AppStoreOptions {
  bundleId: string
  appAppleId: number
  /** Apple's root certificates, in DER or PEM. */
  rootCertificates: Buffer[]
  allowsSandbox: boolean
  /** Checks the signing certificates over OCSP. */
  checksRevocation: boolean
  createApiClient(environment: Environment): AppStoreServerAPIClient
}

// The library declares every field optional. These are present for an auto-renewable subscription.
const statusItemSchema = z.object({
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
})
const transactionDatesSchema = z.object({
  purchaseDate: z.number(),
  originalPurchaseDate: z.number(),
  expiresDate: z.number(),
})

/** Its transaction ids are `<environment>:<originalTransactionId>`. */
export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  const fetchSubscription = (transactionId: string): Promise<StoreSubscription> =>
    // The API client has no timeout option.
    Promise.race([querySubscription(options, transactionId), rejectOnTimeout()]).catch(
      throwUnavailableError
    )

  return {
    // A signature stays valid after a refund, so the receipt only identifies the subscription.
    verifyReceipt: async (receipt) => fetchSubscription(await readTransactionId(options, receipt)),
    fetchSubscription,
  }
}

async function readTransactionId(
  options: AppStoreOptions,
  receipt: string,
  environment = Environment.PRODUCTION
): Promise<string> {
  try {
    const dataVerifier = createDataVerifier(options, environment)
    const transaction = await dataVerifier.verifyAndDecodeTransaction(receipt)
    parseProductId(transaction.productId)
    return `${environment}:${transaction.originalTransactionId}`
  } catch (error) {
    if (!(error instanceof VerificationException)) throw error
    const { status } = error
    if (status === VerificationStatus.INVALID_ENVIRONMENT && environment !== Environment.SANDBOX) {
      return readTransactionId(options, receipt, Environment.SANDBOX)
    }
    if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throwUnavailableError(error)
    throw new ApiError('receipt_invalid', `Receipt rejected: ${VerificationStatus[status]}`)
  }
}

async function querySubscription(
  options: AppStoreOptions,
  transactionId: string
): Promise<StoreSubscription> {
  const [environment, originalTransactionId] = transactionId.split(':') as [Environment, string]
  const dataVerifier = createDataVerifier(options, environment)
  const { data: groups = [] } = await options
    .createApiClient(environment)
    .getAllSubscriptionStatuses(originalTransactionId)
  const { status, signedTransactionInfo, signedRenewalInfo } = statusItemSchema.parse(
    groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId)
  )

  const transaction = await dataVerifier.verifyAndDecodeTransaction(signedTransactionInfo)
  const dates = transactionDatesSchema.parse(transaction)
  const isRenewal = transaction.transactionReason === TransactionReason.RENEWAL
  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD
  const { gracePeriodExpiresDate } = isInGracePeriod
    ? await dataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
    : {}
  const hasAccess = (status === Status.ACTIVE || isInGracePeriod) && !transaction.revocationDate
  const expiryTimeMs = transaction.revocationDate ?? gracePeriodExpiresDate ?? dates.expiresDate

  return {
    transactionId,
    replacedTransactionIds: [],
    productId: parseProductId(transaction.productId),
    purchasedAt: new Date(isRenewal ? dates.originalPurchaseDate : dates.purchaseDate),
    expiresAt: getAccessEnd(expiryTimeMs, hasAccess),
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
  }
}

/** `environment` never comes from a receipt: the library skips the signature for Xcode's. */
function createDataVerifier(
  options: AppStoreOptions,
  environment: Environment
): SignedDataVerifier {
  const { rootCertificates, checksRevocation, bundleId, appAppleId, allowsSandbox } = options
  if (environment !== Environment.PRODUCTION && !allowsSandbox) {
    throw new ApiError('receipt_invalid', 'This server accepts only production purchases')
  }
  return new SignedDataVerifier(
    rootCertificates,
    checksRevocation,
    environment,
    bundleId,
    appAppleId
  )
}

async function rejectOnTimeout(): Promise<never> {
  await delay(STORE_TIMEOUT_MS, undefined, { ref: false })
  throw new Error(`No response within ${STORE_TIMEOUT_MS} ms`)
}

function throwUnavailableError(cause: unknown): never {
  if (cause instanceof ApiError) throw cause
  const suffix = cause instanceof APIException ? ` with status ${cause.httpStatusCode}` : ''
  throw new ApiError('store_unavailable', `App Store request failed${suffix}`, { cause })
}
