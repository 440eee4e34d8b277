import { describe, expect, it, onTestFinished, vi } from 'vitest'
import {
  createDevice,
  failRequest,
  launchApp,
  launchSubscribedApp,
  waitUntil,
} from '../account/account-fixture'
import { flushPromises } from '../support/flush-promises'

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

  it('grants nothing for a cancelled or a failed payment', async () => {
    const app = await launchApp()
    app.showPurchaseSheet.mockResolvedValueOnce('cancel').mockResolvedValueOnce('fail')

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('cancelled')
    await expect(app.purchasePlan(PREMIUM_ID)).rejects.toThrow('declined')
    expect(app.getPlan().tier).toBe('free')
  })

  it('grants a pending purchase when the store approves it', async () => {
    const app = await launchApp()
    app.showPurchaseSheet.mockResolvedValueOnce('pending')

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('pending')
    expect(app.getPlan().tier).toBe('free')
    expect(app.pendingStore.getState().pendingProductId).toBe(PREMIUM_ID)

    app.billing.activateProduct(PREMIUM_ID)
    await app.waitForEntitlement({ tier: 'premium' })
    expect(app.pendingStore.getState().pendingProductId).toBeNull()
    expect(app.getToastText()).toMatch(/^Premium is on/)
  })

  it('applies an upgrade at once with its usage, and a downgrade at renewal', async () => {
    const app = await launchSubscribedApp(PREMIUM_ID)
    await (await app.createApiClient()).startSession()

    expect(await app.purchasePlan(ELITE_ID)).toBe('purchased')
    await app.waitForEntitlement({ tier: 'elite', usedThisPeriod: 1 })

    expect(await app.purchasePlan(PREMIUM_ID)).toBe('scheduled')
    expect(app.getPlan().tier).toBe('elite')
    app.billing.renewSubscription()
    await app.waitForFinishedPurchase()
    expect(app.getPlan().productId).toBe(PREMIUM_ID)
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

  it('follows the server when the store is unreachable', async () => {
    const app = await launchSubscribedApp(PREMIUM_ID)
    app.device.accountStore.setState({ isReachable: false })
    await app.billing.expireSubscription()

    await app.entitlementCache.refreshEntitlement()

    expect(app.getPlan().tier).toBe('free')
  })
})
