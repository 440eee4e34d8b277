import { getSensorImageSize } from '@smidge/core/camera/coordinate-spaces'
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl'
import { useKeepAwake } from 'expo-keep-awake'
import { useDeferredValue, useLayoutEffect, useRef, type ReactNode } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { selectIsSessionRequested } from '@/lib/camera/camera-store'
import type { RenderSurface } from '@/lib/rendering/camera-renderer'

export function CameraSurface(): ReactNode {
  const viewfinderSize = useCameraStore((state) => state.viewfinderSize)
  const isSessionRequested = useCameraStore(selectIsSessionRequested)
  const isFallback = useCameraStore((state) => state.isFallback)
  const stopCount = useCameraStore((state) => state.stopCount)
  // Android unbinds every camera when a view unmounts, so the next view mounts in a later commit.
  const isStopCommitted = useDeferredValue(stopCount) === stopCount

  return (
    <View aria-hidden className="items-center justify-center" style={viewfinderSize}>
      {isSessionRequested && isStopCommitted && <CameraSessionHost />}
      {!isFallback && <GlSurface />}
    </View>
  )
}

/** The GL view outlives camera sessions, so a photo can finish rendering after the camera stops. */
function GlSurface(): ReactNode {
  const { cameraRenderer } = useRuntime()
  const glViewRef = useRef<GLView>(null)
  const surfaceRef = useRef<RenderSurface>(null)

  useLayoutEffect(() => {
    cameraRenderer.setSurface(surfaceRef.current)
    return () => cameraRenderer.setSurface(null)
  }, [cameraRenderer])

  // Called again when a browser restores a lost context and when Android recreates the surface.
  function handleContextCreate(gl: ExpoWebGLRenderingContext): void {
    const glView = glViewRef.current
    if (!glView) return
    // Through React state, a frame could be drawn first with the lost context's objects.
    surfaceRef.current = { glView, gl, pixelRatio: PixelRatio.get() }
    cameraRenderer.setSurface(surfaceRef.current)
  }

  return (
    <GLView
      ref={glViewRef}
      msaaSamples={0}
      style={StyleSheet.absoluteFill}
      onContextCreate={handleContextCreate}
    />
  )
}

function CameraSessionHost(): ReactNode {
  const { services, cameraController, captureController } = useRuntime()
  const isFallback = useCameraStore((state) => state.isFallback)
  const sensorImageSize = useCameraStore(getSensorImageSize)
  const lens = useCameraStore((state) => state.lens)
  // Deactivation rejects if the system refused the wake lock or the activity has already closed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  function handleError(error: Error): void {
    // Not a fault of the app: another app may hold the camera.
    console.info('The camera session failed', error)
    cameraController.reportFailure()
  }

  return (
    <View style={sensorImageSize}>
      <services.camera.SessionView
        lens={lens}
        isPreviewVisible={isFallback}
        onSessionChange={cameraController.setSession}
        onShutterPress={captureController.pressShutter}
        onError={handleError}
      />
    </View>
  )
}
