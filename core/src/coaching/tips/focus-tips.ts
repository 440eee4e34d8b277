import type { TipTable } from './types'
import { getSubjectNames, isSelfie } from './subject-names'

const SHARP_CONFIRMATION = 'That’s it. Nice and sharp.'

export const FOCUS_TIPS = {
  lens_occlusion: () => ({
    instruction: 'I can’t see anything. Is something covering the lens?',
    rewording: 'Still all black. Uncover the lens, or find some light.',
    confirmation: 'There we are. I can see now.',
    faultName: 'dark',
  }),
  camera_shake: ({ sceneType, lens }) => ({
    instruction:
      sceneType === 'night' || lens === 'front'
        ? 'Hold still. Rest your arm on something steady.'
        : 'Hold still. Tuck your elbows in.',
    rewording: 'Use both hands and breathe out slowly.',
    confirmation: 'That’s it. Nice and steady.',
    faultName: 'shaky',
  }),
  subject_motion: (context) => ({
    instruction: isSelfie(context)
      ? 'Keep your head still for a moment.'
      : `Wait for ${getSubjectNames(context).whole} to settle.`,
    rewording: 'Movement blurs the picture. Wait for a calm moment.',
    confirmation: 'That’s it. Nice and still.',
    faultName: 'moving',
  }),
  subject_defocus: (context) => {
    const outcomes = { confirmation: SHARP_CONFIRMATION, faultName: 'blurry' }
    if (context.control !== 'focus') {
      return {
        ...outcomes,
        instruction: 'A bit blurry. Hold the phone farther away.',
        rewording: 'Still blurry. Give the lens a quick wipe.',
      }
    }
    const { tapTarget } = getSubjectNames(context)
    return {
      ...outcomes,
      instruction: context.subjectLabel
        ? `Tap ${tapTarget} to make it sharp.`
        : 'Tap the circle to make the picture sharp.',
      chained: `That’s it. Now tap ${tapTarget} to make it sharp.`,
      ineffective: 'That’s as sharp as it gets.',
      rewording: 'Still blurry. Touch the middle of the circle once.',
      screenReader: {
        instruction: `Use Fix it to make ${context.subjectLabel ? tapTarget : 'the picture'} sharp.`,
        chained: 'That’s it. Now use Fix it to sharpen the picture.',
        rewording: 'Still blurry. The Fix it button sharpens it.',
      },
    }
  },
  min_focus_distance: () => ({
    instruction: 'Too close to be sharp. Move back a little.',
    rewording: 'Pull the phone back about a hand’s length.',
    confirmation: SHARP_CONFIRMATION,
    faultName: 'blurry',
  }),
} satisfies TipTable
