import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl'
import { useKeepAwake } from 'expo-keep-awake'
import { useLayoutEffect, useRef, type ReactNode } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { selectIsSessionRequested } from '@/lib/camera/camera-store'
import type { RenderSurface } from '@/lib/rendering/camera-renderer'

/** The GL view outlives camera sessions, so a photo can finish rendering after the camera stops. */
export function CameraSurface(): ReactNode {
  const { cameraRenderer } = useRuntime()
  const viewfinderSize = useCameraStore((state) => state.viewfinderSize)
  const isSessionRequested = useCameraStore(selectIsSessionRequested)
  const startCount = useCameraStore((state) => state.startCount)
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
    <View aria-hidden style={viewfinderSize}>
      {isSessionRequested && <CameraSessionHost key={startCount} />}
      <GLView
        ref={glViewRef}
        msaaSamples={0}
        style={StyleSheet.absoluteFill}
        onContextCreate={handleContextCreate}
      />
    </View>
  )
}

function CameraSessionHost(): ReactNode {
  const { services, cameraController } = useRuntime()
  const lens = useCameraStore((state) => state.lens)
  // Deactivation rejects if the system refused the wake lock or the activity has already closed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  function handleError(error: Error): void {
    // Not a fault of the app: another app may hold the camera.
    console.info('The camera session failed', error)
    cameraController.reportFailure()
  }

  return (
    <services.camera.SessionView
      lens={lens}
      onSessionChange={cameraController.setSession}
      onError={handleError}
    />
  )
}
