import type { FrameMetrics } from './frame-metrics'
import { getQuantile } from './histogram'

/** True when there is nothing to judge, as on a blank wall. */
export function isFeaturelessFrame({ lumaHistogram }: FrameMetrics): boolean {
  return getQuantile(lumaHistogram, 0.99) - getQuantile(lumaHistogram, 0.01) < 8
}
