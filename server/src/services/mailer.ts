import { createTransport } from 'nodemailer'

const CONNECTION_TIMEOUT_MS = 5_000
const SOCKET_TIMEOUT_MS = 30_000

const REPLY_STATUS_PATTERN = /^\d{3}(?:[ -](\d\.\d+\.\d+))?/
/** The RFC 3463 and RFC 7505 statuses for a destination that is malformed, unknown or disabled. */
const RECIPIENT_ENHANCED_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1']
/** A server without enhanced statuses also uses these for policy, which only the text reveals. */
const RECIPIENT_REPLY_CODES = ['501', '550', '551', '553']
const POLICY_TEXT_PATTERN = /relay|auth|sender|spam|block|policy|denied|limit/i

/** Plain text only, so that user input is never rendered as HTML. */
export interface OutgoingMail {
  to: string
  replyTo?: string
  subject: string
  text: string
  attachments?: { filename: string; content: Buffer }[]
}

export interface Mailer {
  sendMail(mail: OutgoingMail): Promise<void>
}

interface SmtpFailure {
  code?: string
  command?: string
  /** The SMTP server's reply, starting with its code. */
  response?: string
}

/** Omits the SMTP server's reply text, which repeats the recipient's address. */
export class MailDeliveryError extends Error {
  /** The recipient's address is at fault, and not the sender's account, relay or reputation. */
  readonly isRecipientRejected: boolean

  constructor({ code, command, response = '' }: SmtpFailure) {
    const [status = 'none', enhancedStatus] = response.match(REPLY_STATUS_PATTERN) ?? []
    super(`SMTP command ${command} failed with ${code}, reply code ${status}`)
    const isAddressFault = enhancedStatus
      ? RECIPIENT_ENHANCED_STATUSES.includes(enhancedStatus)
      : RECIPIENT_REPLY_CODES.includes(status) &&
        !POLICY_TEXT_PATTERN.test(response.replace(/\S+@\S+/g, ''))
    this.isRecipientRejected = command === 'RCPT TO' && isAddressFault
  }
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  })
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from }).catch((failure: SmtpFailure) => {
        throw new MailDeliveryError(failure)
      })
    },
  }
}
