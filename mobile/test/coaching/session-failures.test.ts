import { SESSION_DURATION_MS } from '@smidge/core/coaching/limits'
import { NOTICE_TEXTS, WEAK_CONNECTION_TEXT } from '@smidge/core/coaching/tips/status-texts'
import { describe, expect, it, onTestFinished } from 'vitest'
import { createRunnerFixture, frameAnalyzer, setUpCoachingServer } from './runner-fixture'

setUpCoachingServer()

describe('a failed start', () => {
  it('fails at once offline, and is not replayed on reconnect', async () => {
    const app = await createRunnerFixture()
    await app.network.setOnline(false)
    app.runner.startSession()
    expect(app.getBanner().text).toBe('Coaching needs a connection')

    await app.network.setOnline(true)
    await app.advanceTime(3_000)
    expect(app.network.getRequests('sessions')).toEqual([])
    await app.expectSessionsLeft(3)
  })

  it.each(['unreachable', 'reply_lost', 'reply_delayed'])(
    'counts nothing when every attempt has the fault %s',
    async (fault) => {
      const app = await createRunnerFixture()
      app.network.faults.sessions = fault
      await app.runSession(8_000)
      await app.network.deliverDelayedReplies()

      expect(app.getStatus()).toBe('idle')
      expect(app.getBanner().text).toBe(NOTICE_TEXTS.offline)
      await app.expectSessionsLeft(3)
    }
  )

  it('is not sent if the session ends while an earlier end is being delivered', async () => {
    const app = await createRunnerFixture()
    await app.runSession(1_000)
    app.network.faults.end = 'reply_delayed'
    app.runner.stopSession()
    await app.runSession(8_000)
    expect(app.getStatus()).toBe('idle')

    delete app.network.faults.end
    await app.runSession(0)
    await app.network.deliverDelayedReplies()
    await app.advanceTime(3_000)

    expect(app.getStatus()).toBe('active')
    expect(app.network.getRequests('sessions')).toHaveLength(2)
    await app.expectSessionsLeft(1)
  })

  it('counts once when a retry follows a lost reply', async () => {
    const app = await createRunnerFixture()
    app.network.faults.sessions = 'reply_lost'
    await app.runSession(0)
    delete app.network.faults.sessions
    await app.advanceTime(1_000)

    expect(app.network.getRequests('sessions')).toHaveLength(2)
    expect(app.getStatus()).toBe('active')
    await app.expectSessionsLeft(2)
  })
})

describe('a failure before the first tip', () => {
  it('is refunded when the server is unreachable', async () => {
    const app = await createRunnerFixture()
    app.network.faults.frame = 'unreachable'
    await app.runSession(4_000)

    expect(app.getSpokenTexts().slice(-2).join(' ')).toBe(NOTICE_TEXTS.refunded)
    expect(app.getBanner().text).toBe(NOTICE_TEXTS.refunded)
    await app.expectSessionsLeft(3)
  })

  it.each([
    ['reply_lost', 4_000],
    ['reply_delayed', 12_500],
  ])('is refunded when every frame has the fault %s', async (fault, durationMs) => {
    const app = await createRunnerFixture()
    app.network.faults.frame = fault
    await app.runSession(durationMs)

    expect(app.getBanner().text).toBe(NOTICE_TEXTS.refunded)
    await app.expectSessionsLeft(3)
  })

  it('reports no refund when the server refuses a fourth unverifiable one', async () => {
    const app = await createRunnerFixture()
    app.network.faults.frame = 'reply_lost'
    for (let sessionIndex = 0; sessionIndex < 4; sessionIndex++) await app.runSession(2_000)

    expect(app.getBanner().text).toBe(NOTICE_TEXTS.failed_before_tip)
    await app.expectSessionsLeft(2)
  })

  it('is refunded when the analyzer fails', async () => {
    const app = await createRunnerFixture()
    frameAnalyzer.setScript([() => Promise.reject(new Error('inference failed'))])
    onTestFinished(() => frameAnalyzer.setScript())
    await app.runSession(4_000)

    expect(app.getBanner().text).toBe(NOTICE_TEXTS.refunded)
    await app.expectSessionsLeft(3)
  })

  it('is refunded on reconnect when the network was lost', async () => {
    const app = await createRunnerFixture()
    await disconnectBeforeFirstTip(app)
    expect(app.getBanner().text).toBe(NOTICE_TEXTS.failed_before_tip)
    await app.expectSessionsLeft(2)

    await app.network.setOnline(true)
    await app.expectSessionsLeft(3)
  })

  it('is refunded after a restart, and only that launch sends the end', async () => {
    const app = await createRunnerFixture()
    const { installation } = app
    await disconnectBeforeFirstTip(app)
    await app.terminateApp()

    const secondLaunch = await createRunnerFixture({ installation })
    await secondLaunch.expectSessionsLeft(3)
    await secondLaunch.terminateApp()
    const thirdLaunch = await createRunnerFixture({ installation })
    await thirdLaunch.advanceTime(0)
    expect(thirdLaunch.network.getRequests('end')).toEqual([])
  })

  it('is refunded before the next start, which needs that last session', async () => {
    const app = await createRunnerFixture()
    await app.apiClient.sendRequest('PUT', '/dev/usage', { usedThisPeriod: 2 })
    Object.assign(app.network.faults, { frame: 'reply_lost', end: 'unreachable' })
    await app.runSession(500)
    app.runner.stopSession()
    await app.expectSessionsLeft(0)

    Object.assign(app.network.faults, { frame: undefined, end: undefined })
    await app.runSession(500)
    expect(app.getStatus()).toBe('active')
    expect(app.openPlans).not.toHaveBeenCalled()
  })

  it.each(['reportFailure', 'reportRenderFailure'])(
    'is refunded after the camera’s %s',
    async (method) => {
      const app = await createRunnerFixture()
      app.network.faults.frame = 'reply_delayed'
      await app.runSession(250)
      app.camera.controller[method]()
      app.runner.startSession()

      expect(app.getStatus()).toBe('idle')
      await app.expectSessionsLeft(3)
    }
  )
})

