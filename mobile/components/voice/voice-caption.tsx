import { selectSessionStatus } from '@smidge/core/coaching/machine/selectors'
import { useState, type ReactNode } from 'react'
import { Pressable } from 'react-native'
import { useBannerMetrics } from '@/components/coaching/use-banner-dock'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore, useCoachState, useVoiceState } from '@/components/runtime/store-hooks'
import { useToastHeight } from '@/components/shell/toast-host'
import { OverlayView } from '@/components/ui/overlay-view'
import { mergeClassNames } from '@/components/ui/theme'
import { CaptionChip } from './caption-chip'
import { getCaptionOffset } from './caption-layout'

const MIN_HEIGHT_PX = 44

/** A row of the chip bar, offset to clear the banner and toast. A press opens the command list. */
export function VoiceCaption({ minWidth }: { minWidth: number }): ReactNode {
  const { openCommandList } = useRuntime().voiceController
  // A session draws markers to tap, so the chip then shows only captions and takes no touches.
  const isCoaching = useCoachState(selectSessionStatus) !== 'idle'
  // It stays mounted under its dialog, so that the focus can return to it.
  const isVisible = useVoiceState(({ status, dialog, caption }) =>
    isCoaching ? caption !== null : status !== 'off' || dialog === 'commands'
  )
  const [isPressed, setIsPressed] = useState(false)
  const [y, setY] = useState(0)
  const [height, setHeight] = useState(MIN_HEIGHT_PX)
  const banner = {
    dock: useBannerMetrics((metrics) => metrics.dock),
    height: useBannerMetrics((metrics) => metrics.height),
  }
  const toastHeight = useToastHeight()
  const offset = useCameraStore((layout) =>
    getCaptionOffset({ y, height }, banner, toastHeight, layout)
  )
  if (!isVisible) return null

  return (
    <OverlayView
      className="-mt-2.5 max-w-full items-start px-2.5"
      style={{ minWidth }}
      onLayout={({ nativeEvent }) => setY(nativeEvent.layout.y)}>
      {offset !== null && (
        <OverlayView
          className={mergeClassNames('max-w-full justify-center py-1', isPressed && 'opacity-70')}
          style={{ marginTop: offset, minHeight: MIN_HEIGHT_PX }}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <CaptionChip />
          {/* A sibling of the chip, so that its name and focus outlast each caption. */}
          {!isCoaching && (
            <Pressable
              role="button"
              aria-label="What can I say?"
              className="absolute inset-0 rounded-full"
              onPressIn={() => setIsPressed(true)}
              onPressOut={() => setIsPressed(false)}
              onPress={openCommandList}
            />
          )}
        </OverlayView>
      )}
    </OverlayView>
  )
}
