import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { ANDROID_CAMERA, IOS_CAMERA } from './camera-fixtures'
import * as fakeReactNative from './fake-react-native'

let openPreviewTexture, nativeCalls, glView, gl

beforeEach(async () => {
  // The module remembers the textures of earlier sessions.
  vi.resetModules()
  vi.doMock('react-native', () => fakeReactNative)
  openPreviewTexture = (await import('@/adapters/camera/preview-texture')).openPreviewTexture
  vi.useFakeTimers()
  fakeReactNative.setAppState('active')

  let textureCount = 0
  nativeCalls = []
  gl = { getError: vi.fn(() => 0), isTexture: vi.fn(() => true) }
  glView = {
    async createCameraTextureAsync() {
      nativeCalls.push(`create ${++textureCount}`)
      return { id: textureCount }
    },
    async destroyObjectAsync({ id }) {
      await Promise.resolve()
      nativeCalls.push(`destroy ${id}`)
    },
  }
})

afterEach(() => void vi.useRealTimers())

function openTexture(overrides = {}) {
  const { signal } = new AbortController()
  return openPreviewTexture({ glView, gl, viewTag: 7, info: IOS_CAMERA, signal, ...overrides })
}

it.each([
  [IOS_CAMERA, 'back', true],
  [IOS_CAMERA, 'front', true],
  [ANDROID_CAMERA, 'back', true],
  [ANDROID_CAMERA, 'front', false],
])('describes the mirroring of the texture (case %#)', async (info, lens, isFlippedX) => {
  expect(await openTexture({ info: { ...info, lens } })).toMatchObject({
    isFlippedX,
    isFlippedY: false,
  })
})

it('resolves only after the first frame', async () => {
  gl.isTexture.mockReturnValue(false)
  const onOpen = vi.fn()
  void openTexture().then(onOpen)
  await vi.advanceTimersByTimeAsync(900)
  expect(onOpen).not.toHaveBeenCalled()
  gl.isTexture.mockReturnValue(true)
  await vi.advanceTimersByTimeAsync(25)
  expect(onOpen).toHaveBeenCalledOnce()
})

it('rejects if no frame arrives within 10 s', async () => {
  gl.isTexture.mockReturnValue(false)
  await Promise.all([
    expect(openTexture()).rejects.toThrow('first camera frame was not ready'),
    vi.advanceTimersByTimeAsync(10_000),
  ])
})

it('creates no texture in a destroyed context, and stops when the session closes', async () => {
  gl.getError.mockReturnValue(undefined)
  const abortController = new AbortController()
  setTimeout(() => abortController.abort(), 100)
  await Promise.all([
    expect(openTexture({ signal: abortController.signal })).rejects.toThrow('session closed'),
    vi.advanceTimersByTimeAsync(200),
  ])
  expect(nativeCalls).toEqual([])
})

it.each([
  [IOS_CAMERA, ['create 1', 'destroy 1', 'create 2', 'destroy 2', 'create 3']],
  [ANDROID_CAMERA, ['create 1', 'create 2', 'destroy 1', 'destroy 2', 'create 3']],
])('orders the calls of a flip and a new view on $platform', async (info, expectedCalls) => {
  for (const viewTag of [7, 7, 8]) (await openTexture({ info, viewTag })).release()
  expect(nativeCalls).toEqual(expectedCalls)
})

it('makes no blocking call while an iOS app is not active', async () => {
  fakeReactNative.setAppState('inactive')
  const pendingTexture = openTexture()
  fakeReactNative.setAppState('background')
  await vi.advanceTimersByTimeAsync(60_000)
  expect(gl.getError).not.toHaveBeenCalled()

  fakeReactNative.setAppState('active')
  const texture = await pendingTexture
  expect(texture.isSuspended()).toBe(false)
  fakeReactNative.setAppState('inactive')
  expect(texture.isSuspended()).toBe(true)
})
