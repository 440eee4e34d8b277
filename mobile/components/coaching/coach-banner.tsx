import { selectBannerView } from '@smidge/core/coaching/output/banner-view'
import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useDrawerInsets } from '@/components/drawer/drawer-sheet'
import { useCameraStore, useCoachState } from '@/components/runtime/store-hooks'
import { AnimatedView, FADE_IN } from '@/components/ui/animation'
import { OverlayView } from '@/components/ui/overlay-view'
import { UprightLayer } from '@/components/ui/upright-view'
import { BannerCard } from './banner-card'
import { getOuterDockInsets, type ViewfinderInsets } from './banner-dock'
import { getDockInset } from './markers/marker-layout'
import { useBannerDocking, useBannerMetrics } from './use-banner-dock'

interface CoachBannerProps {
  /** The distances from the parent's top and bottom edges to the viewfinder's. */
  viewfinderInsets: ViewfinderInsets
}

/** Fills its parent, and docks the card between the viewfinder's two bars where it has room. */
export function CoachBanner({ viewfinderInsets: { top, bottom } }: CoachBannerProps): ReactNode {
  // The camera's own failure message takes precedence over the coach's notice of the ended session.
  const hasCameraFault = useCameraStore((state) => state.isFallback || state.status === 'failed')
  const view = useCoachState((state) => (hasCameraFault ? null : selectBannerView(state)))
  const dockInset = useCameraStore(getDockInset)
  const outerInsets = useCameraStore((layout) => getOuterDockInsets({ top, bottom }, layout))
  const drawerInsets = useDrawerInsets()
  const dock = useBannerMetrics((metrics) => metrics.dock)
  const isInViewfinder = dock === 'top' || dock === 'bottom'

  useBannerDocking(view)
  useEffect(() => {
    useBannerMetrics.setState({ viewfinderInsets: { top, bottom } })
  }, [top, bottom])

  return (
    <UprightLayer style={{ top: top - outerInsets.top, bottom: bottom - outerInsets.bottom }}>
      <OverlayView
        className={isInViewfinder ? 'absolute inset-x-2 inset-y-0' : 'absolute inset-0'}
        style={{
          marginLeft: drawerInsets.left,
          marginRight: drawerInsets.right,
          paddingTop: isInViewfinder ? outerInsets.top + dockInset : 0,
          paddingBottom: isInViewfinder ? outerInsets.bottom + dockInset : 0,
          justifyContent: dock === 'top' || dock === 'outer-top' ? 'flex-start' : 'flex-end',
        }}>
        {/* A live region must exist before its text does. On Android, `aria-live` would repeat the
          announcement that SpeechOutput makes. */}
        <View
          role="status"
          aria-label="Coach"
          className="shrink"
          onLayout={({ nativeEvent }) =>
            useBannerMetrics.setState({ height: nativeEvent.layout.height })
          }>
          {view && (
            <AnimatedView entering={FADE_IN} style={{ flexShrink: 1 }}>
              <BannerCard view={view} />
            </AnimatedView>
          )}
        </View>
      </OverlayView>
    </UprightLayer>
  )
}
