import { COMMAND_PHRASES } from '@smidge/core/voice/command-phrases'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg'
import { useThemeColors } from '@/components/ui/theme'
import { COLORS_BY_SCHEME, FONT_FAMILIES } from '@/components/ui/tokens'
import type { PermissionName } from '@/lib/services/device'

/** The same in both schemes. Only the sky, which is the card's background, follows the system. */
const SCENE_COLORS = {
  amber: COLORS_BY_SCHEME.dark.primary,
  brown: COLORS_BY_SCHEME.light.primary,
  lightGreen: COLORS_BY_SCHEME.dark.success,
  darkGreen: COLORS_BY_SCHEME.light.success,
  white: COLORS_BY_SCHEME.light.card,
  beige: COLORS_BY_SCHEME.light.secondary,
  black: COLORS_BY_SCHEME.light.foreground,
}

function Hills(): ReactNode {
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

/** Mountains, with the sun on an intersection of the rule-of-thirds grid. */
function CameraScene(): ReactNode {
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

/** A microphone in front of the sun, between the bars of a waveform. */
function MicrophoneScene(): ReactNode {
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

/** A person saying a command. */
function SpeechScene(): ReactNode {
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

const { amber, beige, black, brown, darkGreen, lightGreen, white } = SCENE_COLORS

/** Prints of a landscape, a dog and an orange, hanging from a line. */
function LibraryScene(): ReactNode {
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

const SCENE_BY_STEP = {
  camera: CameraScene,
  microphone: MicrophoneScene,
  speech: SpeechScene,
  photoLibrary: LibraryScene,
}

// The lower corners lie on the ground, which is dark in both schemes.
const CORNER_CLASS_NAMES = [
  'left-4 top-4 rounded-tl-sm border-l-[3px] border-t-[3px] border-foreground',
  'right-4 top-4 rounded-tr-sm border-r-[3px] border-t-[3px] border-foreground',
  'bottom-4 left-4 rounded-bl-sm border-b-[3px] border-l-[3px] border-white',
  'bottom-4 right-4 rounded-br-sm border-b-[3px] border-r-[3px] border-white',
]

/** Takes the height that the text leaves. Each scene extends past its view box to fill the card. */
export function StepIllustration({ step }: { step: PermissionName }): ReactNode {
  const Scene = SCENE_BY_STEP[step]
  return (
    <View
      aria-hidden
      className="max-h-[390px] min-h-24 grow overflow-hidden rounded-2xl bg-secondary">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 342 312" preserveAspectRatio="xMidYMid meet">
          <Scene />
        </Svg>
      </View>
      {CORNER_CLASS_NAMES.map((className) => (
        <View key={className} className={`absolute aspect-square h-[10%] ${className}`} />
      ))}
    </View>
  )
}
