import { describe, expect, it, vi } from 'vitest'
import { getAccountErrorText } from '@/lib/account/account-texts'
import {
  createEmail,
  failRequest,
  launchApp,
  launchSubscribedApp,
  setUpAccountServer,
  waitUntil,
} from './account-fixture'

setUpAccountServer()

async function launchSignedInApp() {
  const app = await launchApp()
  const email = createEmail()
  await app.signIn(email)
  await app.waitForEntitlement({ userId: app.getClaims().sub })
  return { app, email, apiClient: await app.createApiClient() }
}

describe('sign-in', () => {
  it('accepts a valid code after a rejected one, and keeps the usage', async () => {
    const app = await launchApp()
    await app.waitForEntitlement({ usedThisPeriod: 0 })
    await (await app.createApiClient()).startSession()
    const email = createEmail()
    const code = await app.requestCode(email)
    const incorrectCode = code === '000000' ? '000001' : '000000'

    const errorText = await app.accountSession
      .signIn({ email, code: incorrectCode })
      .catch(getAccountErrorText)
    await app.accountSession.signIn({ email, code })

    expect(errorText).toMatch(/^That code didn't work/)
    expect(app.getClaims().email).toBe(email)
    await app.waitForEntitlement({ userId: app.getClaims().sub, usedThisPeriod: 1 })
  })

  it('keeps the new token when a concurrent request gets a 401 for the merged account', async () => {
    const app = await launchApp()
    await app.waitForEntitlement({ tier: 'free' })
    const fetchEntitlement = vi.fn(fetch)
    const createAnonymousAccount = vi.fn(fetch)
    app.device.routeHandlers = {
      '/entitlement': fetchEntitlement,
      '/auth/anonymous': createAnonymousAccount,
      async '/auth/verify'(url, init) {
        const response = await fetch(url, init)
        void app.entitlementCache.refreshEntitlement()
        await waitUntil(() =>
          expect(fetchEntitlement.mock.settledResults[0].value.status).toBe(401)
        )
        return response
      },
    }
    const email = createEmail()

    await app.signIn(email)

    await app.waitForEntitlement({ userId: app.getClaims().sub })
    expect(app.getClaims().email).toBe(email)
    expect(createAnonymousAccount).not.toHaveBeenCalled()
  })

  it('maps a rejected address, a rate limit and an outage to distinct texts', async () => {
    const app = await launchApp()
    const email = createEmail()
    const getErrorText = (address) => app.requestCode(address).catch(getAccountErrorText)
    await app.requestCode(email)
    await app.requestCode(email)

    expect(await getErrorText(email)).toMatch(/Try again in \d+ seconds/)
    expect(await getErrorText('ann@example.invalid')).toMatch(/can’t send to that address/)
    app.device.networkMonitor.setState({ isOnline: false })
    expect(await getErrorText(email)).toMatch(/Check your connection/)
  })
})

describe('account changes', () => {
  it("grants an account's plan on a second installation until sign-out, also offline", async () => {
    const email = createEmail()
    const firstApp = await launchSubscribedApp('smidge.premium.monthly')
    await firstApp.signIn(email)
    const secondApp = await launchApp()

    await secondApp.signIn(email)
    await secondApp.waitForEntitlement({ tier: 'premium' })
    expect(secondApp.getPlan()).toMatchObject({ tier: 'premium', isBilledElsewhere: true })

    secondApp.device.networkMonitor.setState({ isOnline: false })
    await secondApp.accountSession.signOut()
    expect(secondApp.getEntitlement()).toBeNull()
    expect(secondApp.getPlan().tier).toBe('free')

    secondApp.device.networkMonitor.setState({ isOnline: true })
    await secondApp.waitForEntitlement({ tier: 'free' })
    expect(secondApp.getToastText()).toBeUndefined()
  })

  it.each(['signOut', 'deleteAccount'])(
    "moves the device's purchase and its usage to the next account after %s",
    async (methodName) => {
      const app = await launchSubscribedApp('smidge.elite.monthly')
      await app.signIn(createEmail())
      await (await app.createApiClient()).startSession()
      const previousUserId = app.getClaims().sub
      const observedTiers = new Set([app.getPlan().tier])
      app.planStore.subscribe(({ tier }) => observedTiers.add(tier))

      await app.accountSession[methodName]()

      await app.waitForEntitlement({ tier: 'elite', usedThisPeriod: 1 })
      expect(app.getEntitlement().userId).not.toBe(previousUserId)
      expect(app.getClaims().email).toBeUndefined()
      expect([...observedTiers]).toEqual(['elite'])
    }
  )

  it('deletes the account on the server', async () => {
    const { app, apiClient } = await launchSignedInApp()

    await app.accountSession.deleteAccount()

    expect((await apiClient.sendRequest('GET', '/entitlement')).status).toBe(401)
  })

  it('does not report a deletion when the server rejects the token', async () => {
    const { app, apiClient } = await launchSignedInApp()
    await apiClient.sendRequest('POST', '/auth/sign-out')

    await expect(app.accountSession.deleteAccount()).rejects.toMatchObject({ status: 401 })
    expect(app.getToastText()).toContain('been signed out')
  })

  it('confirms a deletion whose reply was lost at the next launch', async () => {
    const { app } = await launchSignedInApp()
    app.device.routeHandlers['/account'] = (url, init) => fetch(url, init).then(failRequest)
    await expect(app.accountSession.deleteAccount()).rejects.toThrow('Network')
    app.terminateApp()

    const restartedApp = await launchApp(app.device)

    await waitUntil(() =>
      expect(restartedApp.getToastText()).toBe('Your account has been deleted.')
    )
  })

  it('revokes the token of an offline sign-out after a restart', async () => {
    const { app, apiClient } = await launchSignedInApp()
    const getRefreshStatus = async () =>
      (await apiClient.sendRequest('POST', '/auth/refresh')).status
    app.device.networkMonitor.setState({ isOnline: false })
    await app.accountSession.signOut()
    app.terminateApp()
    expect(await getRefreshStatus()).toBe(200)

    app.device.networkMonitor.setState({ isOnline: true })
    await (await launchApp(app.device)).waitForEntitlement({ tier: 'free' })

    expect(await getRefreshStatus()).toBe(401)
    expect(await app.device.tokenStore.readSecret('signedOutToken')).toBeNull()
  })

  it('notifies a signed-in user whose token is rejected at launch', async () => {
    const { app, email, apiClient } = await launchSignedInApp()
    app.terminateApp()
    await apiClient.sendRequest('POST', '/auth/sign-out')

    const restartedApp = await launchApp(app.device)

    await waitUntil(() => expect(restartedApp.getToastText()).toContain('been signed out'))
    expect(restartedApp.accountSession.store.getState().lastSignOut.email).toBe(email)
    await restartedApp.waitForEntitlement({ tier: 'free' })
    expect(restartedApp.getClaims().email).toBeUndefined()
  })

  it('keeps the account and the last entitlement while the server is unreachable', async () => {
    const { app, email } = await launchSignedInApp()
    app.terminateApp()
    app.device.routeHandlers['/entitlement'] = failRequest

    const { entitlementCache, getClaims, getEntitlement } = await launchApp(app.device)

    await waitUntil(() => expect(entitlementCache.store.getState().hasRefreshFailed).toBe(true))
    expect(getClaims().email).toBe(email)
    expect(getEntitlement()).toEqual(app.getEntitlement())
  })

  it('ignores a late entitlement of the previous account', async () => {
    const { app } = await launchSignedInApp()

    app.entitlementCache.setEntitlement({ ...app.getEntitlement(), userId: 'other', tier: 'elite' })

    expect(app.getEntitlement().tier).toBe('free')
  })
})
