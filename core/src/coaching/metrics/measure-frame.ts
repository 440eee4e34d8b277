import { FULL_FRAME_RECT, getRectCenter } from '../../geometry/rect'
import { clampNumber } from '../../math/clamp-number'
import type { Subject } from '../scene-analysis'
import type { FrameMetrics } from './frame-metrics'
import type { FrameSampler } from './frame-sampler'
import { createHistogram, LEVEL_COUNT } from './histogram'

const PATCH_EDGE_PX = 128

export function measureFrame(sampler: FrameSampler, subject: Subject | null): FrameMetrics {
  const { width, height } = sampler.frameSize
  const { data } = sampler.readRegion(FULL_FRAME_RECT, {
    width: Math.ceil(width / 4),
    height: Math.ceil(height / 4),
  })
  const levelCounts = new Uint32Array(LEVEL_COUNT)
  for (let offset = 0; offset < data.length; offset += 4) {
    levelCounts[(77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2] + 128) >> 8]++
  }
  return {
    lumaHistogram: createHistogram(levelCounts),
    sharpness: measureSharpness(sampler, subject),
  }
}

function measureSharpness(sampler: FrameSampler, subject: Subject | null): number | null {
  const { width, height } = sampler.frameSize
  const edgePx = Math.min(PATCH_EDGE_PX, width, height)
  const center = getRectCenter(subject?.focusBox ?? FULL_FRAME_RECT)
  const left = clampNumber(Math.round(center.x * width - edgePx / 2), 0, width - edgePx)
  const top = clampNumber(Math.round(center.y * height - edgePx / 2), 0, height - edgePx)
  const { data } = sampler.readRegion(
    { x: left / width, y: top / height, width: edgePx / width, height: edgePx / height },
    { width: edgePx, height: edgePx }
  )
  const ratios = [4, 4 * edgePx].map((stride) => {
    let fineSum = 0
    let coarseSum = 0
    for (let row = 0; row < edgePx - 5; row++) {
      for (let column = 0; column < edgePx - 5; column++) {
        const offset = (row * edgePx + column) * 4 + 1
        fineSum += (data[offset + 3 * stride] - data[offset + 2 * stride]) ** 4
        coarseSum += (data[offset + 5 * stride] - data[offset]) ** 4
      }
    }
    return (fineSum / coarseSum) ** 0.25
  })
  const sharpness = Math.min(...ratios)
  return Number.isFinite(sharpness) ? sharpness : null
}
