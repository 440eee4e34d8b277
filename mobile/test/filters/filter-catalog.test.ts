import { SCENE_TYPES } from '@smidge/core/coaching/scene-analysis'
import { describe, expect, it } from 'vitest'
import { FILTERS, findFilter, getFilterName } from '@/lib/filter-catalog/catalog'
import { listStripItems } from '@/lib/filters/strip-items'

describe('FILTERS', () => {
  it('holds 142 filters, of which 20 are free', () => {
    expect(FILTERS).toHaveLength(142)
    expect(FILTERS.filter((filter) => filter.tier === 'free')).toHaveLength(20)
  })

  it('gives each filter its own id and its own one-word name without digits', () => {
    const names = [null, ...FILTERS.map((filter) => filter.id)].map(getFilterName)
    expect(new Set(names).size).toBe(143)
    expect(names[0]).toBe('Original')
    for (const name of names) expect(name).toMatch(/^[A-Z][a-z]+$/)
  })
})

describe('listStripItems', () => {
  it('starts with Original and suggests nothing when sceneType is null', () => {
    const items = listStripItems('free', null)
    expect(items[0].filterId).toBeNull()
    expect(items.filter((item) => item.isSuggested)).toEqual([])
  })

  it.each(SCENE_TYPES)('leads with a free %s filter and ends with the locked ones', (sceneType) => {
    const items = listStripItems('free', sceneType)
    expect(findFilter(items[0].filterId)).toMatchObject({
      tier: 'free',
      sceneTags: expect.arrayContaining([sceneType]),
    })
    expect(items.filter((item) => item.isSuggested)).toEqual([items[0]])
    expect(items[1].filterId).toBeNull()
    expect(items.map((item) => item.isLocked)).toEqual(items.map((_, index) => index > 20))
    expect(new Set(items.map((item) => item.filterId)).size).toBe(143)
  })

  it.each(['premium', 'elite'] as const)(
    'locks nothing for %s, and lists matches first',
    (tier) => {
      const items = listStripItems(tier, 'night')
      expect(items.filter((item) => item.isLocked)).toEqual([])
      const matches = items
        .slice(2)
        .map((item) => findFilter(item.filterId)!.sceneTags.includes('night'))
      expect(matches.lastIndexOf(true)).toBe(matches.indexOf(false) - 1)
    }
  )
})
