import { describe, expect, it } from 'vitest'
import { MAX_TIP_LENGTH } from '../../../src/coaching/cue'
import { formatTip } from '../../../src/coaching/tips/format-tip'
import { listSpokenTexts, listTipTexts } from '../../fixtures/spoken-texts'
import { COMMAND_PHRASES } from '../../../src/voice/command-phrases'

const JARGON_PATTERN =
  /expos|\bEV\b|\bISO\b|aperture|highlight|histogram|bokeh|thirds|degree|meter|clipp|defocus|backlight/i
const GESTURE_PATTERN = /\b(tap|touch|slide|drag|swipe|pinch|spread|fingers?)\b/i

describe('every spoken text', () => {
  const texts = listSpokenTexts()

  it('has at most 120 characters and 12 words', () => {
    expect(texts.length).toBeGreaterThan(100)
    const isTooLong = (text: string) =>
      text.length > MAX_TIP_LENGTH || text.replace('That’s it. ', '').split(' ').length > 12
    expect(texts.filter(isTooLong)).toEqual([])
  })

  it('has no jargon', () => {
    expect(texts.filter((text) => JARGON_PATTERN.test(text))).toEqual([])
  })

  it.each(Object.values(COMMAND_PHRASES))('does not contain the command "%s"', (phrase) => {
    const pattern = new RegExp(`\\b${phrase.split(' ').join('\\W+((a|an|the) )?')}\\b`, 'i')
    expect(texts.filter((text) => pattern.test(text))).toEqual([])
  })

  it('names no gesture in its screen-reader form', () => {
    expect(listTipTexts(true).filter((text) => GESTURE_PATTERN.test(text))).toEqual([])
  })
})

describe('formatTip', () => {
  it.each([
    ['cat', 'back', 'Tap your cat to make it sharp.'],
    ['person', 'back', 'Tap their face to make it sharp.'],
    ['person', 'front', 'Tap your face to make it sharp.'],
    [null, 'back', 'Tap the circle to make the picture sharp.'],
  ] as const)('names the subject %s on the %s lens', (subjectLabel, lens, text) => {
    const context = { subjectLabel, lens, sceneType: null, control: 'focus' } as const
    const cueId = 'subject_defocus'
    expect(formatTip(cueId, context)).toEqual({ kind: 'control', cueId, text })
  })

  it.each(['backlight', 'overexposure', 'underexposure', 'subject_defocus'] as const)(
    'names no gesture for %s when the lens lacks the control',
    (cueId) => {
      const context = {
        subjectLabel: 'dog',
        lens: 'front',
        sceneType: 'pet',
        control: null,
      } as const
      expect(formatTip(cueId, context).text).not.toMatch(GESTURE_PATTERN)
    }
  )
})
