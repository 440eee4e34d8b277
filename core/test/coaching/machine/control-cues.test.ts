import { describe, expect, it } from 'vitest'
import { MAX_RECURRENCE_COUNT } from '../../../src/coaching/machine/guidance/suppression'
import { createSubject } from '../../fixtures/scene-fixtures'
import { BLURRED, DARK, DISTANT, startCoach, UNRECOGNIZED_SCENE } from './coach-harness'

const TOO_CLOSE = { distanceFactor: 0.7, minFocusDistanceFactor: 1 }

describe('a followed cue', () => {
  it('chains the next correction, reports progress and ends with the verdict', () => {
    const coach = startCoach({ ...DARK, ...BLURRED })
    expect(coach.spokenTips).toEqual(['Tap your dog to make it sharp.'])
    coach.followMarker(500)
    const text = 'That’s it. Now slide up to brighten.'
    expect(coach.banner).toMatchObject({ text, label: 'Focus', phase: 'resolved' })
    coach.advanceTime(625)
    expect(coach.banner).toMatchObject({ text, label: 'Brightness', phase: 'active' })
    coach.changeOptics({ exposureBiasEv: 0.3 }, 1_000)
    coach.changeOptics({ exposureBiasEv: 1.8 }, 8_000)

    expect(coach.history).toEqual([
      'subject_defocus:active',
      'underexposure:resolved',
      'underexposure:improving',
      'underexposure:resolved',
      'ready',
    ])
    const patterns = coach.listEffects('play_haptic').map(({ pattern }) => pattern)
    expect(patterns).toEqual(['selection', 'selection', 'success'])
  })

  it('lists a progress phrase for speech only after the gesture has ended', () => {
    const coach = startCoach(DISTANT)
    coach.changeOptics({ zoomFactor: coach.banner.correction.zoomFactor / 1.6 }, 125)
    expect([coach.banner.phase, coach.spokenTips]).toEqual(['improving', []])
    coach.advanceTime(375)
    expect(coach.spokenTips).toEqual([coach.banner.text])
  })

  it('enters wrongDirection on a drag away from the target', () => {
    const coach = startCoach(DARK)
    coach.changeOptics({ exposureBiasEv: -0.5 }, 500)
    expect(coach.spokenTips).toEqual(['Other way. Slide up.'])
    coach.changeOptics({ exposureBiasEv: 0 }, 500)
    expect(coach.banner.phase).toBe('improving')
  })

  it('reports an overshoot and withdraws the confirmation from speech', () => {
    const coach = startCoach(DISTANT)
    coach.followMarker(250)
    expect(coach.spokenTips).toEqual([expect.stringContaining('That’s it')])
    coach.changeOptics({ zoomFactor: 3.9 }, 500)
    expect(coach.banner).toMatchObject({ phase: 'overshot', cueId: 'zoom_out' })
    expect(coach.spokenTips).toEqual([coach.banner.text])
  })

  it('guides an exposure overshoot back to within 0.4 EV of the first target', () => {
    const coach = startCoach({ lightErrorEv: -1.4, distanceFactor: 1.7 }, { photo: 'person' })
    const firstTargetEv = coach.banner.correction.exposureBiasEv
    coach.changeOptics({ exposureBiasEv: 2 }, 1_000)
    expect(coach.banner).toMatchObject({ phase: 'overshot', cueId: 'overexposure' })
    expect(coach.banner.correction.exposureBiasEv).toBeCloseTo(firstTargetEv - 0.4)
    coach.followMarker(4_000)
    expect(coach.history.slice(-3)).toEqual([
      'overexposure:overshot',
      'overexposure:resolved',
      'ready',
    ])
  })

  it('confirms a zoom from the tracked subject, without another reply', () => {
    const coach = startCoach(DISTANT)
    coach.network = 'timeout'
    coach.followMarker(250)
    expect(coach.history).toEqual(['zoom_in:active', 'zoom_in:resolved'])
  })

  it('confirms a tap whose metering settles only after the next cue has started', () => {
    const coach = startCoach({ backlightEv: 2.5 })
    coach.followMarker(0)
    coach.changeOptics({ lightErrorEv: -2 }, 750)
    expect(coach.banner.correction).toMatchObject({ control: 'exposure' })
    coach.changeOptics({ lightErrorEv: 0 }, 500)
    expect(coach.banner).toMatchObject({ label: 'Brightness', phase: 'resolved' })
  })

  it('confirms a brightness cue that clears without a control change', () => {
    const coach = startCoach({ lightErrorEv: -4.3, exposureBiasEv: 2 })
    coach.changeOptics({ lightErrorEv: -2 }, 250)
    expect(coach.history).toEqual(['low_light:active', 'low_light:resolved'])
  })
})

