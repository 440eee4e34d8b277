import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest'
import { createStore } from 'zustand'
import { loadAccountSession } from '@/lib/account/account-session'
import { loadEntitlementCache } from '@/lib/account/entitlement-cache'
import { loadTokenVerifier } from '@/lib/account/token-verifier'
import { watchSignOut } from '@/lib/account/watch-sign-out'
import { createHttpClient } from '@/lib/api/http-client'
import { createQueryClient } from '@/lib/api/query-client'
import { loadBillingController } from '@/lib/billing/billing-controller'
import { createToastStore } from '@/lib/notices/toast-store'
import { createFakeBilling } from '../../../dev/fakes/billing/create-fake-billing'
import { NEW_STORE_ACCOUNT } from '../../../dev/fakes/billing/store-account'
import { ApiClient } from '../../../dev/server/api-client'
import { createTemporaryDatabase } from '../../../dev/server/databases'
import { extractSignInCode } from '../../../dev/server/received-mail'
import { createScriptedFrameAnalyzer } from '../../../dev/server/scripted-frame-analyzer'
import { startDevServer } from '../../../dev/server/start-dev-server'
import { createMemoryStorage, createMemoryTokenStore } from '../support/memory-storage'

export let server
let database

/** Registers the hooks that run `server` on a temporary database for the calling file. */
export function setUpAccountServer() {
  beforeAll(async () => {
    database = await createTemporaryDatabase()
    server = await startDevServer({
      database,
      frameAnalyzer: createScriptedFrameAnalyzer(),
      runsBackgroundTasks: false,
      logLevel: 'silent',
      // Lets one address sign in twice on one installation without the resend delay.
      settings: { rateLimitOverrides: { codeResendsPerEmail: 2 } },
    })
  })

  afterAll(async () => {
    await server.close()
    await database.drop()
  })
}

export const createEmail = () => `${crypto.randomUUID()}@example.com`

export const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 20_000, interval: 10 })

/** The state that survives a restart of the app. */
export function createDevice(storeAccount = NEW_STORE_ACCOUNT) {
  return {
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    accountStore: createStore(() => storeAccount),
    networkMonitor: createStore(() => ({ isOnline: true })),
    /** Replacements for `fetch`, by request path. */
    routeHandlers: {},
  }
}

export const failRequest = () => Promise.reject(new TypeError('Network request failed'))

/** Launches the account and billing objects against the real server and the fake store. */
export async function launchApp(device = createDevice()) {
  const { storage, tokenStore, accountStore, networkMonitor } = device
  const queryClient = createQueryClient(
    networkMonitor,
    createStore(() => ({ isForeground: true }))
  )
  const httpClient = createHttpClient({
    apiUrl: server.url,
    fetch(url, init) {
      if (!networkMonitor.getState().isOnline) return failRequest()
      return (device.routeHandlers[new URL(url).pathname] ?? fetch)(url, init)
    },
  })
  const showPurchaseSheet = vi.fn().mockResolvedValue('buy')
  const billing = createFakeBilling({
    apiUrl: server.url,
    accountStore,
    networkMonitor,
    showPurchaseSheet,
  })
  const storeReadSpy = vi.spyOn(billing, 'currentEntitlement')
  const toastStore = createToastStore()
  const verifyToken = await loadTokenVerifier(httpClient, storage)
  const accountSession = await loadAccountSession({ httpClient, tokenStore, verifyToken })
  const entitlementCache = await loadEntitlementCache(accountSession, queryClient, storage)
  const runtime = { accountSession, entitlementCache, httpClient, queryClient, storage, toastStore }
  const billingController = await loadBillingController({ ...runtime, services: { billing } })
  watchSignOut(runtime, vi.fn())

  function terminateApp() {
    queryClient.clear()
    queryClient.unmount()
  }
  onTestFinished(terminateApp)

  async function requestCode(email) {
    await accountSession.sendSignInCode(email)
    return extractSignInCode(server.mailServer.listMessages(email)[0])
  }

  const getEntitlement = () => entitlementCache.store.getState().entitlement

  return {
    ...runtime,
    ...billingController,
    device,
    billing,
    showPurchaseSheet,
    terminateApp,
    requestCode,
    getEntitlement,
    getPlan: () => billingController.planStore.getState(),
    getClaims: () => accountSession.store.getState().claims,
    getToastText: () => toastStore.getState().toast?.text,
    signIn: async (email) => accountSession.signIn({ email, code: await requestCode(email) }),
    createApiClient: async () => new ApiClient(server.url, await tokenStore.readSecret('token')),
    waitForEntitlement: (expectedFields) =>
      waitUntil(() => expect(getEntitlement()).toMatchObject(expectedFields)),
    waitForStoreRead: () =>
      waitUntil(() => expect(storeReadSpy.mock.settledResults[0].type).not.toBe('incomplete')),
    waitForFinishedPurchase: () =>
      waitUntil(() => {
        const { finishedTransactionId, subscription } = accountStore.getState()
        expect(finishedTransactionId).toBe(subscription.transactionId)
      }),
  }
}

export async function launchSubscribedApp(productId) {
  const app = await launchApp()
  await app.purchasePlan(productId)
  await app.waitForFinishedPurchase()
  return app
}
