import type { CueId } from '../cue'
import type { TipTable } from './types'

const VERDICT_CUE = { kind: 'composition', isMeasuredOnDevice: false } as const

/** What the coach says when no fault is left. */
export const VERDICT_TIPS = {
  no_subject: {
    ...VERDICT_CUE,
    topic: 'Coach',
    getWording: () => ({ instruction: 'Show me what you’d like a picture of.' }),
  },
  capture_ready: {
    ...VERDICT_CUE,
    topic: 'Ready',
    getWording: ({ sceneType }) => ({
      instruction:
        sceneType === 'night' ? 'Sharp and steady. Go ahead.' : 'Sharp and well lit. Go ahead.',
    }),
  },
} satisfies TipTable

export type VerdictCueId = keyof typeof VERDICT_TIPS

export function isVerdictCueId(cueId: CueId): cueId is VerdictCueId {
  return cueId in VERDICT_TIPS
}
