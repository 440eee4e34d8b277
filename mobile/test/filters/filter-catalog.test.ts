import { describe, expect, it } from 'vitest'
import { FILTERS, findFilter, getFilterName } from '@/lib/filter-catalog/catalog'
import { FILTER_FAMILIES } from '@/lib/filter-catalog/filter'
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
  it('lists every filter in exactly one family, after Original', () => {
    const filterIds = FILTER_FAMILIES.flatMap((family) => {
      const [firstItem, ...items] = listStripItems({ tier: 'free' }, family)
      expect(firstItem).toEqual({ filterId: null, isLocked: false, isSuggested: false })
      expect(items.length).toBeLessThanOrEqual(20)
      return items.map((item) => item.filterId)
    })
    expect(filterIds.sort()).toEqual(FILTERS.map((filter) => filter.id).sort())
  })

  it.each(FILTER_FAMILIES)('orders %s as suggestion, Original, usable and locked', (family) => {
    const { id } = FILTERS.find((filter) => filter.family === family && filter.tier === 'free')!
    const items = listStripItems({ tier: 'free', sceneType: 'pet', suggestedFilterId: id }, family)
    expect(items.filter((item) => item.isSuggested || item.filterId === id)).toEqual([items[0]])
    expect(items[1].filterId).toBeNull()
    const lockStates = items.slice(2).map((item) => item.isLocked)
    expect(lockStates[0]).toBe(false)
    expect(lockStates.lastIndexOf(false)).toBe(lockStates.indexOf(true) - 1)
  })

  it.each(['premium', 'elite'] as const)(
    'locks nothing for %s, and lists matches first',
    (tier) => {
      const items = listStripItems({ tier, sceneType: 'night' }, 'cinema')
      expect(items.filter((item) => item.isLocked)).toEqual([])
      const matches = items
        .slice(1)
        .map((item) => findFilter(item.filterId)!.sceneTags.includes('night'))
      expect(matches[0]).toBe(true)
      expect(matches.lastIndexOf(true)).toBe(matches.indexOf(false) - 1)
    }
  )
})
