import { selectBannerView } from '@smidge/core/coaching/machine/banner-view'
import { useState } from 'react'
import { useBannerDock } from '@/lib/coaching/use-banner-dock'
import { useBannerMetrics } from '@/lib/coaching/use-banner-metrics'
import { useCoachState } from '@/lib/coaching/use-coach-state'

/**
 * How far a banner that is docked in the filter strip's slot extends into the viewfinder, or null
 * at any other dock. While `isLatched` it only grows, so that no control moves under a finger.
 */
export function useBannerOverhang(isLatched = false): number | null {
  const dock = useBannerDock(useCoachState(selectBannerView))
  const excessPx = useBannerMetrics((metrics) => metrics.height - metrics.viewfinderInsets.bottom)
  const [previousPx, setPreviousPx] = useState<number | null>(null)
  const minPx = isLatched ? (previousPx ?? 0) : 0
  const overhangPx = dock === 'outer-bottom' ? Math.max(minPx, excessPx) : null
  if (overhangPx !== previousPx) setPreviousPx(overhangPx)
  return overhangPx
}
