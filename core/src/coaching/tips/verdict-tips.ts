import type { TipTable } from './types'

/** What the coach says when no fault is left. */
export const VERDICT_TIPS = {
  no_subject: () => ({ instruction: 'Show me what you’d like a picture of.' }),
  capture_ready: ({ sceneType }) => ({
    instruction:
      sceneType === 'night' ? 'Sharp and steady. Go ahead.' : 'Sharp and well lit. Go ahead.',
  }),
} satisfies TipTable
