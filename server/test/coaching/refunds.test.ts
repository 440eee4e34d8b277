import { beforeEach, describe, expect, it, vi } from 'vitest'
import { MAX_FRAME_BYTES } from '@smidge/core/coaching/limits'
import type { ApiClient } from '../../../dev/server/api-client'
import { AnalyzerOverloadedError } from '../../src/analysis/frame-analyzer'
import { formatOutcome, runInParallel } from '../fixtures/requests'
import { advanceClock, createImage } from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const RESET_TIME_MS = Date.parse('2027-02-10T12:00:00Z')
const FAILURE_REPORT = { endReason: 'failed', receivedTipCount: 0 } as const

const context = setUpTestServer()
const jpegBytes = await createImage().jpeg().toBuffer()
let client: ApiClient

beforeEach(async () => {
  vi.setSystemTime('2027-01-10T12:00:00Z')
  client = await context.client.createAnonymousClient()
})

async function startSessionWithTips(tipCount: number) {
  const { id } = (await client.startSession()).body
  await runInParallel(tipCount, () => client.sendFrame(id, jpegBytes))
  return id
}

const getUsedCount = async () => (await client.getEntitlement()).usedThisPeriod

describe('POST /coach/sessions/:id/end', () => {
  it.each([
    ['failed', 0, undefined, 'failed', 0],
    ['expired', 0, 0, 'failed', 0],
    ['failed', 2, 0, 'failed', 0],
    ['failed', 3, 0, 'failed', 1],
    ['failed', 1, 1, 'failed', 1],
    ['failed', 1, undefined, 'failed', 1],
    ['expired', 1, 1, 'ended', 1],
    ['stopped', 0, 0, 'ended', 1],
    ['captured', 1, 0, 'ended', 1],
    [undefined, 0, undefined, 'ended', 1],
  ] as const)(
    'with endReason %s, %s tips sent and %s received, gives state %s and usedThisPeriod %s',
    async (endReason, sentTipCount, receivedTipCount, state, usedThisPeriod) => {
      const id = await startSessionWithTips(sentTipCount)
      const { body } = await client.endSession(id, { endReason, receivedTipCount })

      expect(body).toMatchObject({ state, entitlement: { usedThisPeriod } })
      expect(await getUsedCount()).toBe(usedThisPeriod)
    }
  )

  it('refunds once for parallel reports', async () => {
    await startSessionWithTips(1)
    const id = await startSessionWithTips(0)
    await runInParallel(5, () => client.endSession(id, FAILURE_REPORT))

    expect(await getUsedCount()).toBe(1)
  })

  it('ignores a second report that contradicts the first', async () => {
    const id = await startSessionWithTips(1)
    await client.endSession(id, { endReason: 'captured', receivedTipCount: 1 })

    expect((await client.endSession(id, FAILURE_REPORT)).body.state).toBe('ended')
    expect(await getUsedCount()).toBe(1)
  })

  it('accepts receivedTipCount 0 three times per period, without limiting verified refunds', async () => {
    const usedCounts = []
    for (const sentTipCount of [1, 0, 1, 1, 1, 0]) {
      await client.endSession(await startSessionWithTips(sentTipCount), FAILURE_REPORT)
      usedCounts.push(await getUsedCount())
    }
    expect(usedCounts).toEqual([0, 0, 0, 0, 1, 1])

    vi.setSystemTime(RESET_TIME_MS)
    await client.endSession(await startSessionWithTips(1), FAILURE_REPORT)
    expect(await getUsedCount()).toBe(0)
  })

  it('refunds on a report that arrives after the server settled the session', async () => {
    const id = await startSessionWithTips(1)
    advanceClock(600_000)
    expect(await getUsedCount()).toBe(1)

    await client.endSession(id, FAILURE_REPORT)
    expect(await getUsedCount()).toBe(0)
  })

  it('does not credit the new period for a session charged to the previous one', async () => {
    vi.setSystemTime(RESET_TIME_MS - 1_000)
    const id = await startSessionWithTips(0)
    advanceClock(2_000)
    await startSessionWithTips(1)
    await client.endSession(id, FAILURE_REPORT)

    expect(await getUsedCount()).toBe(1)
  })

  it.each([
    [new AnalyzerOverloadedError(), '503 analyzer_overloaded'],
    [new Error('Worker exited'), '500 internal_error'],
  ])(
    'refunds a stopped session whose first frame failed with %s',
    async (error, expectedOutcome) => {
      context.frameAnalyzer.setScript([() => Promise.reject(error)])
      const id = await startSessionWithTips(0)

      expect(formatOutcome(await client.sendFrame(id, jpegBytes))).toBe(expectedOutcome)
      expect((await client.endSession(id, { endReason: 'stopped' })).body.state).toBe('failed')
      expect(await getUsedCount()).toBe(0)
    }
  )

  it.each([
    ['truncated', 0, 0, jpegBytes.subarray(0, 200)],
    ['oversized', 0, 0, Buffer.concat([jpegBytes], MAX_FRAME_BYTES + 1)],
    ['truncated', 1, 1, jpegBytes.subarray(0, 200)],
  ])(
    'without a report, when a frame is %s after %i tips, gives usedThisPeriod %i',
    async (_name, sentTipCount, usedThisPeriod, frameBytes) => {
      const id = await startSessionWithTips(sentTipCount)
      await client.sendFrame(id, frameBytes)

      expect((await client.endSession(id)).body).toMatchObject({
        isRefunded: usedThisPeriod === 0,
        entitlement: { usedThisPeriod },
      })
    }
  )
})

describe('session expiry', () => {
  it('refunds a session without tips when the entitlement is read at 90 s, once', async () => {
    await startSessionWithTips(1)
    const id = await startSessionWithTips(0)
    advanceClock(89_999)
    expect(await getUsedCount()).toBe(2)
    advanceClock(1)
    expect(await getUsedCount()).toBe(1)

    await client.endSession(id, FAILURE_REPORT)
    expect(await getUsedCount()).toBe(1)
  })

  it('refunds an expired session before the quota check of a new start', async () => {
    for (const tipCount of [1, 1, 0]) await startSessionWithTips(tipCount)
    advanceClock(90_000)

    expect((await client.startSession()).body.entitlement.usedThisPeriod).toBe(3)
  })

  it('records the expiry time as endedAt', async () => {
    const id = await startSessionWithTips(1)
    advanceClock(600_000)
    await client.getEntitlement()

    expect(
      await context.queryRows('select state, ended_at from coaching_sessions where id = $1', [id])
    ).toEqual([{ state: 'ended', ended_at: new Date('2027-01-10T12:01:30Z') }])
  })
})
