import { FULL_FRAME_RECT } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import type { Face } from '../scene-analysis'
import { getSampleQuantiles, listSampleIndices } from './region-samples'
import type { Thumbnail } from './thumbnail'

/** As fractions of a face's box: below the eyes, above a beard and inside the hair. */
const CHEEK_TILES = [0.18, 0.58].map((x) => ({ x, y: 0.35, width: 0.24, height: 0.3 }))
const MAX_FACE_ROLL_DEGREES = 20
const MIN_FACE_WIDTH_SAMPLES = 11
const PAGE_TILE_SIZE = 0.17
/** As fractions of a page's box. Its margin is left out, because a skewed page does not fill it. */
const PAGE_TILES = Array.from({ length: 25 }, (_, index) => ({
  x: 0.5 + ((index % 5) - 2.5) * PAGE_TILE_SIZE,
  y: 0.5 + (Math.floor(index / 5) - 2.5) * PAGE_TILE_SIZE,
  width: PAGE_TILE_SIZE,
  height: PAGE_TILE_SIZE,
}))
/** Above the median, so that ink, glasses and strands of hair are ignored. */
const PAPER_QUANTILE = 0.85
const SKIN_QUANTILE = 0.6
const MIN_INK_CONTRAST = 0.15
const GRID_SIZE = { tile: 5, range: 16 }
/** Added to both levels of a ratio, so that noise near black does not dominate it. */
const BLACK_OFFSET = 8

interface PageLight {
  /** The paper's level in a dark tile over a light one. A tile without ink may be the table. */
  uniformity: number
  /** The fraction by which ink is darker than the paper beside it, in the median tile. */
  inkContrast: number
}

/**
 * The darker cheek's level over the lighter one's, a ratio that does not depend on skin tone. NaN
 * when the face is too small or too tilted for `CHEEK_TILES` to lie on its cheeks.
 */
export function measureFaceUniformity(thumbnail: Thumbnail, { box, headAngles }: Face): number {
  const isUpright = headAngles && Math.abs(headAngles.rollDegrees) < MAX_FACE_ROLL_DEGREES
  if (!isUpright || box.width * thumbnail.width < MIN_FACE_WIDTH_SAMPLES) return NaN
  return getLevelRatio(
    CHEEK_TILES.flatMap((tile) =>
      getSampleQuantiles(thumbnail.maxChannel, listTileIndices(thumbnail, box, tile), SKIN_QUANTILE)
    )
  )
}

/** In `luma` colored print counts as shadow, and in `maxChannel` a blue shadow does not. */
export function measurePageLight(
  thumbnail: Thumbnail,
  pageBox: NormalizedRect,
  plane: 'luma' | 'maxChannel' = 'luma'
): PageLight {
  const tiles = PAGE_TILES.map((tile) => {
    const indices = listTileIndices(thumbnail, pageBox, tile)
    const [ink, paper] = getSampleQuantiles(thumbnail[plane], indices, 0, PAPER_QUANTILE)
    return { paper, contrast: 1 - getLevelRatio([ink, paper]) }
  }).sort((first, second) => first.contrast - second.contrast)
  const inkedLevels = tiles
    .filter(({ contrast }) => contrast > MIN_INK_CONTRAST)
    .map(({ paper }) => paper)
    .sort((first, second) => first - second)
  return {
    // Omits the darkest and the lightest tile, which may be an illustration or a reflection.
    uniformity: getLevelRatio(inkedLevels.slice(1, -1)),
    inkContrast: tiles[tiles.length >> 1].contrast,
  }
}

/** `low` and `high` exclude 3% of the samples each, such as specks and glints. */
export function measureLumaRange(
  thumbnail: Thumbnail,
  region = FULL_FRAME_RECT
): { low: number; median: number; high: number } {
  const indices = listSampleIndices(thumbnail, region, GRID_SIZE.range)
  const [low, median, high] = getSampleQuantiles(thumbnail.luma, indices, 0.03, 0.5, 0.97)
  return { low, median, high }
}

/** NaN for empty `levels`. */
function getLevelRatio(levels: readonly number[]): number {
  return (Math.min(...levels) + BLACK_OFFSET) / (Math.max(...levels) + BLACK_OFFSET)
}

function listTileIndices(
  thumbnail: Thumbnail,
  box: NormalizedRect,
  tile: NormalizedRect
): number[] {
  const region = {
    x: box.x + tile.x * box.width,
    y: box.y + tile.y * box.height,
    width: tile.width * box.width,
    height: tile.height * box.height,
  }
  return listSampleIndices(thumbnail, region, GRID_SIZE.tile)
}
