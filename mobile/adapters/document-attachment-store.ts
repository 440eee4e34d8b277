import { Directory, File, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { AttachmentFormat, AttachmentStore } from '@/lib/services/photos'

const FILE_EXTENSION = '.jpg'

export const documentAttachmentStore: AttachmentStore = {
  async copyImage(id, sourceUri, format) {
    getDirectory().create({ idempotent: true })
    await new File(await writeCachedJpeg(sourceUri, format)).move(getFile(id))
  },
  async openFile(id) {
    const file = getFile(id)
    return file.exists ? { uri: file.uri, blob: file } : null
  },
  async deleteFile(id) {
    const file = getFile(id)
    if (file.exists) file.delete()
  },
  async listIds() {
    const directory = getDirectory()
    const entries = directory.exists ? directory.list() : []
    return entries.map(({ name }) => name.replace(FILE_EXTENSION, ''))
  },
}

/** Not under the cache directory, which the system can empty while a message is queued. */
function getDirectory(): Directory {
  return new Directory(Paths.document, 'support-attachments')
}

function getFile(id: string): File {
  return new File(getDirectory(), id + FILE_EXTENSION)
}

async function writeCachedJpeg(
  sourceUri: string,
  { maxLongEdgePx, jpegQuality }: AttachmentFormat
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri)
  const nativeObjects: { release(): void }[] = [context]
  try {
    let image = await context.renderAsync()
    nativeObjects.push(image)
    const longEdge = image.width > image.height ? 'width' : 'height'
    if (image[longEdge] > maxLongEdgePx) {
      image = await context.resize({ [longEdge]: maxLongEdgePx }).renderAsync()
      nativeObjects.push(image)
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality })).uri
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release()
  }
}
