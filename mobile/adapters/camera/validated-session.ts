import type { CameraSession } from '@/lib/services/camera'

/** Adds the rejections that `CameraSession` promises. `signal` aborts when the session ends. */
export function createValidatedSession(session: CameraSession, signal: AbortSignal): CameraSession {
  const { lens, capabilities, livePhotoRecorder } = session

  function assertOpen(): void {
    if (signal.aborted) throw new Error(`The camera session of the ${lens} lens is closed`)
  }

  return {
    lens,
    capabilities,
    livePhotoRecorder: livePhotoRecorder && {
      captureModes: livePhotoRecorder.captureModes,
      async setEnabled(isEnabled) {
        assertOpen()
        await livePhotoRecorder.setEnabled(isEnabled)
      },
      async captureStill(captureMode) {
        assertOpen()
        return livePhotoRecorder.captureStill(captureMode)
      },
    },
    async openTexture(glView, gl) {
      assertOpen()
      return session.openTexture(glView, gl)
    },
    async setZoomFactor(zoomFactor) {
      assertOpen()
      const { minZoomFactor, maxZoomFactor } = capabilities
      assertInRange('zoomFactor', zoomFactor, minZoomFactor, maxZoomFactor)
      await session.setZoomFactor(zoomFactor)
    },
    async setExposureBias(exposureBiasEv) {
      assertOpen()
      const { minExposureBiasEv, maxExposureBiasEv } = capabilities
      assertInRange('exposureBiasEv', exposureBiasEv, minExposureBiasEv, maxExposureBiasEv)
      await session.setExposureBias(exposureBiasEv)
    },
    async setFocusPoint(sensorPoint) {
      assertOpen()
      if (sensorPoint) {
        assertInRange('sensorPoint.x', sensorPoint.x, 0, 1)
        assertInRange('sensorPoint.y', sensorPoint.y, 0, 1)
      }
      await session.setFocusPoint(sensorPoint)
    },
    async captureStill(captureMode) {
      assertOpen()
      return session.captureStill(captureMode)
    },
  }
}

/** AVFoundation raises an exception that Swift cannot catch for a value outside its range. */
function assertInRange(name: string, value: number, minimum: number, maximum: number): void {
  if (!(value >= minimum && value <= maximum)) {
    throw new RangeError(`${name} must be in [${minimum}, ${maximum}], received ${value}`)
  }
}
