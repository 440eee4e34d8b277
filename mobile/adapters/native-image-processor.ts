import { File } from 'expo-file-system'
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator'
import type { DecodedImage, ImageEdit, ImageProcessor } from '@/lib/services/image-processor'
import { imagePixelsModule } from '@/modules/image-pixels'
import { isGlSuspended, waitForGlResumption } from './app-state'
import { createHeadlessContext } from './snapshot-jpeg-encoder'

export const nativeImageProcessor: ImageProcessor = {
  decodeImage: (uri, edit) => renderImage(uri, (context) => applyEdit(context, edit)),
  createGlContext: createHeadlessContext,
  isGlSuspended,
  waitForGlResumption,
}

/** An operation that changes nothing is omitted, because on iOS it would redraw every pixel. */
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
  addOperations: (context: ImageManipulatorContext) => void
): Promise<DecodedImage> {
  const context = ImageManipulator.manipulate(source)
  try {
    addOperations(context)
    return wrapImage(await context.renderAsync())
  } finally {
    context.release()
  }
}

function wrapImage(image: ImageRef): DecodedImage {
  return {
    size: { width: image.width, height: image.height },
    createScaledImage: (size) => renderImage(image, (context) => context.resize(size)),
    async encodeJpeg(quality) {
      const file = new File((await image.saveAsync({ compress: quality })).uri)
      return file.bytes().finally(() => file.delete())
    },
    readRows: (firstRowIndex, rowCount) =>
      imagePixelsModule.readRows(image, firstRowIndex, rowCount),
    release: () => image.release(),
  }
}
