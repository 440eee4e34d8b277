import { MEASUREMENT_INTERVAL_MS } from '@smidge/core/coaching/limits'
import { selectBannerView } from '@smidge/core/coaching/output/banner-view'
import { selectSceneType, selectSessionStatus } from '@smidge/core/coaching/machine/selectors'
import { getRemainingSessionCount } from '@smidge/core/entitlement/entitlement'
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest'
import { createStore } from 'zustand'
import { loadAccountSession } from '@/lib/account/account-session'
import { loadEntitlementCache } from '@/lib/account/entitlement-cache'
import { loadTokenVerifier } from '@/lib/account/token-verifier'
import { createHttpClient } from '@/lib/api/http-client'
import { createQueryClient } from '@/lib/api/query-client'
import { loadCoachRunner } from '@/lib/coaching/coach-runner'
import { createSpeechOutput } from '@/lib/speech/speech-output'
import { ApiClient } from '../../../dev/server/api-client'
import { createTemporaryDatabase } from '../../../dev/server/databases'
import { createScriptedFrameAnalyzer } from '../../../dev/server/scripted-frame-analyzer'
import { startDevServer } from '../../../dev/server/start-dev-server'
import { createCameraFixture } from '../camera/camera-fixture'
import { createMemoryStorage, createMemoryTokenStore } from '../support/memory-storage'
import { createTestFrameReader } from './test-frame-reader'
import { createTestNetwork } from './test-network'

export const frameAnalyzer = createScriptedFrameAnalyzer()
let database, server

/** Registers the hooks that run the server and the fake clock for the calling file. */
export function setUpCoachingServer() {
  beforeAll(async () => {
    database = await createTemporaryDatabase()
    server = await startDevServer({ database, frameAnalyzer, logLevel: 'silent' })
    // These drive the runner. `setTimeout` stays real for the HTTP and database clients.
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'performance'] })
  })

  afterAll(async () => {
    vi.useRealTimers()
    await server.close()
    await database.drop()
  })
}

/** Launches the runner against the real routes. Passing an earlier `installation` is a restart. */
export async function createRunnerFixture({
  lightErrorEv = -2,
  installation = { storage: createMemoryStorage(), tokenStore: createMemoryTokenStore() },
} = {}) {
  const network = createTestNetwork()
  const camera = createCameraFixture()
  const { settingsStore, foregroundMonitor } = camera
  const services = {
    networkMonitor: network.networkMonitor,
    motionSensor: createStore(() => null),
    haptics: { playPattern: vi.fn() },
    voice: { speakText: vi.fn().mockResolvedValue(undefined), stopSpeaking: vi.fn() },
    screenReader: { ...createStore(() => ({ isEnabled: false })), announceText: vi.fn() },
  }
  const queryClient = createQueryClient(network.networkMonitor, foregroundMonitor)
  const account = await loadAccount(installation, network, queryClient)
  const frameReader = createTestFrameReader(camera.getState, lightErrorEv)
  const openPlans = vi.fn()
  const runner = await loadCoachRunner({
    ...account,
    storage: installation.storage,
    services,
    queryClient,
    cameraController: camera.controller,
    frameReader,
    speechOutput: createSpeechOutput({ services, settingsStore }),
    openPlans,
  })
  const apiClient = new ApiClient(server.url, await installation.tokenStore.readSecret('token'))

  async function advanceTime(durationMs: number) {
    await network.waitForIdle()
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += MEASUREMENT_INTERVAL_MS) {
      vi.advanceTimersByTime(MEASUREMENT_INTERVAL_MS)
      await network.waitForIdle()
    }
  }

  async function terminateApp() {
    camera.controller.setEnabled(false)
    await network.waitForIdle()
    queryClient.unmount()
  }
  onTestFinished(terminateApp)

  return {
    runner,
    camera,
    network,
    services,
    frameReader,
    openPlans,
    apiClient,
    installation,
    entitlementCache: account.entitlementCache,
    advanceTime,
    terminateApp,
    async runSession(durationMs: number) {
      runner.startSession()
      await advanceTime(durationMs)
    },
    getBanner: () => selectBannerView(runner.store.getState()),
    getStatus: () => selectSessionStatus(runner.store.getState()),
    getSceneType: () => selectSceneType(runner.store.getState()),
    getSpokenTexts: () => services.voice.speakText.mock.calls.map(([text]) => text),
    /** Checks both the server's count and the one that the app shows. */
    async expectSessionsLeft(expectedCount: number) {
      await network.waitForIdle()
      const entitlements = [
        await apiClient.getEntitlement(),
        account.entitlementCache.store.getState().entitlement,
      ]
      expect(entitlements.map(getRemainingSessionCount)).toEqual([expectedCount, expectedCount])
    },
  }
}

async function loadAccount({ storage, tokenStore }, network, queryClient) {
  const httpClient = createHttpClient({ apiUrl: server.url, fetch: network.fetch })
  const verifyToken = await loadTokenVerifier(httpClient, storage)
  const accountSession = await loadAccountSession({ httpClient, tokenStore, verifyToken })
  const entitlementCache = await loadEntitlementCache(accountSession, queryClient, storage)
  await entitlementCache.refreshEntitlement()
  return { accountSession, entitlementCache }
}
