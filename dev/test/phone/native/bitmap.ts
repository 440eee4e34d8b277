// The pixel operations behind the camera, GL and image mocks.
import { trackOperation } from './clock'
import { requireOnHost } from './native-module'

const sharp = requireOnHost('sharp')

/** RGBA bytes, where row 0 is the top of the image. */
export interface Bitmap {
  width: number
  height: number
  data: Uint8Array
}

/** Applies the EXIF orientation. `source` is a path or the bytes of a file. */
export function decodeBitmap(source: string | Uint8Array) {
  return renderBitmap(sharp(source).autoOrient())
}

/** `addSteps` receives a sharp pipeline. */
export function editBitmap(bitmap: Bitmap, addSteps) {
  return renderBitmap(addSteps(createPipeline(bitmap)))
}

export function encodeJpeg(bitmap: Bitmap, quality = 1, orientation?: number): Promise<Uint8Array> {
  const pipeline = createPipeline(bitmap).jpeg({ quality: Math.round(quality * 100) })
  return trackOperation(
    (orientation ? pipeline.withMetadata({ orientation }) : pipeline).toBuffer()
  )
}

/** The mean absolute difference of the two images' bytes at 32x32 px, in [0, 255]. */
export async function measureDifference(...bitmaps: [Bitmap, Bitmap]) {
  const [first, second] = await Promise.all(
    bitmaps.map((bitmap) => editBitmap(bitmap, (image) => image.resize(32, 32, { fit: 'fill' })))
  )
  return getMean(first.data.map((value, index) => Math.abs(value - second.data[index])))
}

/** The mean difference from the image's grayscale version. */
export async function measureColorfulness(bitmap: Bitmap) {
  const grayBitmap = await editBitmap(bitmap, (image) => image.modulate({ saturation: 0 }))
  return measureDifference(bitmap, grayBitmap)
}

function getMean(values: Uint8Array) {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

function createPipeline({ width, height, data }: Bitmap) {
  return sharp(data, { raw: { width, height, channels: 4 } })
}

async function renderBitmap(pipeline): Promise<Bitmap> {
  const { data, info } = await trackOperation(
    pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  )
  return { width: info.width, height: info.height, data: new Uint8Array(data) }
}
