export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value))
}

/** Both limits are inclusive. False for a missing `value` and for NaN. */
export function isBetween(
  value: number | null | undefined,
  minimum: number,
  maximum: number
): boolean {
  return typeof value === 'number' && value >= minimum && value <= maximum
}

export const DEGREES_PER_RADIAN = 180 / Math.PI
export const RADIANS_PER_DEGREE = Math.PI / 180

/** Converts an sRGB value in [0, 1] to linear light (IEC 61966-2-1). */
export function decodeSrgb(encodedValue: number): number {
  return encodedValue <= 0.04045 ? encodedValue / 12.92 : ((encodedValue + 0.055) / 1.055) ** 2.4
}

/** Converts linear light in [0, 1] to an sRGB value. */
export function encodeSrgb(linearValue: number): number {
  return linearValue <= 0.0031308 ? linearValue * 12.92 : 1.055 * linearValue ** (1 / 2.4) - 0.055
}
