import { z } from 'zod'

const rejectionReasonSchema = z.enum([
  'attachment_too_large',
  'attachment_unreadable',
  'message_refused',
])

const draftSchema = z.object({
  body: z.string().catch(''),
  /** The reply address of a user who is not signed in. */
  email: z.string().catch(''),
  attachmentId: z.uuid().nullable().catch(null),
  /** Set while the draft is a rejected message that has returned to the form. */
  rejectionReason: rejectionReasonSchema.nullable().catch(null),
})

const messageSchema = draftSchema.extend({
  id: z.uuid(),
  createdAtMs: z.number(),
  status: z.enum(['queued', 'sent', 'rejected']),
})

export const EMPTY_DRAFT = draftSchema.parse({})

const outboxSchema = z.object({
  draft: draftSchema.catch(EMPTY_DRAFT),
  /** Newest first. */
  messages: z
    .array(messageSchema.nullable().catch(null))
    .catch([])
    .transform((messages) => messages.filter((message) => message !== null)),
})

/** One stored value, so that a message moves between the form and the queue in a single write. */
export const supportStateSchema = outboxSchema.extend({
  /** The account that wrote `draft` and `messages`. Undefined for the anonymous one. */
  ownerEmail: z.string().optional().catch(undefined),
  /** What each signed-out account left unsent. It is neither shown nor sent. */
  inactiveOutboxByEmail: z.record(z.string(), outboxSchema).catch({}),
})

export const EMPTY_OUTBOX = outboxSchema.parse({})

type Outbox = z.infer<typeof outboxSchema>
export type RejectionReason = z.infer<typeof rejectionReasonSchema>
export type SupportDraft = z.infer<typeof draftSchema>
export type SupportMessage = z.infer<typeof messageSchema>
export type SupportState = z.infer<typeof supportStateSchema>

export const MAX_QUEUED_MESSAGE_COUNT = 10
export const MAX_SENT_MESSAGE_COUNT = 5

export function hasDraftContent({ body, attachmentId }: SupportDraft): boolean {
  return body.trim() !== '' || attachmentId !== null
}

export function selectQueuedMessages({ messages }: SupportState): SupportMessage[] {
  return messages.filter(({ status }) => status === 'queued')
}

export function hasUnsentContent({ draft, messages }: Outbox): boolean {
  return hasDraftContent(draft) || messages.some(({ status }) => status !== 'sent')
}

export function isAttachmentReferenced(state: SupportState, id: string): boolean {
  return [state, ...Object.values(state.inactiveOutboxByEmail)].some(({ draft, messages }) =>
    [draft, ...messages].some(({ attachmentId }) => attachmentId === id)
  )
}

/**
 * Makes the outbox of `email` the active one. An e-mail account's outbox becomes inactive, and the
 * anonymous one merges into the account that signs in, as its records on the server do.
 */
export function switchOwner(state: SupportState, email: string | undefined): SupportState {
  const { ownerEmail, draft, messages } = state
  const { [email ?? '']: nextOutbox = EMPTY_OUTBOX, ...inactiveOutboxByEmail } =
    state.inactiveOutboxByEmail
  if (ownerEmail && hasUnsentContent(state)) {
    const unsentMessages = messages.filter(({ status }) => status !== 'sent')
    inactiveOutboxByEmail[ownerEmail] = { draft, messages: unsentMessages }
  }
  const outbox = ownerEmail ? nextOutbox : mergeOutboxes(nextOutbox, state)
  return { ...outbox, ownerEmail: email, inactiveOutboxByEmail }
}

export function markMessageSent(state: SupportState, id: string): SupportState {
  const { messages } = updateMessage(state, id, { status: 'sent', attachmentId: null })
  const excessMessages = messages
    .filter(({ status }) => status === 'sent')
    .slice(MAX_SENT_MESSAGE_COUNT)
  return { ...state, messages: messages.filter((message) => !excessMessages.includes(message)) }
}

/** The message returns to the form, unless that would overwrite a newer draft. */
export function markMessageRejected(
  state: SupportState,
  id: string,
  rejectionReason: RejectionReason
): SupportState {
  const nextState = updateMessage(state, id, {
    status: 'rejected',
    rejectionReason,
    ...(rejectionReason !== 'message_refused' && { attachmentId: null }),
  })
  return hasDraftContent(state.draft) ? nextState : moveMessageToDraft(nextState, id)
}

export function moveMessageToDraft(state: SupportState, id: string): SupportState {
  const message = state.messages.find((candidate) => candidate.id === id)
  if (message?.status !== 'rejected') return state
  return {
    ...state,
    draft: draftSchema.parse(message),
    messages: state.messages.filter((otherMessage) => otherMessage !== message),
  }
}

function mergeOutboxes(olderOutbox: Outbox, newerOutbox: Outbox): Outbox {
  const drafts = [olderOutbox.draft, newerOutbox.draft].filter(hasDraftContent)
  const baseDraft = drafts.find(({ attachmentId }) => attachmentId) ?? drafts.at(0) ?? EMPTY_DRAFT
  return {
    draft: { ...baseDraft, body: drafts.map(({ body }) => body).join('\n\n') },
    messages: [...newerOutbox.messages, ...olderOutbox.messages],
  }
}

function updateMessage(
  state: SupportState,
  id: string,
  changes: Partial<SupportMessage>
): SupportState {
  const messages = state.messages.map((message) =>
    message.id === id ? { ...message, ...changes } : message
  )
  return { ...state, messages }
}
