import { describe, expect, it, onTestFinished, vi } from 'vitest'
import {
  createDevice,
  createEmail,
  failRequest,
  launchApp,
  launchSubscribedApp,
  setUpAccountServer,
  waitUntil,
} from '../account/account-fixture'
import { flushPromises } from '../support/flush-promises'

setUpAccountServer()

const PREMIUM_ID = 'smidge.premium.monthly'
const ELITE_ID = 'smidge.elite.annual'

describe('purchasePlan', () => {
  it('starts the trial once per store account', async () => {
    const app = await launchSubscribedApp(ELITE_ID)
    expect(app.getEntitlement()).toMatchObject({
      period: 'annual',
      isTrial: true,
      monthlyQuota: 300,
    })

    await app.billing.expireSubscription()
    await app.waitForEntitlement({ tier: 'free' })

    expect(await app.purchasePlan(ELITE_ID)).toBe('purchased')
    await app.waitForEntitlement({ tier: 'elite', isTrial: false })
  })

  it('unlocks the tier during a server outage, and finishes only after a retry succeeds', async () => {
    const app = await launchApp()
    app.device.routeHandlers['/entitlement/verify'] = failRequest

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('purchased')
    expect(app.getPlan()).toMatchObject({ tier: 'premium', isQuotaPending: true })
    expect(app.device.accountStore.getState().finishedTransactionId).toBeNull()

    app.device.routeHandlers = {}
    await app.waitForFinishedPurchase()
    expect(app.getEntitlement().monthlyQuota).toBe(100)
    expect(app.getPlan().isQuotaPending).toBe(false)
  })

  it('verifies and finishes a purchase that currentEntitlement does not list yet', async () => {
    const app = await launchApp()
    app.billing.currentEntitlement.mockResolvedValue(null)

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('purchased')
    expect(app.getPlan().tier).toBe('premium')
    await app.waitForFinishedPurchase()
  })

  it('keeps an unverified purchase through an offline restart and verifies it on reconnect', async () => {
    const app = await launchApp()
    app.device.routeHandlers['/entitlement/verify'] = failRequest
    app.billing.activateProduct(PREMIUM_ID)
    await waitUntil(() => expect(app.getPlan().tier).toBe('premium'))
    app.terminateApp()
    app.device.routeHandlers = {}
    app.device.networkMonitor.setState({ isOnline: false })

    const restartedApp = await launchApp(app.device)
    expect(restartedApp.getPlan().tier).toBe('premium')

    app.device.networkMonitor.setState({ isOnline: true })
    await restartedApp.waitForFinishedPurchase()
    expect(restartedApp.getEntitlement().tier).toBe('premium')
  })

  it('neither grants nor finishes a purchase whose receipt the server rejects', async () => {
    const app = await launchApp()
    app.device.routeHandlers['/entitlement/verify'] = (url, init) =>
      fetch(url, { ...init, body: JSON.stringify({ platform: 'ios', receipt: 'truncated' }) })

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('rejected')
    expect(app.getPlan().tier).toBe('free')
    expect(app.device.accountStore.getState().finishedTransactionId).toBeNull()

    app.terminateApp()
    app.device.routeHandlers['/entitlement/verify'] = failRequest
    const restartedApp = await launchApp(app.device)
    await restartedApp.waitForStoreRead()
    expect(restartedApp.getPlan().tier).toBe('free')
  })

  it('finishes a transaction that the server reports as expired', async () => {
    const app = await launchApp()
    app.device.routeHandlers['/entitlement/verify'] = async () =>
      Response.json({ error: { code: 'receipt_expired', message: '' } }, { status: 422 })

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('rejected')
    await app.waitForFinishedPurchase()
  })

  it('loads the entitlement and the unverified purchase that version 1.0 stored', async () => {
    const device = createDevice()
    const entitlement = {
      userId: 'user',
      tier: 'free',
      period: null,
      isTrial: false,
      expiresAt: null,
      monthlyQuota: 3,
      usedThisPeriod: 2,
      periodResetAt: '2027-02-08T04:55:31.197Z',
    }
    const purchaseRecord = { productId: PREMIUM_ID, transactionId: '1', status: 'unverified' }
    for (const [key, state] of Object.entries({
      entitlement: { entitlement },
      purchase: { purchaseRecord },
    })) {
      await device.storage.setItem(`smidge.${key}`, JSON.stringify({ state, version: 0 }))
    }
    device.networkMonitor.setState({ isOnline: false })

    const app = await launchApp(device)
    expect(app.getEntitlement()).toEqual(entitlement)
    expect(app.getPlan()).toMatchObject({ tier: 'premium', isQuotaPending: true })

    app.entitlementCache.updatePurchaseData({ purchaseRecord: null })
    expect((await launchApp(device)).getPlan().tier).toBe('free')
  })

  it('grants nothing for a canceled or a failed payment', async () => {
    const app = await launchApp()
    app.showPurchaseSheet.mockResolvedValueOnce('cancel').mockResolvedValueOnce('fail')

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('canceled')
    await expect(app.purchasePlan(PREMIUM_ID)).rejects.toThrow('declined')
    expect(app.getPlan().tier).toBe('free')
  })

  it('grants a pending purchase when the store approves it', async () => {
    const app = await launchApp()
    app.showPurchaseSheet.mockResolvedValueOnce('pending')

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('pending')
    expect(app.getPlan().tier).toBe('free')
    expect(app.getPlan().pendingProductId).toBe(PREMIUM_ID)

    app.billing.activateProduct(PREMIUM_ID)
    await app.waitForEntitlement({ tier: 'premium' })
    expect(app.getPlan().pendingProductId).toBeNull()
    expect(app.getToastText()).toMatch(/^Premium is on/)
  })

  it('applies an upgrade at once with its usage, and a downgrade at renewal', async () => {
    const app = await launchSubscribedApp(PREMIUM_ID)
    await (await app.createApiClient()).startSession()

    expect(await app.purchasePlan(ELITE_ID)).toBe('purchased')
    await app.waitForEntitlement({ tier: 'elite', usedThisPeriod: 1 })

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('scheduled')
    await app.waitForEntitlement({ scheduledPlan: { tier: 'premium', period: 'monthly' } })
    expect(app.getPlan().tier).toBe('elite')
    app.billing.renewSubscription()
    await app.waitForFinishedPurchase()
    expect(app.getPlan().productId).toBe(PREMIUM_ID)
    expect(app.getEntitlement().scheduledPlan).toBeUndefined()
  })
})

