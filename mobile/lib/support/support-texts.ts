import { MAX_ATTACHMENT_BYTES } from '@smidge/core/api/support'
import type { SupportActivity } from './support-context'
import { MAX_QUEUED_MESSAGE_COUNT, type RejectionReason } from './support-state'

export const PHOTO_PENDING_TEXT = 'Your photo wasn’t ready yet. Tap Send again once it appears.'
export const QUEUE_FULL_TEXT = `${MAX_QUEUED_MESSAGE_COUNT} messages are already waiting. This one stays here, so you can send it once they’ve gone.`

export const ERROR_TEXT_BY_ATTACHMENT_STATUS: Partial<
  Record<SupportActivity['attachmentStatus'], string>
> = {
  failed: 'That photo couldn’t be added. Check that your phone has free storage, or pick another.',
  too_large: `That photo is over ${MAX_ATTACHMENT_BYTES / 1024 ** 2} MB. Pick another one.`,
}

export const TEXT_BY_REJECTION_REASON: Record<RejectionReason, string> = {
  attachment_too_large:
    'This message wasn’t sent because its photo was too big. Pick another, or send it without one.',
  attachment_unreadable:
    'This message wasn’t sent because its photo couldn’t be read. Pick another, or send it without one.',
  message_refused:
    'This message wasn’t accepted. Check the text and your e-mail address, then send it again.',
}
