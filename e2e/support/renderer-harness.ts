// Runs in the browser: camera-rendering.spec.ts bundles it into a blank page.
import type { NormalizedRect, PixelSize } from '@smidge/core/geometry/types'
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
  const photoTarget = createOffscreenTarget(gl, outputSize)
  drawFrame(input, photoTarget, lutAsset && 'test-filter')
  return {
    photoPixels: encodeBase64(readTargetPixels(gl, photoTarget)),
    pixels: encodeBase64(frameReader.sampleFrame()!.readRegion(region, outputSize).data),
    jpeg: encodeBase64(await frameReader.encodeFrame()),
  }
}

function encodeBase64(bytes: ArrayLike<number>): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))
}
