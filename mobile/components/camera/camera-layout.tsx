import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { ViewfinderInsets } from '@/components/coaching/banner-dock'
import { createLayoutHandler } from '@/components/ui/layout-handler'
import { MaxTextScaleContext } from '@/components/ui/theme'
import { UprightView } from '@/components/ui/upright-view'

/** Below this height, text at twice its size would cover most of the preview. */
const MIN_REGULAR_HEIGHT_PX = 700

interface CameraLayoutProps {
  topBar: ReactNode
  viewfinder: ReactNode
  filterStrip: ReactNode
  /** `bottomPx` is the filter strip's height, so that the drawer stays above the strip. */
  renderDrawer(bottomPx: number): ReactNode
  /** Fills everything above the shutter's row, so that it can never cover the shutter. */
  renderBanner(viewfinderInsets: ViewfinderInsets): ReactNode
  galleryButton: ReactNode
  flipButton: ReactNode
  shutterButton: ReactNode
  microphoneButton: ReactNode
  coachButton: ReactNode
}

/** Every slot keeps its size while it is empty, so a control that comes or goes moves no other. */
export function CameraLayout(slots: CameraLayoutProps): ReactNode {
  const [topBarHeight, setTopBarHeight] = useState(0)
  const [filterStripHeight, setFilterStripHeight] = useState(0)
  const [isShort, setIsShort] = useState(false)
  return (
    <View
      className="flex-1"
      onLayout={createLayoutHandler(({ height }) => setIsShort(height < MIN_REGULAR_HEIGHT_PX))}>
      <View className="shrink grow-[2]">
        <MaxTextScaleContext value={isShort ? 1.25 : 2}>
          <View
            className="min-h-11 grow justify-center"
            onLayout={createLayoutHandler(({ height }) => setTopBarHeight(height))}>
            {slots.topBar}
          </View>
          <View className="shrink overflow-hidden">
            {/* Requests the height of a full-width 3:4 preview, and shrinks on a short screen. */}
            <View className="aspect-[3/4] w-full" />
            <View className="absolute inset-0">{slots.viewfinder}</View>
          </View>
          <View
            className="grow justify-center"
            onLayout={createLayoutHandler(({ height }) => setFilterStripHeight(height))}>
            {slots.filterStrip}
          </View>
        </MaxTextScaleContext>
        <MaxTextScaleContext value={isShort ? 1.5 : 2}>
          {slots.renderBanner({ top: topBarHeight, bottom: filterStripHeight })}
        </MaxTextScaleContext>
        {slots.renderDrawer(filterStripHeight)}
      </View>
      <View className="min-h-[84px] grow-[2] flex-row items-center px-1">
        <View className="flex-1 flex-row items-center justify-around">
          <View className="w-12 items-center">
            <UprightView>{slots.galleryButton}</UprightView>
          </View>
          <View className="w-12 items-center">
            <UprightView>{slots.flipButton}</UprightView>
          </View>
        </View>
        <View className="w-20 items-center">{slots.shutterButton}</View>
        <View className="flex-1 flex-row items-center justify-around">
          <View className="w-12 items-center">
            <UprightView>{slots.microphoneButton}</UprightView>
          </View>
          <UprightView>{slots.coachButton}</UprightView>
        </View>
      </View>
    </View>
  )
}
