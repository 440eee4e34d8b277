import Sun from 'lucide-react-native/icons/sun'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { Icon } from '@/components/ui/icon'
import { useThemeColors } from '@/components/ui/theme'
import { useBannerMetrics } from '../use-banner-dock'
import { MarkerLayer } from './marker-drawing'
import { getTrackLayout, getTrackOffset, TRACK_WIDTH_PX } from './track-layout'

const THUMB_RADIUS_PX = 11
const TARGET_RADIUS_PX = 13
const ARROW_SIZE_PX = 5
const CENTER_X_PX = TRACK_WIDTH_PX / 2

/** The exposure bias as a thumb on a track, with an arrow to `targetBiasEv` if there is one. */
export function BrightnessTrack({ targetBiasEv }: { targetBiasEv: number | null }): ReactNode {
  const bannerHeight = useBannerMetrics((metrics) => metrics.height)
  const { left, top, length } = useCameraStore((layout) => getTrackLayout(layout, bannerHeight))
  const biasEv = useCameraStore((state) => state.exposureBiasEv)
  const capabilities = useCameraStore((state) => state.capabilities)
  const colors = useThemeColors()
  const getY = (valueEv: number): number => getTrackOffset(valueEv, capabilities, length)
  const thumbY = getY(biasEv)

  return (
    <MarkerLayer>
      <View
        testID="brightness-track"
        className="absolute rounded-full bg-card"
        style={{ left, top }}>
        <Svg width={TRACK_WIDTH_PX} height={length}>
          <Path
            d={`M${CENTER_X_PX} ${getY(Infinity)}V${getY(-Infinity)}M${CENTER_X_PX - 4} ${getY(0)}h8`}
            stroke={colors['muted-foreground']}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
          {targetBiasEv !== null && <TargetMark thumbY={thumbY} targetY={getY(targetBiasEv)} />}
        </Svg>
        <View
          className="absolute items-center justify-center rounded-full bg-foreground"
          style={{
            left: CENTER_X_PX - THUMB_RADIUS_PX,
            top: thumbY - THUMB_RADIUS_PX,
            width: 2 * THUMB_RADIUS_PX,
            height: 2 * THUMB_RADIUS_PX,
          }}>
          <Icon icon={Sun} color="background" size={15} strokeWidth={2.2} />
        </View>
      </View>
    </MarkerLayer>
  )
}

/** A dashed outline for the thumb to fill, around an arrow in the direction of the drag. */
function TargetMark({ thumbY, targetY }: { thumbY: number; targetY: number }): ReactNode {
  const colors = useThemeColors()
  const arrowDepth = Math.sign(targetY - thumbY) * ARROW_SIZE_PX
  return (
    <G stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Path d={`M${CENTER_X_PX} ${thumbY}V${targetY}`} strokeWidth={3} />
      <Circle
        cx={CENTER_X_PX}
        cy={targetY}
        r={TARGET_RADIUS_PX}
        fill={colors.card}
        strokeWidth={2}
        strokeDasharray={[2.8, 4]}
      />
      <Path
        d={
          `M${CENTER_X_PX} ${targetY - arrowDepth}v${2 * arrowDepth}` +
          `M${CENTER_X_PX - ARROW_SIZE_PX} ${targetY}l${ARROW_SIZE_PX} ${arrowDepth}l${ARROW_SIZE_PX} ${-arrowDepth}`
        }
        strokeWidth={2.2}
      />
    </G>
  )
}
