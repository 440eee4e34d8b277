import sharp from 'sharp'
import { ApiError } from '../http/api-error'

const SIGNATURE_BYTE_COUNT = 12
/** Patterns over the file's first bytes in hexadecimal. SVG is excluded: it can carry scripts. */
const SIGNATURE_BY_EXTENSION = {
  jpg: /^ffd8ff/,
  png: /^89504e47/,
  gif: /^47494638/,
  webp: /^52494646.{8}57454250/,
  avif: /^.{8}6674797061766966/,
  heic: /^.{8}66747970/,
}

/** Validates an image and names it by its content. The client's name and type are ignored. */
export async function getAttachmentFileName(bytes: Buffer): Promise<string> {
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT)
  const [extension] =
    Object.entries(SIGNATURE_BY_EXTENSION).find(([, pattern]) => pattern.test(signature)) ?? []
  if (!extension) throwNotImageError()

  await sharp(bytes).metadata().catch(throwNotImageError)
  return `attachment.${extension}`
}

function throwNotImageError(): never {
  const formats = Object.keys(SIGNATURE_BY_EXTENSION).join(', ')
  throw new ApiError('attachment_not_image', `attachment must be an image of type: ${formats}`)
}
