import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'
import { useThemeColors } from '@/components/ui/theme'
import { Hills, SCENE_COLORS } from './scene-parts'

/** A microphone in front of the sun, between the bars of a waveform. */
export function MicrophoneScene(): ReactNode {
  return (
    <G fill="none" strokeLinecap="round">
      <Circle cx={171} cy={128} r={74} fill={SCENE_COLORS.amber} />
      <Hills />
      <Path
        d="M28 122v12M45 108v40M62 116v24M79 98v60M263 98v60M280 114v28M297 104v48M314 122v12"
        stroke={useThemeColors().success}
        strokeWidth={8}
      />
      <Path
        d="M131 130a40 40 0 0 0 80 0M171 170V290"
        stroke={SCENE_COLORS.darkGreen}
        strokeWidth={8}
      />
      <Rect x={146} y={74} width={50} height={82} rx={25} fill={SCENE_COLORS.white} />
      <Path d="M161 101h20M161 115h20M161 129h20" stroke={SCENE_COLORS.darkGreen} strokeWidth={4} />
    </G>
  )
}
