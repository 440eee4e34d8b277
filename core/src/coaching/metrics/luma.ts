import type { RgbaImage } from '../../geometry/types'

/** BT.601 luma, as JPEG defines it, of the pixel that starts at byte `offset`. */
export function getLuma(data: RgbaImage['data'], offset: number): number {
  return (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2] + 128) >> 8
}
