import type { ReactNode } from 'react'
import { Circle, Path } from 'react-native-svg'
import { useThemeColors } from '@/components/ui/theme'
import { SCENE_COLORS } from './scene-parts'

/** Mountains, with the sun on an intersection of the rule-of-thirds grid. */
export function CameraScene(): ReactNode {
  return (
    <>
      <Circle cx={228} cy={104} r={38} fill={SCENE_COLORS.amber} />
      <Path
        d="M-1200 240H-400L-270 150-190 215-120 170-20 255 90 142 160 212 210 172 342 272 450 160 540 225 620 180 720 240H1500V700H-1200Z"
        fill={SCENE_COLORS.darkGreen}
        fillOpacity={0.5}
      />
      <Path
        d="M-1200 270H-460L-240 225-20 280 130 212 342 282 580 225 800 270H1500V700H-1200Z"
        fill={SCENE_COLORS.darkGreen}
      />
      <Path
        d="M114-400V700M228-400V700M-1200 104H1500M-1200 208H1500"
        stroke={useThemeColors().foreground}
        strokeOpacity={0.18}
      />
    </>
  )
}
