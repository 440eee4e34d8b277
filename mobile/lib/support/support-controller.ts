import { supportRequestSchema } from '@smidge/core/api/support'
import { z } from 'zod'
import type { AccountState } from '@/lib/account/account-session'
import { createAttachmentFiles, type AttachmentFiles } from './attachment-files'
import { deliverMessage } from './deliver-message'
import {
  loadSupportContext,
  type SupportContext,
  type SupportDependencies,
} from './support-context'
import {
  EMPTY_DRAFT,
  EMPTY_OUTBOX,
  MAX_QUEUED_MESSAGE_COUNT,
  moveMessageToDraft,
  selectQueuedMessages,
  switchOwner,
  type SupportDraft,
  type SupportMessage,
} from './support-state'
import { PHOTO_PENDING_TEXT, QUEUE_FULL_TEXT } from './support-texts'

const messageFieldsSchema = supportRequestSchema.required()

export type SubmitErrors = Partial<Record<'body' | 'email' | 'form', string>>
type SubmitResult = { messageId: string } | { errors: SubmitErrors }

export interface SupportController
  extends Pick<SupportContext, 'store' | 'activityStore'>, Pick<AttachmentFiles, 'attachPhoto'> {
  updateDraft(changes: Partial<Omit<SupportDraft, 'attachmentId'>>): void
  removeAttachment(): void
  /** Moves a valid draft to the queue and starts its delivery. */
  submitDraft(): SubmitResult
  /** Replaces the draft with a rejected message. */
  editMessage(id: string): void
  /** While the screen is open it shows each result itself, so no toast does. */
  setScreenOpen(isScreenOpen: boolean): void
}

export async function loadSupportController(
  dependencies: SupportDependencies
): Promise<SupportController> {
  const context = await loadSupportContext(dependencies)
  const { accountSession, activityStore, store } = context
  const { attachPhoto, deleteUnreferencedFiles } = createAttachmentFiles(context)
  const deliveringIds = new Set<string>()

  function startDelivery({ id }: SupportMessage): void {
    if (deliveringIds.has(id)) return
    deliveringIds.add(id)
    void deliverMessage(context, id)
      .then(() => deliveringIds.delete(id))
      .then(deleteUnreferencedFiles)
  }

  function updateDraft(changes: Partial<SupportDraft>): void {
    store.setState(({ draft }) => ({ draft: { ...draft, ...changes } }))
  }

  function submitDraft(): SubmitResult {
    const { draft, messages } = store.getState()
    const email = accountSession.store.getState().claims?.email ?? draft.email
    const fields = messageFieldsSchema.safeParse({ ...draft, id: crypto.randomUUID(), email })
    if (!fields.success) {
      const { fieldErrors } = z.flattenError(fields.error)
      return { errors: { body: fieldErrors.body?.[0], email: fieldErrors.email?.[0] } }
    }
    if (activityStore.getState().attachmentStatus === 'copying') {
      return { errors: { form: PHOTO_PENDING_TEXT } }
    }
    if (selectQueuedMessages(store.getState()).length >= MAX_QUEUED_MESSAGE_COUNT) {
      return { errors: { form: QUEUE_FULL_TEXT } }
    }

    const message: SupportMessage = {
      ...fields.data,
      attachmentId: draft.attachmentId,
      createdAtMs: Date.now(),
      status: 'queued',
      rejectionReason: null,
    }
    store.setState({
      draft: { ...EMPTY_DRAFT, email: draft.email },
      messages: [message, ...messages],
    })
    activityStore.setState({ attachmentStatus: 'idle' })
    startDelivery(message)
    return { messageId: message.id }
  }

  function applyAccountState(state: AccountState, previousState?: AccountState): void {
    const { claims, lastSignOut } = state
    const isNewSignOut = lastSignOut !== previousState?.lastSignOut
    if (isNewSignOut && lastSignOut?.cause === 'account_deleted') store.setState(EMPTY_OUTBOX)
    if (store.getState().ownerEmail !== claims?.email) {
      store.setState((supportState) => switchOwner(supportState, claims?.email))
    }
    selectQueuedMessages(store.getState()).reverse().forEach(startDelivery)
    void deleteUnreferencedFiles()
  }

  applyAccountState(accountSession.store.getState())
  accountSession.store.subscribe(applyAccountState)

  return {
    store,
    activityStore,
    attachPhoto,
    updateDraft,
    submitDraft,
    removeAttachment() {
      updateDraft({ attachmentId: null })
      void deleteUnreferencedFiles()
    },
    editMessage(id) {
      store.setState((state) => moveMessageToDraft(state, id))
      void deleteUnreferencedFiles()
    },
    setScreenOpen: (isScreenOpen) => activityStore.setState({ isScreenOpen }),
  }
}
