import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { MAX_SENT_MESSAGE_COUNT } from '@/lib/support/support-state'
import { failRequest, setUpAccountServer, waitUntil } from '../account/account-fixture'
import { BODY, launchSupport, PHOTO_URI } from './support-fixture'

setUpAccountServer()

describe('delivery', () => {
  it('sends an offline message once after a restart, though its photo was deleted', async () => {
    const firstApp = await launchSupport()
    const { attachmentById, photoByUri, requests } = firstApp.device
    const expectedSize = photoByUri.get(PHOTO_URI).size
    firstApp.setOnline(false)
    await firstApp.attachPhoto(PHOTO_URI)
    const { messageId } = firstApp.submitMessage()
    photoByUri.clear()

    const app = await firstApp.restartApp()
    expect(app.getStatuses()).toEqual(['queued'])
    for (const isOnline of [true, false, true]) app.setOnline(isOnline)
    await app.waitForStatuses(['sent'])
    await waitUntil(() => expect(attachmentById.size).toBe(0))

    expect(app.getToastText()).toBe('Your message to support was sent.')
    expect((await app.restartApp()).queryClient.isMutating()).toBe(0)
    expect(requests).toMatchObject([{ id: messageId, body: BODY, status: 200 }])
    expect(requests[0].attachment.size).toBe(expectedSize)
  })

  it('repeats the same id after a lost reply', async () => {
    const app = await launchSupport()
    const { forwardRequest, handleRequest, requests } = app.device
    handleRequest.mockImplementationOnce((url, init) => forwardRequest(url, init).then(failRequest))
    const { messageId } = app.submitMessage()
    await app.waitForStatuses(['sent'])

    expect(app.getActivity().retryReasonById[messageId]).toBe('server_unreachable')
    expect(requests.map(({ id }) => id)).toEqual([messageId, messageId])
  })

  it('does not treat a captive portal’s 200 response as a delivery', async () => {
    const app = await launchSupport()
    app.device.handleRequest.mockResolvedValueOnce(new Response('<h1>Hotel Wi-Fi</h1>'))
    app.submitMessage()
    await app.waitForStatuses(['sent'])
    expect(app.device.requests).toMatchObject([{ status: 200 }])
  })

  it('keeps the eleventh message of a day queued until Retry-After', async () => {
    const app = await launchSupport()
    for (let count = 0; count < 10; count++) app.submitMessage()
    const sentStatuses = Array(MAX_SENT_MESSAGE_COUNT).fill('sent')
    await app.waitForStatuses(sentStatuses)

    const timeoutSpy = vi.spyOn(globalThis, 'setTimeout')
    onTestFinished(() => timeoutSpy.mockRestore())
    const { messageId } = app.submitMessage()
    await waitUntil(() => expect(app.getActivity().retryReasonById[messageId]).toBe('rate_limited'))

    const delaysHours = timeoutSpy.mock.calls.map(([, delayMs]) => Math.round(delayMs / 3_600_000))
    expect(delaysHours).toContain(24)
    expect(app.getStatuses()).toEqual(['queued', ...sentStatuses])
  })

  it('shows no toast while the screen is open', async () => {
    const app = await launchSupport()
    app.setScreenOpen(true)
    app.submitMessage()
    await app.waitForStatuses(['sent'])
    expect(app.getToastText()).toBeUndefined()
  })
})

describe('rejection', () => {
  async function queueCorruptAttachment() {
    const app = await launchSupport()
    app.device.photoByUri.set(PHOTO_URI, new Blob(['not an image']))
    app.setOnline(false)
    await app.attachPhoto(PHOTO_URI)
    return { app, ...app.submitMessage() }
  }

  it('returns the message to the form without retrying, and sends the edited one', async () => {
    const { app } = await queueCorruptAttachment()
    app.setOnline(true)
    await app.waitForStatuses([])
    expect(app.getToastText()).toBe('Your message to support wasn’t sent.')

    const restartedApp = await app.restartApp()
    expect(restartedApp.getDraft()).toMatchObject({
      body: BODY,
      attachmentId: null,
      rejectionReason: 'attachment_unreadable',
    })
    restartedApp.submitDraft()
    await restartedApp.waitForStatuses(['sent'])
    expect(app.device.requests).toMatchObject([{ status: 415 }, { status: 200 }])
    expect(restartedApp.getDraft().rejectionReason).toBeNull()
  })

  it('does not overwrite a newer draft', async () => {
    const { app, messageId } = await queueCorruptAttachment()
    app.updateDraft({ body: 'A newer draft' })
    app.setOnline(true)
    await app.waitForStatuses(['rejected'])

    const restartedApp = await app.restartApp()
    expect(restartedApp.queryClient.isMutating()).toBe(0)
    expect(restartedApp.getDraft().body).toBe('A newer draft')
    restartedApp.editMessage(messageId)
    expect([restartedApp.getDraft().body, restartedApp.getStatuses()]).toEqual([BODY, []])
  })

  it('returns a message whose attachment file is missing', async () => {
    const { app } = await queueCorruptAttachment()
    app.device.attachmentById.clear()
    app.setOnline(true)
    await app.waitForStatuses([])

    expect(app.getDraft()).toMatchObject({ body: BODY, rejectionReason: 'attachment_unreadable' })
    expect(app.device.requests).toEqual([])
  })

  it('treats a proxy’s 413 response as final', async () => {
    const app = await launchSupport()
    app.device.handleRequest.mockResolvedValueOnce(new Response('Too large', { status: 413 }))
    await app.attachPhoto(PHOTO_URI)
    app.submitMessage()
    await app.waitForStatuses([])
    expect(app.getDraft()).toMatchObject({ body: BODY, rejectionReason: 'attachment_too_large' })
  })
})
