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
import { createSandboxError, getAccessEnd, parseProductId } from './store-verifier'
import type { StoreSubscription, StoreVerifier } from './store-verifier'

interface AppStoreOptions {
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

interface EnvironmentClients {
  dataVerifier: SignedDataVerifier
  apiClient: AppStoreServerAPIClient
}

/** Throws for an environment that this server does not accept. */
type GetClients = (environment: Environment) => EnvironmentClients

/** Its transaction ids are `<environment>:<originalTransactionId>`. */
export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  // Created once, because each SignedDataVerifier caches its OCSP results. There is none for the
  // Xcode and LocalTesting environments, for which the library skips the signature check.
  const productionClients = createClients(options, Environment.PRODUCTION)
  const sandboxClients = createClients(options, Environment.SANDBOX)
  const getClients: GetClients = (environment) => {
    if (environment === Environment.PRODUCTION) return productionClients
    if (!options.allowsSandbox) throw createSandboxError()
    return sandboxClients
  }
  const fetchSubscription = (transactionId: string): Promise<StoreSubscription> =>
    querySubscription(getClients, transactionId).catch(throwUnavailableError)

  return {
    // A signature stays valid after a refund, so the receipt only identifies the subscription.
    verifyReceipt: async (receipt) =>
      fetchSubscription(await readTransactionId(getClients, receipt)),
    fetchSubscription,
  }
}

async function readTransactionId(
  getClients: GetClients,
  receipt: string,
  environment = Environment.PRODUCTION
): Promise<string> {
  try {
    const { dataVerifier } = getClients(environment)
    const transaction = await dataVerifier.verifyAndDecodeTransaction(receipt)
    parseProductId(transaction.productId)
    return `${environment}:${transaction.originalTransactionId}`
  } catch (error) {
    if (!(error instanceof VerificationException)) throw error
    const { status } = error
    if (status === VerificationStatus.INVALID_ENVIRONMENT && environment !== Environment.SANDBOX) {
      return readTransactionId(getClients, receipt, Environment.SANDBOX)
    }
    if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throwUnavailableError(error)
    throw new ApiError('receipt_invalid', `Receipt rejected: ${VerificationStatus[status]}`)
  }
}

async function querySubscription(
  getClients: GetClients,
  transactionId: string
): Promise<StoreSubscription> {
  const [environment, originalTransactionId] = transactionId.split(':') as [Environment, string]
  const { dataVerifier, apiClient } = getClients(environment)
  const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId)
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

function createClients(options: AppStoreOptions, environment: Environment): EnvironmentClients {
  const { rootCertificates, checksRevocation, bundleId, appAppleId } = options
  return {
    dataVerifier: new SignedDataVerifier(
      rootCertificates,
      checksRevocation,
      environment,
      bundleId,
      appAppleId
    ),
    apiClient: options.createApiClient(environment),
  }
}

function throwUnavailableError(cause: unknown): never {
  if (cause instanceof ApiError) throw cause
  const suffix = cause instanceof APIException ? ` with status ${cause.httpStatusCode}` : ''
  throw new ApiError('store_unavailable', `App Store request failed${suffix}`, { cause })
}
