import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { selectIsCoachingAvailable } from '@/lib/camera/camera-store'
import { createCameraRenderer } from '@/lib/rendering/camera-renderer'
import { createCameraFixture } from './camera-fixture'

const drawTexture = vi.hoisted(() => vi.fn())
vi.mock('@/lib/filter-catalog/catalog', () => ({ loadLut: vi.fn() }))
vi.mock('@/lib/rendering/texture-renderer', () => ({
  createTextureRenderer: (gl) => ({ gl, drawTexture }),
}))

const TEXTURE = { size: { width: 3, height: 4 }, updateFrame: () => true, release() {} }

beforeEach(() => {
  vi.useFakeTimers()
  vi.stubGlobal('requestAnimationFrame', (callback) => setTimeout(callback, 16))
  vi.stubGlobal('cancelAnimationFrame', clearTimeout)
  vi.spyOn(console, 'info').mockReturnValue()
  vi.spyOn(console, 'error').mockReturnValue()
  drawTexture.mockReset()
})

afterEach(() => void vi.useRealTimers().unstubAllGlobals().restoreAllMocks())

function startRenderer({ hasContext = true, isLost = false, openTexture = async () => TEXTURE }) {
  const fixture = createCameraFixture()
  const renderer = createCameraRenderer(fixture.controller, { encodeFramebuffer: vi.fn() })
  fixture.openSession().openTexture.mockImplementation(openTexture)
  const gl = { isContextLost: () => isLost, endFrameEXP() {} }
  if (hasContext) renderer.setSurface({ gl, pixelRatio: 1 } as never)
  return fixture
}

function throwGlError(): never {
  throw new Error('GL_INVALID_OPERATION')
}

it('keeps a working GL preview past every timeout', async () => {
  const { getState } = startRenderer({})
  await vi.advanceTimersByTimeAsync(11_000)
  expect(getState()).toMatchObject({ status: 'running', isFallback: false, stopCount: 0 })
})

it.each([
  ['no context is created', { hasContext: false }],
  ['a lost context is not restored', { isLost: true, openTexture: throwGlError }],
  ['the texture fails', { openTexture: throwGlError }],
  ['a draw throws', {}],
])('restarts once and runs without GL when %s', async (_name, options) => {
  drawTexture.mockImplementation(throwGlError)
  const { getState, openSession } = startRenderer(options)
  await vi.advanceTimersByTimeAsync(5_000)
  expect(getState()).toMatchObject({ status: 'starting', isFallback: true, session: null })

  const session = openSession()
  await vi.advanceTimersByTimeAsync(60_000)
  expect(getState()).toMatchObject({ status: 'running', session, stopCount: 1 })
  expect(session.openTexture).not.toHaveBeenCalled()
  expect(selectIsCoachingAvailable(getState())).toBe(false)
})

it('keeps the fallback across a stop, and retries only after a pending exposure', async () => {
  const { controller, getState, openSession } = createCameraFixture()
  controller.reportRenderFailure()
  controller.setEnabled(false)
  controller.setEnabled(true)
  const session = openSession()

  const retention = controller.retainSession(Promise.resolve())
  controller.retrySession()
  expect(getState()).toMatchObject({ isFallback: true, session })
  await retention
  expect(getState()).toMatchObject({ isFallback: false, status: 'starting', session: null })
})

it('fails after 10 s without a session, at the start or in an interruption', () => {
  const { controller, getState, openSession } = createCameraFixture()
  vi.advanceTimersByTime(10_000)
  expect(getState().status).toBe('failed')

  controller.retrySession()
  vi.advanceTimersByTime(9_000)
  openSession()
  controller.setSession(null)
  vi.advanceTimersByTime(9_000)
  expect(getState().status).toBe('starting')
  vi.advanceTimersByTime(1_000)
  expect(getState().status).toBe('failed')
})
