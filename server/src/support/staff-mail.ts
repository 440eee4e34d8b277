import { and, eq, isNotNull, lt, or } from 'drizzle-orm'
import type { Tier } from '@smidge/core/entitlement/entitlement'
import type { Database } from '../db/database'
import { supportMessages, type SupportMessage } from '../db/schema'
import type { Dependencies } from '../services/dependencies'
import type { OutgoingMail } from '../services/mailer'

const NO_ATTACHMENT = { attachmentBytes: null, attachmentFileName: null }
const PRIORITY_LABEL_BY_TIER: Record<Tier, string> = {
  free: 'Free: standard',
  premium: 'Premium: priority',
  elite: 'Elite: priority, dedicated',
}

/** Does nothing if the message was already delivered or was deleted with its account. */
export async function deliverSupportMessage(
  { database, mailer, settings }: Dependencies,
  messageId: string
): Promise<void> {
  const isQueued = and(eq(supportMessages.id, messageId), eq(supportMessages.status, 'queued'))
  const [message] = await database.select().from(supportMessages).where(isQueued)
  if (!message) return

  await mailer.sendMail(composeStaffMail(message, settings.supportEmail))
  await database
    .update(supportMessages)
    .set({ status: 'sent', ...NO_ATTACHMENT })
    .where(isQueued)
}

/** Clears the attachments of sent messages, and of those still undelivered since before `cutoff`. */
export async function deleteObsoleteAttachments(database: Database, cutoff: Date): Promise<void> {
  const { attachmentFileName, sentAt, status } = supportMessages
  await database
    .update(supportMessages)
    .set(NO_ATTACHMENT)
    .where(and(isNotNull(attachmentFileName), or(eq(status, 'sent'), lt(sentAt, cutoff))))
}

function composeStaffMail(message: SupportMessage, supportEmail: string): OutgoingMail {
  const { attachmentFileName: filename, attachmentBytes: content } = message
  // The metadata precedes the body, so that the user's text cannot spoof it.
  const lines = [
    `Account: ${message.userId}`,
    `Tier: ${message.tier}`,
    `Received: ${message.sentAt.toISOString()}`,
    '',
    message.body,
  ]
  return {
    to: supportEmail,
    replyTo: message.replyEmail,
    subject: `[${PRIORITY_LABEL_BY_TIER[message.tier]}] Smidge support request ${message.id}`,
    text: lines.join('\n'),
    attachments: filename && content ? [{ filename, content }] : [],
  }
}
