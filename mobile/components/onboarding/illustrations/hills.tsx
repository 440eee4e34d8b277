import type { ReactNode } from 'react'
import { Path } from 'react-native-svg'
import { SCENE_COLORS } from './scene-colors'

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
