import type { BannerView } from '@smidge/core/coaching/machine/banner-view'
import { useState } from 'react'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { getRingLayout, selectBannerDock, type BannerDock } from './marker-layout'
import { useBannerMetrics } from './use-banner-metrics'

/** Moves the banner off the target ring. A confirmation appears where its instruction was. */
export function useBannerDock(view: BannerView | null): BannerDock {
  const bannerHeight = useBannerMetrics((metrics) => metrics.height)
  const [previousDock, setPreviousDock] = useState<BannerDock>('bottom')
  const dock = useCameraStore((layout): BannerDock => {
    if (view?.phase === 'resolved') return previousDock
    if (view?.correction?.control !== 'focus') return 'bottom'
    const ring = getRingLayout(view.correction, layout)
    return selectBannerDock(previousDock, bannerHeight, ring, layout)
  })
  if (dock !== previousDock) setPreviousDock(dock)
  return dock
}
