import type { AspectRatio } from '@smidge/core/camera/camera-state'
import type { ExpoWebGLRenderingContext } from 'expo-gl'
import { encodeFrameAsJpeg, type FrameEncodeOptions } from '@/lib/rendering/frame-rendering'
import type { LutLoader } from '@/lib/rendering/lut-texture-cache'
import { createTextureRenderer, type TextureRenderer } from '@/lib/rendering/texture-renderer'
import type { DecodedImage, ImageProcessor } from '@/lib/services/image-processor'
import type { Services } from '@/lib/services/services'

const CONTEXT_TIMEOUT_SECONDS = 5
const RENDER_TIMEOUT_SECONDS = 30
/** `texSubImage2D` copies its pixels on the JavaScript thread, so each call gets at most this. */
const MAX_UPLOAD_BYTES = 4_000_000

/** Runs the preview's shader on decoded images. */
interface StillFilter {
  /** Rejects if no headless GL context can be created. */
  getMaxTextureSize(): Promise<number>
  /** `image` is in frame space and has the ratio `aspect`. */
  encodeFiltered(
    image: DecodedImage,
    aspect: AspectRatio,
    options: FrameEncodeOptions
  ): Promise<Uint8Array>
}

interface HeadlessRenderer {
  textureRenderer: TextureRenderer
  maxTextureSize: number
}

/** The preview's context would stall during an encode, and Android destroys it on leaving Camera. */
export function createStillFilter(
  { imageProcessor, jpegEncoder }: Pick<Services, 'imageProcessor' | 'jpegEncoder'>,
  loadLut: LutLoader
): StillFilter {
  let renderer: HeadlessRenderer | undefined

  async function createRenderer(): Promise<HeadlessRenderer> {
    await imageProcessor.waitForGlResumption()
    const gl = await imageProcessor.createGlContext()
    await imageProcessor.waitForGlResumption()
    const maxTextureSize = gl.getParameter(gl.MAX_TEXTURE_SIZE)
    return { textureRenderer: createTextureRenderer(gl, loadLut), maxTextureSize }
  }

  async function getRenderer(): Promise<HeadlessRenderer> {
    if (!renderer || renderer.textureRenderer.gl.isContextLost()) {
      renderer = await addGlTimeout(imageProcessor, createRenderer(), CONTEXT_TIMEOUT_SECONDS)
    }
    return renderer
  }

  const encodeFiltered: StillFilter['encodeFiltered'] = async (image, aspect, options) => {
    const { textureRenderer } = await getRenderer()
    const { gl } = textureRenderer
    const { size } = image
    const source = { texture: gl.createTexture(), size, isFlippedX: false, isFlippedY: false }
    const geometry = { lens: 'back', aspect, rotationDegrees: 0, sensorSize: size } as const
    try {
      await uploadImage(gl, source.texture, image)
      await imageProcessor.waitForGlResumption()
      const input = { textureRenderer, source, geometry }
      const jpegBytes = await encodeFrameAsJpeg(input, jpegEncoder, options)
      // A texture that could not be allocated renders black and throws nothing.
      if (gl.getError() === gl.OUT_OF_MEMORY) {
        throw new Error(`OUT_OF_MEMORY while filtering ${size.width}x${size.height} px`)
      }
      return jpegBytes
    } finally {
      gl.deleteTexture(source.texture)
      // expo-gl batches commands, so the textures would otherwise live until the next still.
      gl.endFrameEXP()
    }
  }

  return {
    getMaxTextureSize: async () => (await getRenderer()).maxTextureSize,
    encodeFiltered: (...parameters) =>
      addGlTimeout(imageProcessor, encodeFiltered(...parameters), RENDER_TIMEOUT_SECONDS),
  }
}

/**
 * On Android a snapshot never settles once its context is destroyed. Seconds in which GL is
 * suspended do not count, because on iOS a snapshot validly waits until the app is active again.
 */
export function addGlTimeout<Result>(
  { isGlSuspended }: Pick<ImageProcessor, 'isGlSuspended'>,
  operation: Promise<Result>,
  timeoutSeconds: number
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let elapsedSeconds = 0
    const intervalId = setInterval(() => {
      if (isGlSuspended() || ++elapsedSeconds < timeoutSeconds) return
      clearInterval(intervalId)
      reject(new Error(`A GL operation did not settle within ${timeoutSeconds} s`))
    }, 1_000)
    void operation.then(resolve, reject).finally(() => clearInterval(intervalId))
  })
}

/** Given a file, `texImage2D` would decode it on the JavaScript thread. */
async function uploadImage(
  gl: ExpoWebGLRenderingContext,
  texture: WebGLTexture,
  image: DecodedImage
): Promise<void> {
  const { width, height } = image.size
  const maxRowCount = Math.floor(MAX_UPLOAD_BYTES / (width * 4))
  gl.bindTexture(gl.TEXTURE_2D, texture)
  gl.texStorage2D(gl.TEXTURE_2D, 1, gl.RGBA8, width, height)
  const getRowCount = (y: number): number => Math.min(maxRowCount, height - y)
  let pixels = await image.readRows(0, getRowCount(0))
  for (let y = 0; y < height; y += maxRowCount) {
    const nextY = y + maxRowCount
    // The next rows are read while these are copied.
    const nextPixels = nextY < height ? image.readRows(nextY, getRowCount(nextY)) : pixels
    gl.bindTexture(gl.TEXTURE_2D, texture)
    gl.texSubImage2D(
      gl.TEXTURE_2D,
      0,
      0,
      y,
      width,
      getRowCount(y),
      gl.RGBA,
      gl.UNSIGNED_BYTE,
      pixels
    )
    gl.endFrameEXP()
    pixels = await nextPixels
  }
}
