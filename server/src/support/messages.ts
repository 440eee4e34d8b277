import { millisecondsInDay } from 'date-fns/constants'
import { and, eq, gt } from 'drizzle-orm'
import { lockAccount } from '../accounts/accounts'
import { runTransaction, type Transaction } from '../db/database'
import { supportMessages } from '../db/schema'
import { ApiError } from '../http/api-error'
import { getTier, listActivePurchases } from '../purchases/purchase-links'
import type { Dependencies } from '../services/dependencies'
import { createRateLimitError } from '../services/rate-limiter'
import type { Principal } from '../services/token-service'

const MAX_MESSAGES_PER_DAY = 10

type NewSupportMessage = Omit<
  typeof supportMessages.$inferInsert,
  'userId' | 'tier' | 'sentAt' | 'status'
>

/** Stores the message together with the job that e-mails it. Idempotent on `message.id`. */
export function storeSupportMessage(
  { database, jobQueue }: Dependencies,
  principal: Principal,
  message: NewSupportMessage
): Promise<void> {
  const { userId } = principal
  const { id } = message
  return runTransaction(database, async (transaction) => {
    await lockAccount(transaction, principal)
    const [storedMessage] = await transaction
      .select({ userId: supportMessages.userId })
      .from(supportMessages)
      .where(eq(supportMessages.id, id))
    if (storedMessage?.userId === userId) return
    if (storedMessage) {
      throw new ApiError('message_not_found', `This account has no message with id ${id}`)
    }

    const sentAt = new Date()
    await assertBelowDailyLimit(transaction, userId, sentAt)
    const tier = getTier((await listActivePurchases(transaction, principal, sentAt)).at(0))
    await transaction.insert(supportMessages).values({ ...message, userId, tier, sentAt })
    await jobQueue.enqueueJobs(transaction, 'support-mail', [id])
  })
}

/** Counts stored messages, so that retries and rejected requests are not counted. */
async function assertBelowDailyLimit(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  const windowStartMs = now.getTime() - millisecondsInDay
  const recentMessages = await transaction
    .select({ sentAt: supportMessages.sentAt })
    .from(supportMessages)
    .where(
      and(eq(supportMessages.userId, userId), gt(supportMessages.sentAt, new Date(windowStartMs)))
    )
    .orderBy(supportMessages.sentAt)
  const limitingMessage = recentMessages.at(-MAX_MESSAGES_PER_DAY)
  if (limitingMessage) {
    throw createRateLimitError(
      'supportMessagesPerDay',
      limitingMessage.sentAt.getTime() - windowStartMs
    )
  }
}
