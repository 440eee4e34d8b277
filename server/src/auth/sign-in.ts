import type { VerifyCodeRequest } from '@smidge/core/api/auth'
import { eq } from 'drizzle-orm'
import { runTransaction, type Transaction } from '../db/database'
import { accounts, type Account } from '../db/schema'
import type { Dependencies } from '../dependencies'
import { ApiError } from '../http/api-error'
import { mergeAnonymousAccount, transferFreeUsage } from './account-merge'
import { insertAccount } from './accounts'
import { redeemSignInCode } from './sign-in-codes'
import type { Principal } from './token-service'

/** Redeems the code and merges the caller's anonymous account in one transaction. */
export async function signInWithCode(
  { database, rateLimiter, computeHash }: Dependencies,
  credentials: VerifyCodeRequest,
  caller?: Principal
): Promise<Principal> {
  const { email } = credentials
  // Counted in advance and restored on success, so that parallel guesses cannot exceed the limit.
  await rateLimiter.consumePoint('codeFailuresPerEmail', email)
  const account = await runTransaction(database, async (transaction) => {
    const isRedeemed = await redeemSignInCode(transaction, computeHash, credentials)
    return isRedeemed ? signInToEmailAccount(transaction, email, caller) : undefined
  })
  if (!account) throw new ApiError('code_invalid', 'code is incorrect, expired or already used')

  await rateLimiter.restorePoint('codeFailuresPerEmail', email)
  return { userId: account.id, email, installationId: caller?.installationId }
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
  return account
}
