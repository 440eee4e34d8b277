import type { PixelSize } from '@smidge/core/geometry/types'
import { clampNumber } from '@smidge/core/math'
import type { ImageEdit } from '@/lib/services/image-processor'

export function encodeImageData(imageData: ImageData, quality: number): Promise<Blob> {
  const context = createCanvasContext(imageData)
  context.putImageData(imageData, 0, 0)
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality })
}

export function drawEditedImage(
  bitmap: ImageBitmap,
  { cropRect, scaledSize, rotationDegrees, isMirrored }: ImageEdit
): OffscreenCanvasRenderingContext2D {
  const { width, height } = scaledSize
  const size = rotationDegrees % 180 === 0 ? scaledSize : { width: height, height: width }
  const context = createCanvasContext(size)
  // Unlike `context.rotate`, this gives an exact matrix for a quarter turn, so nothing is resampled.
  context.setTransform(
    new DOMMatrix()
      .translate(size.width / 2, size.height / 2)
      .scale(isMirrored ? -1 : 1, 1)
      .rotate(rotationDegrees)
      .translate(-width / 2, -height / 2)
  )
  context.imageSmoothingEnabled = width !== cropRect.width
  const sourceRect = [cropRect.x, cropRect.y, cropRect.width, cropRect.height] as const
  context.drawImage(bitmap, ...sourceRect, 0, 0, width, height)
  return context
}

export function scaleCanvas(
  canvas: OffscreenCanvas,
  size: PixelSize
): OffscreenCanvasRenderingContext2D {
  const context = createCanvasContext(size)
  context.imageSmoothingQuality = 'medium'
  context.drawImage(canvas, 0, 0, size.width, size.height)
  return context
}

function createCanvasContext({ width, height }: PixelSize): OffscreenCanvasRenderingContext2D {
  // The hint keeps the canvas in main memory, which saves a round trip through the GPU.
  return new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  })!
}

/** Decodes `blob` upright into a canvas whose long edge is within the two limits. */
export async function decodeImage(
  blob: Blob,
  maxLongEdgePx: number,
  minLongEdgePx = 1
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(blob)
  const longEdgePx = Math.max(bitmap.width, bitmap.height)
  const scale = clampNumber(longEdgePx, minLongEdgePx, maxLongEdgePx) / longEdgePx
  const width = Math.max(1, Math.round(bitmap.width * scale))
  const height = Math.max(1, Math.round(bitmap.height * scale))
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!
  context.imageSmoothingQuality = 'high'
  context.drawImage(bitmap, 0, 0, width, height)
  bitmap.close()
  return context
}
