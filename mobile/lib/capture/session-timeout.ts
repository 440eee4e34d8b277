import type { CameraController } from '@/lib/camera/camera-controller'

export const STALE_OPERATION_TIMEOUT_MS = 10_000

/**
 * On Android a snapshot never settles if the preview's GL context is destroyed first, which would
 * block every later capture. The timeout starts when the next session opens, because on iOS a
 * snapshot validly waits for as long as the app is in the background.
 */
export function addSessionTimeout<Result>(
  cameraStore: CameraController['store'],
  operation: Promise<Result>
): Promise<Result> {
  const initialSession = cameraStore.getState().session
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  return new Promise((resolve, reject) => {
    const unsubscribe = cameraStore.subscribe(({ session }) => {
      if (!session || session === initialSession) return
      const message = `No result ${STALE_OPERATION_TIMEOUT_MS} ms after the session was replaced`
      timeoutId ??= setTimeout(() => reject(new Error(message)), STALE_OPERATION_TIMEOUT_MS)
    })
    void operation.then(resolve, reject).finally(() => {
      unsubscribe()
      clearTimeout(timeoutId)
    })
  })
}
