import type { PixelSize } from '@smidge/core/geometry/types'
import { expose, transfer } from 'comlink'
import type { ImageEdit } from '@/lib/services/image-processor'
import { drawEditedImage, encodeImageData, scaleCanvas } from '../canvas-images'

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
  scaleImage(sourceId: string, imageId: string, size: PixelSize): void {
    contextByImageId.set(imageId, scaleCanvas(contextByImageId.get(sourceId)!.canvas, size))
  },
  encodeJpeg(imageId: string, quality: number): Promise<Blob> {
    return contextByImageId.get(imageId)!.canvas.convertToBlob({ type: 'image/jpeg', quality })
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
