import { useEffect, useState, type ReactNode } from 'react'
import { sendDevRequest } from '../send-dev-request'
import type { MailboxResponse, ReceivedMail } from '../server/received-mail'
import { launchOptions } from '../state/dev-store'
import { PanelSection } from './controls'

const POLL_INTERVAL_MS = 1_000
const VISIBLE_MESSAGE_COUNT = 5

export function MailboxSection(): ReactNode {
  const [messages, setMessages] = useState<ReceivedMail[] | null>([])

  useEffect(() => {
    const intervalId = setInterval(
      () => fetchMessages().then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS
    )
    return () => clearInterval(intervalId)
  }, [])

  return (
    <PanelSection title="Mailbox">
      {messages === null && <p>The server is unreachable.</p>}
      {messages?.length === 0 && <p>Sign-in codes and support messages arrive here.</p>}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map((message) => (
        <details key={message.id}>
          <summary>{message.subject}</summary>
          <p>To: {message.to.join(', ')}</p>
          {message.replyTo && <p>Reply-To: {message.replyTo}</p>}
          <p style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{message.text}</p>
          {message.attachments.map(({ fileName, byteCount }) => (
            <p key={fileName}>
              Attachment: {fileName}, {byteCount} bytes
            </p>
          ))}
        </details>
      ))}
    </PanelSection>
  )
}

async function fetchMessages(): Promise<ReceivedMail[]> {
  const response = await sendDevRequest(`${launchOptions.apiUrl}/dev/mail`)
  const { messages }: MailboxResponse = await response.json()
  return messages
}
