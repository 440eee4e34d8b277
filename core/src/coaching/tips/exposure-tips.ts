import type { CueWording, FaultWording, TipContext, TipTable } from './types'
import { getSubjectNames } from './subject-names'

export const EXPOSURE_TIPS = {
  backlight: getBacklightWording,
  overexposure: getOverexposureWording,
  underexposure: getUnderexposureWording,
  low_light: getLowLightWording,
  bright_background: () => ({
    instruction: 'The background is bright. Slide down if you want more of it.',
    screenReader: { instruction: 'The background is bright. Turn Brightness down to see more.' },
  }),
  dark_background: () => ({
    instruction: 'The background is dark. Slide up if you want more of it.',
    screenReader: { instruction: 'The background is dark. Turn Brightness up to see more.' },
  }),
} satisfies TipTable

/** Shown outside a session, where the scene is unknown and there is no Fix it button. */
export const EXPOSURE_WARNING_WORDINGS = {
  overexposure: {
    instruction: 'Very bright. Slide down to dim it.',
    screenReader: { instruction: 'Very bright. Turn the Brightness control down.' },
  },
  underexposure: {
    instruction: 'Very dark. Slide up to brighten.',
    screenReader: { instruction: 'Very dark. Turn the Brightness control up.' },
  },
} satisfies Record<string, CueWording>

const BRIGHTEN_WORDING = {
  instruction: 'Too dark. Slide up to brighten.',
  chained: 'That’s it. Now slide up to brighten.',
  rewording: 'Put a finger on the picture and drag up.',
  improving: 'A smidge more.',
  overshot: 'Too far. Slide back up a smidge.',
  wrongDirection: 'Other way. Slide up.',
  faultName: 'dark',
  screenReader: {
    instruction: 'Too dark. Turn the Brightness control up.',
    chained: 'That’s it. Now turn the Brightness control up.',
    rewording: 'Use the Fix it button to brighten the picture.',
    overshot: 'Too far. Turn Brightness back up a smidge.',
    wrongDirection: 'Other way. Turn Brightness up.',
  },
} satisfies FaultWording

function getBacklightWording(context: TipContext): FaultWording {
  const { whole, tapTarget } = getSubjectNames(context)
  const diagnosis = `The light is behind ${whole}.`
  const outcomes = {
    confirmation: 'That’s it. Nicely lit.',
    faultName: 'in shadow',
  }
  if (context.control === 'focus') {
    return {
      ...outcomes,
      instruction:
        whole === tapTarget
          ? `Bright light behind. Tap ${tapTarget} to brighten.`
          : `${diagnosis} Tap ${tapTarget}.`,
      rewording: 'Touch the circle once to light that spot.',
      screenReader: {
        instruction: `${diagnosis} Use the Fix it button.`,
        rewording: BRIGHTEN_WORDING.screenReader.rewording,
      },
    }
  }
  if (context.control === 'exposure') {
    return {
      ...BRIGHTEN_WORDING,
      ...outcomes,
      instruction: `Slide up to bring ${whole} out of shadow.`,
      screenReader: {
        ...BRIGHTEN_WORDING.screenReader,
        instruction: `${diagnosis} Turn the Brightness control up.`,
      },
    }
  }
  return {
    ...outcomes,
    instruction: `Turn so the light falls on ${whole}.`,
    rewording: 'Move until the bright light is out of view.',
  }
}

function getOverexposureWording({ control, exposureCause }: TipContext): FaultWording {
  const faultName = 'too bright'
  const isIsolatedLight = exposureCause === 'isolated_light'
  const diagnosis = isIsolatedLight ? 'The bright spot is washed out.' : 'Too bright.'
  if (control !== 'exposure' && isIsolatedLight) {
    return { instruction: 'That’s as dim as it goes. The bright spot stays white.', faultName }
  }
  if (control !== 'exposure') {
    return {
      instruction: 'Too bright here. Turn away from the light.',
      rewording: 'Try a spot with a little more shade.',
      faultName,
    }
  }
  return {
    instruction: `${diagnosis} Slide down to dim it.`,
    chained: 'That’s it. Now slide down to dim the picture.',
    rewording: 'Put a finger on the picture and drag down.',
    improving: BRIGHTEN_WORDING.improving,
    overshot: 'Too far. Slide back down a smidge.',
    wrongDirection: 'Other way. Slide down.',
    faultName,
    screenReader: {
      instruction: `${diagnosis} Turn the Brightness control down.`,
      chained: 'That’s it. Now turn the Brightness control down.',
      rewording: 'Use the Fix it button to dim the picture.',
      overshot: 'Too far. Turn Brightness back down a smidge.',
      wrongDirection: 'Other way. Turn Brightness down.',
    },
  }
}

function getUnderexposureWording(context: TipContext): FaultWording {
  if (context.control !== 'exposure') return getLowLightWording(context)
  const diagnosis = getDarkDiagnosis(context)
  return {
    ...BRIGHTEN_WORDING,
    instruction: `${diagnosis} Slide up to brighten.`,
    screenReader: {
      ...BRIGHTEN_WORDING.screenReader,
      instruction: `${diagnosis} Turn the Brightness control up.`,
    },
  }
}

function getDarkDiagnosis({ exposureCause }: TipContext): string {
  if (exposureCause === 'dull') return 'The picture looks grey.'
  return exposureCause === 'contrast' ? 'The shadows are too dark.' : 'Too dark.'
}

function getLowLightWording({ sceneType }: TipContext): FaultWording {
  const isOutdoors = sceneType === 'night' || sceneType === 'landscape'
  return {
    instruction: isOutdoors
      ? 'Not much light. Aim toward something brighter.'
      : 'Turn on a light, or move near a window.',
    rewording: 'It needs more light. Try a brighter spot.',
    confirmation: 'That’s it. Better light.',
    faultName: 'dark',
  }
}
