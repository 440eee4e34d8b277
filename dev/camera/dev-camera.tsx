import { CameraView } from 'expo-camera'
import { type CSSProperties, type ReactNode, useEffect, useEffectEvent, useRef } from 'react'
import { useStore } from 'zustand'
import { createValidatedSession } from '@/adapters/camera/validated-session'
import { useRuntime } from '@/components/runtime/runtime-context'
import type { Camera, CameraSession, CameraSessionViewProps } from '@/lib/services/camera'
import { cameraFaultStore, cameraSimulatorStore } from './camera-simulator-store'
import { startSimulatedSession } from './simulated-session'
import { createWebcamSession } from './webcam-session'

/** expo-camera opens 640×480, whose portrait crop has fewer pixels than a coaching frame. */
const WEBCAM_CONSTRAINTS: MediaTrackConstraints = { width: 1280, height: 960 }
const FILL_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' }

const WHEEL_PX_PER_ZOOM_DOUBLING = 500
const PREVIEW_SELECTOR = '[aria-label="Camera preview"]'

/** The simulated camera or the webcam, whichever the dev panel has selected. */
export const devCamera: Camera = { SessionView: DevSessionView }

function DevSessionView(props: CameraSessionViewProps): ReactNode {
  const isWebcam = useStore(cameraSimulatorStore, (state) => state.source.kind === 'webcam')
  const { hasGlTexture, isInterrupted } = useStore(cameraFaultStore)
  if (isInterrupted) return null

  function handleSessionChange(session: CameraSession | null): void {
    const openTexture = (): Promise<never> => Promise.reject(new Error('hasGlTexture is false'))
    props.onSessionChange(session && !hasGlTexture ? { ...session, openTexture } : session)
  }

  const opacity = props.isPreviewVisible ? 1 : 0
  return (
    <div key={String(hasGlTexture)} style={{ ...FILL_STYLE, opacity }}>
      {isWebcam ? (
        <WebcamSessionView key={props.lens} {...props} onSessionChange={handleSessionChange} />
      ) : (
        <SimulatedSessionView {...props} onSessionChange={handleSessionChange} />
      )}
    </div>
  )
}

function SimulatedSessionView({ lens, ...props }: CameraSessionViewProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null)
  const onSessionChange = useEffectEvent(props.onSessionChange)
  const onError = useEffectEvent(props.onError)

  useEffect(() => {
    function drawFrame(frame: ImageData): void {
      const canvas = canvasRef.current
      if (!canvas) return
      Object.assign(canvas, { width: frame.width, height: frame.height })
      canvas.getContext('2d')!.putImageData(frame, 0, 0)
    }
    return startSimulatedSession({ lens, onSessionChange, onError, onFrame: drawFrame })
  }, [lens])

  const scale = lens === 'front' ? '-1 1' : 'none'
  return props.isPreviewVisible && <canvas ref={canvasRef} style={{ ...FILL_STYLE, scale }} />
}

function WebcamSessionView({ lens, ...props }: CameraSessionViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null)
  const onSessionChange = useEffectEvent(props.onSessionChange)
  const onError = useEffectEvent(props.onError)

  useEffect(() => {
    const video = containerRef.current!.querySelector('video')!
    const abortController = new AbortController()
    const { signal } = abortController

    async function openSession(): Promise<void> {
      const [track] = (video.srcObject as MediaStream).getVideoTracks()
      await track.applyConstraints(WEBCAM_CONSTRAINTS)
      const { width = video.videoWidth, height = video.videoHeight } = track.getSettings()
      const session = createWebcamSession(lens, video, { width, height }, signal)
      if (!signal.aborted) onSessionChange(createValidatedSession(session, signal))
    }

    video.addEventListener('playing', () => openSession().catch(onError), { once: true, signal })
    return () => {
      abortController.abort()
      onSessionChange(null)
    }
  }, [lens])

  return (
    <div ref={containerRef} style={{ ...FILL_STYLE, display: 'flex' }}>
      <CameraView facing={lens} onMountError={({ message }) => props.onError(new Error(message))} />
    </div>
  )
}

/** Makes the mouse wheel over the preview stand in for a pinch while `camera` runs. */
export function addWheelZoom(camera: Camera): Camera {
  function WheelZoomSessionView(props: CameraSessionViewProps): ReactNode {
    const { store, setZoomFactor } = useRuntime().cameraController

    useEffect(() => {
      function handleWheel(event: WheelEvent): void {
        if (!(event.target instanceof Element && event.target.closest(PREVIEW_SELECTOR))) return
        // A trackpad pinch arrives as a wheel event, which would otherwise zoom the page.
        event.preventDefault()
        const scale = 2 ** (-event.deltaY / WHEEL_PX_PER_ZOOM_DOUBLING)
        setZoomFactor(store.getState().zoomFactor * scale)
      }
      window.addEventListener('wheel', handleWheel, { passive: false })
      return () => window.removeEventListener('wheel', handleWheel)
    }, [store, setZoomFactor])

    return <camera.SessionView {...props} />
  }

  return { ...camera, SessionView: WheelZoomSessionView }
}
