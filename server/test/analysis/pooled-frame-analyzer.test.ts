import { cp, mkdtemp, rm } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { frameResponseSchema } from '@smidge/core/api/coaching'
import { DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest'
import {
  AnalyzerOverloadedError,
  InvalidFrameError,
  type FrameAnalyzer,
} from '../../src/analysis/frame-analyzer'
import {
  createPooledFrameAnalyzer,
  MAX_PENDING_FRAMES_PER_WORKER,
} from '../../src/analysis/pooled-frame-analyzer'
import { SOURCE_ANALYZER_PATHS } from '../../src/analysis/source-paths'
import { createSampleFrame } from './sample-frames'

describe('createPooledFrameAnalyzer', () => {
  let analyzer: FrameAnalyzer
  let dogFrame: Uint8Array
  const analyzeBytes = (jpegBytes: Uint8Array, signal?: AbortSignal) =>
    analyzer.analyzeFrame({ jpegBytes, cameraState: DEFAULT_CAMERA_STATE }, signal)

  beforeAll(async () => {
    dogFrame = await createSampleFrame('pet-dog')
    analyzer = await createPooledFrameAnalyzer({
      ...SOURCE_ANALYZER_PATHS,
      workerCount: 1,
      workerPath: fileURLToPath(new URL('./exiting-worker.js', import.meta.url)),
    })
  })
  afterAll(() => analyzer.close())

  it('returns a valid frame response from the worker', async () => {
    expect(frameResponseSchema.parse(await analyzeBytes(dogFrame)).sceneType).toBe('pet')
  })

  it('preserves the class and code of InvalidFrameError across the thread boundary', async () => {
    const error = await analyzeBytes(dogFrame.subarray(0, 2000)).catch((cause) => cause)
    expect(error).toBeInstanceOf(InvalidFrameError)
    expect(error.code).toBe('frame_corrupt')
  })

  it('rejects a frame beyond the queue limit before any queued frame completes', async () => {
    const queuedResponses = Array.from({ length: MAX_PENDING_FRAMES_PER_WORKER }, () =>
      analyzeBytes(dogFrame)
    )
    await expect(Promise.race([...queuedResponses, analyzeBytes(dogFrame)])).rejects.toBeInstanceOf(
      AnalyzerOverloadedError
    )
    await Promise.all(queuedResponses)
    expect((await analyzeBytes(dogFrame)).sceneType).toBe('pet')
  })

  it('removes aborted frames from the queue, and completes the one that is running', async () => {
    const controller = new AbortController()
    const results = Promise.allSettled(
      Array.from({ length: MAX_PENDING_FRAMES_PER_WORKER }, () =>
        analyzeBytes(dogFrame, AbortSignal.any([controller.signal]))
      )
    )
    controller.abort()

    expect((await analyzeBytes(dogFrame)).sceneType).toBe('pet')
    expect((await results).filter(({ status }) => status === 'fulfilled')).toHaveLength(1)
  })

  it('completes queued frames in arrival order', async () => {
    const completedIndices: number[] = []
    await Promise.all(
      [0, 1, 2, 3, 4].map((index) =>
        analyzeBytes(dogFrame).then(() => completedIndices.push(index))
      )
    )
    expect(completedIndices).toEqual([0, 1, 2, 3, 4])
  })

  it('replaces a worker that exits and completes the frames queued behind it', async () => {
    const failedResponse = analyzeBytes(Buffer.from('exit'))
    const queuedResponse = analyzeBytes(dogFrame)
    await expect(failedResponse).rejects.toThrow('exited')
    expect((await queuedResponse).sceneType).toBe('pet')
  })

  it('lets a replacement worker finish loading before it closes', async () => {
    const channel = new BroadcastChannel('worker-loaded')
    onTestFinished(() => channel.close())
    const handleWorkerLoaded = vi.fn()
    channel.onmessage = handleWorkerLoaded
    await expect(analyzeBytes(Buffer.from('exit'))).rejects.toThrow('exited')
    await analyzer.close()
    await vi.waitFor(() => expect(handleWorkerLoaded).toHaveBeenCalledOnce())
  })

  it('rejects with the name of a missing model file', async () => {
    const modelDirectory = await mkdtemp(path.join(os.tmpdir(), 'smidge-models-'))
    onTestFinished(() => rm(modelDirectory, { recursive: true }))
    await cp(SOURCE_ANALYZER_PATHS.modelDirectory, modelDirectory, { recursive: true })
    await rm(path.join(modelDirectory, 'nanodet-coco.onnx'))
    const options = { ...SOURCE_ANALYZER_PATHS, workerCount: 2, modelDirectory }
    await expect(createPooledFrameAnalyzer(options)).rejects.toThrow('nanodet-coco.onnx')
  })
})
