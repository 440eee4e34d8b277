import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { MAX_ATTACHMENT_BYTES } from '@smidge/core/api/support'
import type { ApiClient } from '../../../dev/server/api-client'
import { DEV_SUPPORT_EMAIL } from '../../../dev/server/received-mail'
import { countOutcomes, formatOutcome, runInParallel, sendFakeReceipt } from '../fixtures/requests'
import {
  advanceClock,
  createEmail,
  createImage,
  createSubscription,
  DAY_MS,
} from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const FIELDS = { body: 'The zoom tip did not help.', email: 'ann@example.com' }

const context = setUpTestServer()
const jpegBytes = await createImage().jpeg().toBuffer()
let client: ApiClient

beforeEach(async () => {
  await context.queryRows('delete from pgboss.job')
  await context.queryRows('delete from support_messages')
  client = await context.client.createAnonymousClient()
})

async function deliverStaffMail(messageId: string) {
  await context.runBackgroundTasks()
  return context.server.mailServer
    .listMessages()
    .filter(({ subject }) => subject.includes(messageId))
}

const listStatuses = async () =>
  (await context.queryRows('select status from support_messages')).map(({ status }) => status)

describe('POST /support', () => {
  it('stores and e-mails parallel repeats of one id once', async () => {
    const id = randomUUID()
    const responses = await runInParallel(3, () => client.sendSupportMessage({ ...FIELDS, id }))

    expect(responses.map(({ body }) => body)).toEqual([{ id }, { id }, { id }])
    expect(await deliverStaffMail(id)).toMatchObject([
      {
        to: [DEV_SUPPORT_EMAIL],
        replyTo: FIELDS.email,
        subject: expect.stringContaining('[Free: standard]'),
        text: expect.stringContaining(FIELDS.body),
      },
    ])
    expect(await listStatuses()).toEqual(['sent'])
  })

  it("uses a signed-in account's address and the priority of its tier", async () => {
    const email = createEmail()
    client = await context.signIn(client, email)
    await sendFakeReceipt(client, createSubscription())
    const { id } = (await client.sendSupportMessage({ body: FIELDS.body })).body

    expect(await deliverStaffMail(id)).toMatchObject([
      { replyTo: email, subject: expect.stringContaining('[Premium: priority]') },
    ])
  })

  it('keeps header and HTML syntax in the body as plain text', async () => {
    const body = 'Hé 🐕\nBcc: bob@example.com\n.\n<b>bold</b>'
    const { id } = (await client.sendSupportMessage({ ...FIELDS, body })).body

    expect(await deliverStaffMail(id)).toMatchObject([
      { to: [DEV_SUPPORT_EMAIL], hasHtml: false, text: expect.stringContaining(body) },
    ])
  })

  it('names an attachment by its content, and keeps it only until it is mailed', async () => {
    const pngBytes = await createImage().png().toBuffer()
    const { id } = (await client.sendSupportMessage(FIELDS, pngBytes)).body

    expect((await deliverStaffMail(id))[0].attachments).toEqual([
      { fileName: 'attachment.png', contentType: 'image/png', byteCount: pngBytes.length },
    ])
    expect(await context.queryRows('select attachment_bytes from support_messages')).toEqual([
      { attachment_bytes: null },
    ])
  })

  it('accepts a message during an SMTP outage and delivers it on a retry', async () => {
    context.server.mailServer.setAvailability(false)
    const { id } = (await client.sendSupportMessage(FIELDS)).body
    for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) {
      expect(await deliverStaffMail(id)).toEqual([])
      await context.queryRows('update pgboss.job set start_after = now()')
    }
    expect(await listStatuses()).toEqual(['queued'])

    context.server.mailServer.setAvailability(true)
    expect(await deliverStaffMail(id)).toHaveLength(1)
  })

  it('mails a queued message before it deletes the account, and waits during an outage', async () => {
    context.server.mailServer.setAvailability(false)
    const { id } = (await client.sendSupportMessage(FIELDS)).body
    expect(formatOutcome(await client.sendRequest('DELETE', '/account'))).toBe(
      '503 mail_unavailable'
    )

    context.server.mailServer.setAvailability(true)
    expect(formatOutcome(await client.sendRequest('DELETE', '/account'))).toBe('204')
    expect(await deliverStaffMail(id)).toHaveLength(1)
    expect(await listStatuses()).toEqual([])
  })

  it('deletes a queued message unsent with discardUnsentMessages', async () => {
    const { id } = (await client.sendSupportMessage(FIELDS)).body
    await client.sendRequest('DELETE', '/account?discardUnsentMessages=true')

    expect(await deliverStaffMail(id)).toEqual([])
    expect(await listStatuses()).toEqual([])
  })

  it.each([
    ['exactly 10 MB', Buffer.concat([jpegBytes], MAX_ATTACHMENT_BYTES), '200'],
    [
      '10 MB plus one byte',
      Buffer.concat([jpegBytes], MAX_ATTACHMENT_BYTES + 1),
      '413 attachment_too_large',
    ],
    ['20 MB', Buffer.concat([jpegBytes], 2 * MAX_ATTACHMENT_BYTES), '413 attachment_too_large'],
    ['empty', Buffer.alloc(0), '415 attachment_not_image'],
    ['an SVG', Buffer.from('<svg width="9" height="9"/>'), '415 attachment_not_image'],
    ['a JPEG signature only', jpegBytes.subarray(0, 8), '415 attachment_not_image'],
  ])('validates an attachment that is %s', async (_name, bytes, expectedOutcome) => {
    expect(formatOutcome(await client.sendSupportMessage(FIELDS, bytes))).toBe(expectedOutcome)
    expect(await listStatuses()).toHaveLength(expectedOutcome === '200' ? 1 : 0)
  })

  it.each([
    ['body', { ...FIELDS, body: 'Too short' }],
    ['body', { ...FIELDS, body: 'a'.repeat(100_000) }],
    ['email', { body: FIELDS.body }],
    ['email', { ...FIELDS, email: 'ann@example.com\r\nBcc: bob@example.com' }],
    ['id', { ...FIELDS, id: '1' }],
  ])('returns 400 naming an invalid %s (case %#)', async (fieldName, fields) => {
    const response = await client.sendSupportMessage(fields)

    expect(formatOutcome(response)).toBe('400 request_invalid')
    expect(response.body.error?.message).toMatch(new RegExp(`^${fieldName}: `))
  })

  it.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
    'returns 400 for a JSON body sent as %s',
    async (contentType) => {
      const response = await client.sendRequest('POST', '/support', FIELDS, {
        'Content-Type': contentType,
      })

      expect(formatOutcome(response)).toBe('400 request_invalid')
    }
  )

  it("returns 404 for the id of another account's message", async () => {
    const { id } = (await client.sendSupportMessage(FIELDS)).body
    const otherClient = await context.client.createAnonymousClient()

    expect(formatOutcome(await otherClient.sendSupportMessage({ ...FIELDS, id }))).toBe(
      '404 message_not_found'
    )
  })

  it('stores ten messages a day and still acknowledges a repeat', async () => {
    advanceClock(0)
    const { id } = (await client.sendSupportMessage(FIELDS)).body
    const responses = await runInParallel(11, () => client.sendSupportMessage(FIELDS))

    expect(countOutcomes(responses)).toEqual({ 200: 9, '429 rate_limited': 2 })
    expect(formatOutcome(await client.sendSupportMessage({ ...FIELDS, id }))).toBe('200')
    advanceClock(DAY_MS)
    expect(formatOutcome(await client.sendSupportMessage(FIELDS))).toBe('200')
  })
})
