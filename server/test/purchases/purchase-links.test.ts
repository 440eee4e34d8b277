import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import type { FakeSubscription } from '../../../dev/server/fake-receipt'
import { getTier, runInParallel, sendFakeReceipt } from '../fixtures/requests'
import { advanceClock, createEmail, createSubscription, DAY_MS } from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const context = setUpTestServer()
let installationId: string
let emails: string[]
let subscription: FakeSubscription

const openPayingDevice = () => context.client.createAnonymousClient(installationId)

/** Sends the receipt after the sign-in, as the app does. */
async function signInOnPayingDevice(email: string, options = {}) {
  const client = await context.signIn(await openPayingDevice(), email)
  await sendFakeReceipt(client, subscription, options)
  return client
}

async function listTiersOnOtherDevices() {
  const tiers = []
  for (const email of emails) {
    tiers.push(
      await getTier(await context.signIn(await context.client.createAnonymousClient(), email))
    )
  }
  return tiers
}

beforeEach(async () => {
  installationId = randomUUID()
  emails = [createEmail(), createEmail()]
  subscription = createSubscription()
  await sendFakeReceipt(await openPayingDevice(), subscription)
})

describe('a purchase', () => {
  it('works for every account on its device, and follows only the first to other devices', async () => {
    await context.signIn(await openPayingDevice(), emails[0])

    expect(await getTier(await signInOnPayingDevice(emails[1]))).toBe('premium')
    expect(await listTiersOnOtherDevices()).toEqual(['premium', 'free'])
  })

  it('moves to another account with isRestore', async () => {
    await signInOnPayingDevice(emails[0])
    await signInOnPayingDevice(emails[1], { isRestore: true })

    expect(await listTiersOnOtherDevices()).toEqual(['free', 'premium'])
  })

  it('stays with its account after an anonymous restore', async () => {
    await signInOnPayingDevice(emails[0])
    await sendFakeReceipt(await openPayingDevice(), subscription, { isRestore: true })
    await signInOnPayingDevice(emails[1])

    expect(await listTiersOnOtherDevices()).toEqual(['premium', 'free'])
  })

  it('follows one of two accounts that send its receipt in parallel', async () => {
    const clients = [
      await context.signIn(context.client, emails[0]),
      await context.signIn(context.client, emails[1]),
    ]
    const responses = await runInParallel(2, (index) =>
      sendFakeReceipt(clients[index], subscription)
    )

    expect(responses.map(({ body }) => body.tier)).toEqual(['premium', 'premium'])
    expect((await listTiersOnOtherDevices()).sort()).toEqual(['free', 'premium'])
  })

  it('leaves a device 24 hours after it withdraws its receipt, and stays with its account', async () => {
    const client = await signInOnPayingDevice(emails[0])
    await client.sendRequest('DELETE', '/entitlement/receipt')
    const anonymousClient = await openPayingDevice()
    expect(await getTier(anonymousClient)).toBe('premium')

    advanceClock(DAY_MS)
    expect([await getTier(client), await getTier(anonymousClient)]).toEqual(['premium', 'free'])
    expect((await sendFakeReceipt(anonymousClient, subscription)).body.tier).toBe('premium')
  })
})
