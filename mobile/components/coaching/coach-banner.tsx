import { selectBannerView } from '@smidge/core/coaching/machine/banner-view'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AnimatedView } from '@/components/ui/animated-view'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { VIEWFINDER_BAR_HEIGHT } from '@/lib/camera/viewfinder-layout'
import { useBannerDock } from '@/lib/coaching/use-banner-dock'
import { useCoachState } from '@/lib/coaching/use-coach-state'
import { BannerCard } from './banner-card'
import { FADE_IN } from './transitions'

/** Below this viewfinder width, at 100% text, the tip needs the card's whole width. */
const MIN_INLINE_LAYOUT_WIDTH = 350

/** Fills the viewfinder, and docks the card between its two bars. */
export function CoachBanner(): ReactNode {
  const view = useCoachState(selectBannerView)
  const viewfinderWidth = useCameraStore((state) => state.viewfinderSize.width)
  const [bannerHeight, setBannerHeight] = useState(0)
  const [textScale, setTextScale] = useState(1)
  const dock = useBannerDock(view, bannerHeight)

  return (
    <View
      style={[styles.container, { justifyContent: dock === 'top' ? 'flex-start' : 'flex-end' }]}>
      {/* A live region must exist before its text does. On Android, `aria-live` would repeat the
          announcement that SpeechOutput makes. */}
      <View
        role="status"
        className="shrink"
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
        {view && (
          <AnimatedView key={dock} entering={FADE_IN} className="shrink">
            <BannerCard
              view={view}
              isStacked={viewfinderWidth / textScale < MIN_INLINE_LAYOUT_WIDTH}
              onTextScaleChange={setTextScale}
            />
          </AnimatedView>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 8,
    right: 8,
    top: VIEWFINDER_BAR_HEIGHT,
    bottom: VIEWFINDER_BAR_HEIGHT,
    pointerEvents: 'box-none',
  },
})
