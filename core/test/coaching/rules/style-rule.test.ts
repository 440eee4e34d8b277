import { describe, expect, it } from 'vitest'
import { SCENE_IDEAS } from '../../../src/coaching/cues/idea-cues'
import { evaluateStyleCues } from '../../../src/coaching/rules/style-rule'
import { SCENE_TYPES } from '../../../src/coaching/scene-analysis'
import { createPortrait } from '../../fixtures/scene-fixtures'
import { createBoxSubject, createScene } from './framing-fixtures'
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

const PORTRAIT = createPortrait()
const OBJECT = createScene('other', 'object', [0.2, 0.2, 0.8, 0.8])
const WIDE_SIZE = { width: 512, height: 384 }
const GREEN_VIEW = { pattern: drawClutter, tint: [0.6, 1, 0.6] }
const WIDE_VIEW = { ...GREEN_VIEW, size: WIDE_SIZE }

const createSplit = (leftLevel, rightLevel) => ({
  pattern: (x) => (x < 192 ? leftLevel : rightLevel),
})
const drawText = (y) => (y % 24 < 8 ? 60 : 210)
const SHADOWED_TEXT = { pattern: (x, y) => drawText(y) * (x < 192 ? 0.6 : 1) }
const createBand = (top, bottom, level) => ({
  ...GREEN_VIEW,
  pattern: (x, y) => (y >= top * 512 && y < bottom * 512 ? level : drawClutter(x, y)),
})
const createPitch = (pitchDegrees, lens = 'back') => ({ motion: { pitchDegrees }, lens })
const addObject = (analysis, edges) => ({
  ...analysis,
  candidateSubjects: [createBoxSubject('object', edges)],
})

const MET_CONDITIONS = [
  ['half_shadowed_face', PORTRAIT, createSplit(90, 200)],
  ['half_shadowed_face', PORTRAIT, createSplit(30, 80)],
  ['heads_apart', createCouple(0.7), {}],
  ['low_phone', PORTRAIT, createPitch(-30, 'front')],
  ['low_phone', PORTRAIT, createPitch(30)],
  ['high_phone', PORTRAIT, createPitch(-40)],
  ['busy_background', DOG, { pattern: drawClutter }],
  ['centered_subject', createScene('pet', 'dog', [0.3, 0.2, 0.7, 0.8]), {}],
  ['wide_subject', createScene('pet', 'cat', [0.1, 0.35, 0.9, 0.65]), {}],
  ['amber_cast', FOOD, { tint: AMBER_TINT }],
  ['intrusion_left', addObject(FOOD, [0, 0.3, 0.15, 0.6]), {}],
  ['oblique_phone', FOOD, createPitch(-68)],
  ['page_shadow', PAGE, SHADOWED_TEXT],
  ['amber_cast', PAGE, { tint: AMBER_TINT }],
  ['oblique_phone', PAGE, createPitch(-45)],
  ['plain_sky', LANDSCAPE, createBand(0, 0.6, 200)],
  ['empty_foreground', LANDSCAPE, createBand(0.6, 1, 120)],
  ['centered_horizon', createHorizonView(0.5), WIDE_VIEW],
  ['wide_view', LANDSCAPE, createBand(0, 0.2, 200)],
  ['gray_view', LANDSCAPE, { pattern: drawClutter }],
  ['dark_top', NIGHT, createBand(0, 0.5, 8)],
  ['dark_bottom', NIGHT, createBand(0.5, 1, 8)],
  ['handheld_in_dark', NIGHT, { pattern: () => 40, motion: { angularSpeedRadPerS: 0.05 } }],
  ['busy_background', OBJECT, { pattern: drawClutter }],
  ['intrusion_right', addObject(OBJECT, [0.85, 0.3, 1, 0.6]), {}],
  ['tall_subject', createScene('other', 'object', [0.35, 0.1, 0.65, 0.9]), { size: WIDE_SIZE }],
]