describe('a cue that changes without user input', () => {
  it.each([
    [DARK, [{ lightErrorEv: -1.2 }, { lightErrorEv: 0 }], 'underexposure'],
    [BLURRED, [{ defocusSigmaPx: 0 }], 'subject_defocus'],
    [DISTANT, [{ distanceFactor: 2.15 }, { distanceFactor: 1 }], 'zoom_in'],
  ])('gets no progress phrase and no confirmation from %o', (optics, changes, cueId) => {
    const coach = startCoach(optics)
    for (const change of changes) coach.changeOptics(change, 3_000)
    coach.advanceTime(4_000)
    expect(coach.history).toEqual([`${cueId}:active`, 'ready'])
  })

  it('is not confirmed when a covered lens hides it', () => {
    const coach = startCoach(BLURRED)
    coach.followMarker(0)
    coach.changeOptics({ isLensCovered: true }, 1_500)
    expect(coach.history).toEqual(['subject_defocus:active', 'lens_occlusion:active'])
  })

  it('remains after a single measurement that does not raise it', () => {
    const coach = startCoach(BLURRED)
    coach.changeOptics({ defocusSigmaPx: 0 }, 125)
    coach.changeOptics(BLURRED, 125)
    expect(coach.banner.cueId).toBe('subject_defocus')
  })

  it('is not shown when raised for less than CUE_DEBOUNCE_MS', () => {
    const coach = startCoach({}, { durationMs: 5_000 })
    for (let cycleIndex = 0; cycleIndex < 20; cycleIndex++) {
      coach.changeOptics(BLURRED, 250)
      coach.changeOptics({ defocusSigmaPx: 0 }, 125)
    }
    expect(coach.history).toEqual(['ready'])
  })
})

describe('a control that cannot clear its cue', () => {
  it('escalates to low_light at maxExposureBiasEv', () => {
    const coach = startCoach({ lightErrorEv: -4.3 })
    coach.changeOptics({ exposureBiasEv: 2 }, 4_000)
    expect(coach.history).toEqual(['underexposure:active', 'low_light:active'])
  })

  it('does not escalate while the picture lags a drag to maxExposureBiasEv', () => {
    const coach = startCoach(DARK)
    coach.changeOptics({ lightErrorEv: -3.8, exposureBiasEv: 2 }, 750)
    coach.changeOptics(DARK, 250)
    expect(coach.history).toEqual(['underexposure:active', 'underexposure:resolved'])
  })

  it('does not repeat the focus cue after an ineffective tap on a distant subject', () => {
    const coach = startCoach({ distanceFactor: 2, zoomFactor: 2, minFocusDistanceFactor: 2.4 })
    coach.followMarker(5_000)
    expect(coach.banners.slice(1)).toMatchObject([
      { phase: 'unresolved', text: 'That’s as sharp as it gets.' },
      { phase: 'unresolved', text: 'Still blurry. Shoot if you need to.' },
    ])
    expect(coach.listEffects('play_haptic')).toEqual([])
  })

  it('enters retargeting after an ineffective tap on a low-confidence subject', () => {
    const analysisOverrides = { subject: createSubject('object', 0.2, 0.5, 0.85) }
    const coach = startCoach({ ...BLURRED, ...DISTANT }, { analysisOverrides })
    coach.followMarker(1_500)
    const text = 'Still blurry. Tap right on what you want sharp.'
    expect(coach.banner).toMatchObject({ text, correction: null })
    coach.analysisOverrides = {}
    coach.tapPreview({ x: 0.5, y: 0.5 }, 1_000)
    expect(coach.banners[2].text).toMatch(/^That’s it/)
  })

  it('repeats the focus cue when focusBox moves away from an ineffective tap', () => {
    const focusBox = { x: 0, y: 0.8, width: 0.2, height: 0.2 }
    const analysisOverrides = { subject: { ...createSubject('dog', 0.6, 0.33, 0.67), focusBox } }
    const coach = startCoach(BLURRED, { analysisOverrides })
    coach.followMarker(1_500)
    expect(coach.banners.at(1).text).toBe('That’s as sharp as it gets.')
    coach.analysisOverrides = {}
    coach.advanceTime(4_000)
    expect(coach.banner).toMatchObject({ cueId: 'subject_defocus', phase: 'active' })
  })

  it.each([0, 0.9])('does not confirm a tap that removes %f px of a softness', (defocusSigmaPx) => {
    const coach = startCoach({ minFocusDistanceFactor: 1.165, defocusSigmaPx }, { photo: 'person' })
    coach.followMarker(3_000)
    expect(coach.history.filter((entry) => entry.includes('focus'))).toEqual([
      'subject_defocus:active',
    ])
  })

  it('follows an ineffective tap on a near subject with min_focus_distance, never zoom_in', () => {
    const coach = startCoach(TOO_CLOSE)
    coach.followMarker(1_500)
    expect(coach.history).toEqual(['subject_defocus:active', 'min_focus_distance:active'])
    coach.changeOptics(DISTANT, 30_000)
    expect(coach.history.join()).not.toContain('zoom_in')
  })
})

