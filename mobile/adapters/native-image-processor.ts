import type { PixelSize } from '@smidge/core/geometry/types'
import { File } from 'expo-file-system'
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator'
import type { ImageEdit, ImageProcessor } from '@/lib/services/image-processor'
import { imagePixelsModule } from '@/modules/image-pixels'
import { isGlSuspended, waitForGlResumption } from './gl-suspension'
import { createHeadlessContext } from './snapshot-jpeg-encoder'

export const nativeImageProcessor: ImageProcessor = {
  async decodeImage(uri, edit) {
    const image = await renderImage(uri, (context) => applyEdit(context, edit))
    return {
      size: { width: image.width, height: image.height },
      encodeJpeg: (quality, outputSize) =>
        outputSize ? encodeScaledImage(image, quality, outputSize) : encodeImage(image, quality),
      readRows: (firstRowIndex, rowCount) =>
        imagePixelsModule.readRows(image, firstRowIndex, rowCount),
      release: () => image.release(),
    }
  },
  createGlContext: createHeadlessContext,
  isGlSuspended,
  waitForGlResumption,
}

/** A step that changes nothing is left out, because on iOS it would redraw every pixel. */
function applyEdit(
  context: ImageManipulatorContext,
  { cropRect: { x, y, width, height }, scaledSize, rotationDegrees, isMirrored }: ImageEdit
): void {
  context.crop({ originX: x, originY: y, width, height })
  if (scaledSize.width !== width) context.resize(scaledSize)
  if (rotationDegrees !== 0) context.rotate(rotationDegrees)
  if (isMirrored) context.flip('horizontal')
}

async function renderImage(
  source: string | ImageRef,
  addSteps: (context: ImageManipulatorContext) => void
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source)
  try {
    addSteps(context)
    return await context.renderAsync()
  } finally {
    context.release()
  }
}

async function encodeScaledImage(
  image: ImageRef,
  quality: number,
  outputSize: PixelSize
): Promise<Uint8Array> {
  const scaledImage = await renderImage(image, (context) => context.resize(outputSize))
  return encodeImage(scaledImage, quality).finally(() => scaledImage.release())
}

async function encodeImage(image: ImageRef, quality: number): Promise<Uint8Array> {
  const file = new File((await image.saveAsync({ compress: quality })).uri)
  return file.bytes().finally(() => file.delete())
}
