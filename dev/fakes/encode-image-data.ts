export type ImageDataEncoder = typeof encodeImageData

export function encodeImageData(imageData: ImageData, quality: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(imageData.width, imageData.height)
  // The hint keeps the canvas in main memory, which saves a round trip through the GPU.
  canvas.getContext('2d', { willReadFrequently: true })!.putImageData(imageData, 0, 0)
  return canvas.convertToBlob({ type: 'image/jpeg', quality })
}
