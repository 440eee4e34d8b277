import type { ReactNode } from 'react'
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'
import { useThemeColors } from '@/components/ui/theme'
import { Hills, SCENE_COLORS } from './scene-parts'

const { amber, beige, black, brown, darkGreen, lightGreen, white } = SCENE_COLORS

/** Prints of a landscape, a dog and an orange, hanging from a line. */
export function LibraryScene(): ReactNode {
  return (
    <>
      <Hills />
      <Path
        d="M-700-150-60 52Q171 124 402 52L1042-150"
        fill="none"
        stroke={useThemeColors()['muted-foreground']}
        strokeWidth={2}
      />
      <PhotoPrint transform="translate(67 84) rotate(7)" backgroundColor={beige}>
        <Circle cx={52} cy={24} r={11} fill={amber} />
        <Path d="M0 64 24 36 42 58 54 48 76 68V84H0Z" fill={lightGreen} />
        <Path d="M0 76 30 60 76 78V84H0Z" fill={darkGreen} />
      </PhotoPrint>
      <PhotoPrint transform="translate(171 92)" backgroundColor={lightGreen}>
        <Rect x={21} y={56} width={34} height={28} fill={amber} />
        <Circle cx={38} cy={42} r={22} fill={amber} />
        <Path d="M24 23Q6 26 9 56q15 4 15-33ZM52 23q18 3 15 33-15 4-15-33Z" fill={brown} />
        <Ellipse cx={38} cy={53} rx={12} ry={10} fill={white} />
        <Ellipse cx={38} cy={49} rx={5} ry={3.5} fill={black} />
        <Circle cx={30} cy={38} r={2.5} fill={black} />
        <Circle cx={46} cy={38} r={2.5} fill={black} />
      </PhotoPrint>
      <PhotoPrint transform="translate(275 84) rotate(-7)" backgroundColor={darkGreen}>
        <Circle cx={38} cy={49} r={22} fill={amber} />
        <Path d="M38 30q0-18 20-17-1 18-20 17Z" fill={lightGreen} />
      </PhotoPrint>
    </>
  )
}

interface PhotoPrintProps {
  /** Positions the middle of the top edge. */
  transform: string
  backgroundColor: string
  /** Drawn in a 76 × 84 box. */
  children: ReactNode
}

function PhotoPrint({ transform, backgroundColor, children }: PhotoPrintProps): ReactNode {
  return (
    <G transform={transform}>
      <Rect x={-46} width={92} height={116} rx={6} fill={white} />
      <G transform="translate(-38 10)">
        <Rect width={76} height={84} fill={backgroundColor} />
        {children}
      </G>
      <Rect x={-4} y={-13} width={8} height={20} rx={3} fill={brown} />
    </G>
  )
}