describe('a failure after the first tip', () => {
  it('aborts a frame at 4 s and sends the next', async () => {
    const app = await createRunnerFixture({ lightErrorEv: 0 })
    await app.runSession(1_000)
    app.network.faults.frame = 'reply_delayed'
    const listAbortStates = () =>
      app.network.getRequests('frame').map(({ signal }) => signal.aborted)

    await app.advanceTime(500 + 3_875)
    expect(listAbortStates()).toEqual([false, false])
    await app.advanceTime(125)
    expect(listAbortStates()).toEqual([false, true, false])
  })

  it.each([
    ['server', (network, isLost) => (network.faults.frame = isLost ? 'unreachable' : undefined)],
    ['network', (network, isLost) => network.setOnline(!isLost)],
  ])('warns, coaches on the device and recovers when the %s is lost', async (_name, setLost) => {
    const app = await createRunnerFixture()
    await app.runSession(500)
    await setLost(app.network, true)
    await app.advanceTime(3_000)
    app.camera.controller.setExposureBias(2)
    await app.advanceTime(5_000)
    expect(app.getBanner()).toMatchObject({ phase: 'ready', warningText: WEAK_CONNECTION_TEXT })

    await setLost(app.network, false)
    await app.advanceTime(1_500)
    expect(app.getBanner().warningText).toBeNull()
    app.runner.stopSession()
    await app.expectSessionsLeft(2)
  })

  it('reports a session that another device replaced', async () => {
    const app = await createRunnerFixture()
    await app.runSession(500)
    await app.apiClient.startSession()
    await app.advanceTime(3_000)

    expect(app.getBanner().text).toBe(NOTICE_TEXTS.interrupted)
    expect(app.getSpokenTexts().at(-1)).toBe(NOTICE_TEXTS.interrupted)
    await app.expectSessionsLeft(1)
  })
})

describe('an interrupted session', () => {
  it('discards a reply that arrives after the end', async () => {
    const app = await createRunnerFixture()
    app.network.faults.frame = 'reply_delayed'
    await app.runSession(250)
    app.runner.notifyCapture()
    await app.network.deliverDelayedReplies()
    await app.advanceTime(2_000)

    expect(app.getSceneType()).toBeNull()
    expect(app.getSpokenTexts()).toEqual([])
  })

  it('discards a reply from before a flip, and continues on the new lens', async () => {
    const app = await createRunnerFixture()
    app.network.faults.frame = 'reply_delayed'
    await app.runSession(250)
    app.camera.controller.flipLens()
    delete app.network.faults.frame
    await app.network.deliverDelayedReplies()
    expect(app.getSceneType()).toBeNull()

    await app.advanceTime(1_500)
    expect(app.getSceneType()).toBe('pet')
    await app.expectSessionsLeft(2)
  })

  it.each([
    ['app', (camera, isForeground) => camera.foregroundMonitor.setState({ isForeground })],
    ['Camera screen', (camera, isEnabled) => camera.controller.setEnabled(isEnabled)],
  ])('ends on leaving the %s, and shows a notice on return', async (_name, setVisible) => {
    const app = await createRunnerFixture()
    app.services.voice.speakText.mockReturnValue(new Promise(() => {}))
    await app.runSession(500)
    setVisible(app.camera, false)
    await app.advanceTime(30_000)
    expect(app.services.voice.stopSpeaking).toHaveBeenCalledOnce()
    expect(app.network.getRequests('end')).toMatchObject([{ json: { endReason: 'backgrounded' } }])

    setVisible(app.camera, true)
    await app.advanceTime(2_000)
    expect(app.getBanner().text).toBe(NOTICE_TEXTS.backgrounded)
    expect(app.network.getRequests('frame')).toHaveLength(1)
    await app.expectSessionsLeft(2)
  })

  it('ends at 90 s', async () => {
    const app = await createRunnerFixture()
    await app.runSession(500)
    // The server's rate limit runs on the real clock.
    app.network.faults.frame = 'unreachable'
    app.frameReader.sampleFrame.mockReturnValue(null)
    await app.advanceTime(SESSION_DURATION_MS - 625)
    expect(app.getStatus()).toBe('active')

    await app.advanceTime(125)
    expect(app.getBanner().text).toBe(NOTICE_TEXTS.expired)
    expect(app.getSpokenTexts().at(-1)).toBe(NOTICE_TEXTS.expired)
    expect(app.network.getRequests('end')).toMatchObject([{ json: { endReason: 'expired' } }])
    await app.expectSessionsLeft(2)
  })
})

async function disconnectBeforeFirstTip(app) {
  app.network.faults.frame = 'reply_delayed'
  await app.runSession(250)
  await app.network.setOnline(false)
}
