import { MAX_ATTACHMENT_BYTES } from '@smidge/core/api/support'
import { describe, expect, it, vi } from 'vitest'
import { MAX_QUEUED_MESSAGE_COUNT, supportStateSchema } from '@/lib/support/support-state'
import { PHOTO_PENDING_TEXT, QUEUE_FULL_TEXT } from '@/lib/support/support-texts'
import { setUpAccountServer, waitUntil } from '../account/account-fixture'
import { BODY, launchSupport, PHOTO_URI } from './support-fixture'

setUpAccountServer()

describe('submitDraft', () => {
  it.each([
    ['9 characters between spaces', { body: '   123456789  ' }, { body: /at least 10/ }],
    ['2,001 characters', { body: 'a'.repeat(2_001) }, { body: /2000 characters or fewer/ }],
    ['two empty fields', { body: '', email: '' }, { body: /at least 10/, email: /e-mail/ }],
    ['an address without a domain', { email: 'ann@' }, { email: /e-mail/ }],
  ])('refuses %s and keeps the draft', async (_name, fields, expectedPatterns) => {
    const app = await launchSupport()
    const { errors } = app.submitMessage(fields)

    for (const [name, pattern] of Object.entries(expectedPatterns)) {
      expect(errors[name]).toMatch(pattern)
    }
    expect(app.getDraft()).toMatchObject(fields)
    expect(app.getStatuses()).toEqual([])
  })

  it.each([
    ['10 characters', '1234567890'],
    ['2,000 emoji', '🐶'.repeat(2_000)],
    ['2,000 characters with line breaks', 'a\n'.repeat(999) + 'ab'],
  ])('sends a body of %s', async (_name, body) => {
    const app = await launchSupport()
    app.submitMessage({ body, email: ' Ann@Example.com ' })
    await app.waitForStatuses(['sent'])

    expect(app.device.requests).toMatchObject([{ body, email: 'ann@example.com', status: 200 }])
    expect(app.getDraft()).toMatchObject({ body: '', email: ' Ann@Example.com ' })
  })

  it('refuses a message beyond MAX_QUEUED_MESSAGE_COUNT and keeps the draft', async () => {
    const app = await launchSupport()
    app.setOnline(false)
    for (let count = 0; count < MAX_QUEUED_MESSAGE_COUNT; count++) app.submitMessage()

    expect(app.submitMessage()).toEqual({ errors: { form: QUEUE_FULL_TEXT } })
    expect(app.getDraft().body).toBe(BODY)
  })

  it('does not send the text alone while the photo is being copied', async () => {
    const app = await launchSupport()
    const copyPromise = app.attachPhoto(PHOTO_URI)
    expect(app.submitMessage()).toEqual({ errors: { form: PHOTO_PENDING_TEXT } })
    await copyPromise
  })
})

describe('stored state', () => {
  it('restores the draft and its attachment after a restart, and deletes other files', async () => {
    const app = await launchSupport()
    app.updateDraft({ body: 'Half a sen', email: 'ann@' })
    await app.attachPhoto(PHOTO_URI)
    const { attachmentById } = app.device
    attachmentById.set(crypto.randomUUID(), new Blob())

    expect((await app.restartApp()).getDraft()).toEqual(app.getDraft())
    await waitUntil(() => expect([...attachmentById.keys()]).toEqual([app.getDraft().attachmentId]))
  })

  it('reports a failed write, sends the message and keeps its file for the stored state', async () => {
    const app = await launchSupport()
    await app.waitForEntitlement({ tier: 'free' })
    await app.attachPhoto(PHOTO_URI)
    vi.spyOn(app.storage, 'setItem').mockImplementation(async (key) => {
      if (key === 'smidge.support') throw new Error('SQLITE_FULL')
    })
    app.submitMessage()

    await app.waitForStatuses(['sent'])
    expect(app.getActivity().hasStorageFailure).toBe(true)
    expect(app.device.attachmentById.size).toBe(1)
  })

  it('discards only the invalid entry of the stored messages', () => {
    const message = { id: crypto.randomUUID(), body: BODY, createdAtMs: 1, status: 'queued' }
    const state = supportStateSchema.parse({ draft: { body: 'Hi' }, messages: [7, message] })
    expect(state).toMatchObject({ draft: { body: 'Hi' }, messages: [message] })
  })
})

describe('attachPhoto', () => {
  it('keeps one file across a replacement and none after removal', async () => {
    const app = await launchSupport()
    await app.attachPhoto(PHOTO_URI)
    await app.attachPhoto(PHOTO_URI)
    expect([...app.device.attachmentById.keys()]).toEqual([app.getDraft().attachmentId])

    app.removeAttachment()
    await waitUntil(() => expect(app.device.attachmentById.size).toBe(0))
  })

  it.each([
    ['too_large', 'file:///large.jpg'],
    ['failed', 'file:///missing.jpg'],
  ])('reports %s and keeps the previous attachment', async (expectedStatus, sourceUri) => {
    const app = await launchSupport()
    const { attachmentById, photoByUri } = app.device
    photoByUri.set('file:///large.jpg', new Blob([new Uint8Array(MAX_ATTACHMENT_BYTES + 1)]))
    await app.attachPhoto(PHOTO_URI)
    const { attachmentId } = app.getDraft()
    await app.attachPhoto(sourceUri)

    expect(app.getActivity().attachmentStatus).toBe(expectedStatus)
    expect(app.getDraft().attachmentId).toBe(attachmentId)
    expect([...attachmentById.keys()]).toEqual([attachmentId])
  })
})
