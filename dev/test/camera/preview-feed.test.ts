import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createStore } from 'zustand/vanilla'
import { FOCUS_DURATION_MS } from '../../camera/optics/lens-response'
import { NEUTRAL_OPTICS_STATE, type OpticsState } from '../../camera/optics/optics-state'
import { startPreviewFeed } from '../../camera/preview-feed'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function startFeed() {
  const store = createStore(() => NEUTRAL_OPTICS_STATE)
  const abortController = new AbortController()
  const frames: { zoomFactor: number; timeMs: number }[] = []
  const renderFrame = vi.fn(async ({ zoomFactor }: OpticsState, timeMs: number) => ({
    zoomFactor,
    timeMs,
  }))
  const onError = vi.fn()
  startPreviewFeed({
    store,
    signal: abortController.signal,
    renderFrame,
    onFrame: (frame) => frames.push(frame),
    onError,
  })
  return { store, abortController, frames, renderFrame, onError }
}

it('coalesces changes during a render, then idles', async () => {
  const { store, frames } = startFeed()
  for (const zoomFactor of [2, 3, 4]) store.setState({ zoomFactor })
  await vi.advanceTimersByTimeAsync(5000)
  expect(frames.map((frame) => frame.zoomFactor)).toEqual([1, 4])
})

it('renders a static state with the same noise seed at any time', async () => {
  const { store, frames } = startFeed()
  await vi.advanceTimersByTimeAsync(5000)
  store.setState({ zoomFactor: 1 })
  await vi.advanceTimersByTimeAsync(100)
  expect(frames).toEqual([frames[0], frames[0]])
})

it('renders until one frame after FOCUS_DURATION_MS', async () => {
  const { store, frames } = startFeed()
  const startTimeMs = performance.now()
  store.setState({ subjectLock: { startWeight: 0, targetWeight: 1, startTimeMs } })
  await vi.advanceTimersByTimeAsync(5000)
  expect(frames.length).toBeGreaterThan(5)
  const staticFrames = frames.filter((frame) => frame.timeMs >= startTimeMs + FOCUS_DURATION_MS)
  expect(staticFrames).toEqual([frames[0], frames.at(-1)])
})

it('delivers no frame after the signal aborts', async () => {
  const { store, frames, abortController } = startFeed()
  store.setState({ shakeRadPerS: 1 })
  abortController.abort()
  await vi.advanceTimersByTimeAsync(1000)
  expect(frames).toEqual([])
})

it('reports a failed render once and recovers on the next change', async () => {
  const { store, frames, renderFrame, onError } = startFeed()
  renderFrame.mockRejectedValueOnce(new Error('decode failed'))
  store.setState({ zoomFactor: 2 })
  await vi.advanceTimersByTimeAsync(100)
  store.setState({ zoomFactor: 3 })
  await vi.advanceTimersByTimeAsync(100)
  expect(onError).toHaveBeenCalledOnce()
  expect(frames.map((frame) => frame.zoomFactor)).toEqual([1, 3])
})
