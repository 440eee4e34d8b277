import type { ReactNode } from 'react'
import { Path } from 'react-native-svg'
import { COLORS_BY_SCHEME } from '@/components/ui/tokens'

/** The same in both schemes. Only the sky, which is the card's background, follows the system. */
export const SCENE_COLORS = {
  amber: COLORS_BY_SCHEME.dark.primary,
  brown: COLORS_BY_SCHEME.light.primary,
  lightGreen: COLORS_BY_SCHEME.dark.success,
  darkGreen: COLORS_BY_SCHEME.light.success,
  white: COLORS_BY_SCHEME.light.card,
  beige: COLORS_BY_SCHEME.light.secondary,
  black: COLORS_BY_SCHEME.light.foreground,
}

export function Hills(): ReactNode {
  return (
    <>
      <Path
        d="M-1200 230H-420Q-250 170-90 222T171 232T450 208T800 220H1500V700H-1200Z"
        fill={SCENE_COLORS.darkGreen}
        fillOpacity={0.5}
      />
      <Path
        d="M-1200 232H-400Q-200 215-30 252T342 256T740 232H1500V700H-1200Z"
        fill={SCENE_COLORS.darkGreen}
      />
    </>
  )
}
