import { selectBannerView, type BannerView } from '@smidge/core/coaching/machine/banner-view'
import { useState } from 'react'
import { create } from 'zustand'
import { useCameraStore, useCaptureState, useCoachState } from '@/components/runtime/store-hooks'
import {
  getCountdownSpan,
  getMarkerSpan,
  selectBannerDock,
  type ViewfinderInsets,
} from './banner-dock'
import type { BannerDock } from './markers/marker-layout'

interface BannerMetrics {
  /** In layout points; 0 without a banner. */
  height: number
  /** The rendered text size as a multiple of the default. */
  textScale: number
  viewfinderInsets: ViewfinderInsets
}

/** Written by the banner's layout callbacks, and read by the markers that must stay clear of it. */
export const useBannerMetrics = create<BannerMetrics>(() => ({
  height: 0,
  textScale: 1,
  viewfinderInsets: { top: 0, bottom: 0 },
}))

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
