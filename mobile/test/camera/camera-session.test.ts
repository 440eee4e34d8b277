import { describe, expect, it } from 'vitest'
import { flushPromises } from '../support/flush-promises'
import { createCameraFixture, matchPoint } from './camera-fixture'

const SENSOR_SIZE = { width: 768, height: 1024 }

describe('session controls', () => {
  it('collapses the values set during a pending call into the newest', async () => {
    const { controller, openSession } = createCameraFixture()
    const session = openSession()
    await flushPromises()
    for (const zoomFactor of [2, 3, 4, 5]) controller.setZoomFactor(zoomFactor)
    await flushPromises()
    expect(session.setZoomFactor.mock.calls).toEqual([[1], [2], [5]])
    expect(session.setExposureBias).toHaveBeenCalledOnce()
  })

  it('applies every control to a restarted session while a call to the old one is pending', () => {
    const { controller, openSession } = createCameraFixture()
    openSession()
    controller.focusAtPoint({ x: 0.4, y: 0.5 })
    controller.setZoomFactor(2)
    controller.setExposureBias(-1)
    controller.setSession(null)

    const session = openSession()
    expect(session.setZoomFactor.mock.calls).toEqual([[2]])
    expect(session.setExposureBias.mock.calls).toEqual([[-1]])
    expect(session.setFocusPoint.mock.calls).toEqual([[matchPoint(0.3, 0.5)]])
  })

  it('reports a rejected call only while its session is current', async () => {
    const { controller, openSession, toastStore } = createCameraFixture()
    openSession().setZoomFactor.mockRejectedValue(new Error('closed'))
    await flushPromises()
    controller.setZoomFactor(2)
    controller.flipLens()
    await flushPromises()
    expect(toastStore.getState().toast).toBeNull()

    openSession().setZoomFactor.mockRejectedValue(new Error('locked'))
    controller.setZoomFactor(2)
    await flushPromises()
    expect(toastStore.getState().toast?.text).toContain('didn’t take that change')
  })
})

describe('camera status', () => {
  it('keeps the session when the aspect setting changes', () => {
    const { controller, openSession, settingsStore, getState } = createCameraFixture()
    const session = openSession()
    expect(getState().status).toBe('starting')
    controller.reportFirstFrame(SENSOR_SIZE)
    settingsStore.setState({ aspect: '16:9' })
    expect(getState()).toMatchObject({ status: 'running', aspect: '16:9', session })
  })

  it('runs only while enabled and in the foreground', () => {
    const { controller, openSession, foregroundMonitor, getState } = createCameraFixture()
    openSession()
    foregroundMonitor.setState({ isForeground: false })
    expect(getState()).toMatchObject({ status: 'stopped', session: null })

    controller.setEnabled(false)
    foregroundMonitor.setState({ isForeground: true })
    openSession()
    controller.reportFailure()
    expect(getState()).toMatchObject({ status: 'stopped', session: null })

    controller.setEnabled(true)
    expect(getState().status).toBe('starting')
  })

  it('ignores a session of the previous lens', () => {
    const { controller, openSession, getState } = createCameraFixture()
    const backSession = openSession()
    controller.flipLens()
    controller.setSession(backSession)
    expect(getState().session).toBeNull()
  })

  it('stays failed after the session closes, until a retry', () => {
    const { controller, openSession, getState } = createCameraFixture()
    openSession()
    controller.reportFailure()
    controller.setSession(null)
    expect(getState().status).toBe('failed')
    controller.retrySession()
    expect(getState().status).toBe('starting')
  })
})
