import { CAMERA_STATE_QUERY_PARAMETER } from '@smidge/core/api/coaching'
import { describe, expect, it, onTestFinished } from 'vitest'
import { createCannedResponse } from '../../../dev/server/scripted-frame-analyzer'
import { createRunnerFixture, frameAnalyzer, setUpCoachingServer } from './runner-fixture'

setUpCoachingServer()

describe('CoachRunner', () => {
  it('counts two consecutive starts once, then shows and speaks the first tip', async () => {
    const app = await createRunnerFixture()
    app.runner.startSession()
    await app.runSession(500)

    expect(app.getSceneType()).toBe('pet')
    expect(app.getBanner()).toMatchObject({ cueId: 'underexposure', phase: 'active' })
    expect(app.getSpokenTexts()).toEqual([app.getBanner().text])
    await app.expectSessionsLeft(2)
  })

  it('sends a frame every 1.5 s with the current camera state', async () => {
    const app = await createRunnerFixture({ lightErrorEv: 0 })
    await app.runSession(1_000)
    app.camera.controller.setZoomFactor(1.2)
    await app.advanceTime(2_000)

    const frames = app.network.getRequests('frame')
    const getZoomFactor = ({ url }) =>
      JSON.parse(new URL(url).searchParams.get(CAMERA_STATE_QUERY_PARAMETER)).zoomFactor
    expect(frames.map(({ timeMs }) => timeMs - frames[0].timeMs)).toEqual([0, 1_500, 3_000])
    expect(frames.map(getZoomFactor)).toEqual([1, 1.2, 1.2])
  })

  it('changes the camera only on applyCorrection, and confirms the result', async () => {
    const app = await createRunnerFixture({ lightErrorEv: -1.5 })
    await app.runSession(2_000)
    expect(app.camera.getState().exposureBiasEv).toBe(0)

    app.runner.applyCorrection()
    await app.advanceTime(375)
    expect(app.getBanner().phase).toBe('resolved')
    await app.advanceTime(6_000)

    expect(app.getBanner().phase).toBe('ready')
    expect(app.services.haptics.playPattern.mock.calls.flat()).toEqual(['selection', 'success'])
  })

  it('measures 2 frames a second outside a session, 8 in one, and none off the screen', async () => {
    const app = await createRunnerFixture()
    const countMeasurements = async () => {
      app.frameReader.sampleFrame.mockClear()
      await app.advanceTime(1_000)
      return app.frameReader.sampleFrame.mock.calls.length
    }

    expect(await countMeasurements()).toBe(2)
    app.runner.startSession()
    expect(await countMeasurements()).toBe(8)
    app.camera.controller.setEnabled(false)
    expect(await countMeasurements()).toBe(0)
  })

  it('raises camera_shake from the motion sensor', async () => {
    const app = await createRunnerFixture({ lightErrorEv: 0 })
    app.runner.startSession()
    for (let sampleIndex = 0; sampleIndex < 16; sampleIndex++) {
      app.services.motionSensor.setState({
        gravity: { x: 0, y: -1, z: 0 },
        rotationRateRadPerS: { x: 0.8 * (-1) ** sampleIndex, y: 0, z: 0 },
      })
      await app.advanceTime(125)
    }

    expect(app.getBanner().cueId).toBe('camera_shake')
  })

  it.each([
    ['stopSession', 'stopped'],
    ['notifyCapture', 'captured'],
  ])('ends the session on %s and keeps its scene type', async (methodName, endReason) => {
    const app = await createRunnerFixture()
    await app.runSession(500)
    app.runner[methodName]()
    await app.advanceTime(3_000)

    expect(app.network.getRequests('end')).toMatchObject([
      { json: { endReason, receivedTipCount: 1 } },
    ])
    expect(app.network.getRequests('frame')).toHaveLength(1)
    expect(app.getSceneType()).toBe('pet')
    await app.expectSessionsLeft(2)
  })

  it.each([
    ['cue id', 'wipe_lens', 'dog'],
    ['subject label', 'capture_ready', 'horse'],
  ])('shows the server’s text for an unknown %s', async (_name, cueId, label) => {
    const response = createCannedResponse({ kind: 'control', cueId, text: 'From a newer server.' })
    const subject = { ...response.sceneAnalysis.subject, label }
    Object.assign(response.sceneAnalysis, { subject, candidateSubjects: [subject] })
    frameAnalyzer.setScript([response])
    onTestFinished(() => frameAnalyzer.setScript())
    const app = await createRunnerFixture({ lightErrorEv: 0 })
    await app.runSession(4_000)

    expect([app.getStatus(), app.getBanner().text]).toEqual(['active', 'From a newer server.'])
    expect(app.getSpokenTexts().at(-1)).toBe('From a newer server.')
  })

  it('reports each tap, also on the same point, and no zoom as a tap', async () => {
    const app = await createRunnerFixture()
    const getTapAgeMs = () => performance.now() - app.runner.store.getState().device.tappedAtMs
    app.camera.controller.focusAtPoint({ x: 0.4, y: 0.4 })
    await app.advanceTime(125)
    app.camera.controller.setZoomFactor(2)
    expect(getTapAgeMs()).toBe(125)
    app.camera.controller.setZoomFactor(1)
    app.camera.controller.focusAtPoint({ x: 0.4, y: 0.4 })
    expect(getTapAgeMs()).toBe(0)
  })

  it('uses no quota for requestTip outside a session', async () => {
    const app = await createRunnerFixture()
    app.runner.requestTip()

    expect(app.getSpokenTexts()).toEqual([expect.stringContaining('Coach button')])
    await app.expectSessionsLeft(3)
  })

  it('announces tips instead of speaking them while a screen reader is on', async () => {
    const app = await createRunnerFixture()
    app.services.screenReader.setState({ isEnabled: true })
    await app.runSession(500)

    expect(app.getSpokenTexts()).toEqual([])
    expect(app.services.screenReader.announceText).toHaveBeenCalledExactlyOnceWith(
      expect.stringContaining('Brightness control')
    )
  })

  it('opens Plans on a 402, and without a request once the count is cached', async () => {
    const app = await createRunnerFixture()
    await app.apiClient.sendRequest('PUT', '/dev/usage', { usedThisPeriod: 3 })
    await app.runSession(0)
    await app.expectSessionsLeft(0)
    await app.runSession(0)

    expect(app.openPlans).toHaveBeenCalledTimes(2)
    expect(app.getSpokenTexts()).toEqual(
      Array(2).fill('You have no coaching sessions left this month.')
    )
    expect(app.network.getRequests('sessions')).toHaveLength(1)
    expect(app.getStatus()).toBe('idle')
  })

  it('starts a session when the cached count of 0 predates periodResetAt', async () => {
    const app = await createRunnerFixture()
    app.entitlementCache.setEntitlement({
      ...(await app.apiClient.getEntitlement()),
      usedThisPeriod: 3,
      periodResetAt: new Date(Date.now() - 1_000).toISOString(),
    })
    await app.runSession(0)

    expect(app.openPlans).not.toHaveBeenCalled()
    await app.expectSessionsLeft(2)
  })
})
