import { setTimeout } from 'node:timers/promises'
import { DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import { Piscina } from 'piscina'
import {
  InvalidFrameError,
  type AnalysisWorkerData,
  type AnalysisWorkerResult,
  type FrameAnalysisRequest,
  type FrameAnalyzer,
} from './frame-analyzer'
import { createFrameQueue } from './frame-queue'
import { encodeFrame } from './image/image-codec'
import { importOnnxRuntime } from './models/onnx-model'

/** Bounds the queueing delay to under a second, after which a frame's analysis would be stale. */
export const MAX_PENDING_FRAMES_PER_WORKER = 16
const READINESS_POLL_INTERVAL_MS = 25

interface PooledFrameAnalyzerOptions extends AnalysisWorkerData {
  workerCount: number
  /** The absolute path of a module that Node can load and that runs `analysis-worker.ts`. */
  workerPath: string
}

/** Resolves once every worker has loaded its models. A worker that dies is replaced. */
export async function createPooledFrameAnalyzer({
  workerCount,
  workerPath,
  modelDirectory,
}: PooledFrameAnalyzerOptions): Promise<FrameAnalyzer> {
  await importOnnxRuntime()
  const pool = new Piscina<FrameAnalysisRequest, AnalysisWorkerResult>({
    filename: workerPath,
    workerData: { modelDirectory } satisfies AnalysisWorkerData,
    minThreads: workerCount,
    maxThreads: workerCount,
    // The default moves a task that finds no free worker to the tail, which starves it under load.
    stricterFIFO: true,
    execArgv: [],
  })
  // Piscina emits the error of a worker that died while idle, after it has started a replacement.
  pool.on('error', (error) => process.emitWarning(error))
  const waitUntilWorkersReady = trackWorkerReadiness(pool)
  try {
    await warmUpWorkers(pool)
  } catch (error) {
    // Not destroy(): terminating a thread inside a native call aborts the process.
    await pool.close()
    throw error
  }

  const runQueuedTask = createFrameQueue(workerCount, workerCount * MAX_PENDING_FRAMES_PER_WORKER)
  return {
    async analyzeFrame(request, signal) {
      const result = await runQueuedTask(() => pool.run(request), signal)
      if ('response' in result) return result.response
      throw new InvalidFrameError(result.invalidFrame.code, result.invalidFrame.message)
    },
    async close() {
      await waitUntilWorkersReady()
      await pool.close()
    },
  }
}

/**
 * `pool.close()` waits for tasks only. It terminates a replacement worker that is still loading
 * its models, inside a native call, which aborts the process.
 */
function trackWorkerReadiness(pool: Piscina): () => Promise<void> {
  const readyThreadIds = new Set<number>()
  // For a replacement, Piscina emits this event once the worker's module has been evaluated.
  pool.on('workerCreate', ({ id }: { id: number }) => readyThreadIds.add(id))
  return async () => {
    while (pool.threads.some(({ threadId }) => !readyThreadIds.has(threadId))) {
      await setTimeout(READINESS_POLL_INTERVAL_MS)
    }
  }
}

/** A worker takes one task at a time, so `maxThreads` simultaneous tasks reach every worker. */
async function warmUpWorkers(pool: Piscina<FrameAnalysisRequest>): Promise<void> {
  const jpegBytes = await encodeFrame({ data: new Uint8Array(4 * 48 * 64), width: 48, height: 64 })
  const request = { jpegBytes, cameraState: DEFAULT_CAMERA_STATE }
  await Promise.all(Array.from({ length: pool.maxThreads }, () => pool.run(request)))
}
