// expo-image, expo-image-manipulator and the app's ImagePixels module.
import { decodeBitmap, editBitmap, encodeJpeg, type Bitmap } from './bitmap'
import { readFile, writeCacheFile } from './file-system'
import { createNativeError, createPendingPromise, createTestState } from './native-module'

export const imageCodec = createTestState(() => ({ isStalled: false }))

export function createImageModules() {
  return {
    ExpoImage: { Image: class {} },
    ExpoImageManipulator: { manipulate: (source) => new ManipulatorContext(source) },
    ImagePixels: {
      async readRows(image: ImageRef, firstRowIndex: number, rowCount: number) {
        const { data, width } = image.getBitmap()
        return data.slice(firstRowIndex * width * 4, (firstRowIndex + rowCount) * width * 4)
      },
    },
  }
}

class ManipulatorContext {
  private steps = []

  constructor(private source: string | ImageRef) {}

  crop({ originX: left, originY: top, width, height }) {
    return this.addStep((image) => image.extract({ left, top, width, height }))
  }

  resize({ width, height }) {
    return this.addStep((image) => image.resize(width, height))
  }

  rotate(angleDegrees: number) {
    return this.addStep((image) => image.rotate(angleDegrees))
  }

  flip(direction: string) {
    return this.addStep((image) => (direction === 'horizontal' ? image.flop() : image.flip()))
  }

  async renderAsync() {
    if (imageCodec.isStalled) return createPendingPromise()
    const { source } = this
    let bitmap =
      source instanceof ImageRef ? source.getBitmap() : await decodeBitmap(readFile(source))
    for (const step of this.steps) bitmap = await editBitmap(bitmap, step)
    return new ImageRef(bitmap)
  }

  release() {}

  private addStep(step) {
    this.steps.push(step)
    return this
  }
}

class ImageRef {
  constructor(private bitmap: Bitmap | null) {}

  get width() {
    return this.getBitmap().width
  }

  get height() {
    return this.getBitmap().height
  }

  async saveAsync({ compress }) {
    const { width, height } = this
    return { uri: writeCacheFile(await encodeJpeg(this.getBitmap(), compress)), width, height }
  }

  release() {
    this.bitmap = null
  }

  getBitmap(): Bitmap {
    if (this.bitmap) return this.bitmap
    throw createNativeError('ERR_USING_RELEASED_SHARED_OBJECT', 'The image was already released')
  }
}
