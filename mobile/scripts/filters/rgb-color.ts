import { rgb, type Color, type Rgb } from 'culori'

/** Channels in [0, 1]. */
export type RgbColor = [red: number, green: number, blue: number]

export function mapChannels(
  color: RgbColor,
  mapLevel: (level: number, channelIndex: number) => number
): RgbColor {
  return color.map(mapLevel) as RgbColor
}

export function mixChannels(color: RgbColor, weights: RgbColor): number {
  return color.reduce((sum, level, index) => sum + level * weights[index], 0)
}

export function convertToCulori([r, g, b]: RgbColor): Rgb {
  return { mode: 'rgb', r, g, b }
}

export function convertFromCulori(color: Color): RgbColor {
  const { r, g, b } = rgb(color)
  return [r, g, b]
}
