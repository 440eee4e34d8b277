import { describe, expect, it } from 'vitest'
import { getUnlockReason } from '@/components/lock-screen/route-access'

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
