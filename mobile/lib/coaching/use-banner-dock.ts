import type { BannerView } from '@smidge/core/coaching/machine/banner-view'
import { useState } from 'react'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { useCaptureState } from '@/lib/capture/use-capture-state'
import { getCountdownSpan, getMarkerSpan, selectBannerDock } from './banner-dock'
import type { BannerDock } from './marker-layout'
import { useBannerMetrics } from './use-banner-metrics'

/** Moves the banner off the marker or the countdown. A confirmation stays where its cue was. */
export function useBannerDock(view: BannerView | null): BannerDock {
  const metrics = useBannerMetrics()
  const isCountingDown = useCaptureState((state) => state.remainingSeconds !== null)
  const [previousDock, setPreviousDock] = useState<BannerDock>('bottom')
  const dock = useCameraStore((layout): BannerDock => {
    if (view?.phase === 'resolved' && !view.correction) return previousDock
    const span = isCountingDown
      ? getCountdownSpan(layout)
      : view && getMarkerSpan(view, metrics.height, layout)
    return span ? selectBannerDock(previousDock, span, metrics, layout) : 'bottom'
  })
  if (dock !== previousDock) setPreviousDock(dock)
  return dock
}
