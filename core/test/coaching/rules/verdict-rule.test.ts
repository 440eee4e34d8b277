import { describe, expect, it } from 'vitest'
import { parseTipAction } from '../../../../bench/simulated-user/simulated-user'
import { IDEA_DETAILS, PRAISES } from '../../../src/coaching/cues/idea-cues'
import { evaluateVerdictCue } from '../../../src/coaching/rules/verdict-rule'
import { createPortrait } from '../../fixtures/scene-fixtures'
import { createDiscs, overlayPattern } from '../metrics/synthetic-frames'
import { createScene } from './framing-fixtures'
import {
  AMBER_TINT,
  createCouple,
  createHorizonView,
  createIdeaContext,
  DOG,
  drawClutter,
  FOOD,
  formatCueText,
  LANDSCAPE,
  NIGHT,
  PAGE,
} from './idea-fixtures'

const drawDiscs = createDiscs()
const HALF_SHADOW = { pattern: (x, y) => drawDiscs(x, y) * (x < 192 ? 0.5 : 1) }

const createContext = (analysis, options = {}) =>
  createIdeaContext(analysis, { pattern: drawDiscs, ...options })
const createBackdrop = (backdrop, subjectPattern = createDiscs({ low: 110 })) => ({
  pattern: overlayPattern(backdrop, DOG.subject.box, subjectPattern),
})

/** The praise of consecutive sessions on one picture, until all that apply have been used. */
function listPraises(context) {
  const tipHistory = []
  while (tipHistory.length < PRAISES.length)
    tipHistory.push(evaluateVerdictCue({ ...context, tipHistory }))
  return tipHistory.map(({ praise }) => praise)
}

describe('evaluateVerdictCue', () => {
  it.each([
    ['heads_close', [createCouple(0.45)], [createCouple(0.7)]],
    ['dark_backdrop', [DOG, createBackdrop(() => 15)], [DOG, createBackdrop(() => 90)]],
    ['clean_background', [DOG, createBackdrop(() => 120)], [DOG, createBackdrop(drawClutter)]],
    [
      'light_backdrop',
      [DOG, createBackdrop(() => 230, createDiscs({ low: 20, high: 140 }))],
      [DOG, createBackdrop(() => 160)],
    ],
    [
      'even_face_light',
      [createPortrait(), { pattern: (x, y) => (x % 12 < 3 || y % 36 < 3 ? 60 : 180) }],
      [createPortrait(), HALF_SHADOW],
    ],
    ['facing_camera', [createPortrait()], [createPortrait({ yawDegrees: 18 })]],
    ['even_page_light', [PAGE], [PAGE, HALF_SHADOW]],
    ['page_contrast', [PAGE], [PAGE, { pattern: createDiscs({ low: 150 }) }]],
    [
      'well_lit',
      [FOOD, createBackdrop(() => 120)],
      [FOOD, createBackdrop(() => 120, createDiscs({ high: 255 }))],
    ],
    ['green_colors', [LANDSCAPE, { tint: [0.6, 1, 0.4] }], [LANDSCAPE]],
    [
      'detailed_view',
      [LANDSCAPE, { pattern: drawClutter }],
      [LANDSCAPE, createBackdrop(() => 120)],
    ],
    [
      'well_lit',
      [LANDSCAPE, createBackdrop(() => 120)],
      [createScene('landscape', 'person', [0.45, 0.4, 0.55, 0.7]), createBackdrop(() => 120)],
    ],
    ['level_horizon', [createHorizonView(0.33, 0.5)], [createHorizonView(0.33, 1.5)]],
    ['blue_colors', [LANDSCAPE, { tint: [0.4, 0.7, 1] }], [LANDSCAPE]],
    ['warm_colors', [LANDSCAPE, { tint: AMBER_TINT }], [FOOD, { tint: AMBER_TINT }]],
    ['rich_colors', [FOOD, { tint: [0.3, 1, 0.2] }], [FOOD, { tint: AMBER_TINT }]],
    ['night_contrast', [NIGHT, { pattern: createDiscs({ low: 15 }) }], [NIGHT]],
    ['overhead', [FOOD, { motion: { pitchDegrees: -85 } }], [FOOD]],
    ['close_view', [createScene('pet', 'cat', [0.1, 0.1, 0.9, 0.9])], [DOG]],
    ['balanced', [DOG], [createScene('pet', 'dog', [0.05, 0.2, 0.65, 0.8])]],
    [
      'tonal_range',
      [DOG, { pattern: createDiscs({ low: 30 }) }],
      [DOG, { pattern: createDiscs({ high: 255 }) }],
    ],
    ['well_lit', [DOG, createBackdrop(() => 120)], [NIGHT, { pattern: createDiscs({ low: 15 }) }]],
  ])('gives %s only where it was measured', (praise, matchingCase, otherCase) => {
    expect(listPraises(createContext(...matchingCase))).toContain(praise)
    const otherPraises = listPraises(createContext(...otherCase))
    expect(otherPraises).toContain('all_checks')
    expect(otherPraises).not.toContain(praise)
  })

  it.each([
    [DOG, createBackdrop(() => 120), 'Your dog is sharp against a clean background. Go ahead.'],
    [
      createCouple(0.7),
      { lens: 'front' },
      'Both of you are sharp and facing the camera. Go ahead.',
    ],
    [
      { ...DOG, subject: { ...DOG.subject, memberCount: 2 } },
      createBackdrop(() => 15),
      'Your dogs are sharp and bright against the dark. Go ahead.',
    ],
    [DOG, { pattern: () => 150 }, 'I see nothing to change. Go ahead.'],
    [LANDSCAPE, { pattern: () => 150 }, 'Show me what you’d like a picture of.'],
  ])('selects the praise of case %# without tipHistory', (analysis, options, expectedText) => {
    const context = createContext(analysis, options)
    expect(formatCueText(evaluateVerdictCue(context), context)).toBe(expectedText)
  })

  it('uses every applicable praise before it repeats one', () => {
    const praises = listPraises(
      createContext(
        DOG,
        createBackdrop(() => 120)
      )
    )
    expect(praises.slice(0, 5)).toEqual([
      'clean_background',
      'balanced',
      'well_lit',
      'all_checks',
      'clean_background',
    ])
  })

  it.each([
    ['level_horizon', 1.5, 'level_horizon'],
    ['level_horizon', 2.5, 'all_checks'],
    ['all_checks', 0, 'all_checks'],
  ])('turns a shown %s at angleDegrees %d into %s', (praise, angleDegrees, expectedPraise) => {
    const context = createContext(createHorizonView(0.33, angleDegrees))
    expect(evaluateVerdictCue(context, { praise }).praise).toBe(expectedPraise)
  })
})

it('has no idea or praise text that parses as a gesture', () => {
  const context = createContext(createCouple(0.7))
  const texts = [
    ...IDEA_DETAILS.idea.map((idea) => formatCueText({ id: 'style_person', idea }, context)),
    ...PRAISES.map((praise) => formatCueText({ id: 'capture_ready', praise }, context)),
  ]
  expect(texts.filter((text) => parseTipAction(text, { control: 'focus' }))).toEqual([])
})
