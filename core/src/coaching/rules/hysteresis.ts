import type { CueId } from '../cue'

export type Threshold = 'entry' | 'exit'

/** A raised cue is held to its exit threshold, so that noise near the entry cannot toggle it. */
export function selectThreshold(latchedCueIds: readonly CueId[], ...cueIds: CueId[]): Threshold {
  return cueIds.some((cueId) => latchedCueIds.includes(cueId)) ? 'exit' : 'entry'
}
