import type { PixelSize } from '@smidge/core/geometry/types'
import { transfer, wrap, type Remote } from 'comlink'
import { GLView } from 'expo-gl'
import type { JpegEncoder } from '@/lib/services/camera'
import type { DecodedImage, ImageProcessor } from '@/lib/services/image-processor'
import type { encodeImageData } from '../canvas-images'
import { createDevStore } from '../state/dev-store'
import { createCanvasJpegEncoder } from './canvas-jpeg-encoder'
import type { ImageWorker } from './image-worker'

export const imageProcessorStore = createDevStore('imageProcessor', {
  hasHeadlessGl: true,
  /** A decode that starts while this is true never ends, so its save stays pending. */
  isDecoderStalled: false,
})

const stillWorker = startImageWorker()

export const workerImageProcessor: ImageProcessor = {
  async decodeImage(uri, edit) {
    if (imageProcessorStore.getState().isDecoderStalled) return new Promise(() => {})
    const imageId = crypto.randomUUID()
    return wrapImage(imageId, await stillWorker.decodeImage(imageId, uri, edit))
  },
  async createGlContext() {
    if (!imageProcessorStore.getState().hasHeadlessGl) throw new Error('hasHeadlessGl is false')
    return GLView.createContextAsync()
  },
  isGlSuspended: () => false,
  waitForGlResumption: async () => {},
}

/** On the main thread Chromium encodes only in idle time, which would delay each thumbnail. */
export function createWorkerJpegEncoder(): JpegEncoder {
  return createCanvasJpegEncoder(createWorkerEncoder())
}

/** Each encoder has a worker of its own, so a full-size image delays no other encoder. */
export function createWorkerEncoder(): typeof encodeImageData {
  const worker = startImageWorker()
  return (imageData, ...options) =>
    worker.encodeImageData(transfer(imageData, [imageData.data.buffer]), ...options)
}

function wrapImage(imageId: string, size: PixelSize): DecodedImage {
  return {
    size,
    async createScaledImage(scaledSize) {
      const scaledId = crypto.randomUUID()
      await stillWorker.scaleImage(imageId, scaledId, scaledSize)
      return wrapImage(scaledId, scaledSize)
    },
    async encodeJpeg(quality) {
      return new Uint8Array(await (await stillWorker.encodeJpeg(imageId, quality)).arrayBuffer())
    },
    readRows: (firstRowIndex, rowCount) => stillWorker.readRows(imageId, firstRowIndex, rowCount),
    release: () => void stillWorker.releaseImage(imageId),
  }
}

function startImageWorker(): Remote<ImageWorker> {
  const worker = new Worker(new URL('./image-worker', window.location.href))
  worker.addEventListener('error', () => reportError(new Error('The image worker failed to load')))
  return wrap<ImageWorker>(worker)
}
