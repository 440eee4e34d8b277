import { getPreviewSize } from '@smidge/core/camera/coordinate-spaces'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useCameraStore, useCaptureState, useSetting } from '@/components/runtime/store-hooks'
import { Text } from '@/components/ui/text'
import { useThemeColors } from '@/components/ui/theme'
import {
  getBarInset,
  getPreviewTop,
  VIEWFINDER_BAR_HEIGHT,
} from '@/components/ui/viewfinder-layout'

const DIAMETER = 128
const MARGIN = 10
const RING = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: 57, fill: 'none', strokeWidth: 4 }
const RING_LENGTH = 2 * Math.PI * RING.r

/** Sits in a corner, so that people posing can still see themselves, and turns with the phone. */
export function CountdownOverlay(): ReactNode {
  const remainingSeconds = useCaptureState((state) => state.remainingSeconds)
  const rotationDegrees = useCameraStore((state) => state.rotationDegrees)
  const { width } = useCameraStore(getPreviewSize)
  const top = useCameraStore((layout) =>
    Math.max(getBarInset(layout) + VIEWFINDER_BAR_HEIGHT, getPreviewTop(layout) + MARGIN)
  )
  const [timerSeconds] = useSetting('timerSeconds')
  const colors = useThemeColors()
  if (remainingSeconds === null) return null

  return (
    <View className="pointer-events-none absolute" style={{ width, top, paddingLeft: MARGIN }}>
      <View
        accessible
        role="timer"
        aria-label={`Photo in ${remainingSeconds}`}
        className="items-center justify-center rounded-full bg-card"
        style={{
          width: DIAMETER,
          height: DIAMETER,
          transform: [{ rotate: `${-rotationDegrees}deg` }],
        }}>
        <View aria-hidden className="absolute inset-0 -rotate-90">
          <Svg width={DIAMETER} height={DIAMETER}>
            <Circle {...RING} stroke={colors.border} />
            <Circle
              {...RING}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * remainingSeconds) / timerSeconds, RING_LENGTH]}
            />
          </Svg>
        </View>
        <Text allowFontScaling={false} className="font-display text-[76px] leading-[92px]">
          {remainingSeconds}
        </Text>
      </View>
    </View>
  )
}
