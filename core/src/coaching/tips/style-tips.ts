import type { Idea } from '../cues/idea-cues'
import { formatSubjectClause, getGroupAddress, getSubjectNames, isSelfie } from './subject-names'
import type { CueWording, TipContext, TipTable } from './types'

/** The text of a `MeasuredIdea` has two sentences: the observation and the suggestion. */
const IDEA_TEXTS: Record<Idea, string | ((context: TipContext) => string)> = {
  half_shadowed_face: (context) =>
    isSelfie(context)
      ? 'Half your face is in shadow. Turn toward the light.'
      : 'Half their face is in shadow. Turn them toward the light.',
  heads_apart: (context) => `${getGroupAddress(context)}, lean your heads toward each other.`,
  amber_cast: 'The colours are very warm. If that’s lamplight, try daylight.',
  busy_background: (context) =>
    `It’s busy around ${getSubjectNames(context).whole}. Look for a plainer background.`,
  intrusion_left: 'Something pokes in from the left edge. Try leaving it out.',
  intrusion_right: 'Something pokes in from the right edge. Try leaving it out.',
  tall_subject: (context) =>
    `A tall picture would suit ${getSubjectNames(context).whole}. Try turning the phone.`,
  wide_subject: (context) =>
    `A wide picture would suit ${getSubjectNames(context).whole}. Try turning the phone.`,
  centered_subject: (context) =>
    `${formatSubjectClause(context)} in the middle. Try one slightly off-centre too.`,
  page_shadow: (context) =>
    `Part of ${getSubjectNames(context).whole} is in shadow. Find more even light.`,
  plain_sky: 'That’s a lot of plain sky. Try aiming a little lower.',
  centered_horizon: 'The horizon cuts the picture in half. Aim higher or lower.',
  empty_foreground: 'The foreground is bare. Include something nearby to add depth.',
  wide_view: 'Try turning the phone for a wide picture of the view.',
  gray_view: 'The view is mostly grey. Look for a spot of colour.',
  dark_top: 'The top is mostly darkness. Try aiming a little lower.',
  dark_bottom: 'The bottom is mostly darkness. Try aiming a little higher.',
  low_phone: ({ lens }) =>
    lens === 'front'
      ? 'The phone is low. Hold it just above your eyes.'
      : 'You’re shooting from below. Raise the phone to their eye level.',
  high_phone: 'You’re shooting from above. Try getting down to their eye level.',
  oblique_phone: (context) =>
    `The phone is slanted. Hold it flat above ${getSubjectNames(context).whole}.`,
  handheld_in_dark: 'Small wobbles show in the dark. Rest the phone on something.',
  count_aloud: 'Count to three aloud, so nobody blinks.',
  prompt_smile: ({ lens }) =>
    lens === 'front'
      ? 'For another look, think of something funny as you shoot.'
      : 'For another look, get them talking as you shoot.',
  attract_attention: 'Make a funny noise as you shoot, for a curious look.',
  check_legibility: 'After you shoot, check that the smallest details are readable.',
  vary_height: 'Shoot one from higher up and one from lower down.',
  vary_position: 'Shoot one from here and one from a step aside.',
  check_edges: 'Look around the edges for anything distracting.',
  shoot_several: 'Shoot a few, and keep the best one.',
}

export const STYLE_TIPS = {
  style_person: getIdeaWording,
  style_landscape: getIdeaWording,
  style_pet: getIdeaWording,
  style_food: getIdeaWording,
  style_night: getIdeaWording,
  style_document: getIdeaWording,
  style_other: getIdeaWording,
} satisfies TipTable

/** A cue that only the server's reply raised has no `idea`. */
function getIdeaWording(context: TipContext): CueWording {
  const text = IDEA_TEXTS[context.idea ?? 'shoot_several']
  return { instruction: typeof text === 'string' ? text : text(context) }
}
