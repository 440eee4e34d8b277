/** Waits one macrotask, which completes all work that settles in microtasks. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve))
}
