import { describe, expect, it, vi } from 'vitest'
import { memoizeLoader } from '@/lib/runtime/memoize-loader'

describe('memoizeLoader', () => {
  it('shares one result between concurrent and later calls', async () => {
    const load = vi.fn(async () => ({}))
    const loadShared = memoizeLoader(load)
    const results = [...(await Promise.all([loadShared(), loadShared()])), await loadShared()]
    expect(new Set(results).size).toBe(1)
    expect(load).toHaveBeenCalledOnce()
  })

  it('loads again after a rejection', async () => {
    const load = vi.fn().mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue('runtime')
    const loadShared = memoizeLoader(load)
    await expect(loadShared()).rejects.toThrow('Disk full')
    expect(await loadShared()).toBe('runtime')
  })
})