describe('evaluateStyleCues', () => {
  it.each(MET_CONDITIONS)('raises %s (case %#)', (idea, analysis, options) => {
    expect(evaluateStyleCues(createIdeaContext(analysis, options))).toMatchObject([
      { id: `style_${analysis.sceneType}`, idea },
    ])
  })

  it.each(SCENE_TYPES)('has at least three measured ideas for %s', (sceneType) => {
    expect(SCENE_IDEAS[sceneType].length).toBeGreaterThanOrEqual(3)
  })

  it.each([
    ['a dog on a plain background', DOG, {}],
    ['an evenly lit face with dark skin', PORTRAIT, createSplit(45, 52)],
    [
      'a profile, whose far cheek is hidden',
      createPortrait({ yawDegrees: 50 }),
      createSplit(90, 200),
    ],
    ['touching heads', createCouple(0.45), {}],
    ['a selfie from above', PORTRAIT, createPitch(30, 'front')],
    [
      'a person in front of a view',
      { ...PORTRAIT, faces: [], sceneryScore: 0.5 },
      { pattern: drawClutter },
    ],
    [
      'an animal in its habitat',
      createScene('other', 'animal', [0.2, 0.2, 0.8, 0.8]),
      { pattern: drawClutter },
    ],
    ['an object that no edge cuts', addObject(FOOD, [0.03, 0.3, 0.18, 0.6]), {}],
    ['food in a red dish', FOOD, { tint: [1, 0.2, 0.05] }],
    ['food at pitchDegrees -45', FOOD, createPitch(-45)],
    ['a page below a flat phone', PAGE, createPitch(-85)],
    ['a page beside a darker table', PAGE, { pattern: (x, y) => (x < 192 ? 130 : drawText(y)) }],
    ['a page with dark colored print', PAGE, { ...SHADOWED_TEXT, tint: [0.2, 0.6, 1] }],
    ['a page on a wall', PAGE, createPitch(0)],
    [
      'an object in the scene document',
      { ...OBJECT, sceneType: 'document' },
      { ...SHADOWED_TEXT, ...createPitch(-45) },
    ],
    ['a wide view with the horizon on a grid line', createHorizonView(0.33), WIDE_VIEW],
    ['a landmark that reaches the top', LANDSCAPE, createBand(0, 0.1, 200)],
    ['a sunset', LANDSCAPE, { pattern: drawClutter, tint: AMBER_TINT }],
    [
      'a night view that is dark at both edges',
      NIGHT,
      { pattern: (_x, y) => (Math.abs(y - 256) < 50 ? 200 : 8) },
    ],
    ['a supported phone at night', NIGHT, { pattern: () => 40, motion: {} }],
    [
      'a sunset that was classified as an object',
      { ...OBJECT, sceneryScore: 0.3 },
      { tint: AMBER_TINT },
    ],
    ['an uncertain scene', { ...NIGHT, sceneConfidence: 0.5 }, createBand(0, 0.5, 8)],
    ['an unrecognized scene', { ...DOG, sceneConfidence: 0 }, { pattern: drawClutter }],
  ])('raises nothing for %s', (_name, analysis, options) => {
    expect(evaluateStyleCues(createIdeaContext(analysis, options))).toEqual([])
  })

  it('skips an idea for REPEAT_INTERVAL entries of tipHistory', () => {
    const context = createIdeaContext(DOG, { pattern: drawClutter })
    const [cue] = evaluateStyleCues(context)
    const evaluateAfter = (verdictCount) =>
      evaluateStyleCues({
        ...context,
        tipHistory: [cue, ...Array(verdictCount).fill({ id: 'capture_ready' })],
      })
    expect([evaluateAfter(3), evaluateAfter(4)]).toEqual([[], [cue]])
  })

  it('gives the measured idea and then each general idea on repeated tip requests', () => {
    const context = { ...createIdeaContext(DOG, { pattern: drawClutter }), isTipRequested: true }
    const tipHistory = []
    for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
      tipHistory.push(...evaluateStyleCues({ ...context, tipHistory }))
    }
    expect(tipHistory.map((cue) => formatCueText(cue, context))).toEqual([
      'It’s busy around your dog. Look for a plainer background.',
      'Make a funny noise as you shoot, for a curious look.',
      'Shoot a few, and keep the best one.',
      'Look around the edges for anything distracting.',
      'It’s busy around your dog. Look for a plainer background.',
    ])
  })
})
