// Runs in the browser: camera-rendering.spec.ts bundles it into a blank page.
import type { NormalizedRect, PixelSize } from '@smidge/core/geometry/types'
import type { ExpoWebGLRenderingContext } from 'expo-gl'
import { canvasJpegEncoder } from '../../dev/fakes/canvas-jpeg-encoder'
import type { CameraGeometry } from '../../mobile/lib/camera/coordinate-spaces'
import { createFrameReader } from '../../mobile/lib/rendering/frame-reader'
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
}

declare global {
  var readFrame: (request: FrameReadRequest) => Promise<{ pixels: string; jpeg: string }>
}

const gl = document.createElement('canvas').getContext('webgl2') as ExpoWebGLRenderingContext
const textureRenderer = createTextureRenderer(gl)
const texture = gl.createTexture()

globalThis.readFrame = async ({
  texturePixels,
  textureWidth,
  geometry,
  region,
  outputSize,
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

  const input = { textureRenderer, geometry, source: { texture, size, ...flips } }
  const frameReader = createFrameReader(() => input, canvasJpegEncoder)
  return {
    pixels: encodeBase64(frameReader.sampleFrame()!.readRegion(region, outputSize).data),
    jpeg: encodeBase64(await frameReader.encodeFrame()),
  }
}

function encodeBase64(bytes: ArrayLike<number>): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))
}
