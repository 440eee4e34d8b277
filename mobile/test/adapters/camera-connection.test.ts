import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createStore } from 'zustand'
import { openDeviceConnection } from '@/adapters/camera/device-connection'
import type { CameraSession } from '@/lib/services/camera'
import type { NativeCameraInfo } from '@/modules/camera-controls'
import { ANDROID_CAMERA, IOS_CAMERA } from './camera-fixtures'

vi.mock('react-native', () => import('./fake-react-native'))

const VIEW_TAG = 7
const GL_VIEW = { createCameraTextureAsync: async () => ({ id: 3 }) } as never

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function createConnection(info: NativeCameraInfo) {
  const captureEvents = createStore(() => ({}))
  const nativeControls = {
    getCameraInfo: vi.fn(async (): Promise<NativeCameraInfo | null> => info),
    setZoomFactor: vi.fn(),
    setExposureBias: vi.fn(),
    setExposureIndex: vi.fn(),
    setFocusPoint: vi.fn(),
    resetFocusPoint: vi.fn(),
    disableWideColor: vi.fn(),
    installCaptureInteraction: vi.fn(async () => {}),
    detachTextureOnUnmount: vi.fn(),
    addListener: vi.fn((_eventName, listener) => ({ remove: captureEvents.subscribe(listener) })),
  }
  const motionSensor = createStore(() => ({}))
  const callbacks = {
    onSessionChange: vi.fn(),
    onShutterPress: vi.fn(),
    onError: vi.fn(),
    captureStill: vi.fn(),
  }
  const connection = openDeviceConnection({
    lens: info.lens,
    viewTag: VIEW_TAG,
    nativeControls,
    motionSensor,
    openLiveRecorder: async () => null,
    ...callbacks,
  })
  return { connection, nativeControls, motionSensor, captureEvents, ...callbacks }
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

it('reports the session when no ready event arrives', async () => {
  const { nativeControls, onSessionChange, onError } = createConnection(ANDROID_CAMERA)
  nativeControls.getCameraInfo.mockRejectedValueOnce(new Error('Unable to find view'))
  await vi.advanceTimersByTimeAsync(3_000)
  expect(onSessionChange.mock.calls).toMatchObject([[{ lens: 'back' }]])
  expect(nativeControls.resetFocusPoint).toHaveBeenCalledOnce()
  expect(onError).not.toHaveBeenCalled()
})

it.each([IOS_CAMERA, ANDROID_CAMERA])(
  'reports null during an interruption on $platform',
  async (info) => {
    const { nativeControls, onSessionChange, session } = await openSession(info)
    nativeControls.getCameraInfo.mockResolvedValue({ ...info, isStreaming: false })
    await vi.advanceTimersByTimeAsync(2_000)
    expect(onSessionChange.mock.calls).toEqual([[null]])
    nativeControls.getCameraInfo.mockResolvedValue(info)
    await vi.advanceTimersByTimeAsync(500)
    expect(onSessionChange.mock.calls).toEqual([[null], [session]])
  }
)

it('rejects openTexture and keeps the session when the texture stalls the camera', async () => {
  const { nativeControls, onSessionChange, session } = await openSession(ANDROID_CAMERA)
  nativeControls.getCameraInfo.mockResolvedValue({ ...ANDROID_CAMERA, isStreaming: false })
  await vi.advanceTimersByTimeAsync(100)
  const gl = { getError: () => 0, isTexture: () => false } as never
  await Promise.all([
    expect(session.openTexture(GL_VIEW, gl)).rejects.toThrow('first camera frame'),
    vi.advanceTimersByTimeAsync(5_100),
  ])
  expect(onSessionChange).not.toHaveBeenCalled()
})

it('sends iOS capture events to onShutterPress until it closes', async () => {
  const { connection, nativeControls, captureEvents, onShutterPress } = createConnection(IOS_CAMERA)
  await connection.handleCameraBound()
  expect(nativeControls.installCaptureInteraction).toHaveBeenCalledExactlyOnceWith(VIEW_TAG)
  captureEvents.setState({})
  connection.close()
  captureEvents.setState({})
  expect(onShutterPress).toHaveBeenCalledOnce()
  expect(vi.getTimerCount()).toBe(0)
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
  void session.openTexture(GL_VIEW, { getError: () => 0, isTexture: () => true } as never)
  await vi.advanceTimersByTimeAsync(200)
  expect(nativeControls.setZoomFactor).toHaveBeenCalledExactlyOnceWith(VIEW_TAG, 1.5)
  expect(nativeControls.disableWideColor).toHaveBeenCalledExactlyOnceWith(VIEW_TAG)
})

it('focuses on the tapped point again after an Android phone pans and stops', async () => {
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
