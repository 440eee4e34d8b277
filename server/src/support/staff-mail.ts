import { and, eq } from 'drizzle-orm'
import type { Tier } from '@smidge/core/entitlement/entitlement'
import { supportMessages, type SupportMessage } from '../db/schema'
import type { Dependencies } from '../dependencies'
import type { OutgoingMail } from '../mail/mailer'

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
  await database.update(supportMessages).set({ status: 'sent' }).where(isQueued)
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
