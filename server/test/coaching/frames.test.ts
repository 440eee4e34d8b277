import { beforeEach, describe, expect, it, vi } from 'vitest'
import { frameResponseSchema } from '@smidge/core/api/coaching'
import { DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import { MAX_FRAME_BYTES } from '@smidge/core/coaching/limits'
import type { ApiClient } from '../../../dev/server/api-client'
import { CANNED_TIPS, createCannedResponse } from '../../../dev/server/scripted-frame-analyzer'
import { countOutcomes, formatOutcome, runInParallel } from '../fixtures/requests'
import { advanceClock, createImage } from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const context = setUpTestServer()
const cannedResponse = createCannedResponse(CANNED_TIPS[0])
const jpegBytes = await createImage().jpeg().toBuffer()
const invalidFrames = [
  ['an empty body', new Uint8Array(), '415 frame_not_jpeg'],
  ['a PNG', await createImage().png().toBuffer(), '415 frame_not_jpeg'],
  ['a truncated JPEG', jpegBytes.subarray(0, jpegBytes.length / 2), '422 frame_corrupt'],
  [
    'a 1,025 px edge',
    await createImage(1_025, 512).jpeg().toBuffer(),
    '422 frame_dimensions_invalid',
  ],
  [
    '256 KB plus one byte',
    Buffer.concat([jpegBytes], MAX_FRAME_BYTES + 1),
    '413 request_too_large',
  ],
] as const
let client: ApiClient
let sessionId: string
let framePath: string

beforeEach(async () => {
  advanceClock(0)
  client = await context.client.createAnonymousClient()
  sessionId = (await client.startSession()).body.id
  framePath = `/coach/sessions/${sessionId}/frame`
})

async function readSessionRow() {
  return (await context.queryRows('select * from coaching_sessions where id = $1', [sessionId]))[0]
}

describe('POST /coach/sessions/:id/frame', () => {
  it('returns the analysis and records the tip and the scene type', async () => {
    const { body } = await client.sendFrame(sessionId, jpegBytes)
    const { kind, text } = cannedResponse.tip

    expect(frameResponseSchema.parse(body)).toEqual(cannedResponse)
    expect(await readSessionRow()).toMatchObject({ tips_given: 1, scene_type: 'pet' })
    expect(
      await context.queryRows('select * from coach_tips where session_id = $1', [sessionId])
    ).toMatchObject([{ kind, text, spoken_at: new Date() }])
  })

  it('passes the camera state of the query to the analyzer', async () => {
    const analyzeFrame = vi.fn().mockResolvedValue(cannedResponse)
    context.frameAnalyzer.setScript([analyzeFrame])
    const cameraState = { ...DEFAULT_CAMERA_STATE, lens: 'front', zoomFactor: 1.5 }
    const query = new URLSearchParams({ camera: JSON.stringify(cameraState) })
    await client.sendRequest('POST', `${framePath}?${query}`, jpegBytes)

    expect(analyzeFrame.mock.calls[0][0].cameraState).toEqual(cameraState)
  })

  it.each(['{', '{"lens":"side"}'])(
    'returns 400 naming camera for the value %s',
    async (camera) => {
      const query = new URLSearchParams({ camera })
      const response = await client.sendRequest('POST', `${framePath}?${query}`, jpegBytes)

      expect(formatOutcome(response)).toBe('400 request_invalid')
      expect(response.body.error?.message).toMatch(/^camera/)
    }
  )

  it.each(invalidFrames)(
    'rejects %s and keeps the session active',
    async (_name, bytes, expectedOutcome) => {
      expect(formatOutcome(await client.sendFrame(sessionId, bytes))).toBe(expectedOutcome)
      expect(await readSessionRow()).toMatchObject({ state: 'active', tips_given: 0 })
    }
  )

  it.each(['', 'application/octet-stream', 'image/jpg'])(
    'accepts a JPEG with Content-Type %j',
    async (contentType) => {
      const response = await client.sendRequest('POST', framePath, jpegBytes, {
        'Content-Type': contentType,
      })

      expect(response.body).toEqual(cannedResponse)
    }
  )

  it('returns 415 naming the expected encoding for a multipart body', async () => {
    const form = new FormData()
    form.set('frame', new Blob([jpegBytes]))
    const response = await client.sendRequest('POST', framePath, form)

    expect(formatOutcome(response)).toBe('415 frame_not_jpeg')
    expect(response.body.error?.message).toContain('raw bytes')
  })

  it("returns 404 for another account's session and for a malformed id", async () => {
    const otherClient = await context.client.createAnonymousClient()

    expect(formatOutcome(await otherClient.sendFrame(sessionId, jpegBytes))).toBe(
      '404 session_not_found'
    )
    expect(formatOutcome(await client.sendFrame('1', jpegBytes))).toBe('404 session_not_found')
  })

  it('returns 409 from 90 s after the start', async () => {
    advanceClock(89_999)
    expect(formatOutcome(await client.sendFrame(sessionId, jpegBytes))).toBe('200')
    advanceClock(1)
    expect(formatOutcome(await client.sendFrame(sessionId, jpegBytes))).toBe('409 session_ended')
  })

  it('returns 409 and no tip for a session that was refunded during analysis', async () => {
    context.frameAnalyzer.setScript([
      () => client.endSession(sessionId, { endReason: 'failed' }).then(() => cannedResponse),
    ])

    expect(formatOutcome(await client.sendFrame(sessionId, jpegBytes))).toBe('409 session_ended')
    expect(await readSessionRow()).toMatchObject({ is_refunded: true, tips_given: 0 })
  })

  it('cancels the analysis of an aborted request, and does not count its tip', async () => {
    const analyzeFrame = vi.spyOn(context.frameAnalyzer, 'analyzeFrame')
    const controller = new AbortController()
    const analyzeAfterAbort = vi.fn(async () => {
      controller.abort()
      await vi.waitUntil(() => context.logLines.some((line) => line.includes(framePath)), 30_000)
      return cannedResponse
    })
    context.frameAnalyzer.setScript([analyzeAfterAbort, cannedResponse])
    const abortedRequest = fetch(context.server.url + framePath, {
      method: 'POST',
      headers: { Authorization: `Bearer ${client.token}`, 'Content-Type': 'image/jpeg' },
      body: jpegBytes,
      signal: controller.signal,
    })
    await expect(abortedRequest).rejects.toThrow('aborted')
    await analyzeAfterAbort.mock.results[0].value
    expect(analyzeFrame.mock.calls[0][1]?.aborted).toBe(true)
    await client.sendFrame(sessionId, jpegBytes)

    expect(await readSessionRow()).toMatchObject({ tips_given: 1 })
  })

  it('returns 429 with Retry-After above 20 frames in 15 s', async () => {
    const responses = await runInParallel(22, () => client.sendFrame(sessionId, jpegBytes))

    expect(countOutcomes(responses)).toEqual({ 200: 20, '429 rate_limited': 2 })
    expect(responses.find(({ status }) => status === 429)?.headers.get('Retry-After')).toBe('15')
    advanceClock(15_000)
    expect(formatOutcome(await client.sendFrame(sessionId, jpegBytes))).toBe('200')
  })
})
