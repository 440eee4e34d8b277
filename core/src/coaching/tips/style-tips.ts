import { isSelfie } from './subject-names'
import type { CueWording, TipContext, TipTable } from './types'

export const STYLE_VARIANT_COUNT: StyleVariants['length'] = 4

type StyleVariants = readonly [string, string, string, string]

const PORTRAIT_TIPS = [
  'Hold the phone level with their eyes.',
  'A plain background makes a face stand out.',
  'Get them talking for a natural smile.',
  'Soft shade or window light flatters a face.',
] as const
const SELFIE_TIPS = [
  'Hold the phone just above your eyes.',
  'Look at the lens instead of the screen.',
  'Face a window for soft, even light.',
  'Drop your shoulders and breathe out.',
] as const
const GROUP_TIPS = [
  'Count to three aloud, so nobody blinks.',
  'Ask everyone to lean their heads in.',
  'Put the tallest people at the back.',
  'Shoot a few. Someone always blinks.',
] as const

export const STYLE_TIPS = {
  style_person: defineStyleCue((context) => {
    if (context.subjectLabel === 'group') return GROUP_TIPS
    return isSelfie(context) ? SELFIE_TIPS : PORTRAIT_TIPS
  }),
  style_landscape: defineStyleCue(() => [
    'Include something nearby to add depth.',
    'Let a path or shoreline lead into the view.',
    'Great sky? Give it most of the picture.',
    'A person in the view shows its size.',
  ]),
  style_pet: defineStyleCue(({ subjectLabel }) => {
    const name = subjectLabel === 'dog' || subjectLabel === 'cat' ? subjectLabel : 'pet'
    return [
      `Call your ${name}’s name just before you shoot.`,
      `Show your ${name} a treat above the phone.`,
      `Catch the light in your ${name}’s eyes.`,
      `A funny noise perks up your ${name}’s ears.`,
    ]
  }),
  style_food: defineStyleCue(() => [
    'Flat dishes look best from straight above.',
    'Window light from the side flatters food.',
    'Clear away clutter around the plate.',
    'Turn the plate so its best side shows.',
  ]),
  style_night: defineStyleCue(() => [
    'Rest the phone on a wall or railing.',
    'Look for lights reflected in water or glass.',
    'Keep the nearest streetlight out of the picture.',
    'At night, stay still a moment after shooting.',
  ]),
  style_document: defineStyleCue(() => [
    'Hold the phone flat, straight above the page.',
    'Keep your shadow off the page.',
    'Smooth the page so every line is readable.',
    'A dark surface makes the page stand out.',
  ]),
  style_other: defineStyleCue(({ subjectLabel }) => [
    subjectLabel
      ? 'A plain background makes your subject stand out.'
      : 'Pick one thing to be the star of the picture.',
    'Try a low angle for a bolder look.',
    'Light from the side brings out texture.',
    'Look around the edges for anything distracting.',
  ]),
} satisfies TipTable

function defineStyleCue(
  listVariants: (context: TipContext) => StyleVariants
): (context: TipContext) => CueWording {
  return (context) => ({
    instruction: listVariants(context)[(context.variantIndex ?? 0) % STYLE_VARIANT_COUNT],
  })
}
