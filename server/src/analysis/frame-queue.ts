import { AnalyzerOverloadedError } from './frame-analyzer'

type RunQueuedTask = <Result>(task: () => Promise<Result>, signal?: AbortSignal) => Promise<Result>

/**
 * A bounded FIFO queue, from which `signal` removes a task that has not started. Piscina's own
 * `signal` option also terminates a running worker, which aborts the process in a native call.
 */
export function createFrameQueue(concurrency: number, maxPendingCount: number): RunQueuedTask {
  const startCallbacks = new Set<() => void>()
  let runningCount = 0

  function startNextTask(): void {
    const [startTask] = startCallbacks
    if (!startTask || runningCount >= concurrency) return
    startCallbacks.delete(startTask)
    runningCount++
    startTask()
  }

  return async (task, signal) => {
    signal?.throwIfAborted()
    if (runningCount + startCallbacks.size >= maxPendingCount) {
      throw new AnalyzerOverloadedError(`The analysis queue is full at ${maxPendingCount} frames`)
    }
    await new Promise<void>((resolve, reject) => {
      startCallbacks.add(resolve)
      signal?.addEventListener('abort', () => {
        if (startCallbacks.delete(resolve)) reject(signal.reason)
      })
      startNextTask()
    })
    try {
      return await task()
    } finally {
      runningCount--
      startNextTask()
    }
  }
}
