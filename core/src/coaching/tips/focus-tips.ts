import type { TipTable } from './types'
import { getSubjectNames, isSelfie } from './subject-names'

const FOCUS_CUE = { kind: 'control', topic: 'Focus', isMeasuredOnDevice: true } as const
const MOTION_CUE = { ...FOCUS_CUE, topic: 'Steady' } as const
const BLUR_CAVEAT = 'It may be a bit blurry, but ready when you are.'
const SHARP_CONFIRMATION = 'That’s it. Nice and sharp.'

export const FOCUS_TIPS = {
  lens_occlusion: {
    ...FOCUS_CUE,
    topic: 'Lens',
    isBlocking: true,
    getWording: () => ({
      instruction: 'I can’t see anything. Is something covering the lens?',
      rewording: 'Still all black. Uncover the lens, or find some light.',
      confirmation: 'There we are. I can see now.',
    }),
  },
  camera_shake: {
    ...MOTION_CUE,
    getWording: ({ sceneType, lens }) => ({
      instruction:
        sceneType === 'night' || lens === 'front'
          ? 'Hold still. Rest your arm on something steady.'
          : 'Hold still. Tuck your elbows in.',
      rewording: 'Use both hands and breathe out slowly.',
      confirmation: 'That’s it. Nice and steady.',
      caveat: BLUR_CAVEAT,
    }),
  },
  subject_motion: {
    ...MOTION_CUE,
    getWording: (context) => ({
      instruction: isSelfie(context)
        ? 'Keep your head still for a moment.'
        : `Wait for ${getSubjectNames(context).whole} to settle.`,
      rewording: 'Movement blurs the picture. Wait for a calm moment.',
      confirmation: 'That’s it. Nice and still.',
      caveat: BLUR_CAVEAT,
    }),
  },
  subject_defocus: {
    ...FOCUS_CUE,
    getWording: (context) => {
      const outcomes = { confirmation: SHARP_CONFIRMATION, caveat: BLUR_CAVEAT }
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
  },
  min_focus_distance: {
    ...FOCUS_CUE,
    getWording: () => ({
      instruction: 'Too close to be sharp. Move back a little.',
      rewording: 'Pull the phone back about a hand’s length.',
      confirmation: SHARP_CONFIRMATION,
      caveat: BLUR_CAVEAT,
    }),
  },
} satisfies TipTable