describe('restorePurchases', () => {
  it('shares the plan and its usage with a second installation', async () => {
    const firstApp = await launchSubscribedApp(PREMIUM_ID)
    await (await firstApp.createApiClient()).startSession()
    const storeAccount = { ...firstApp.device.accountStore.getState(), isSynced: false }
    const secondApp = await launchApp(createDevice(storeAccount))
    await secondApp.waitForEntitlement({ tier: 'free' })

    expect(await secondApp.restorePurchases()).toBe('restored')
    await secondApp.waitForEntitlement({ tier: 'premium', usedThisPeriod: 1 })
  })

  it("moves the plan to a guest's other devices, which a sign-in alone does not", async () => {
    const guestEmail = createEmail()
    const app = await launchSubscribedApp(PREMIUM_ID)
    await app.signIn(createEmail())
    await app.restorePurchases()
    await app.accountSession.signOut()
    await app.signIn(guestEmail)
    await waitUntil(() =>
      expect(app.entitlementCache.store.getState().purchaseRecord.status).toBe('verified')
    )
    const guestApp = await launchApp()
    await guestApp.signIn(guestEmail)
    const guestClient = await guestApp.createApiClient()
    expect([app.getPlan().tier, (await guestClient.getEntitlement()).tier]).toEqual([
      'premium',
      'free',
    ])

    await app.restorePurchases()
    await waitUntil(async () => expect((await guestClient.getEntitlement()).tier).toBe('premium'))
  })

  it('distinguishes a store account without a plan from an unreachable store', async () => {
    const app = await launchApp()
    expect(await app.restorePurchases()).toBe('not_found')

    app.device.accountStore.setState({ isReachable: false })
    await expect(app.restorePurchases()).rejects.toThrow('unreachable')
  })
})

describe('the end of a plan', () => {
  /** Restarts after the last known `expiresAt`, with the server unreachable. */
  async function restartAfterExpiry(app) {
    app.terminateApp()
    app.device.routeHandlers['/entitlement'] = failRequest
    vi.setSystemTime(Date.parse(app.getEntitlement().expiresAt) + 1000)
    onTestFinished(vi.useRealTimers)
    return launchApp(app.device)
  }

  it('keeps the tier past expiresAt while the device is offline', async () => {
    const app = await launchSubscribedApp(PREMIUM_ID)
    app.device.networkMonitor.setState({ isOnline: false })

    const restartedApp = await restartAfterExpiry(app)
    await flushPromises()

    expect(restartedApp.getPlan().tier).toBe('premium')
  })

  it.each([
    { isReachable: false, expectedTier: 'premium' },
    { isReachable: true, expectedTier: 'free' },
  ])(
    'has tier $expectedTier in a server outage when the store has isReachable $isReachable',
    async ({ isReachable, expectedTier }) => {
      const app = await launchSubscribedApp(PREMIUM_ID)
      app.device.accountStore.setState({ isReachable })

      const restartedApp = await restartAfterExpiry(app)
      await restartedApp.waitForStoreRead()

      expect(restartedApp.getPlan().tier).toBe(expectedTier)
    }
  )

  it('has the server query the store at the first launch after a refund', async () => {
    const app = await launchSubscribedApp(PREMIUM_ID)
    await app.signIn(createEmail())
    app.terminateApp()
    await app.billing.expireSubscription()
    expect((await (await app.createApiClient()).getEntitlement()).tier).toBe('premium')

    const restartedApp = await launchApp(app.device)

    await restartedApp.waitForEntitlement({ tier: 'free' })
    expect(restartedApp.getPlan().tier).toBe('free')
  })

  it("keeps a plan that the device's store omits and the server confirms", async () => {
    const app = await launchSubscribedApp(PREMIUM_ID)
    app.terminateApp()
    app.device.accountStore.setState({ isSynced: false })

    const { getPlan } = await launchApp(app.device)

    await waitUntil(() =>
      expect(getPlan()).toMatchObject({ tier: 'premium', isBilledElsewhere: true })
    )
  })

  it('follows the server when the store is unreachable', async () => {
    const app = await launchSubscribedApp(PREMIUM_ID)
    app.device.accountStore.setState({ isReachable: false })
    await app.billing.expireSubscription()
    await (await app.createApiClient()).sendRequest('DELETE', '/entitlement/receipt')

    await app.entitlementCache.refreshEntitlement()

    expect(app.getPlan().tier).toBe('free')
  })
})
