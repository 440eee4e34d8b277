import { isWideSceneType } from '../scene-analysis'
import { getSubjectNames } from './subject-names'
import type { FaultWording, TipContext, TipTable } from './types'

type Side = 'left' | 'right'

/** Claims only the measured shift: the subject's size or the other axis may still be wrong. */
const AIM_CONFIRMATION = 'That’s it. Better framed.'

export const COMPOSITION_TIPS = {
  rotate_left: () => getLevelWording('right'),
  rotate_right: () => getLevelWording('left'),
  move_left: (context) => getMoveWording(context, 'left'),
  move_right: (context) => getMoveWording(context, 'right'),
  move_back: (context) => ({
    instruction:
      context.lens === 'front' || context.subjectLabel === 'document'
        ? `Hold the phone farther away ${getFitPurpose(context)}.`
        : `Move back a little ${getFitPurpose(context)}.`,
    rewording: 'Still a tight fit. Try a bit more distance.',
    confirmation: 'That’s it. There’s room now.',
    faultName: 'cut off',
  }),
  tilt_up: (context) => getTiltWording(context, 'up'),
  tilt_down: (context) => getTiltWording(context, 'down'),
} satisfies TipTable

function getLevelWording(lowSide: Side): FaultWording {
  return {
    instruction: `Lift the phone’s ${lowSide} side a little.`,
    rewording: `Lift the ${lowSide} side until the lines meet.`,
    continuing: `Keep lifting the ${lowSide} side.`,
    improving: `A smidge higher on the ${lowSide}.`,
    overshot: `Too far. Lift the ${lowSide} side a smidge.`,
    wrongDirection: `Other way. Lift the ${lowSide} side.`,
    confirmation: 'That’s it. Nice and level.',
    faultName: 'crooked',
    screenReader: { rewording: `Still crooked. Lift the ${lowSide} side slowly.` },
  }
}

/** Turning the front lens works in reverse, so every phrase asks to move the phone instead. */
function getMoveWording(context: TipContext, side: Side): FaultWording {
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
    faultName: context.isSubjectCutOff ? 'cut off' : 'off-centre',
    screenReader: { rewording: `Move the whole phone slowly to your ${side}.` },
  }
}

function getTiltWording(context: TipContext, direction: 'up' | 'down'): FaultWording {
  const action = getTiltAction(context, direction)
  const purpose = context.isSubjectCutOff
    ? getFitPurpose(context)
    : isWideSceneType(context.sceneType) && !context.subjectLabel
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
    faultName: context.isSubjectCutOff ? 'cut off' : 'off-centre',
    screenReader: { rewording: `${action}, slowly.` },
  }
}

function getTiltAction({ subjectLabel, lens }: TipContext, direction: 'up' | 'down'): string {
  // Tilting would distort the perspective of a `document`, so the phone is translated.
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
