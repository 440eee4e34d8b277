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
  const binaryString = atob(rgbBase64)
  const rgbBytes = new Uint8Array(binaryString.length)
  for (let index = 0; index < rgbBytes.length; index++) {
    rgbBytes[index] = binaryString.charCodeAt(index)
  }
  return { size, rgbBytes }
}
