import type { Praise } from '../cues/idea-cues'
import { formatSubjectClause, getSubjectNames } from './subject-names'
import type { TipContext, TipTable } from './types'

/** Shown when no fault is raised. Every `capture_ready` text has the same recognizable suffix. */
export const VERDICT_TIPS = {
  no_subject: () => ({ instruction: 'Show me what you’d like a picture of.' }),
  capture_ready: (context) => {
    const { praise } = context
    const text = praise ? getPraiseTexts(context)[praise] : 'I see nothing to change'
    return { instruction: `${text}. Go ahead.` }
  },
} satisfies TipTable

function getPraiseTexts(context: TipContext): Record<Praise, string> {
  const subjectClause = formatSubjectClause(context)
  return {
    heads_close: 'Heads close, and nice and sharp',
    dark_backdrop: `${subjectClause} sharp and bright against the dark`,
    clean_background: `${subjectClause} sharp against a clean background`,
    light_backdrop: `${subjectClause} crisp against the light background`,
    even_face_light: `Sharp, with nice even light on ${getSubjectNames(context).tapTarget}`,
    facing_camera: `${subjectClause} sharp and facing the camera`,
    even_page_light: `${subjectClause} sharp and evenly lit`,
    page_contrast: `${subjectClause} sharp, with good clear contrast`,
    level_horizon: 'The horizon is level and the view is sharp',
    blue_colors: 'Lovely blues, and the view is sharp',
    green_colors: 'Lovely greens, and the view is sharp',
    warm_colors: 'Lovely warm colours, and the view is sharp',
    rich_colors: 'Rich colour and crisp detail',
    night_contrast: 'The bright parts stand out sharply from the dark',
    overhead: 'Straight from above, and nice and sharp',
    close_view: `${subjectClause} sharp and filling the picture nicely`,
    balanced: `${subjectClause} sharp and neatly centred`,
    detailed_view: 'Full of detail, and nice and sharp',
    tonal_range: 'Sharp, with a good range from light to dark',
    well_lit: `${subjectClause} sharp and well lit`,
    all_checks: 'Focus, brightness and framing all look right',
  }
}
