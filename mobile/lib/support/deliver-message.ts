import { hasErrorCode, type ApiClient } from '@/lib/api/http-client'
import { retryUntilResolved } from '@/lib/api/run-mutation'
import { sendSupportMessage } from './send-support-message'
import type { SupportContext } from './support-context'
import {
  markMessageRejected,
  markMessageSent,
  selectQueuedMessages,
  type RejectionReason,
  type SupportMessage,
} from './support-state'

/** Resolves once the message has left the active queue. Attempts pause while the phone is offline. */
export function deliverMessage(context: SupportContext, id: string): Promise<void> {
  return retryUntilResolved(context.queryClient, () => attemptDelivery(context, id))
}

async function attemptDelivery(context: SupportContext, id: string): Promise<void> {
  const { accountSession, activityStore, services, store } = context
  const findMessage = (): SupportMessage | undefined =>
    selectQueuedMessages(store.getState()).find((candidate) => candidate.id === id)
  const message = findMessage()
  if (!message) return
  const { ownerEmail } = store.getState()
  const ownerClient: ApiClient = {
    sendRequest: (request) => accountSession.sendRequestAs(ownerEmail, request),
  }
  try {
    const result = await sendSupportMessage(ownerClient, services.attachmentStore, message)
    // After a sign-out during the request, the owner's next sign-in repeats it.
    if (findMessage()) recordResult(context, id, result)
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
