import type { PixelSize } from '@smidge/core/geometry/types'
import { noop } from '@tanstack/react-query'
import type { ExpoWebGLRenderingContext, GLView, WebGLObject } from 'expo-gl'
import type { CameraTexture } from '@/lib/services/camera'
import type { CameraControls, NativeCameraInfo } from '@/modules/camera-controls'
import { isGlSuspended, waitForGlResumption } from '../app-state'
import { isPreviewTextureMirrored } from './sensor-orientation'

/** The 4:3 preview in sensor space. iOS chooses its own resolution, near the screen's. */
export const PREVIEW_SIZE: PixelSize = { width: 1080, height: 1440 }

const POLL_INTERVAL_MS = 25
const POLL_TIMEOUT_MS = 5_000
/** expo-gl sets an iOS connection's orientation only after its first frame, which is sideways. */
const IOS_ORIENTATION_DELAY_MS = 100
/** After a flip or an interruption, the texture holds an old frame and no event marks a new one. */
const STALE_FRAME_DELAY_MS = 300

interface PreviewTextureRequest {
  glView: GLView
  gl: ExpoWebGLRenderingContext
  viewTag: number
  info: NativeCameraInfo
  nativeControls: Pick<CameraControls, 'detachTextureOnUnmount'>
  /** Aborts when the camera session ends. */
  signal: AbortSignal
}

interface TextureCreation {
  viewTag: number
  /** Undefined while the native call is pending. */
  result?: PromiseSettledResult<WebGLObject>
}

// Both lenses share a texture: each new one leaks a cache on iOS and rebinds the camera on Android.
const creationByContext = new WeakMap<ExpoWebGLRenderingContext, TextureCreation>()
// Keyed like expo-gl's registry, where a texture replaces one of another context with the same id.
const viewTagByTextureId = new Map<number, number>()

/** Resolves once the texture holds an upright frame of `info.lens`. */
export async function openPreviewTexture(request: PreviewTextureRequest): Promise<CameraTexture> {
  const { gl, viewTag, info, signal } = request
  // Android destroys a covered view's context without an event. Its methods then return undefined.
  await pollUntil(() => gl.getError() !== undefined, 'GL context', signal)
  const previousCreation = creationByContext.get(gl)
  const creation = previousCreation?.viewTag === viewTag ? previousCreation : startCreation(request)
  const result = await pollUntil(() => creation.result, 'camera texture', signal)
  if (result.status === 'rejected') throw result.reason

  // Both platforms first bind the texture's name when a frame arrives.
  await pollUntil(() => gl.isTexture(result.value), 'first camera frame', signal)
  destroyUnusedTextures(request)
  if (creation === previousCreation) await waitForMs(STALE_FRAME_DELAY_MS)
  else if (info.platform === 'ios') await waitForMs(IOS_ORIENTATION_DELAY_MS)
  await waitForGlResumption()

  return {
    texture: result.value,
    size: PREVIEW_SIZE,
    isFlippedX: isPreviewTextureMirrored(info),
    isFlippedY: false,
    // expo-gl replaces the content natively and sends no event, so every frame counts as new.
    updateFrame: () => true,
    isSuspended: isGlSuspended,
    // The next view's `destroyUnusedTextures` destroys it.
    release: noop,
  }
}

function startCreation(request: PreviewTextureRequest): TextureCreation {
  const creation: TextureCreation = { viewTag: request.viewTag }
  creationByContext.set(request.gl, creation)
  void Promise.allSettled([createTexture(request)]).then(([result]) => (creation.result = result))
  return creation
}

async function createTexture(request: PreviewTextureRequest): Promise<WebGLObject> {
  const { glView, viewTag, info, nativeControls } = request
  if (info.platform === 'android') await nativeControls.detachTextureOnUnmount(viewTag)
  const texture = (await glView.createCameraTextureAsync(viewTag)) as WebGLObject
  viewTagByTextureId.set(texture.id, viewTag)
  return texture
}

/**
 * Requires a frame from `viewTag`, which proves that earlier views have stopped. Any sooner, iOS
 * reconfigures a session while another thread stops it, and a queued frame throws on Android.
 */
function destroyUnusedTextures({ glView, viewTag }: PreviewTextureRequest): void {
  for (const [id, textureViewTag] of viewTagByTextureId) {
    if (textureViewTag === viewTag) continue
    viewTagByTextureId.delete(id)
    glView.destroyObjectAsync({ id }).catch(noop)
  }
}

/** Time during which GL is suspended does not count toward the timeout. */
async function pollUntil<Value>(
  readValue: () => Value | undefined,
  name: string,
  signal: AbortSignal
): Promise<Value> {
  for (let elapsedMs = 0; elapsedMs < POLL_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await waitForGlResumption()
    if (signal.aborted) throw new Error(`The camera session closed before the ${name} was ready`)
    const value = readValue()
    if (value) return value
    await waitForMs(POLL_INTERVAL_MS)
  }
  throw new Error(`The ${name} was not ready within ${POLL_TIMEOUT_MS} ms`)
}

function waitForMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}
