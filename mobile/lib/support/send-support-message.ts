import { ATTACHMENT_FIELD_NAME, supportResponseSchema } from '@smidge/core/api/support'
import { ApiError, hasErrorCode, isTransientError, type ApiClient } from '@/lib/api/http-client'
import type { AttachmentStore } from '@/lib/services/photos'
import type { RejectionReason, SupportMessage } from './support-state'

/** Enough for a 1.5 MB attachment at 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000

/** Makes one attempt. Rejects if a later attempt can succeed; the server stores an id once. */
export async function sendSupportMessage(
  apiClient: ApiClient,
  attachmentStore: AttachmentStore,
  { id, body, email, attachmentId }: SupportMessage
): Promise<'sent' | RejectionReason> {
  const formData = new FormData()
  for (const [name, value] of Object.entries({ id, body, email })) formData.append(name, value)
  if (attachmentId) {
    const file = await attachmentStore.openFile(attachmentId)
    if (!file) return 'attachment_unreadable'
    formData.append(ATTACHMENT_FIELD_NAME, file.blob)
  }

  try {
    await apiClient.sendRequest({
      method: 'POST',
      path: '/support',
      body: formData,
      responseSchema: supportResponseSchema,
      timeoutMs: attachmentId ? UPLOAD_TIMEOUT_MS : undefined,
    })
    return 'sent'
  } catch (error) {
    // An earlier anonymous account stored this id, and the reply was lost.
    if (hasErrorCode(error, 'message_not_found')) return 'sent'
    // By status, because a proxy's own size limit has no error code.
    if (error instanceof ApiError && error.status === 413) return 'attachment_too_large'
    if (isTransientError(error) || hasErrorCode(error, 'token_invalid')) throw error
    return hasErrorCode(error, 'attachment_not_image') ? 'attachment_unreadable' : 'message_refused'
  }
}
