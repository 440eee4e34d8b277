import { FULL_FRAME_RECT } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import type { Face } from '../scene-analysis'
import { getSampleQuantiles, listSampleIndices } from './region-samples'
import type { Thumbnail } from './thumbnail'

/** As fractions of a face's box: below the eyes, above a beard and inside the hair. */
const CHEEK_REGIONS = [0.18, 0.58].map((x) => ({ x, y: 0.35, width: 0.24, height: 0.3 }))
const MAX_FACE_ROLL_DEGREES = 20
const MIN_FACE_WIDTH_SAMPLES = 11
const PAGE_TILE_SIZE = 0.18
/** As fractions of a page's box. Its margin is left out, because a skewed page does not fill it. */
const PAGE_TILES = Array.from({ length: 16 }, (_, index) => ({
  x: 0.5 + ((index % 4) - 2) * PAGE_TILE_SIZE,
  y: 0.5 + (Math.floor(index / 4) - 2) * PAGE_TILE_SIZE,
  width: PAGE_TILE_SIZE,
  height: PAGE_TILE_SIZE,
}))
/** Added to both levels of a ratio, so that noise near black does not dominate it. */
const BLACK_OFFSET = 8

/**
 * The darker cheek's level over the lighter one's, a ratio that does not depend on skin tone. NaN
 * when the face is too small or too tilted for `CHEEK_REGIONS` to lie on its cheeks.
 */
export function measureFaceUniformity(thumbnail: Thumbnail, { box, headAngles }: Face): number {
  const isUpright = headAngles && Math.abs(headAngles.rollDegrees) < MAX_FACE_ROLL_DEGREES
  if (!isUpright || box.width * thumbnail.width < MIN_FACE_WIDTH_SAMPLES) return NaN
  const levels = CHEEK_REGIONS.map((region) => measureLevel(thumbnail, box, region, 0.6))
  return (Math.min(...levels) + BLACK_OFFSET) / (Math.max(...levels) + BLACK_OFFSET)
}

/** The paper's level in a dark tile over that in a light one. A high quantile ignores the ink. */
export function measurePageUniformity(thumbnail: Thumbnail, pageBox: NormalizedRect): number {
  const levels = PAGE_TILES.map((tile) => measureLevel(thumbnail, pageBox, tile, 0.85))
  levels.sort((first, second) => first - second)
  return (levels[1] + BLACK_OFFSET) / (levels[levels.length - 2] + BLACK_OFFSET)
}

/** `low` and `high` exclude 3% of the samples each, such as specks and glints. */
export function measureLumaRange(
  thumbnail: Thumbnail,
  region = FULL_FRAME_RECT
): { low: number; median: number; high: number } {
  const indices = listSampleIndices(thumbnail, region, 16)
  const [low, median, high] = getSampleQuantiles(thumbnail.luma, indices, 0.03, 0.5, 0.97)
  return { low, median, high }
}

function measureLevel(
  thumbnail: Thumbnail,
  box: NormalizedRect,
  relativeRegion: NormalizedRect,
  fraction: number
): number {
  const region = {
    x: box.x + relativeRegion.x * box.width,
    y: box.y + relativeRegion.y * box.height,
    width: relativeRegion.width * box.width,
    height: relativeRegion.height * box.height,
  }
  return getSampleQuantiles(thumbnail.luma, listSampleIndices(thumbnail, region, 5), fraction)[0]
}
