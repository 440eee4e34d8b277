import type { Cue } from '../../cue'
import { formatTip } from '../../tips/format-tip'
import { STYLE_VARIANT_COUNT } from '../../tips/style-tips'
import type { CoachState } from '../coach-state'
import { selectTipContext } from '../selectors'

/** `serverText`, unless it was given before: then the variant that was given longest ago. */
export function selectAdviceText(state: CoachState, cue: Cue, serverText: string | null): string {
  // The clock varies the first choice after each launch.
  const firstIndex = Math.floor(state.timeMs)
  const context = selectTipContext(state, cue)
  const variants = Array.from(
    { length: STYLE_VARIANT_COUNT },
    (_, index) => formatTip(cue.id, { ...context, variantIndex: firstIndex + index }).text
  )
  const getRecency = (text: string): number => state.adviceHistory.indexOf(text)
  return variants.reduce(
    (oldest, text) => (getRecency(text) < getRecency(oldest) ? text : oldest),
    serverText ?? variants[0]
  )
}

export function recordAdviceText(state: CoachState, text: string): CoachState {
  const otherTexts = state.adviceHistory.filter((otherText) => otherText !== text)
  return { ...state, adviceHistory: [...otherTexts, text] }
}
