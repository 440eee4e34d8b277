import { randomUUID } from 'node:crypto'
import { createLocalJWKSet, decodeJwt, jwtVerify, UnsecuredJWT, type JSONWebKeySet } from 'jose'
import { describe, expect, it } from 'vitest'
import { TOKEN_AUDIENCE, TOKEN_ISSUER } from '@smidge/core/api/auth'
import { ApiClient } from '../../../dev/server/api-client'
import { generateSecrets } from '../../../dev/server/secrets'
import { createTokenService } from '../../src/services/token-service'
import { formatOutcome, runInParallel } from '../fixtures/requests'
import { advanceClock, DAY_MS } from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const context = setUpTestServer()

describe('POST /auth/anonymous', () => {
  it('issues a 90-day token that verifies against the public key set', async () => {
    const client = await context.client.createAnonymousClient()
    const { body: keySet } = await context.client.sendRequest<JSONWebKeySet>(
      'GET',
      '/.well-known/jwks.json'
    )
    const { payload } = await jwtVerify(client.token!, createLocalJWKSet(keySet), {
      algorithms: ['ES256'],
      issuer: TOKEN_ISSUER,
      audience: TOKEN_AUDIENCE,
    })

    expect(keySet.keys[0]).not.toHaveProperty('d')
    expect((payload.exp! - payload.iat!) * 1_000).toBe(90 * DAY_MS)
    expect(await client.getEntitlement()).toEqual({
      userId: payload.sub,
      tier: 'free',
      period: null,
      isTrial: false,
      expiresAt: null,
      monthlyQuota: 3,
      usedThisPeriod: 0,
      periodResetAt: expect.any(String),
    })
  })

  it('returns one account for parallel repeats of an installationId in either case', async () => {
    const installationId = randomUUID()
    const clients = await runInParallel(8, (index) =>
      context.client.createAnonymousClient(
        index % 2 ? installationId.toUpperCase() : installationId
      )
    )

    expect(new Set(clients.map(({ token }) => decodeJwt(token!).sub)).size).toBe(1)
  })

  it('exposes the installationId in neither the database nor the token', async () => {
    const installationId = randomUUID()
    const { token } = await context.client.createAnonymousClient(installationId)
    const rows = await context.queryRows('select * from installations')

    expect(JSON.stringify([rows, decodeJwt(token!)])).not.toContain(installationId)
  })

  it('returns 400 naming installationId when it is not a UUID', async () => {
    const response = await context.client.sendRequest('POST', '/auth/anonymous', {
      installationId: 'phone',
    })

    expect(formatOutcome(response)).toBe('400 request_invalid')
    expect(response.body.error?.message).toContain('installationId')
  })
})

describe('bearer authentication', () => {
  const requestEntitlement = async (token?: string) =>
    formatOutcome(await new ApiClient(context.server.url, token).sendRequest('GET', '/entitlement'))

  it.each([
    ['POST', '/auth/refresh'],
    ['POST', '/auth/sign-out'],
    ['DELETE', '/account'],
    ['DELETE', '/entitlement/receipt'],
    ['GET', '/entitlement'],
    ['POST', '/entitlement/verify'],
    ['POST', '/support'],
    ['POST', '/coach/sessions'],
    ['POST', '/coach/sessions/1/frame'],
    ['POST', '/coach/sessions/1/end'],
  ])('returns 401 for %s %s without a token', async (method, path) => {
    expect(formatOutcome(await context.client.sendRequest(method, path))).toBe('401 token_invalid')
  })

  it('returns 401 for a malformed, an unsigned and a foreign-signed token', async () => {
    const claims = decodeJwt((await context.client.createAnonymousClient()).token!)
    const foreignService = await createTokenService(generateSecrets().tokenSigningKey)
    const foreignToken = await foreignService.signToken({ userId: claims.sub! })

    for (const token of ['abc', new UnsecuredJWT(claims).encode(), foreignToken]) {
      expect(await requestEntitlement(token)).toBe('401 token_invalid')
    }
  })

  it('accepts a refreshed token after the original has expired', async () => {
    const client = await context.client.createAnonymousClient()
    advanceClock(89 * DAY_MS)
    const refreshedClient = await client.obtainToken('/auth/refresh')
    advanceClock(2 * DAY_MS)

    const { sub, installation } = decodeJwt(client.token!)
    expect(decodeJwt(refreshedClient.token!)).toMatchObject({ sub, installation })
    expect(await requestEntitlement(client.token)).toBe('401 token_invalid')
    expect(await requestEntitlement(refreshedClient.token)).toBe('200')
  })
})
