// The app runs on Jest's fake clock, which stands still during network requests and image coding.
// A timeout in the app therefore costs no real time, and never fires because the machine is slow.
import { setImmediate } from 'node:timers/promises'
import { jest } from '@jest/globals'

const MIN_STEP_MS = 50
const MAX_STEP_MS = 500
const WAIT_TIMEOUT_MS = 40_000

const pendingOperations = new Set<Promise<unknown>>()

/** Stops the clock until `operation`, which takes real time, has settled. */
export function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
  pendingOperations.add(operation)
  return operation.finally(() => pendingOperations.delete(operation))
}

export async function flushOperations() {
  do {
    await Promise.allSettled(pendingOperations)
    // React renders in one task and runs the effects in the next.
    await setImmediate()
    await setImmediate()
  } while (pendingOperations.size > 0)
}

export async function advanceClock(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += MIN_STEP_MS) {
    await flushOperations()
    jest.advanceTimersByTime(MIN_STEP_MS)
  }
  await flushOperations()
}

/** Advances the clock until `assertion` stops throwing, and returns its result. */
export async function waitUntil<Result>(assertion: () => Result): Promise<Awaited<Result>> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS
  await flushOperations()
  for (let stepMs = MIN_STEP_MS; ; stepMs = Math.min(stepMs * 2, MAX_STEP_MS)) {
    try {
      return await assertion()
    } catch (error) {
      if (Date.now() >= deadlineMs) throw error
    }
    await advanceClock(stepMs)
  }
}

/** For a native call that takes `durationMs` of the app's time. */
export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}
