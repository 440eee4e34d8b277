import { randomInt } from 'node:crypto'
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@smidge/core/api/auth'
import { eq } from 'drizzle-orm'
import { insertAccount } from '../accounts/accounts'
import { runTransaction, type Transaction } from '../db/database'
import { accounts, type Account } from '../db/schema'
import { ApiError } from '../http/api-error'
import { linkAccountPurchase, listActivePurchases } from '../purchases/purchase-links'
import type { Dependencies } from '../services/dependencies'
import { MailDeliveryError, type OutgoingMail } from '../services/mailer'
import type { RateLimitCounter } from '../services/rate-limiter'
import type { Identity, Principal } from '../services/token-service'
import { mergeAnonymousAccount, transferFreeUsage } from './account-merge'
import {
  confirmCode,
  getRequesterKey,
  lockCandidateCodes,
  redeemCode,
  storeUnconfirmedCode,
  type CodeRequest,
  type Requester,
} from './sign-in-codes'

/** Replaces the requester's code. It never reads accounts, so the reply cannot reveal one. */
export async function sendSignInCode(
  dependencies: Dependencies,
  email: string,
  requester: Requester
): Promise<void> {
  const { mailer, rateLimiter } = dependencies
  const counters: RateLimitCounter[] = [
    ['codeResendsPerEmail', email, getRequesterKey(requester)],
    ['codesPerEmail', email, getRequesterKey(requester)],
    ['codesPerEmailAndClient', email, requester.clientKey],
    ['codesPerEmailTotal', email],
  ]
  await rateLimiter.consumePoints(counters)

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  // The mail can arrive before the SMTP server confirms it, or without a confirmation.
  await storeUnconfirmedCode(dependencies, { email, code, requester })
  try {
    await mailer.sendMail(composeCodeMail(email, code))
  } catch (cause) {
    await rateLimiter.restorePoints(counters)
    throw cause instanceof MailDeliveryError && cause.isRecipientRejected
      ? new ApiError('email_rejected', 'The SMTP server rejected the address', { cause })
      : new ApiError('mail_unavailable', 'The SMTP server is unavailable', { cause })
  }
  await confirmCode(dependencies, { email, code, requester })
}

/** Redeems the code and merges the requester's anonymous account in one transaction. */
export async function signInWithCode(
  dependencies: Dependencies,
  request: CodeRequest
): Promise<Identity> {
  const { database, rateLimiter } = dependencies
  const { email, requester } = request
  const candidates = await lockCandidateCodes(dependencies, database, request)
  if (candidates.length === 0) throw createExpiredCodeError()

  const counters: RateLimitCounter[] = [
    ['codeFailuresPerEmail', email, getRequesterKey(requester)],
    ['codeFailuresPerEmailAndClient', email, requester.clientKey],
    ['codeFailuresPerEmailTotal', email],
  ]
  // Counted in advance and restored on success, so that parallel guesses cannot exceed a limit.
  await rateLimiter.consumePoints(counters)
  const outcome = await runTransaction(database, async (transaction) => {
    const result = await redeemCode(dependencies, transaction, request)
    return result === 'redeemed'
      ? signInToEmailAccount(transaction, email, requester.principal)
      : result
  })
  if (outcome === 'expired') throw createExpiredCodeError()
  if (outcome === 'incorrect') throw new ApiError('code_invalid', 'code is incorrect')

  await rateLimiter.restorePoints(counters)
  return { userId: outcome.id, email, installationId: requester.principal?.installationId }
}

async function signInToEmailAccount(
  transaction: Transaction,
  email: string,
  caller?: Principal
): Promise<Account> {
  const installationId = caller?.installationId
  const [existingAccount] = await transaction
    .select()
    .from(accounts)
    .where(eq(accounts.email, email))
    .for('update')
  const account = existingAccount ?? (await insertAccount(transaction, { email, installationId }))
  if (!installationId) return account

  if (caller.email) await transferFreeUsage(transaction, installationId, account)
  else await mergeAnonymousAccount(transaction, { ...caller, installationId }, account)
  for (const { id: purchaseId } of await listActivePurchases(transaction, caller, new Date())) {
    await linkAccountPurchase(transaction, { userId: account.id, purchaseId })
  }
  return account
}

function createExpiredCodeError(): ApiError {
  const message = 'code is expired, used, or out of attempts; request a new one'
  return new ApiError('code_invalid', message, { reason: 'code_expired' })
}

function composeCodeMail(email: string, code: string): OutgoingMail {
  const paragraphs = [
    `Enter this code in Smidge to sign in: ${code}`,
    `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this e-mail.",
  ]
  return { to: email, subject: `${code} is your Smidge code`, text: paragraphs.join('\n\n') }
}
