import { describe, expect, it, vi } from 'vitest'
import { memoizeLoader } from '@/lib/lock-screen/memoize-loader'
import { getUnlockReason } from '@/lib/lock-screen/route-access'

const ROUTE_NAMES = Object.keys(import.meta.glob('../../app/**/*.tsx'))
  .map((filePath) => filePath.slice('../../app/'.length, -'.tsx'.length))
  .filter((routeName) => routeName !== '_layout')
  .sort()

describe('getUnlockReason', () => {
  it.each([
    [{ isLocked: false, cameraPermission: 'denied' }, ROUTE_NAMES],
    [{ isLocked: true, cameraPermission: 'granted' }, ['+not-found', 'index', 'viewer/[id]']],
    [{ isLocked: true, cameraPermission: 'undetermined' }, ['+not-found', 'viewer/[id]']],
    [{ isLocked: true, cameraPermission: 'denied' }, ['+not-found', 'viewer/[id]']],
  ])('opens only the expected routes for %o', (state, expectedRouteNames) => {
    const openRouteNames = ROUTE_NAMES.filter((name) => getUnlockReason(name, state) === null)
    expect(openRouteNames).toEqual(expectedRouteNames)
  })
})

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
