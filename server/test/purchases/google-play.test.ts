import { afterAll, beforeEach, describe, expect, it } from 'vitest'
import type { ApiClient } from '../../../dev/server/api-client'
import { createMockGooglePlay, LINE_ITEM, PURCHASES_PATH } from '../fixtures/mock-google-play'
import { startMockStoreApi } from '../fixtures/mock-store-api'
import { formatOutcome, getTier } from '../fixtures/requests'
import { advanceClock } from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const ACKNOWLEDGE_PATH = `${PURCHASES_PATH}/subscriptions/${LINE_ITEM.productId}/tokens/token:acknowledge`

const mockApi = await startMockStoreApi()
const { createVerifier, setPurchase } = createMockGooglePlay(mockApi)
const context = setUpTestServer({ storeVerifiers: { ios: undefined, android: createVerifier() } })
let client: ApiClient

const sendReceipt = () => client.verifyReceipt({ platform: 'android', receipt: 'token' })
const countAcknowledgments = () =>
  mockApi.requests.filter(({ path }) => path === ACKNOWLEDGE_PATH).length

async function runNextCheck() {
  advanceClock(15 * 60_000)
  await context.runBackgroundTasks()
}

beforeEach(async () => {
  mockApi.clearRequests()
  await context.queryRows('truncate purchases cascade')
  client = await context.client.createAnonymousClient()
})
afterAll(mockApi.close)

describe('a Google Play purchase', () => {
  it('stays active while the state is ACTIVE with a past expiryTime', async () => {
    const lineItems = [{ ...LINE_ITEM, expiryTime: new Date(Date.now() - 5_000) }]
    setPurchase('token', { lineItems })
    expect((await sendReceipt()).body.tier).toBe('elite')
    await runNextCheck()
    expect(await getTier(client)).toBe('elite')

    setPurchase('token', { lineItems, subscriptionState: 'SUBSCRIPTION_STATE_CANCELED' })
    await runNextCheck()
    expect(await getTier(client)).toBe('free')
  })

  it('is acknowledged by the server, again after a failure, and not after a success', async () => {
    setPurchase('token', { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' })
    mockApi.setReply(ACKNOWLEDGE_PATH, {}, 503)
    expect((await sendReceipt()).body.tier).toBe('elite')
    expect(countAcknowledgments()).toBe(1)

    mockApi.setReply(ACKNOWLEDGE_PATH, {})
    await runNextCheck()
    expect(countAcknowledgments()).toBe(2)

    setPurchase('token', { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' })
    await runNextCheck()
    expect(countAcknowledgments()).toBe(2)
  })

  it('has the cause of its rejection logged', async () => {
    setPurchase('token', { lineItems: [{ ...LINE_ITEM, productId: 'smidge.lifetime' }] })

    expect(formatOutcome(await sendReceipt())).toBe('422 receipt_invalid')
    expect(context.logLines.join('')).toContain('Unknown productId smidge.lifetime')
  })
})
