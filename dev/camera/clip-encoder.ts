import { getFrameSize } from '@smidge/core/camera/coordinate-spaces'
import type { ExpoWebGLRenderingContext } from 'expo-gl'
import { createSensorTexture } from '@/adapters/camera/sensor-texture'
import { loadLut } from '@/lib/filter-catalog/catalog'
import { drawFrame } from '@/lib/rendering/frame-rendering'
import { createTextureRenderer, type TextureRenderer } from '@/lib/rendering/texture-renderer'
import type { LivePairRequest } from '@/lib/services/camera'

export const CLIP_FRAME_INTERVAL_MS = 80

/** A sensor-space image. */
export type ClipImage = ImageData | OffscreenCanvas

let textureRenderer: TextureRenderer | undefined

/** Encodes in real time, as `MediaRecorder` does. Calls must not overlap. */
export async function encodeClip(
  images: ClipImage[],
  { geometry: stillGeometry, filterId }: LivePairRequest
): Promise<Uint8Array> {
  textureRenderer ??= createCanvasRenderer()
  const { gl } = textureRenderer
  const geometry = { ...stillGeometry, sensorSize: images[0] }
  const size = getFrameSize(geometry)
  const canvas = Object.assign(gl.canvas as HTMLCanvasElement, size)
  const recorder = new MediaRecorder(canvas.captureStream())
  const recording = new Promise<Blob>((resolve, reject) => {
    recorder.ondataavailable = (event) => resolve(event.data)
    recorder.onerror = (event) => reject(event.error)
  })

  recorder.start()
  for (const image of images) {
    const source = createSensorTexture(gl, image, image)
    drawFrame({ textureRenderer, source, geometry }, { framebuffer: null, size }, filterId)
    source.release()
    await new Promise((resolve) => setTimeout(resolve, CLIP_FRAME_INTERVAL_MS))
  }
  recorder.stop()
  for (const track of recorder.stream.getTracks()) track.stop()
  const movie = await recording
  if (movie.size === 0) throw new Error(`MediaRecorder encoded none of ${images.length} frames`)
  return new Uint8Array(await movie.arrayBuffer())
}

function createCanvasRenderer(): TextureRenderer {
  const gl = document
    .createElement('canvas')
    .getContext('webgl2', { alpha: false, antialias: false })
  return createTextureRenderer(gl as ExpoWebGLRenderingContext, loadLut)
}
