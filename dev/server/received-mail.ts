// Bundled into the browser build, so it must not import Node modules.
import { SIGN_IN_CODE_LENGTH } from '@smidge/core/api/auth'

export const DEV_SUPPORT_EMAIL = 'support@smidge.example'

export interface ReceivedMail {
  id: string
  receivedAt: string
  /** The envelope recipients. */
  to: string[]
  replyTo: string | null
  subject: string
  text: string
  hasHtml: boolean
  attachments: { fileName: string; contentType: string; byteCount: number }[]
}

/** The response of `GET /dev/mail`, newest first. */
export interface MailboxResponse {
  messages: ReceivedMail[]
}

export function extractSignInCode({ subject }: ReceivedMail): string | undefined {
  return subject.match(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}`))?.[0]
}
