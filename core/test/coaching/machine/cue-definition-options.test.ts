import { describe, expect, it, onTestFinished } from 'vitest'
import type { CueId } from '../../../src/coaching/cue'
import { CUE_DEFINITIONS } from '../../../src/coaching/tips/cue-definitions'
import type { CueDefinition } from '../../../src/coaching/tips/types'
import { createReply } from '../../fixtures/scene-fixtures'
import { createCue, startCoach } from './coach-harness'

function overrideDefinition(cueId: CueId, overrides: Partial<CueDefinition>) {
  const original = CUE_DEFINITIONS[cueId]
  CUE_DEFINITIONS[cueId] = { ...original, getWording: () => ({ instruction: cueId }), ...overrides }
  onTestFinished(() => {
    CUE_DEFINITIONS[cueId] = original
  })
}

describe('CueDefinition', () => {
  it('isUnverifiable delivers the cue once, with no rewording or confirmation', () => {
    overrideDefinition('camera_shake', { isUnverifiable: true })
    const coach = startCoach({ cues: [createCue('camera_shake')] }, 5_000)
    expect(coach.spokenTexts).toEqual(['camera_shake', 'Sharp and well lit. Go ahead.'])
  })

  it('exclusionGroup allows one cue of the group in a session', () => {
    overrideDefinition('camera_shake', { exclusionGroup: 'motion' })
    overrideDefinition('subject_motion', { exclusionGroup: 'motion' })
    const coach = startCoach({ cues: [createCue('camera_shake'), createCue('subject_motion')] })
    coach.advanceTime(5_000, [createCue('subject_motion')])
    expect(coach.spokenTexts).toEqual([
      'camera_shake',
      'That’s it.',
      'Sharp and well lit. Go ahead.',
    ])
  })

  it('isMeasuredOnDevice false lets the reply raise and word the cue', () => {
    const { tip } = createReply()
    overrideDefinition(tip.cueId, { isMeasuredOnDevice: false })
    expect(startCoach().banner).toMatchObject({ cueId: tip.cueId, text: tip.text })
  })
})
