import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import type { ReceivedMail } from './received-mail'

const MAX_STORED_MESSAGE_COUNT = 200

export interface MailServer {
  smtpUrl: string
  /** Returns the messages, newest first. */
  listMessages(recipient?: string): ReceivedMail[]
  /** While unavailable, the server refuses connections with reply code 421. */
  setAvailability(isAvailable: boolean): void
  close(): Promise<void>
}

/** A loopback SMTP server that keeps mail in memory and rejects recipients under `.invalid`. */
export async function startMailServer(onMail?: (mail: ReceivedMail) => void): Promise<MailServer> {
  let messages: ReceivedMail[] = []
  let connectionError: Error | undefined

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) => callback(connectionError),
    onRcptTo: ({ address }, _session, callback) =>
      callback(
        address.endsWith('.invalid') ? createReplyError(550, `5.1.1 Unknown ${address}`) : undefined
      ),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((parsedMail) => {
        const mail = convertMail(
          parsedMail,
          envelope.rcptTo.map(({ address }) => address)
        )
        messages = [mail, ...messages].slice(0, MAX_STORED_MESSAGE_COUNT)
        onMail?.(mail)
        callback()
      }, callback)
    },
  })
  smtpServer.on('error', (error) => console.error(`Local SMTP server: ${error.message}`))
  const socketServer = smtpServer.listen(0, '127.0.0.1')
  await once(socketServer, 'listening')

  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    listMessages: (recipient) => messages.filter(({ to }) => !recipient || to.includes(recipient)),
    setAvailability(isAvailable) {
      connectionError = isAvailable ? undefined : createReplyError(421, 'Service not available')
    },
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  }
}

export function formatMail({ to, replyTo, subject, text, attachments }: ReceivedMail): string {
  const lines = [
    `Mail to ${to.join(', ')}: ${subject}`,
    ...(replyTo ? [`Reply-To: ${replyTo}`] : []),
    ...attachments.map(({ fileName, byteCount }) => `Attachment: ${fileName} (${byteCount} bytes)`),
    ...text.trimEnd().split('\n'),
  ]
  // Control characters in a support message would be interpreted by the terminal.
  return lines.map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n  | ')
}

function convertMail(parsedMail: ParsedMail, recipients: string[]): ReceivedMail {
  return {
    id: randomUUID(),
    receivedAt: new Date().toISOString(),
    to: recipients,
    replyTo: parsedMail.replyTo?.text ?? null,
    subject: parsedMail.subject ?? '',
    text: parsedMail.text ?? '',
    hasHtml: Boolean(parsedMail.html),
    attachments: parsedMail.attachments.map(({ filename = '', contentType, size }) => ({
      fileName: filename,
      contentType,
      byteCount: size,
    })),
  }
}

function createReplyError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode })
}
