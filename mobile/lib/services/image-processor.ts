import type { PixelSize } from '@smidge/core/geometry/types'
import type { ExpoWebGLRenderingContext } from 'expo-gl'

/** The operations apply in the order of the fields, after the file's EXIF orientation. */
export interface ImageEdit {
  /** In whole pixels. */
  cropRect: PixelSize & { x: number; y: number }
  scaledSize: PixelSize
  /** Clockwise, and a multiple of 90. */
  rotationDegrees: number
  isMirrored: boolean
}

/** An edited image in native memory. */
export interface DecodedImage {
  size: PixelSize
  /** The caller releases both images. */
  createScaledImage(size: PixelSize): Promise<DecodedImage>
  encodeJpeg(quality: number): Promise<Uint8Array>
  /** Resolves to 8-bit sRGB RGBA rows, where row 0 is the top of the image. */
  readRows(firstRowIndex: number, rowCount: number): Promise<Uint8Array>
  release(): void
}

/** Decodes, edits and encodes full-size images off the JavaScript thread. */
export interface ImageProcessor {
  decodeImage(uri: string, edit: ImageEdit): Promise<DecodedImage>
  /** Creates a context that belongs to no view. */
  createGlContext(): Promise<ExpoWebGLRenderingContext>
  /** While true, a GL call that returns a value blocks the JavaScript thread. */
  isGlSuspended(): boolean
  waitForGlResumption(): Promise<void>
}
