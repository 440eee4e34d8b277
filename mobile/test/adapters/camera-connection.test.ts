import { expect, it, onTestFinished, vi } from 'vitest'
import { createStore } from 'zustand'
import { openDeviceConnection } from '@/adapters/camera/device-connection'
import type { CameraSession } from '@/lib/services/camera'
import type { NativeCameraInfo } from '@/modules/camera-controls/types'
import { ANDROID_CAMERA, IOS_CAMERA } from './camera-fixtures'

vi.mock('react-native', () => import('./fake-react-native'))

const VIEW_TAG = 7

function createConnection(info: NativeCameraInfo) {
  const nativeControls = {
    getCameraInfo: vi.fn(async (): Promise<NativeCameraInfo | null> => info),
    setZoomFactor: vi.fn(),
    setExposureBias: vi.fn(),
    setExposureIndex: vi.fn(),
    setFocusPoint: vi.fn(),
    resetFocusPoint: vi.fn(),
    disableWideColor: vi.fn(),
  }
  const motionSensor = createStore(() => ({}))
  const callbacks = { onSessionChange: vi.fn(), onError: vi.fn(), captureStill: vi.fn() }
  const connection = openDeviceConnection({
    lens: info.lens,
    viewTag: VIEW_TAG,
    nativeControls,
    motionSensor,
    openLiveRecorder: async () => null,
    ...callbacks,
  })
  return { connection, nativeControls, motionSensor, ...callbacks }
}

async function openSession(info: NativeCameraInfo) {
  const fixture = createConnection(info)
  await fixture.connection.handleCameraBound()
  const session: CameraSession = fixture.onSessionChange.mock.calls[0][0]
  vi.clearAllMocks()
  return { ...fixture, session }
}

it('reports one session, and only after the requested lens is bound', async () => {
  const { connection, nativeControls, onSessionChange } = createConnection(IOS_CAMERA)
  nativeControls.getCameraInfo
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ ...IOS_CAMERA, lens: 'front' })
  await Promise.all([connection.handleCameraBound(), connection.handleCameraBound()])
  expect(onSessionChange).not.toHaveBeenCalled()
  await Promise.all([connection.handleCameraBound(), connection.handleCameraBound()])
  expect(onSessionChange).toHaveBeenCalledOnce()
  expect(nativeControls.setExposureBias).toHaveBeenCalledWith(VIEW_TAG, 0)
})

it('restores zoom, exposure and focus after Android rebinds the camera', async () => {
  const { connection, nativeControls, session } = await openSession(ANDROID_CAMERA)
  await session.setZoomFactor(1.5)
  await session.setExposureBias(-1)
  await session.setFocusPoint({ x: 0.25, y: 0.5 })
  vi.clearAllMocks()
  await connection.handleCameraBound()
  expect(nativeControls.setZoomFactor).toHaveBeenCalledExactlyOnceWith(VIEW_TAG, 1.5)
  expect(nativeControls.setExposureIndex).toHaveBeenCalledExactlyOnceWith(VIEW_TAG, -2)
  expect(nativeControls.setFocusPoint).toHaveBeenCalledExactlyOnceWith(VIEW_TAG, 0.5, 0.75)
  expect(nativeControls.disableWideColor).not.toHaveBeenCalled()
})

it('rejects values outside the capabilities without a native call', async () => {
  const { nativeControls, session } = await openSession(IOS_CAMERA)
  await expect(session.setZoomFactor(190)).rejects.toThrow(
    'zoomFactor must be in [1, 189], received 190'
  )
  await expect(session.setExposureBias(NaN)).rejects.toThrow('exposureBiasEv must be in [-8, 8]')
  await expect(session.setFocusPoint({ x: 0, y: 1.1 })).rejects.toThrow('sensorPoint.y')
  for (const method of Object.values(nativeControls)) expect(method).not.toHaveBeenCalled()
})

it('reports null and rejects calls after close', async () => {
  const { connection, onSessionChange, session } = await openSession(IOS_CAMERA)
  connection.close()
  await connection.handleCameraBound()
  expect(onSessionChange).toHaveBeenCalledExactlyOnceWith(null)
  await expect(session.setZoomFactor(2)).rejects.toThrow('closed')
  await expect(session.captureStill('quality')).rejects.toThrow('closed')
})

it('passes a native failure to onError', async () => {
  const { connection, nativeControls, onError } = createConnection(IOS_CAMERA)
  const error = new Error('lockForConfiguration failed')
  nativeControls.setZoomFactor.mockRejectedValueOnce(error)
  await connection.handleCameraBound()
  expect(onError).toHaveBeenCalledExactlyOnceWith(error)
})

it('sends the zoom again and disables wide color once the iOS texture has a frame', async () => {
  const { nativeControls, session } = await openSession(IOS_CAMERA)
  await session.setZoomFactor(1.5)
  vi.clearAllMocks()
  const glView = { createCameraTextureAsync: async () => ({ id: 3 }) }
  await session.openTexture(glView as never, { getError: () => 0, isTexture: () => true } as never)
  expect(nativeControls.setZoomFactor).toHaveBeenCalledExactlyOnceWith(VIEW_TAG, 1.5)
  expect(nativeControls.disableWideColor).toHaveBeenCalledExactlyOnceWith(VIEW_TAG)
})

it('focuses on the tapped point again after an Android phone pans and settles', async () => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const { connection, nativeControls, session, motionSensor } = await openSession(ANDROID_CAMERA)
  function rotatePhone(ratesRadPerS: number[]) {
    for (const y of ratesRadPerS) {
      vi.advanceTimersByTime(100)
      motionSensor.setState({ rotationRateRadPerS: { x: 0, y, z: 0 } })
    }
  }

  rotatePhone([1, 1, 0])
  await session.setFocusPoint({ x: 0.25, y: 0.5 })
  rotatePhone([0.3, -0.3, 0.3, -0.3, 0, 1, 1])
  expect(nativeControls.setFocusPoint).toHaveBeenCalledOnce()
  rotatePhone([0, 0])
  expect(nativeControls.setFocusPoint).toHaveBeenCalledTimes(2)
  connection.close()
  rotatePhone([1, 1, 0])
  expect(nativeControls.setFocusPoint).toHaveBeenCalledTimes(2)
})
