import { selectBannerView } from '@smidge/core/coaching/machine/banner-view'
import { useState } from 'react'
import { useBannerDock } from '@/lib/coaching/use-banner-dock'
import { useBannerMetrics } from '@/lib/coaching/use-banner-metrics'
import { useCoachState } from '@/lib/coaching/use-coach-state'

/**
 * How far a banner that is docked in the filter strip's slot extends into the viewfinder, or null
 * at any other dock. It only grows, so that a shorter tip moves no control under a finger.
 */
export function useBannerOverhang(): number | null {
  const dock = useBannerDock(useCoachState(selectBannerView))
  const excessPx = useBannerMetrics((metrics) => metrics.height - metrics.viewfinderInsets.bottom)
  const [previousPx, setPreviousPx] = useState<number | null>(null)
  const overhangPx = dock === 'outer-bottom' ? Math.max(previousPx ?? 0, excessPx) : null
  if (overhangPx !== previousPx) setPreviousPx(overhangPx)
  return overhangPx
}
