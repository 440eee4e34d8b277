import { readFileSync } from 'node:fs'
import type { Filter } from '@/lib/filters/filter'
import { decodeLut, type Lut } from '@/lib/filters/lut'

export const LUT_DIRECTORY_URL = new URL('../../assets/filters/luts/', import.meta.url)

export function readLut({ lutAsset }: Filter) {
  return decodeLut(JSON.parse(readFileSync(new URL(lutAsset, LUT_DIRECTORY_URL), 'utf8')))
}

/** Trilinear interpolation, as a GPU samples the texture. Levels are in [0, 255]. */
export function sampleLut({ size, rgbBytes }: Lut, levels: number[]) {
  const positions = levels.map((level) => (level / 255) * (size - 1))
  const outputLevels = [0, 0, 0]
  for (let cornerIndex = 0; cornerIndex < 8; cornerIndex++) {
    let weight = 1
    let nodeIndex = 0
    positions.forEach((position, axis) => {
      const coordinate = Math.min(Math.floor(position), size - 2) + ((cornerIndex >> axis) & 1)
      weight *= 1 - Math.abs(position - coordinate)
      nodeIndex += coordinate * size ** axis
    })
    for (const channel of [0, 1, 2]) {
      outputLevels[channel] += weight * rgbBytes[3 * nodeIndex + channel]
    }
  }
  return outputLevels.map(Math.round)
}
