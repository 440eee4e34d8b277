import { mkdtemp, rm } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { sendFakeReceipt } from '../../../server/test/fixtures/requests'
import { createSubscription } from '../../../server/test/fixtures/test-data'
import { setUpTestServer } from '../../../server/test/fixtures/test-server'
import { encodeFakeReceipt } from '../../server/fake-receipt'
import { formatMail } from '../../server/mail-server'
import { DEV_SUPPORT_EMAIL } from '../../server/received-mail'
import { loadPersistentSecrets, serializeSecrets } from '../../server/secrets'

const onMail = vi.fn()
const context = setUpTestServer({ onMail, runsBackgroundTasks: true })

describe('dev server', () => {
  it.each([
    ['http://localhost:8081', true],
    ['http://127.0.0.1:4000', true],
    ['https://localhost.example.com', false],
  ])('allows the CORS origin %s: %s', async (origin, isAllowed) => {
    const { headers } = await context.client.sendRequest('GET', '/dev/mail', undefined, {
      Origin: origin,
    })

    expect(headers.get('Access-Control-Allow-Origin')).toBe(isAllowed ? origin : null)
  })

  it("sets the caller's usage and plan", async () => {
    const client = await context.client.createAnonymousClient()
    await client.sendRequest('PUT', '/dev/usage', { usedThisPeriod: 3 })
    await client.sendRequest('PUT', '/dev/plan', { productId: 'smidge.elite.annual' })
    expect(await client.getEntitlement()).toMatchObject({ tier: 'elite', usedThisPeriod: 0 })

    await client.sendRequest('PUT', '/dev/plan', { productId: null })
    expect(await client.getEntitlement()).toMatchObject({ tier: 'free', usedThisPeriod: 3 })
  })

  it('learns of an expiry at the fake store only by querying it', async () => {
    const client = await context.client.createAnonymousClient()
    const subscription = createSubscription()
    expect((await sendFakeReceipt(client, subscription)).body.tier).toBe('premium')

    const receipt = encodeFakeReceipt({ ...subscription, expiresAt: new Date().toISOString() })
    await context.client.sendRequest('POST', '/dev/store/receipts', { platform: 'ios', receipt })
    expect((await client.getEntitlement()).tier).toBe('premium')

    await client.sendRequest('DELETE', '/entitlement/receipt')
    expect((await client.getEntitlement()).tier).toBe('free')
  })

  it('delivers staff mail from the background task to onMail and the mailbox', async () => {
    const client = await context.client.createAnonymousClient()
    await client.sendSupportMessage({ body: 'Clear \u001b[2J screen', email: 'ann@example.com' })
    const [mail] = await vi.waitUntil(() => onMail.mock.calls[0], 30_000)
    const { body } = await context.client.sendRequest('GET', `/dev/mail?to=${DEV_SUPPORT_EMAIL}`)

    expect(body).toEqual({ messages: [mail] })
    expect(formatMail(mail)).toContain('Clear  [2J screen')
  })

  it('reloads the secrets that it generated', async () => {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'smidge-secrets-'))
    onTestFinished(() => rm(directory, { recursive: true }))
    const loadSecrets = async () => serializeSecrets(await loadPersistentSecrets(directory))

    expect(await loadSecrets()).toEqual(await loadSecrets())
  })
})
