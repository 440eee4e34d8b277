import type { X509Certificate } from 'node:crypto'
import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  TransactionReason,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
} from '@apple/app-store-server-library'
import { decodeJwt } from 'jose'
import { z } from 'zod'
import { ApiError, hasErrorCode } from '../http/api-error'
import { createParsedTextSchema } from '../http/input-schemas'
import {
  createSandboxError,
  getAccessEnd,
  getScheduledProductId,
  parseProductId,
} from './store-verifier'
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

/** The codes that Apple documents as final. Each `_RETRYABLE` variant counts as an outage. */
const UNKNOWN_TRANSACTION_ERRORS: unknown[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.APP_NOT_FOUND,
  APIError.INVALID_ORIGINAL_TRANSACTION_ID,
  APIError.INVALID_TRANSACTION_ID,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]
/** Without a `cause`, these report an untrusted root, a certificate's dates or its OCSP status. */
const CHAIN_FAILURE_STATUSES = [
  VerificationStatus.VERIFICATION_FAILURE,
  VerificationStatus.INVALID_CERTIFICATE,
  VerificationStatus.FAILURE,
]

const unverifiedTransactionIdSchema = createParsedTextSchema<unknown>(decodeJwt, 'must be a JWS')
  .pipe(
    z.object({
      environment: z.literal([Environment.PRODUCTION, Environment.SANDBOX]),
      originalTransactionId: z.string().regex(/^\d+$/),
    })
  )
  .transform(({ environment, originalTransactionId }) => `${environment}:${originalTransactionId}`)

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
    querySubscription(getClients, transactionId).catch(throwQueryError)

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
    if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throwQueryError(error)
    if (!error.cause && CHAIN_FAILURE_STATUSES.includes(status)) {
      await assertStoreReplyVerifies(getClients, receipt)
    }
    const message = `Receipt rejected: ${VerificationStatus[status]}`
    throw new ApiError('receipt_invalid', message, { cause: error })
  }
}

/**
 * A forged chain and a wrong root certificate on this server fail identically. Only in the second
 * case does the App Store's own reply fail too, and this then rejects with `store_unavailable`.
 */
async function assertStoreReplyVerifies(getClients: GetClients, receipt: string): Promise<void> {
  const { data: transactionId } = unverifiedTransactionIdSchema.safeParse(receipt)
  if (!transactionId) return
  try {
    await querySubscription(getClients, transactionId).catch(throwQueryError)
  } catch (error) {
    if (!hasErrorCode(error, 'receipt_invalid')) throw error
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
  const renewal = await dataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
  const gracePeriodExpiresDate = isInGracePeriod ? renewal.gracePeriodExpiresDate : undefined
  const renewalProductId =
    renewal.autoRenewStatus === AutoRenewStatus.ON && renewal.autoRenewProductId
  const productId = parseProductId(transaction.productId)
  const hasAccess = (status === Status.ACTIVE || isInGracePeriod) && !transaction.revocationDate
  const expiryTimeMs = transaction.revocationDate ?? gracePeriodExpiresDate ?? dates.expiresDate

  return {
    transactionId,
    replacedTransactionIds: [],
    productId,
    scheduledProductId: getScheduledProductId(productId, renewalProductId),
    purchasedAt: new Date(isRenewal ? dates.originalPurchaseDate : dates.purchaseDate),
    expiresAt: getAccessEnd(expiryTimeMs, hasAccess ? 'active' : 'ended'),
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
  }
}

function createClients(options: AppStoreOptions, environment: Environment): EnvironmentClients {
  const { rootCertificates, checksRevocation, bundleId, appAppleId } = options
  return {
    dataVerifier: new AppStoreDataVerifier(
      rootCertificates,
      checksRevocation,
      environment,
      bundleId,
      appAppleId
    ),
    apiClient: options.createApiClient(environment),
  }
}

/** The library fails to parse an OCSP reply such as `tryLater`, and reports that as final. */
class AppStoreDataVerifier extends SignedDataVerifier {
  protected override checkOCSPStatus(
    certificate: X509Certificate,
    issuer: X509Certificate
  ): Promise<void> {
    return super.checkOCSPStatus(certificate, issuer).catch((cause: unknown) => {
      if (cause instanceof VerificationException) throw cause
      throw new VerificationException(
        VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
        new Error('The OCSP reply contains no certificate status', { cause })
      )
    })
  }
}

function throwQueryError(cause: unknown): never {
  if (cause instanceof ApiError) throw cause
  const isFinal =
    cause instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(cause.apiError)
  throw new ApiError(isFinal ? 'receipt_invalid' : 'store_unavailable', describeFailure(cause), {
    cause,
  })
}

/** The library's exceptions have empty messages. */
function describeFailure(error: unknown): string {
  if (error instanceof APIException) {
    return `App Store request failed with status ${error.httpStatusCode}, errorCode ${error.apiError}`
  }
  if (!(error instanceof VerificationException)) return 'App Store request failed'
  return error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ? 'The OCSP responder is unavailable'
    : `App Store reply rejected: ${VerificationStatus[error.status]}; check APP_STORE_ROOT_CERTIFICATE_PATHS`
}
