import { isWideView } from '../rules/framing-targets'
import { measureRollDegrees } from '../rules/level-rule'
import { measureSubjectPlacement } from '../rules/subject-placement'
import { getSubjectNames } from './subject-names'
import type { CueDefinition, CueWording, TipContext, TipTable } from './types'

type Side = 'left' | 'right'

/** Moving the phone as advised measures as shake, and passes through badly framed views. */
export const MOVEMENT_SIDE_EFFECT_CUE_IDS = [
  'camera_shake',
  'subject_motion',
  'zoom_in',
  'zoom_out',
] as const

const COMPOSITION_CUE = {
  kind: 'composition',
  exclusionGroup: 'composition',
  sideEffectCueIds: MOVEMENT_SIDE_EFFECT_CUE_IDS,
} as const
const LEVEL_CUE = {
  ...COMPOSITION_CUE,
  topic: 'Level',
  isMeasuredOnDevice: true,
  errorScale: { minChange: 1.5, maxNearError: 6 },
  isMeasurable: (context) => measureRollDegrees(context) !== null,
} satisfies Partial<CueDefinition>
const FRAMING_CUE = {
  ...COMPOSITION_CUE,
  topic: 'Framing',
  isMeasuredOnDevice: false,
  isMeasurable: (context) => measureSubjectPlacement(context) !== null,
} satisfies Partial<CueDefinition>
const AIM_CUE = { ...FRAMING_CUE, errorScale: { minChange: 0.04, maxNearError: 0.16 } }

const AIM_CONFIRMATION = 'That’s it. Nicely framed.'

/** A caveat names its direction, because a second composition fault gets no step of its own. */
export const COMPOSITION_TIPS = {
  rotate_left: {
    ...LEVEL_CUE,
    oppositeCueId: 'rotate_right',
    getWording: () => getLevelWording('right'),
  },
  rotate_right: {
    ...LEVEL_CUE,
    oppositeCueId: 'rotate_left',
    getWording: () => getLevelWording('left'),
  },
  move_left: {
    ...AIM_CUE,
    oppositeCueId: 'move_right',
    getWording: (context) => getMoveWording(context, 'left'),
  },
  move_right: {
    ...AIM_CUE,
    oppositeCueId: 'move_left',
    getWording: (context) => getMoveWording(context, 'right'),
  },
  move_back: {
    ...FRAMING_CUE,
    getWording: (context) => ({
      instruction:
        context.lens === 'front' || context.subjectLabel === 'document'
          ? `Hold the phone farther away ${getFitPurpose(context)}.`
          : `Move back a little ${getFitPurpose(context)}.`,
      rewording: 'Still a tight fit. Try a bit more distance.',
      confirmation: 'That’s it. Everything fits.',
      caveat: 'It’s a tight fit, but ready when you are.',
    }),
  },
  tilt_up: {
    ...AIM_CUE,
    oppositeCueId: 'tilt_down',
    getWording: (context) => getTiltWording(context, 'up'),
  },
  tilt_down: {
    ...AIM_CUE,
    oppositeCueId: 'tilt_up',
    getWording: (context) => getTiltWording(context, 'down'),
  },
} satisfies TipTable

function getLevelWording(lowSide: Side): CueWording {
  return {
    instruction: `Lift the phone’s ${lowSide} side a little.`,
    rewording: `Lift the ${lowSide} side until the lines meet.`,
    continuing: `Keep lifting the ${lowSide} side.`,
    improving: `A smidge higher on the ${lowSide}.`,
    overshot: `Too far. Lift the ${lowSide} side a smidge.`,
    wrongDirection: `Other way. Lift the ${lowSide} side.`,
    confirmation: 'That’s it. Nice and level.',
    caveat: `Ready now, or lift the ${lowSide} side first.`,
    screenReader: { rewording: `Still crooked. Lift the ${lowSide} side slowly.` },
  }
}

/** Turning the front lens works in reverse, so every phrase asks to move the phone instead. */
function getMoveWording(context: TipContext, side: Side): CueWording {
  return {
    instruction: context.isSubjectCutOff
      ? `Move the phone ${side} ${getFitPurpose(context)}.`
      : `Move the phone a little to the ${side}.`,
    rewording: `Move ${side} until the dot is in the box.`,
    continuing: `Keep moving ${side}.`,
    improving: `A smidge more to the ${side}.`,
    overshot: `Too far. Move ${side} a smidge.`,
    wrongDirection: `Other way. Move the phone ${side}.`,
    confirmation: AIM_CONFIRMATION,
    caveat: `Ready now, or move ${side} a little first.`,
    screenReader: { rewording: `Move the whole phone slowly to your ${side}.` },
  }
}

function getTiltWording(context: TipContext, direction: 'up' | 'down'): CueWording {
  const action = getTiltAction(context, direction)
  const purpose = context.isSubjectCutOff
    ? getFitPurpose(context)
    : isWideView(context.sceneType)
      ? `for ${direction === 'up' ? 'more' : 'less'} sky`
      : 'a little'
  const isDocument = context.subjectLabel === 'document'
  return {
    instruction: isDocument ? `${action}.` : `${action} ${purpose}.`,
    rewording: `${isDocument ? 'Move the phone' : `Tilt ${direction}`} until the dot is in the box.`,
    improving: 'A smidge more.',
    overshot: `Too far. ${action} a smidge.`,
    wrongDirection: `Other way. ${action}.`,
    confirmation: AIM_CONFIRMATION,
    caveat: `Ready now, or ${action.toLowerCase()} first.`,
    screenReader: { rewording: `${action}, slowly.` },
  }
}

function getTiltAction({ subjectLabel, lens }: TipContext, direction: 'up' | 'down'): string {
  // Tilting over a page would distort it.
  if (subjectLabel === 'document') {
    return `Move toward the ${direction === 'up' ? 'top' : 'bottom'} of the page`
  }
  // The front lens points where the screen does, which is down when the back points up.
  return lens === 'front' ? `Tilt the screen ${direction}ward` : `Tilt the phone ${direction}`
}

function getFitPurpose(context: TipContext): string {
  const { whole } = getSubjectNames(context)
  return `to fit ${whole === 'you' ? 'yourself' : whole} in`
}
