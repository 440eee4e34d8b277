import { toByteArray } from 'base64-js'

/** A 3D lookup table from sRGB to sRGB: `size`³ RGB nodes, with red varying fastest. */
export interface Lut {
  size: number
  rgbBytes: Uint8Array
}

/** The content of a file in `assets/filters/luts`. */
export interface LutAsset {
  size: number
  rgbBase64: string
}

export function decodeLut({ size, rgbBase64 }: LutAsset): Lut {
  return { size, rgbBytes: toByteArray(rgbBase64) }
}
