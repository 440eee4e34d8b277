import { SCENE_TYPES } from '@smidge/core/coaching/scene-analysis'
import fc from 'fast-check'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import {
  measureTraitScores,
  suggestFilter,
  TRAIT_SAMPLE_SIZE,
} from '@/lib/filters/filter-suggestion'
import { SAMPLE_PHOTO_PATHS } from './lut-fixtures'

describe('measureTraitScores', () => {
  it.each([
    ['dark', '101010 404040'],
    ['bright', 'b0b0b0 f0f0f0'],
    ['lowContrast', '707070 909090'],
    ['highContrast', '101010 f0f0f0'],
    ['neutral', '404040 b0b0b0'],
    ['colorful', 'ff2020 20ff20'],
  ])('scores %s above 0.5 for the pixels %s', (trait, hexColors) => {
    expect(measureColors(hexColors)[trait]).toBeGreaterThan(0.5)
  })

  it.each([
    ['red', 'c02030'],
    ['warm', 'd09040'],
    ['green', '509030'],
    ['blue', '3070c0'],
  ])('scores only the hue %s above 0 for the pixel %s', (hue, hexColor) => {
    const scores = measureColors(hexColor)
    expect(['red', 'warm', 'green', 'blue'].filter((trait) => scores[trait] > 0)).toEqual([hue])
  })
})

describe('suggestFilter', () => {
  it('returns a tagged, usable filter, which is monochrome only for a document', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...SCENE_TYPES),
        fc.constantFrom('free', 'premium'),
        fc.constantFrom(null, 'graphite', 'harbor'),
        fc.uint8Array({ minLength: 8, maxLength: 8 }),
        (sceneType, tier, currentFilterId, data) => {
          const traitScores = measureTraitScores({ width: 2, height: 1, data })
          const filter = suggestFilter({ sceneType, traitScores }, tier, currentFilterId)
          expect(filter.sceneTags).toContain(sceneType)
          expect(['free', tier]).toContain(filter.tier)
          if (sceneType !== 'document') expect(filter.family).not.toBe('monochrome')
        }
      ),
      { numRuns: 500 }
    )
  })

  it.each([
    ['pet', '2060c0 60a0e0', 'lagoon'],
    ['pet', 'a06020 d0a060', 'biscuit'],
    ['person', '402810 805030', 'apricot'],
    ['person', 'c0c0c0 f0f0f0', 'petal'],
    ['landscape', '407020 80b050', 'meadow'],
    ['landscape', '4070c0 f0f0ff', 'alpine'],
  ])(
    'for a %s with the pixels %s, returns %s on the free tier',
    (sceneType, hexColors, expectedId) => {
      expect(suggestFilter({ sceneType, traitScores: measureColors(hexColors) }, 'free').id).toBe(
        expectedId
      )
    }
  )

  it.each(SCENE_TYPES)('varies with the picture for %s on the free tier', async (sceneType) => {
    const filterIds = new Set()
    for (const photoPath of SAMPLE_PHOTO_PATHS) {
      const data = await sharp(photoPath).resize(TRAIT_SAMPLE_SIZE).ensureAlpha().raw().toBuffer()
      const traitScores = measureTraitScores({ ...TRAIT_SAMPLE_SIZE, data })
      filterIds.add(suggestFilter({ sceneType, traitScores }, 'free').id)
    }
    expect(filterIds.size).toBeGreaterThan(1)
  })

  it('keeps currentFilterId when another filter scores about the same', () => {
    const input = { sceneType: 'night', traitScores: measureColors('202020') } as const
    for (const filterId of ['lantern', 'neon']) {
      expect(suggestFilter(input, 'free', filterId).id).toBe(filterId)
    }
  })
})

function measureColors(hexColors: string) {
  const data = Buffer.from(`${hexColors} `.replaceAll(' ', 'ff'), 'hex')
  return measureTraitScores({ width: data.length / 4, height: 1, data })
}
