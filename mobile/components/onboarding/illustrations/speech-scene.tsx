import { COMMAND_PHRASES } from '@smidge/core/voice/command-phrases'
import type { ReactNode } from 'react'
import { Circle, Path, Rect, Text } from 'react-native-svg'
import { FONT_FAMILIES } from '@/components/ui/tokens'
import { Hills, SCENE_COLORS } from './scene-parts'

/** A person saying a command. */
export function SpeechScene(): ReactNode {
  return (
    <>
      <Hills />
      <Rect x={66} y={236} width={112} height={464} rx={54} fill={SCENE_COLORS.lightGreen} />
      <Circle cx={88} cy={152} r={18} fill={SCENE_COLORS.brown} />
      <Circle cx={122} cy={190} r={42} fill={SCENE_COLORS.amber} />
      <Path d="M81 203A43 43 0 0 1 154 161Q112 160 104 184T81 203Z" fill={SCENE_COLORS.brown} />
      <Circle cx={124} cy={187} r={3.5} fill={SCENE_COLORS.black} />
      <Circle cx={148} cy={185} r={3.5} fill={SCENE_COLORS.black} />
      <Path d="M125 202l22-2a11 11 0 0 1-22 2Z" fill={SCENE_COLORS.black} />
      <Rect x={122} y={58} width={182} height={68} rx={34} fill={SCENE_COLORS.white} />
      <Path d="M182 124q2 18-8 30 26-6 36-30Z" fill={SCENE_COLORS.white} />
      <Text
        x={213}
        y={100}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.display}
        fontSize={25}
        fill={SCENE_COLORS.black}>
        {`“${COMMAND_PHRASES.capture_photo}”`}
      </Text>
    </>
  )
}
