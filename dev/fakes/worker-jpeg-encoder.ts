import { transfer, wrap } from 'comlink'
import type { JpegEncoder } from '@/lib/services/camera'
import { createCanvasJpegEncoder } from './canvas-jpeg-encoder'
import type { ImageDataEncoder } from './encode-image-data'

/** On the main thread Chromium encodes only in idle time, which would delay each thumbnail. */
export function createWorkerJpegEncoder(): JpegEncoder {
  const worker = new Worker(new URL('./jpeg-worker', window.location.href))
  worker.addEventListener('error', () => reportError(new Error('The JPEG worker failed to load')))
  const encodeInWorker = wrap<ImageDataEncoder>(worker)
  return createCanvasJpegEncoder((imageData, quality) =>
    encodeInWorker(transfer(imageData, [imageData.data.buffer]), quality)
  )
}
