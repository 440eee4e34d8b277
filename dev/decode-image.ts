/** Decodes `blob` upright into a canvas, reduced to `maxLongEdgePx` but never enlarged. */
export async function decodeImage(
  blob: Blob,
  maxLongEdgePx: number
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(blob)
  const scale = Math.min(1, maxLongEdgePx / Math.max(bitmap.width, bitmap.height))
  const width = Math.max(1, Math.round(bitmap.width * scale))
  const height = Math.max(1, Math.round(bitmap.height * scale))
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!
  context.imageSmoothingQuality = 'high'
  context.drawImage(bitmap, 0, 0, width, height)
  bitmap.close()
  return context
}
