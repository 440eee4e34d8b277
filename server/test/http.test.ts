import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { IncomingMessage, request as createHttpRequest } from 'node:http'
import { describe, expect, it, vi } from 'vitest'
import { startHttpServer } from '../src/http/http-server'
import { formatOutcome } from './fixtures/requests'
import { createEmail } from './fixtures/test-data'
import { setUpTestServer } from './fixtures/test-server'

const rateLimitOverrides = {
  installationsPerClient: 1,
  codesPerClient: 1,
  codeAttemptsPerClient: 1,
}
const contextByProxyCount = [0, 1].map((trustedProxyCount) =>
  setUpTestServer({ settings: { trustedProxyCount, rateLimitOverrides } })
)

describe('request parsing', () => {
  const [context] = contextByProxyCount

  it.each([
    ['malformed JSON', '/auth/anonymous', '{', '400 request_invalid'],
    ['a body above 32 KB', '/auth/anonymous', ' '.repeat(40_000), '413 request_too_large'],
    ['a malformed path', '/coach/sessions/%E0/end', '', '400 request_invalid'],
  ])('returns a JSON error for %s', async (_name, path, body, expectedOutcome) => {
    const response = await context.client.sendRequest('POST', path, Buffer.from(body), {
      'Content-Type': 'application/json',
    })

    expect(formatOutcome(response)).toBe(expectedOutcome)
  })

  it.each([
    ['/auth/code', 'application/json'],
    ['/support', 'multipart/form-data; boundary=x'],
  ])('closes the connection of a stalled upload to %s', async (path, contentType) => {
    const { token } = await context.signIn(context.client, createEmail())
    await context.queryRows('truncate rate_limits')
    // Fake timers do not apply to sockets, so the idle timeout is shortened instead.
    const { setTimeout: setIdleTimeout } = IncomingMessage.prototype
    vi.spyOn(IncomingMessage.prototype, 'setTimeout').mockImplementation(function (
      this: IncomingMessage,
      timeoutMs
    ) {
      return setIdleTimeout.call(this, timeoutMs / 100)
    })
    const request = createHttpRequest(context.server.url + path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': contentType,
        'Content-Length': 100,
      },
    })
    request.write('-')

    await expect(once(request, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' })
  })

  it('returns 413 from Content-Length alone, before the body is sent', async () => {
    const request = createHttpRequest(`${context.server.url}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Length': 1e9 },
    })
    request.flushHeaders()
    const [response] = await once(request, 'response')
    request.destroy()

    expect(response.statusCode).toBe(413)
  })
})

describe.each([0, 1])('per-client limits with trustedProxyCount %i', (trustedProxyCount) => {
  const context = contextByProxyCount[trustedProxyCount]

  it.each([
    ['/auth/anonymous', () => ({ installationId: randomUUID() })],
    ['/auth/code', () => ({ email: createEmail() })],
    ['/auth/verify', () => ({ email: createEmail(), code: '123456' })],
  ])('count %s by the address that a trusted proxy appended', async (path, createBody) => {
    const isLimited = async (forwardedFor: string) =>
      (
        await context.client.sendRequest('POST', path, createBody(), {
          'X-Forwarded-For': forwardedFor,
        })
      ).status === 429

    expect(await isLimited('2001:db8::1')).toBe(false)
    expect(await isLimited('2001:db8::2')).toBe(true)
    expect(await isLimited('192.0.2.1, 2001:db8::1')).toBe(true)
    expect(await isLimited('192.0.2.1')).toBe(trustedProxyCount === 0)
    expect(await isLimited('::ffff:192.0.2.1')).toBe(true)
    expect(await isLimited('192.0.2.1:4711')).toBe(true)
    expect(await isLimited('[2001:db8::3]:4711')).toBe(true)
    expect(await isLimited('192.0.2.2:4711')).toBe(trustedProxyCount === 0)
  })
})

describe('HTTP server shutdown', () => {
  it('completes a request in flight and refuses new connections', async () => {
    let closePromise: Promise<void> | undefined
    const httpServer = await startHttpServer(
      (_request, response) => {
        closePromise = httpServer.close()
        setTimeout(() => response.end('complete'), 120)
      },
      { port: 0, host: '127.0.0.1' }
    )
    const url = `http://127.0.0.1:${httpServer.port}`

    expect(await (await fetch(url)).text()).toBe('complete')
    await closePromise
    await expect(fetch(url)).rejects.toThrow('fetch failed')
  })
})
