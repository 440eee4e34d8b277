/** Converts an sRGB value in [0, 1] to linear light (IEC 61966-2-1). */
export function decodeSrgb(encodedValue: number): number {
  return encodedValue <= 0.04045 ? encodedValue / 12.92 : ((encodedValue + 0.055) / 1.055) ** 2.4
}

/** Converts linear light in [0, 1] to an sRGB value. */
export function encodeSrgb(linearValue: number): number {
  return linearValue <= 0.0031308 ? linearValue * 12.92 : 1.055 * linearValue ** (1 / 2.4) - 0.055
}
