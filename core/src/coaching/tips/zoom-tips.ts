import type { CueWording, TipTable } from './types'
import { getSubjectNames } from './subject-names'

const WIDEN_PHRASES = {
  rewording: 'Put two fingers on the picture and slide them together.',
  improving: 'A smidge wider.',
  overshot: 'Too far. Pinch back in a smidge.',
  wrongDirection: 'Other way. Bring your fingers together.',
  screenReader: {
    rewording: 'Use the Fix it button for a wider view.',
    overshot: 'Too far. Turn Zoom back down a smidge.',
    wrongDirection: 'Other way. Turn Zoom down.',
  },
} satisfies Partial<CueWording>

export const ZOOM_TIPS = {
  zoom_out: (context) => {
    const { whole } = getSubjectNames(context)
    const { subjectLabel, memberCount } = context
    const isPronoun = subjectLabel === 'person' || (subjectLabel === 'group' && memberCount === 2)
    const purpose = isPronoun ? `to fit ${whole} in the picture` : `so ${whole} fits`
    return {
      ...WIDEN_PHRASES,
      instruction: `Pinch in ${purpose}.`,
      chained: `That’s it. Now pinch in ${purpose}.`,
      // The part outside the frame is an estimate until the next reply, so this claims no fit.
      confirmation: 'That’s better.',
      faultName: 'cut off',
      screenReader: {
        ...WIDEN_PHRASES.screenReader,
        instruction: `Turn the Zoom control down ${isPronoun ? `to fit ${whole} in` : purpose}.`,
        chained: `That’s it. Now turn Zoom down ${purpose}.`,
      },
    }
  },
  zoom_in: (context) => {
    const { whole } = getSubjectNames(context)
    const outcomes = {
      confirmation: 'That’s it. Easier to see now.',
      faultName: 'far away',
    }
    if (context.control !== 'zoom') {
      return {
        ...outcomes,
        instruction: `Aim at ${whole} and move closer.`,
        rewording: 'Still far away. Try a few steps closer.',
      }
    }
    return {
      ...outcomes,
      instruction: `Spread two fingers to bring ${whole} closer.`,
      chained: `That’s it. Now spread two fingers to bring ${whole} closer.`,
      rewording: 'Put two fingers on the picture and slide them apart.',
      improving: 'A smidge closer.',
      overshot: 'Too far. Spread your fingers a smidge.',
      wrongDirection: 'Other way. Spread your fingers apart.',
      screenReader: {
        instruction: `Turn the Zoom control up to bring ${whole} closer.`,
        chained: `That’s it. Now turn Zoom up to bring ${whole} closer.`,
        rewording: 'Use the Fix it button to get closer.',
        overshot: 'Too far. Turn Zoom back up a smidge.',
        wrongDirection: 'Other way. Turn Zoom up.',
      },
    }
  },
  zoom_excessive: () => ({
    ...WIDEN_PHRASES,
    instruction: 'Zoom out and walk closer for a clearer picture.',
    confirmation: 'That’s it. Less zoom keeps more detail.',
    faultName: 'grainy',
    screenReader: {
      ...WIDEN_PHRASES.screenReader,
      instruction: 'Turn the Zoom control down for a clearer picture.',
    },
  }),
} satisfies TipTable