describe('the order of cues', () => {
  it.each([
    ['subject_defocus', {}, {}],
    ['zoom_in', { ...DISTANT, defocusSigmaPx: 0 }, {}],
    ['zoom_out', { zoomFactor: 2, defocusSigmaPx: 0 }, {}],
    ['underexposure', { ...DISTANT, lightErrorEv: -3.5 }, {}],
    ['zoom_excessive', { zoomFactor: 6, defocusSigmaPx: 0.5 }, UNRECOGNIZED_SCENE],
  ])('starts an underexposed scene with %s', (expectedCueId, optics, analysisOverrides) => {
    const coach = startCoach({ ...DARK, ...BLURRED, ...optics }, { analysisOverrides })
    expect(coach.banner.cueId).toBe(expectedCueId)
  })

  it('replaces a cue with one of higher priority', () => {
    const coach = startCoach(DISTANT)
    coach.changeOptics(BLURRED, 500)
    expect(coach.banner.cueId).toBe('subject_defocus')
  })

  it('shows a cue from the device at FIRST_REPLY_TIMEOUT_MS when the reply is slow', () => {
    const coach = startCoach(DARK, { replyDelayMs: 3_000, durationMs: 1_500 })
    expect(coach.banner.cueId).toBe('underexposure')
  })

  it('dismisses two opposite cues at MAX_RECURRENCE_COUNT', () => {
    const coach = startCoach(DISTANT)
    let gestureCount = 0
    for (; coach.banner.correction?.control === 'zoom' && gestureCount < 10; gestureCount++) {
      coach.changeOptics({ zoomFactor: coach.banner.cueId === 'zoom_in' ? 3.9 : 1 }, 1_500)
    }
    expect(gestureCount).toBe(MAX_RECURRENCE_COUNT)
  })

  it('shows a fault again each time that it is raised after ready', () => {
    const coach = startCoach()
    for (let cycleIndex = 0; cycleIndex <= MAX_RECURRENCE_COUNT; cycleIndex++) {
      coach.changeOptics({ exposureBiasEv: -1.8 }, 1_000)
      expect(coach.banner.cueId).toBe('underexposure')
      coach.changeOptics({ exposureBiasEv: 0 }, 7_000)
    }
  })
})

describe('Fix it', () => {
  function pressFixButton() {
    const coach = startCoach(DISTANT)
    coach.dispatchEvent({ type: 'fix_requested' })
    // The prediction falls short, as it does for a subject whose size was misjudged.
    coach.changeOptics({ zoomFactor: 1.1 }, 250)
    return coach
  }

  it('applies the next correction of the same family too', () => {
    const coach = pressFixButton()
    coach.advanceTime(1_000)
    expect(coach.listEffects('apply_correction')).toHaveLength(2)
    expect(coach.history.at(-1)).toBe('zoom_in:resolved')
  })

  it('stops applying corrections after user input on a control', () => {
    const coach = pressFixButton()
    coach.changeOptics({ zoomFactor: 1 }, 3_000)
    expect(coach.listEffects('apply_correction')).toHaveLength(1)
  })

  it('does not apply the correction of another family', () => {
    const coach = startCoach({ ...BLURRED, ...DISTANT })
    coach.dispatchEvent({ type: 'fix_requested' })
    coach.advanceTime(3_000)
    expect([coach.banner.cueId, coach.optics.zoomFactor]).toEqual(['zoom_in', 1])
  })
})
