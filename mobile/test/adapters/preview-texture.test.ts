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

function requestTexture(overrides = {}) {
  const { signal } = new AbortController()
  const nativeControls = { detachTextureOnUnmount: (tag) => nativeCalls.push(`detach ${tag}`) }
  const request = { glView, gl, viewTag: 7, info: IOS_CAMERA, nativeControls, signal }
  return openPreviewTexture({ ...request, ...overrides })
}

async function openTexture(overrides = {}) {
  const pendingTexture = requestTexture(overrides)
  await Promise.allSettled([pendingTexture, vi.advanceTimersByTimeAsync(6_000)])
  return pendingTexture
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

it.each([
  [ANDROID_CAMERA, 25],
  [IOS_CAMERA, 125],
])('resolves only with an upright frame (case %#)', async (info, expectedDelayMs) => {
  gl.isTexture.mockReturnValue(false)
  const onOpen = vi.fn()
  void requestTexture({ info }).then(onOpen)
  await vi.advanceTimersByTimeAsync(900)
  gl.isTexture.mockReturnValue(true)
  await vi.advanceTimersByTimeAsync(expectedDelayMs - 1)
  expect(onOpen).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(1)
  expect(onOpen).toHaveBeenCalledOnce()
})

it('rejects if no frame arrives', async () => {
  gl.isTexture.mockReturnValue(false)
  await expect(openTexture()).rejects.toThrow('first camera frame was not ready within 5000 ms')
})

it.each([
  ['camera texture was not ready', () => new Promise(() => {})],
  ['E_GL_BAD_VIEW_TAG', () => Promise.reject(new Error('E_GL_BAD_VIEW_TAG'))],
])('rejects with "%s" and opens the texture of the next view', async (message, implementation) => {
  vi.spyOn(glView, 'createCameraTextureAsync').mockImplementationOnce(implementation)
  await expect(openTexture()).rejects.toThrow(message)
  expect(await openTexture({ viewTag: 8 })).toMatchObject({ texture: { id: 1 } })
})

it('creates no texture in a destroyed context, and stops when the session closes', async () => {
  gl.getError.mockReturnValue(undefined)
  const abortController = new AbortController()
  setTimeout(() => abortController.abort(), 100)
  await expect(openTexture({ signal: abortController.signal })).rejects.toThrow('session closed')
  expect(nativeCalls).toEqual([])
})

it.each([
  [IOS_CAMERA, ['create 1', 'create 2', 'destroy 1']],
  [ANDROID_CAMERA, ['detach 7', 'create 1', 'detach 8', 'create 2', 'destroy 1']],
])(
  'creates one texture per view, however often it flips (case %#)',
  async (info, expectedCalls) => {
    for (const viewTag of [7, 7, 7, 8]) (await openTexture({ info, viewTag })).release()
    expect(nativeCalls).toEqual(expectedCalls)
  }
)

it('destroys no texture before the next view has a frame, nor one whose id was reused', async () => {
  await openTexture()
  gl.isTexture.mockReturnValue(false)
  await expect(openTexture({ viewTag: 8 })).rejects.toThrow()
  expect(nativeCalls).toEqual(['create 1', 'create 2'])

  glView.createCameraTextureAsync = async () => ({ id: 1 })
  await openTexture({ viewTag: 9, gl: { ...gl, isTexture: () => true } })
  expect(nativeCalls.slice(2)).toEqual(['destroy 2'])
})

it('makes no blocking call while an iOS app is not active', async () => {
  fakeReactNative.setAppState('inactive')
  const pendingTexture = requestTexture()
  fakeReactNative.setAppState('background')
  await vi.advanceTimersByTimeAsync(60_000)
  expect(gl.getError).not.toHaveBeenCalled()

  fakeReactNative.setAppState('active')
  await vi.advanceTimersByTimeAsync(200)
  const texture = await pendingTexture
  expect(texture.isSuspended()).toBe(false)
  fakeReactNative.setAppState('inactive')
  expect(texture.isSuspended()).toBe(true)
})
