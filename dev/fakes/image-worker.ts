import type { PixelSize } from '@smidge/core/geometry/types'
import { expose, transfer } from 'comlink'
import type { ImageEdit } from '@/lib/services/image-processor'
import { createCanvasContext, drawEditedImage, encodeImageData } from './canvas-images'

const contextByImageId = new Map<string, OffscreenCanvasRenderingContext2D>()

const imageWorker = {
  encodeImageData,
  async decodeImage(imageId: string, uri: string, edit: ImageEdit): Promise<PixelSize> {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob())
    const context = drawEditedImage(bitmap, edit)
    bitmap.close()
    contextByImageId.set(imageId, context)
    return { width: context.canvas.width, height: context.canvas.height }
  },
  encodeJpeg(imageId: string, quality: number, outputSize?: PixelSize): Promise<Blob> {
    const { canvas } = contextByImageId.get(imageId)!
    const outputCanvas = outputSize ? scaleCanvas(canvas, outputSize) : canvas
    return outputCanvas.convertToBlob({ type: 'image/jpeg', quality })
  },
  readRows(imageId: string, firstRowIndex: number, rowCount: number): Uint8Array {
    const context = contextByImageId.get(imageId)!
    const { buffer } = context.getImageData(0, firstRowIndex, context.canvas.width, rowCount).data
    return transfer(new Uint8Array(buffer), [buffer])
  },
  releaseImage(imageId: string): void {
    contextByImageId.delete(imageId)
  },
}

export type ImageWorker = typeof imageWorker

expose(imageWorker)

function scaleCanvas(canvas: OffscreenCanvas, size: PixelSize): OffscreenCanvas {
  const context = createCanvasContext(size)
  context.imageSmoothingQuality = 'medium'
  context.drawImage(canvas, 0, 0, size.width, size.height)
  return context.canvas
}
