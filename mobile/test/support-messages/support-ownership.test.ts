import { describe, expect, it } from 'vitest'
import { EMPTY_OUTBOX } from '@/lib/support/support-state'
import { createEmail, server, setUpAccountServer, waitUntil } from '../account/account-fixture'
import { BODY, launchSupport, PHOTO_URI } from './support-fixture'

setUpAccountServer()

const DRAFT_BODY = 'An unfinished thought'

/** Returns an offline, signed-in app with a queued message and a draft. */
async function launchWithUnsentContent() {
  const app = await launchSupport()
  const email = createEmail()
  await app.signIn(email)
  app.setOnline(false)
  await app.attachPhoto(PHOTO_URI)
  const { messageId } = app.submitMessage({ email: '' })
  app.updateDraft({ body: DRAFT_BODY })
  return { app, email, messageId }
}

async function listSenderEmails(messageId) {
  const { rows } = await server.dependencies.database.$client.query(
    'select email from accounts join support_messages on user_id = accounts.id where support_messages.id = $1',
    [messageId]
  )
  return rows.map(({ email }) => email)
}

async function reconnectApp(app) {
  app.setOnline(true)
  await waitUntil(() => expect(app.queryClient.isMutating()).toBe(0))
}

describe('a draft and a queued message', () => {
  it.each([
    ['a sign-out', (app) => app.accountSession.signOut()],
    [
      'a rejected token',
      async (app) => (await app.createApiClient()).sendRequest('POST', '/auth/sign-out'),
    ],
  ])('are hidden after %s, and return only for their account', async (_cause, endSignIn) => {
    const { app: firstApp, email, messageId } = await launchWithUnsentContent()
    await endSignIn(firstApp)
    await reconnectApp(firstApp)
    expect(firstApp.store.getState()).toMatchObject(EMPTY_OUTBOX)

    const app = await firstApp.restartApp()
    await app.signIn(createEmail())
    expect(app.store.getState()).toMatchObject(EMPTY_OUTBOX)
    expect(await listSenderEmails(messageId)).toEqual([])

    await app.accountSession.signOut()
    app.updateDraft({ body: 'Typed while signed out' })
    await app.signIn(email)
    await app.waitForStatuses(['sent'])
    expect(await listSenderEmails(messageId)).toEqual([email])
    expect(app.device.requests.at(-1)).toMatchObject({ email, attachment: expect.any(Blob) })
    expect(app.getDraft().body).toBe(`${DRAFT_BODY}\n\nTyped while signed out`)
  })

  it('are deleted with their account', async () => {
    const { app, email, messageId } = await launchWithUnsentContent()
    await (await app.createApiClient()).sendRequest('DELETE', '/account')
    await reconnectApp(app)

    await waitUntil(() => expect(app.device.attachmentById.size).toBe(0))
    expect(app.store.getState()).toEqual({ ...EMPTY_OUTBOX, inactiveOutboxByEmail: {} })
    expect(await app.storage.getItem('smidge.support')).not.toContain(email)
    expect(await listSenderEmails(messageId)).toEqual([])
  })

  it('that version 1.0 stored belong to the account that is signed in', async () => {
    const firstApp = await launchSupport()
    const [email, id] = [createEmail(), crypto.randomUUID()]
    await firstApp.signIn(email)
    const draft = { body: DRAFT_BODY, email: '', attachmentId: null, rejectionReason: null }
    const messages = [{ ...draft, id, body: BODY, email, createdAtMs: 1, status: 'queued' }]
    await firstApp.storage.setItem(
      'smidge.support',
      JSON.stringify({ state: { draft, messages }, version: 0 })
    )

    const app = await firstApp.restartApp()

    await app.waitForStatuses(['sent'])
    expect(app.store.getState()).toMatchObject({ draft, ownerEmail: email })
    expect(await listSenderEmails(id)).toEqual([email])
  })
})
