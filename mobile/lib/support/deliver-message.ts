import { hasErrorCode } from '@/lib/api/http-client'
import { retryUntilResolved } from '@/lib/api/run-mutation'
import { sendSupportMessage } from './send-support-message'
import type { SupportContext } from './support-context'
import {
  markMessageRejected,
  markMessageSent,
  selectQueuedMessages,
  type RejectionReason,
} from './support-state'

/** Resolves once the message has left the queue. Attempts pause while the phone is offline. */
export function deliverMessage(context: SupportContext, id: string): Promise<void> {
  return retryUntilResolved(context.queryClient, () => attemptDelivery(context, id))
}

async function attemptDelivery(context: SupportContext, id: string): Promise<void> {
  const { accountSession, activityStore, services, store } = context
  const message = selectQueuedMessages(store.getState()).find((candidate) => candidate.id === id)
  if (!message) return
  try {
    const result = await sendSupportMessage(accountSession, services.attachmentStore, message)
    recordResult(context, id, result)
  } catch (error) {
    const retryReason = hasErrorCode(error, 'rate_limited') ? 'rate_limited' : 'server_unreachable'
    activityStore.setState(({ retryReasonById }) => ({
      retryReasonById: { ...retryReasonById, [id]: retryReason },
    }))
    throw error
  }
}

function recordResult(
  { activityStore, openSupport, store, toastStore }: SupportContext,
  id: string,
  result: 'sent' | RejectionReason
): void {
  store.setState((state) =>
    result === 'sent' ? markMessageSent(state, id) : markMessageRejected(state, id, result)
  )
  if (activityStore.getState().isScreenOpen) return
  toastStore.showToast(
    result === 'sent'
      ? { tone: 'success', text: 'Your message to support was sent.' }
      : {
          tone: 'error',
          text: 'Your message to support wasn’t sent.',
          action: { label: 'See why', onPress: openSupport },
        }
  )
}
