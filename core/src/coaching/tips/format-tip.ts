import type { CoachTip, CueId } from '../cue'
import { CUE_DEFINITIONS } from './cue-definitions'
import type { CuePhrases, CueWording, PhraseKey, TipContext } from './types'

const DEFAULT_CONFIRMATION = 'That’s it.'

export interface TipOptions {
  phraseKey?: PhraseKey
  isScreenReaderEnabled?: boolean
}

export function formatTip(cueId: CueId, context: TipContext, options: TipOptions = {}): CoachTip {
  const { kind, getWording } = CUE_DEFINITIONS[cueId]
  return { kind, cueId, text: selectPhrase(getWording(context), options) }
}

/** A phrase that `wording` lacks falls back to its instruction. */
export function selectPhrase(
  { screenReader, ...standardPhrases }: CueWording,
  { phraseKey = 'instruction', isScreenReaderEnabled = false }: TipOptions
): string {
  const phrases: CuePhrases = {
    continuing: 'Keep going.',
    finishing: 'Almost there. A smidge more.',
    confirmation: DEFAULT_CONFIRMATION,
    compromise: DEFAULT_CONFIRMATION,
    ...standardPhrases,
    ...(isScreenReaderEnabled ? screenReader : undefined),
  }
  return phrases[phraseKey] ?? phrases.instruction
}
