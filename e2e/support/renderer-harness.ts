// Runs in the browser: camera-rendering.spec.ts bundles it into a blank page.
import type { NormalizedRect, PixelSize } from '@smidge/core/geometry/types'
import { fromByteArray } from 'base64-js'
import type { ExpoWebGLRenderingContext } from 'expo-gl'
import { canvasJpegEncoder } from '../../dev/fakes/canvas-jpeg-encoder'
import type { CameraGeometry } from '@smidge/core/camera/coordinate-spaces'
import { decodeLut, type LutAsset } from '@/lib/filter-catalog/filter'
import { createFrameReader } from '../../mobile/lib/rendering/frame-reader'
import { drawFrame } from '../../mobile/lib/rendering/frame-rendering'
import { createOffscreenTarget, readTargetPixels } from '../../mobile/lib/rendering/render-target'
import { createTextureRenderer } from '../../mobile/lib/rendering/texture-renderer'

/** Bytes cross to and from the page as base64. */
export interface FrameReadRequest {
  texturePixels: string
  textureWidth: number
  isFlippedX: boolean
  isFlippedY: boolean
  geometry: CameraGeometry
  region: NormalizedRect
  outputSize: PixelSize
  /** Defaults to `outputSize`. */
  photoSize?: PixelSize
  filterId?: string
  /** Replaces the LUT of `filterId`, whose grain and vignette still apply. */
  lutAsset?: LutAsset
}

interface FrameReadResult {
  photoPixels: string
  pixels: string
  jpeg: string
}

declare global {
  var readFrame: (request: FrameReadRequest) => Promise<FrameReadResult>
}

const gl = document.createElement('canvas').getContext('webgl2') as ExpoWebGLRenderingContext
const texture = gl.createTexture()

globalThis.readFrame = async ({
  texturePixels,
  textureWidth,
  geometry,
  region,
  outputSize,
  photoSize = outputSize,
  filterId,
  lutAsset,
  ...flips
}) => {
  const size = geometry.sensorSize
  const data = Uint8ClampedArray.from(atob(texturePixels), (character) => character.charCodeAt(0))
  gl.bindTexture(gl.TEXTURE_2D, texture)
  gl.texImage2D(
    gl.TEXTURE_2D,
    0,
    gl.RGBA,
    gl.RGBA,
    gl.UNSIGNED_BYTE,
    new ImageData(data, textureWidth)
  )

  const textureRenderer = createTextureRenderer(gl, () => decodeLut(lutAsset!))
  const input = { textureRenderer, geometry, source: { texture, size, ...flips } }
  const frameReader = createFrameReader(() => input, canvasJpegEncoder)
  const photoTarget = createOffscreenTarget(gl, photoSize)
  drawFrame(input, photoTarget, filterId)
  return {
    photoPixels: fromByteArray(readTargetPixels(gl, photoTarget)),
    pixels: fromByteArray(
      Uint8Array.from(frameReader.sampleFrame()!.readRegion(region, outputSize).data)
    ),
    jpeg: fromByteArray(await frameReader.encodeFrame()),
  }
}
