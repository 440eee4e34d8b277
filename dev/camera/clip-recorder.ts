import type { CaptureMode, Lens } from '@smidge/core/camera/camera-state'
import type { CameraSession, LivePhotoRecorder } from '@/lib/services/camera'
import { createDevStore } from '../state/dev-store'
import { CLIP_FRAME_INTERVAL_MS, encodeClip, type ClipImage } from './clip-encoder'

export const CLIP_LONG_EDGE_PX = 640
/** Recorded both before and after the still. */
const CLIP_MARGIN_MS = 1_000
const CLIP_FRAME_COUNT = (2 * CLIP_MARGIN_MS) / CLIP_FRAME_INTERVAL_MS

/** The modes in which each lens records Live Photos. A session reads it when it opens. */
const livePhotoSupportStore = createDevStore<Record<Lens, CaptureMode[]>>('livePhotoSupport', {
  back: ['quality'],
  front: ['quality'],
})

/** Renders a sampled frame, given the time of the still that its clip belongs to. */
export type ClipFrame = (stillTimeMs: number) => Promise<ClipImage>

/** Keeps the most recent frames while it is enabled, as a phone does. */
export function createClipRecorder(
  lens: Lens,
  signal: AbortSignal,
  sampleFrame: () => ClipFrame,
  captureStill: CameraSession['captureStill']
): LivePhotoRecorder {
  const captureModes = livePhotoSupportStore.getState()[lens]
  let recentFrames: ClipFrame[] = []
  let nextFrameTimeMs = 0
  let intervalId: ReturnType<typeof setInterval> | undefined

  // A late tick repeats its frame, so that the clip keeps its duration.
  function recordFrame(): void {
    const repeatCount =
      1 + Math.round((performance.now() - nextFrameTimeMs) / CLIP_FRAME_INTERVAL_MS)
    const newFrames = Array.from<ClipFrame>({ length: repeatCount }).fill(sampleFrame())
    nextFrameTimeMs += newFrames.length * CLIP_FRAME_INTERVAL_MS
    recentFrames = [...recentFrames, ...newFrames].slice(-CLIP_FRAME_COUNT)
  }

  signal.addEventListener('abort', () => clearInterval(intervalId))

  return {
    captureModes,
    async setEnabled(isEnabled) {
      clearInterval(intervalId)
      recentFrames = []
      if (!isEnabled) return
      nextFrameTimeMs = performance.now()
      recordFrame()
      intervalId = setInterval(recordFrame, CLIP_FRAME_INTERVAL_MS)
    },
    async captureStill(captureMode) {
      if (recentFrames.length === 0 || !captureModes.includes(captureMode)) {
        throw new Error(`Live Photo capture is not enabled for captureMode "${captureMode}"`)
      }
      const stillTimeMs = performance.now()
      const [still, clipFrames] = await Promise.all([
        captureStill(captureMode),
        new Promise((resolve) => setTimeout(resolve, CLIP_MARGIN_MS)).then(() => recentFrames),
      ])
      return {
        ...still,
        async renderLivePair(request) {
          const images = await Promise.all(
            clipFrames.map((renderFrame) => renderFrame(stillTimeMs))
          )
          return { jpegBytes: request.jpegBytes, movieBytes: await encodeClip(images, request) }
        },
      }
    },
  }
}
