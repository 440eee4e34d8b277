import { SCENE_TYPES } from '@smidge/core/coaching/scene-analysis'
import { getSubjectNames } from '@smidge/core/coaching/tips/subject-names'
import { describe, expect, it } from 'vitest'
import { analyzeSubject } from '../../src/analysis/subject/analyze-subject'
import { selectAnimalLabel } from '../../src/analysis/subject/animals'
import { createGrayImage } from './sample-frames'

const SMALL_OBJECT = {
  label: 'vase',
  score: 0.6,
  box: { x: 0.38, y: 0.38, width: 0.24, height: 0.24 },
}

/** No model runs for a proposal that is neither a person nor an animal. */
async function selectSubject(sceneType, sceneProbability, objectProposals = [SMALL_OBJECT]) {
  const sceneProbabilities = Object.fromEntries(
    SCENE_TYPES.map((type) => [type, type === sceneType ? sceneProbability : 0.01])
  )
  const image = createGrayImage((x) => (x > 100 ? 230 : 60))
  const evidence = { image, sceneType, sceneProbabilities, objectProposals }
  return (await analyzeSubject(null, { ...evidence, detections: objectProposals })).subject
}

describe('analyzeSubject', () => {
  it.each([
    ['document', 0.98, 'document'],
    ['document', 0.45, 'object'],
    ['food', 0.98, 'food'],
    ['food', 0.55, 'object'],
  ])(
    'labels the subject of %s at probability %d as %s',
    async (sceneType, probability, expectedLabel) => {
      expect((await selectSubject(sceneType, probability))?.label).toBe(expectedLabel)
    }
  )

  it.each(['landscape', 'night'])(
    'selects a small object in a %s only at the center',
    async (sceneType) => {
      const offCenterObject = { ...SMALL_OBJECT, box: { ...SMALL_OBJECT.box, x: 0.13 } }
      expect((await selectSubject(sceneType, 0.9))?.box).toEqual(SMALL_OBJECT.box)
      expect(await selectSubject(sceneType, 0.9, [offCenterObject])).toBeNull()
    }
  )

  it('prefers a whole object to a larger one that touches two edges', async () => {
    const cornerObject = {
      label: 'tv',
      score: 0.55,
      box: { x: 0.4, y: 0, width: 0.6, height: 0.6 },
    }
    const subject = await selectSubject('other', 0.9, [cornerObject, SMALL_OBJECT])
    expect(subject?.box).toEqual(SMALL_OBJECT.box)
  })
})

describe('selectAnimalLabel', () => {
  it.each([
    ['dog', { dog: 0.95, cat: 0.01 }, 0.55, { pet: 0.95, other: 0.02 }],
    ['cat', { dog: 0.02, cat: 0.9 }, -0.4, { pet: 0.2, other: 0.01 }],
    ['pet', { dog: 0.45, cat: 0.25 }, 0.4, { pet: 0.97, other: 0.02 }],
    ['pet', { dog: 0.85, cat: 0.1 }, 0.2, { pet: 0.97, other: 0.02 }],
    ['animal', { dog: 0.05, cat: 0.02 }, 0.15, { pet: 0.55, other: 0.4 }],
  ])(
    'returns %s for probabilities %o and dogMargin %d',
    (expectedLabel, probabilities, dogMargin, scene) => {
      expect(selectAnimalLabel({ probabilities, dogMargin }, scene)).toBe(expectedLabel)
    }
  )
})

describe('getSubjectNames', () => {
  it.each([
    ['group', 2, 'front', 'both of you'],
    ['group', 2, 'back', 'both of them'],
    ['group', 3, 'front', 'everyone'],
    ['animal', 2, 'back', 'your subject'],
  ])('names %s of %d on the %s lens "%s"', (subjectLabel, memberCount, lens, expectedName) => {
    expect(getSubjectNames({ subjectLabel, memberCount, lens }).whole).toBe(expectedName)
  })
})
