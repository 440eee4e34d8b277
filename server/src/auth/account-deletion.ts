import { and, eq, or, type SQL } from 'drizzle-orm'
import type { DeleteAccountOptions } from '@smidge/core/api/auth'
import { deleteAccountRows } from '../accounts/accounts'
import { runTransaction } from '../db/database'
import { supportMessages } from '../db/schema'
import { lockQuota } from '../entitlement/quota'
import { ApiError } from '../http/api-error'
import { unlinkDevicePurchases } from '../purchases/purchase-links'
import type { Dependencies } from '../services/dependencies'
import type { Principal } from '../services/token-service'
import { deliverSupportMessage } from '../support/staff-mail'
import { deleteSignInCodes } from './sign-in-codes'

/**
 * Deletes the account and every record of its address, including the support messages that other
 * accounts sent with it. Rejects with `mail_unavailable`, and deletes nothing, if one of these
 * messages cannot be mailed first.
 */
export async function deleteAccount(
  dependencies: Dependencies,
  principal: Principal,
  { discardUnsentMessages }: DeleteAccountOptions
): Promise<void> {
  const { database, rateLimiter } = dependencies
  const { userId, email } = principal
  const isOwnMessage = or(
    eq(supportMessages.userId, userId),
    email ? eq(supportMessages.replyEmail, email) : undefined
  )
  if (!discardUnsentMessages) await deliverQueuedMessages(dependencies, isOwnMessage)

  await runTransaction(database, async (transaction) => {
    // Sign-in also locks the codes before the account, so the two cannot deadlock.
    if (email) await deleteSignInCodes(dependencies, transaction, email)
    // Settles an expired session first: its refund goes to counters that outlive the account.
    const { account } = await lockQuota(transaction, principal)
    const deletedMessages = await transaction
      .delete(supportMessages)
      .where(isOwnMessage)
      .returning({ status: supportMessages.status })
    const hasNewMessage = deletedMessages.some(({ status }) => status === 'queued')
    if (hasNewMessage && !discardUnsentMessages) throwUnsentMessageError()

    await unlinkDevicePurchases(transaction, principal)
    await deleteAccountRows(transaction, account)
    if (email) await rateLimiter.deleteCounts(transaction, email)
  })
}

async function deliverQueuedMessages(
  dependencies: Dependencies,
  condition: SQL | undefined
): Promise<void> {
  const queuedMessages = await dependencies.database
    .select({ id: supportMessages.id })
    .from(supportMessages)
    .where(and(condition, eq(supportMessages.status, 'queued')))
    .orderBy(supportMessages.sentAt)
  for (const { id } of queuedMessages) {
    await deliverSupportMessage(dependencies, id).catch(throwUnsentMessageError)
  }
}

function throwUnsentMessageError(cause?: unknown): never {
  const message = 'A support message is unsent; retry, or pass discardUnsentMessages=true'
  throw new ApiError('mail_unavailable', message, { cause })
}
