import { selectBannerView } from '@smidge/core/coaching/machine/banner-view'
import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { AnimatedView } from '@/components/ui/animated-view'
import { OverlayView } from '@/components/ui/overlay-view'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import type { ViewfinderInsets } from '@/lib/coaching/banner-dock'
import { getDockInset } from '@/lib/coaching/marker-layout'
import { useBannerDock } from '@/lib/coaching/use-banner-dock'
import { useBannerMetrics } from '@/lib/coaching/use-banner-metrics'
import { useCoachState } from '@/lib/coaching/use-coach-state'
import { BannerCard } from './banner-card'
import { FADE_IN } from './transitions'

interface CoachBannerProps {
  /** The distances from the parent's top and bottom edges to the viewfinder's. */
  viewfinderInsets: ViewfinderInsets
}

/** Fills its parent, and docks the card between the viewfinder's two bars where it has room. */
export function CoachBanner({ viewfinderInsets: { top, bottom } }: CoachBannerProps): ReactNode {
  const view = useCoachState(selectBannerView)
  const dockInset = useCameraStore(getDockInset)
  const dock = useBannerDock(view)
  const isInViewfinder = dock === 'top' || dock === 'bottom'

  useEffect(() => {
    useBannerMetrics.setState({ viewfinderInsets: { top, bottom } })
  }, [top, bottom])

  return (
    <OverlayView
      className={isInViewfinder ? 'absolute inset-x-2 inset-y-0' : 'absolute inset-0'}
      style={{
        paddingTop: isInViewfinder ? top + dockInset : 0,
        paddingBottom: isInViewfinder ? bottom + dockInset : 0,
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
  )
}
