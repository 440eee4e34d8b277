/** Applied to each gamma-encoded channel. It is monotonic while every parameter is in (-1, 1). */
export interface ToneCurve {
  contrast?: number
  /** Positive opens the shadows and negative deepens them. */
  toe?: number
  /** Positive brightens the highlights and rolls them off; negative holds them back. */
  shoulder?: number
  blackLevel?: number
  whiteLevel?: number
}

export function applyToneCurve(
  inputLevel: number,
  { contrast = 0, toe = 0, shoulder = 0, blackLevel = 0, whiteLevel = 1 }: ToneCurve = {}
): number {
  let level = inputLevel
  level += contrast * level * (1 - level) * (2 * level - 1)
  level += toe * level * (1 - level) ** 3
  level += shoulder * level ** 3 * (1 - level)
  return blackLevel + level * (whiteLevel - blackLevel)
}
