import { create } from 'zustand'
import type { ViewfinderInsets } from './banner-dock'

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
