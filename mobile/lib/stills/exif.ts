import piexif from 'piexifjs'

const { ImageIFD, ExifIFD } = piexif

// piexifjs predates EXIF 2.31, and reads and writes only the tags in its table.
const OFFSET_TIME_ORIGINAL = 0x9011
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = { name: 'OffsetTimeOriginal', type: 'Ascii' }

const CAMERA_IMAGE_TAGS = [ImageIFD.Make, ImageIFD.Model]
const CAMERA_EXIF_TAGS = [
  ExifIFD.ExposureTime,
  ExifIFD.FNumber,
  ExifIFD.ISOSpeedRatings,
  ExifIFD.ExposureBiasValue,
  ExifIFD.Flash,
  ExifIFD.FocalLength,
  ExifIFD.FocalLengthIn35mmFilm,
  ExifIFD.LensMake,
  ExifIFD.LensModel,
]

const START_OF_IMAGE_LENGTH = 2
const SEGMENT_HEADER_LENGTH = 4
const APP1_MARKER = 0xe1
const START_OF_SCAN_MARKER = 0xda
const EXIF_SIGNATURE = 'Exif\0\0'

type ExifData = piexif.ExifDict

interface CaptureTime {
  createdAt: Date
  /** Null stands for the phone's current time zone. */
  utcOffsetMinutes: number | null
}

/** A missing or malformed segment reads as empty, because the pixels are still usable. */
export function readExif(jpegBytes: Uint8Array): ExifData {
  const { start, end } = findExifSegment(jpegBytes)
  if (start === end) return {}
  try {
    return piexif.load(decodeLatin1(jpegBytes.subarray(start + SEGMENT_HEADER_LENGTH, end)))
  } catch {
    return {}
  }
}

/** `piexif.insert` needs the whole file as a string, which would block the thread at 12 MP. */
export function replaceExif(jpegBytes: Uint8Array, exif: ExifData): Uint8Array<ArrayBuffer> {
  const payload = Array.from(piexif.dump(exif), (character) => character.charCodeAt(0))
  const lengthField = payload.length + 2
  const header = [0xff, 0xd8, 0xff, APP1_MARKER, lengthField >> 8, lengthField & 0xff, ...payload]
  const { start, end } = findExifSegment(jpegBytes)
  const precedingBytes = jpegBytes.subarray(START_OF_IMAGE_LENGTH, start)
  const output = new Uint8Array(header.length + precedingBytes.length + jpegBytes.length - end)
  output.set(header)
  output.set(precedingBytes, header.length)
  output.set(jpegBytes.subarray(end), header.length + precedingBytes.length)
  return output
}

export function getExifOrientation(exif: ExifData): number {
  return exif['0th']?.[ImageIFD.Orientation] || 1
}

export function getExifUtcOffsetMinutes(exif: ExifData): number | null {
  const match = /^([+-])(\d\d):(\d\d)$/.exec(exif.Exif?.[OFFSET_TIME_ORIGINAL])
  return match && Number(`${match[1]}1`) * (Number(match[2]) * 60 + Number(match[3]))
}

export function hasCaptureTime(exif: ExifData): boolean {
  return Boolean(exif.Exif?.[ExifIFD.DateTimeOriginal])
}

/** An allowlist, so that no location, serial number or unfiltered thumbnail is carried over. */
export function selectCameraTags(exif: ExifData, orientation: number): ExifData {
  return {
    '0th': { ...selectTags(exif['0th'], CAMERA_IMAGE_TAGS), [ImageIFD.Orientation]: orientation },
    Exif: selectTags(exif.Exif, CAMERA_EXIF_TAGS),
  }
}

export function addCaptureTime(exif: ExifData, captureTime: CaptureTime): ExifData {
  const offsetMinutes = getUtcOffsetMinutes(captureTime)
  const offsetText = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16)
  const [date, time, milliseconds] = getWallClockDate(captureTime).toISOString().split(/[T.Z]/)
  return {
    ...exif,
    Exif: {
      ...exif.Exif,
      [ExifIFD.ExifVersion]: '0231',
      [ExifIFD.DateTimeOriginal]: `${date.replaceAll('-', ':')} ${time}`,
      [ExifIFD.SubSecTimeOriginal]: milliseconds,
      [OFFSET_TIME_ORIGINAL]: (offsetMinutes < 0 ? '-' : '+') + offsetText,
    },
  }
}

export function getUtcOffsetMinutes({ createdAt, utcOffsetMinutes }: CaptureTime): number {
  return utcOffsetMinutes ?? 0 - createdAt.getTimezoneOffset()
}

/** The UTC fields of the result hold the local time of the capture. */
export function getWallClockDate(captureTime: CaptureTime): Date {
  return new Date(captureTime.createdAt.getTime() + getUtcOffsetMinutes(captureTime) * 60_000)
}

function selectTags(directory: ExifData['Exif'] = {}, tags: number[]): ExifData['Exif'] {
  return Object.fromEntries(
    tags.flatMap((tag) => (tag in directory ? [[tag, directory[tag]]] : []))
  )
}

/** Returns the segment's byte range, which is empty if the file has no EXIF. */
function findExifSegment(jpegBytes: Uint8Array): { start: number; end: number } {
  let start = START_OF_IMAGE_LENGTH
  while (jpegBytes[start] === 0xff && jpegBytes[start + 1] !== START_OF_SCAN_MARKER) {
    const end = start + 2 + ((jpegBytes[start + 2] << 8) | jpegBytes[start + 3])
    const payload = jpegBytes.subarray(start + SEGMENT_HEADER_LENGTH)
    const isExif = decodeLatin1(payload.subarray(0, EXIF_SIGNATURE.length)) === EXIF_SIGNATURE
    if (isExif && end <= jpegBytes.length) return { start, end }
    start = end
  }
  return { start: START_OF_IMAGE_LENGTH, end: START_OF_IMAGE_LENGTH }
}

function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')
}
