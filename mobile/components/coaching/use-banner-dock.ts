import { selectSubject } from '@smidge/core/coaching/machine/selectors'
import type { BannerView } from '@smidge/core/coaching/output/banner-view'
import { useLayoutEffect, useState } from 'react'
import { create } from 'zustand'
import { useDrawerInsets } from '@/components/drawer/drawer-sheet'
import { useCameraStore, useCaptureState, useCoachState } from '@/components/runtime/store-hooks'
import {
  getBottomOverlaySpan,
  getMarkerSpan,
  getOuterDockInsets,
  selectBannerDock,
  selectSubjectDock,
  type ViewfinderInsets,
} from './banner-dock'
import type { BannerDock } from './markers/marker-layout'

interface BannerMetrics {
  dock: BannerDock
  /** In layout points; 0 without a banner. */
  height: number
  /** The rendered text size as a multiple of the default. */
  textScale: number
  viewfinderInsets: ViewfinderInsets
}

/** Written only by the banner, and read by the views that must stay clear of it. */
export const useBannerMetrics = create<BannerMetrics>(() => ({
  dock: 'bottom',
  height: 0,
  textScale: 1,
  viewfinderInsets: { top: 0, bottom: 0 },
}))

/**
 * Keeps `dock` off the countdown, drawer, marker or subject, and at its cue's dock during a
 * confirmation. Only `CoachBanner` calls it.
 */
export function useBannerDocking(view: BannerView | null): void {
  const metrics = useBannerMetrics()
  const isCountingDown = useCaptureState((state) => state.remainingSeconds !== null)
  const drawerInset = useDrawerInsets().bottom
  const layout = useCameraStore(({ aspect, rotationDegrees, viewfinderSize }) => ({
    aspect,
    rotationDegrees,
    viewfinderSize,
  }))
  const dock = useCoachState((coachState): BannerDock => {
    if (view?.phase === 'resolved' && !view.correction) return metrics.dock
    const markerSpan = view && getMarkerSpan(view, metrics.height, layout)
    // Only a marker can move the banner to `outer-bottom`, where the countdown is.
    const canCoverCountdown = markerSpan && isCountingDown && layout.rotationDegrees === 0
    const span =
      canCoverCountdown || drawerInset > 0 ? getBottomOverlaySpan(layout, drawerInset) : markerSpan
    if (span) return selectBannerDock(metrics.dock, span, metrics, layout)
    const subject = view && !view.isDismissible && selectSubject(coachState)
    return subject ? selectSubjectDock(metrics.dock, subject.focusBox, metrics, layout) : 'bottom'
  })
  useLayoutEffect(() => useBannerMetrics.setState({ dock }), [dock])
}

/**
 * How far a banner at the `outer-bottom` dock extends into the viewfinder, or null
 * at any other dock. While `isLatched` it only grows, so that no control moves under a finger.
 */
export function useBannerOverhang(isLatched = false): number | null {
  const dock = useBannerMetrics((metrics) => metrics.dock)
  const insets = useBannerMetrics((metrics) => metrics.viewfinderInsets)
  const { bottom } = useCameraStore((layout) => getOuterDockInsets(insets, layout))
  const excessPx = useBannerMetrics((metrics) => metrics.height - bottom)
  const [previousPx, setPreviousPx] = useState<number | null>(null)
  const minPx = isLatched ? (previousPx ?? 0) : 0
  const overhangPx = dock === 'outer-bottom' ? Math.max(minPx, excessPx) : null
  if (overhangPx !== previousPx) setPreviousPx(overhangPx)
  return overhangPx
}
