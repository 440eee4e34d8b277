import { CameraView } from 'expo-camera'
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { createValidatedSession } from '@/adapters/camera/validated-session'
import type { Camera, CameraSessionViewProps } from '@/lib/services/camera'
import { cameraSimulatorStore } from './camera-simulator-store'
import { startSimulatedSession } from './simulated-session'
import { createWebcamSession } from './webcam-session'

/** expo-camera opens 640×480, whose portrait crop has fewer pixels than a coaching frame. */
const WEBCAM_CONSTRAINTS: MediaTrackConstraints = { width: 1280, height: 960 }

/** The simulated camera or the webcam, whichever the dev panel has selected. */
export const devCamera: Camera = { SessionView: DevSessionView }

function DevSessionView(props: CameraSessionViewProps): ReactNode {
  const isWebcam = useStore(cameraSimulatorStore, (state) => state.source.kind === 'webcam')
  return isWebcam ? (
    <WebcamSessionView key={props.lens} {...props} />
  ) : (
    <SimulatedSessionView {...props} />
  )
}

function SimulatedSessionView({ lens, ...props }: CameraSessionViewProps): ReactNode {
  const onSessionChange = useEffectEvent(props.onSessionChange)
  const onError = useEffectEvent(props.onError)
  useEffect(() => startSimulatedSession({ lens, onSessionChange, onError }), [lens])
  return null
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
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, display: 'flex', opacity: 0 }}>
      <CameraView facing={lens} onMountError={({ message }) => props.onError(new Error(message))} />
    </div>
  )
}
