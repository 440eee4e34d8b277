import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { createFakeStoreVerifier } from '../../../dev/server/fake-store-verifier'
import { queryStore } from '../../src/stores/store-verifier'

const storeVerifiers = { ios: undefined, android: createFakeStoreVerifier() }

describe('queryStore', () => {
  it('rejects with store_unavailable for a platform without a verifier', async () => {
    await expect(queryStore(storeVerifiers, 'ios', vi.fn())).rejects.toMatchObject({
      code: 'store_unavailable',
    })
  })

  it('rejects with store_unavailable when a query is still pending after 10 s', async () => {
    vi.useFakeTimers()
    onTestFinished(() => void vi.useRealTimers())
    const pendingQuery = queryStore(storeVerifiers, 'android', () => new Promise(() => {}))
    vi.advanceTimersByTime(10_000)

    await expect(pendingQuery).rejects.toMatchObject({ code: 'store_unavailable' })
  })
})
