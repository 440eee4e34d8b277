import { millisecondsInDay } from 'date-fns/constants'
import { and, eq, gt } from 'drizzle-orm'
import sharp from 'sharp'
import { lockAccount } from '../accounts/accounts'
import { runTransaction, type Transaction } from '../db/database'
import { supportMessages } from '../db/schema'
import { ApiError } from '../http/api-error'
import { getTier, listActivePurchases } from '../purchases/purchase-links'
import type { Dependencies } from '../services/dependencies'
import { createRateLimitError } from '../services/rate-limiter'
import type { Principal } from '../services/token-service'

const MAX_MESSAGES_PER_DAY = 10

const SIGNATURE_BYTE_COUNT = 12
/** Patterns over the file's first bytes in hexadecimal. SVG is excluded: it can carry scripts. */
const SIGNATURE_BY_EXTENSION = {
  jpg: /^ffd8ff/,
  png: /^89504e47/,
  gif: /^47494638/,
  webp: /^52494646.{8}57454250/,
  avif: /^.{8}6674797061766966/,
  heic: /^.{8}66747970/,
}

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

/** Validates an image and names it by its content. The client's name and type are ignored. */
export async function getAttachmentFileName(bytes: Buffer): Promise<string> {
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT)
  const [extension] =
    Object.entries(SIGNATURE_BY_EXTENSION).find(([, pattern]) => pattern.test(signature)) ?? []
  if (!extension) throwNotImageError()

  await sharp(bytes).metadata().catch(throwNotImageError)
  return `attachment.${extension}`
}

function throwNotImageError(): never {
  const formats = Object.keys(SIGNATURE_BY_EXTENSION).join(', ')
  throw new ApiError('attachment_not_image', `attachment must be an image of type: ${formats}`)
}
