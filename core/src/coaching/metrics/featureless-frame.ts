import { FULL_FRAME_RECT } from '../../geometry/rect'
import type { FrameMetrics } from './measure-frame'
import { getQuantile, measureHistogram } from './histogram'
import { averageBlocks, type Thumbnail } from './thumbnail'

/** Edge contrast over median luma. Shading on a wall stays below it. */
const MIN_RELATIVE_CONTRAST = 0.07
/** When the block means span no more levels than this, faint edges are compressed noise. */
const MAX_UNIFORM_BLOCK_RANGE = 6
const MAX_NOISE_CONTRAST = 24

/** True when there is nothing to judge, as on a blank wall or with the lens covered. */
export function isFeaturelessFrame(metrics: FrameMetrics): boolean {
  const edgeContrast = Math.max(
    metrics.frameSharpness?.edgeContrast ?? 0,
    metrics.subjectSharpness?.edgeContrast ?? 0
  )
  return (
    edgeContrast <= MIN_RELATIVE_CONTRAST * getQuantile(metrics.frameTone.luma, 0.5) ||
    (edgeContrast < MAX_NOISE_CONTRAST && isUniformImage(metrics.thumbnail))
  )
}

function isUniformImage(thumbnail: Thumbnail): boolean {
  const blocks = averageBlocks(thumbnail)
  const levels = measureHistogram(blocks.luma, blocks, FULL_FRAME_RECT)
  return getQuantile(levels, 0.99) - getQuantile(levels, 0.01) <= MAX_UNIFORM_BLOCK_RANGE
}
