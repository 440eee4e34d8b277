import { describe, expect, it } from 'vitest'
import { applyDrag, applyPinch, applyTap } from '@/components/camera/gesture-commands'
import { selectCameraState } from '@/lib/camera/camera-store'
import { selectExposureReadout, selectZoomReadout } from '@/lib/camera/readouts'
import { flushPromises } from '../support/flush-promises'
import { createCameraFixture, matchPoint } from './camera-fixture'

describe('zoom and exposure bias', () => {
  it('opens the front lens at 1.5× and limits it to [1, 3]', () => {
    const { controller, openSession, getState } = createCameraFixture()
    controller.flipLens()
    const session = openSession({ minZoomFactor: 0.6, maxZoomFactor: 16 })
    expect(session.setZoomFactor.mock.calls).toEqual([[1.5]])

    controller.setZoomFactor(9)
    expect(getState().zoomFactor).toBe(3)
    controller.setZoomFactor(0.6)
    expect(getState().zoomFactor).toBe(1)
  })

  it('limits a device range of ±8 EV to ±3 EV', () => {
    const { openSession, getState } = createCameraFixture()
    openSession({ minExposureBiasEv: -8, maxExposureBiasEv: 8 })
    expect(getState().capabilities).toMatchObject({ minExposureBiasEv: -3, maxExposureBiasEv: 3 })
  })

  it('clamps earlier values to the capabilities of a new session', () => {
    const { controller, openSession } = createCameraFixture()
    controller.setZoomFactor(5)
    controller.setExposureBias(1)
    const session = openSession({ maxZoomFactor: 2, minExposureBiasEv: 0, maxExposureBiasEv: 0 })
    expect(session.setZoomFactor.mock.calls).toEqual([[2]])
    expect(session.setExposureBias.mock.calls).toEqual([[0]])
  })

  it.each([
    [1, 1, '1.2×'],
    [1.97, 1, '2.5×'],
    [1.8, -1, '1.5×'],
    [1, -1, '1.0×'],
    [8, 1, '8.0×'],
  ] as const)('steps zoomFactor %d by %i to %s', (zoomFactor, direction, expectedText) => {
    const { controller, getState } = createCameraFixture()
    controller.setZoomFactor(zoomFactor)
    controller.stepZoomFactor(direction)
    expect(selectZoomReadout(getState()).text).toBe(expectedText)
  })

  it.each([
    [0, 1, '+0.3'],
    [0, -1, '−0.3'],
    [0.29, -1, '0'],
    [1.9, 1, '+2.0'],
  ] as const)('steps exposureBiasEv %d by %i to %s', (exposureBiasEv, direction, expectedText) => {
    const { controller, getState } = createCameraFixture()
    controller.setExposureBias(exposureBiasEv)
    controller.stepExposureBias(direction)
    expect(selectExposureReadout(getState()).text).toBe(expectedText)
  })

  it('resets the bias and the focus point on a flip', () => {
    const { controller, getState } = createCameraFixture()
    controller.setExposureBias(1)
    controller.focusAtPoint({ x: 0.5, y: 0.5 })
    controller.flipLens()
    expect(selectCameraState(getState())).toMatchObject({ exposureBiasEv: 0, focusPoint: null })
  })
})

describe('focus point', () => {
  it('maps a tap to sensor space under crop and mirroring', async () => {
    const { controller, settingsStore, openSession, getState } = createCameraFixture()
    controller.flipLens()
    const session = openSession()
    settingsStore.setState({ aspect: '1:1' })
    applyTap(controller, { x: 60, y: 125 })
    await flushPromises()

    expect(selectCameraState(getState()).focusPoint).toEqual(matchPoint(0.2, 0.25))
    expect(session.setFocusPoint).toHaveBeenLastCalledWith(matchPoint(0.8, 0.3125))
  })

  it('ignores a tap beside the preview', () => {
    const { controller, settingsStore, getState } = createCameraFixture()
    settingsStore.setState({ aspect: '1:1' })
    applyTap(controller, { x: 150, y: 40 })
    expect(getState().focusTarget).toBeNull()
  })

  it('follows the subject while zooming and resets once it leaves the frame', async () => {
    const { controller, openSession, getState } = createCameraFixture()
    const session = openSession()
    controller.focusAtPoint({ x: 0.3, y: 0.6 })
    controller.setZoomFactor(2)
    await flushPromises()
    expect(selectCameraState(getState()).focusPoint).toEqual(matchPoint(0.1, 0.7))

    controller.setZoomFactor(3)
    await flushPromises()
    expect(session.setFocusPoint).toHaveBeenLastCalledWith(null)
  })

  it('stays automatic on a lens that can neither focus nor meter at a point', () => {
    const { controller, openSession, getState } = createCameraFixture()
    openSession({ supportsFocusPoint: false, supportsMeteringPoint: false })
    controller.focusAtPoint({ x: 0.5, y: 0.5 })
    expect(getState().focusTarget).toBeNull()
  })
})

describe('drag and pinch', () => {
  it('reverses at once after a drag past the limit', () => {
    const { controller, getState } = createCameraFixture()
    applyDrag(controller, { changeX: 0, changeY: -900 })
    applyDrag(controller, { changeX: 30, changeY: 50 })
    expect(getState().exposureBiasEv).toBe(1.5)
  })

  it('brightens on a drag toward the left edge when the right edge points down', () => {
    const { controller, setGravity, getState } = createCameraFixture()
    setGravity({ x: 1, y: 0, z: 0 })
    applyDrag(controller, { changeX: -100, changeY: 20 })
    expect(getState()).toMatchObject({ rotationDegrees: 90, exposureBiasEv: 1 })
  })

  it('multiplies zoomFactor by each valid scaleChange', () => {
    const { controller, getState } = createCameraFixture()
    for (const scaleChange of [2, NaN, Infinity, 0, 1.5]) applyPinch(controller, { scaleChange })
    expect(getState().zoomFactor).toBe(3)
  })
})
