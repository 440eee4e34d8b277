import type { PixelSize } from '@smidge/core/geometry/types'
import type { ExpoWebGLRenderingContext, GLView, WebGLObject } from 'expo-gl'
import pLimit from 'p-limit'
import type { CameraTexture } from '@/lib/services/camera'
import type { NativeCameraInfo } from '@/modules/camera-controls/types'
import { isGlSuspended, waitForGlResumption } from '../gl-suspension'
import { isPreviewTextureMirrored } from './sensor-orientation'

/** The 4:3 preview in sensor space. iOS chooses its own resolution, near the screen's. */
export const PREVIEW_SIZE: PixelSize = { width: 1080, height: 1440 }

const POLL_INTERVAL_MS = 25
const POLL_TIMEOUT_MS = 10_000

interface PreviewTextureRequest {
  glView: GLView
  gl: ExpoWebGLRenderingContext
  viewTag: number
  info: NativeCameraInfo
  /** Aborts when the camera session ends. */
  signal: AbortSignal
}

// expo-gl destroys and creates on different threads, and textures of two contexts can share an id.
const runExclusive = pLimit(1)
const viewTagByTexture = new Map<WebGLTexture, number>()

/** Resolves once the texture holds a frame. Until then it samples as black. */
export async function openPreviewTexture(request: PreviewTextureRequest): Promise<CameraTexture> {
  const { gl, info, signal } = request
  // Android destroys a covered view's context without an event. Its methods then return undefined.
  await pollUntil(() => gl.getError() !== undefined, 'GL context', signal)
  const texture = await runExclusive(replaceNativeTexture, request)
  // Both platforms first bind the texture's name when a frame arrives.
  await pollUntil(() => gl.isTexture(texture), 'first camera frame', signal)
  return {
    texture,
    size: PREVIEW_SIZE,
    isFlippedX: isPreviewTextureMirrored(info),
    isFlippedY: false,
    // expo-gl replaces the content natively and sends no event, so every frame counts as new.
    updateFrame: () => true,
    isSuspended: isGlSuspended,
    // The next `replaceNativeTexture` destroys it.
    release() {},
  }
}

/**
 * A texture cannot be destroyed as its session ends. On iOS that reconfigures the capture session
 * while another thread stops it. On Android a frame that is still queued then throws a
 * NullPointerException, so the textures of a view must outlive that view.
 */
async function replaceNativeTexture({
  glView,
  viewTag,
  info,
}: PreviewTextureRequest): Promise<WebGLTexture> {
  for (const [previousTexture, previousViewTag] of viewTagByTexture) {
    if (info.platform === 'android' && previousViewTag === viewTag) continue
    viewTagByTexture.delete(previousTexture)
    await glView.destroyObjectAsync(previousTexture as WebGLObject)
  }
  const texture = await glView.createCameraTextureAsync(viewTag)
  viewTagByTexture.set(texture, viewTag)
  return texture
}

/** Time during which GL is suspended does not count towards the timeout. */
async function pollUntil(isReady: () => boolean, name: string, signal: AbortSignal): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < POLL_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await waitForGlResumption()
    if (signal.aborted) throw new Error(`The camera session closed before the ${name} was ready`)
    if (isReady()) return
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
  }
  throw new Error(`The ${name} was not ready within ${POLL_TIMEOUT_MS} ms`)
}
