import { createTransport } from 'nodemailer'

const CONNECTION_TIMEOUT_MS = 5_000
const SOCKET_TIMEOUT_MS = 30_000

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

/** Omits the SMTP server's reply text, which repeats the recipient's address. */
export class MailDeliveryError extends Error {
  /** The SMTP server permanently refused the recipient. */
  readonly isRecipientRejected: boolean

  constructor({ code, command, responseCode }: SmtpFailure) {
    super(`SMTP command ${command} failed with ${code}, reply code ${responseCode ?? 'none'}`)
    this.isRecipientRejected = command === 'RCPT TO' && (responseCode ?? 0) >= 500
  }
}

interface SmtpFailure {
  code?: string
  command?: string
  responseCode?: number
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
