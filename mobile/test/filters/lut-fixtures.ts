import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import type { Lut, LutAsset } from '@/lib/filter-catalog/filter'

export const LUT_DIRECTORY = path.join(__dirname, '../../assets/filters/luts')
const SAMPLE_PHOTO_DIRECTORY = path.join(__dirname, '../../../dev/sample-photos')
export const SAMPLE_PHOTO_PATHS = readdirSync(SAMPLE_PHOTO_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.jpg'))
  .map((fileName) => path.join(SAMPLE_PHOTO_DIRECTORY, fileName))

export function readLutAsset(fileName: string): LutAsset {
  return JSON.parse(readFileSync(path.join(LUT_DIRECTORY, fileName), 'utf8'))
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
