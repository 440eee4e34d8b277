import { entitlementSchema } from '@smidge/core/entitlement/entitlement'
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT } from 'jose'
import { describe, expect, it, vi } from 'vitest'
import { loadAccountSession } from '@/lib/account/account-session'
import { loadTokenVerifier } from '@/lib/account/token-verifier'
import { createHttpClient } from '@/lib/api/http-client'
import { createMemoryStorage, createMemoryTokenStore } from '../support/memory-storage'
import { server, setUpAccountServer } from './account-fixture'

setUpAccountServer()

const ENTITLEMENT_REQUEST = {
  method: 'GET',
  path: '/entitlement',
  responseSchema: entitlementSchema,
}

async function loadSession(tokenStore = createMemoryTokenStore(), fetchFunction = fetch) {
  const httpClient = createHttpClient({ apiUrl: `${server.url}/`, fetch: fetchFunction })
  const verifyToken = await loadTokenVerifier(httpClient, createMemoryStorage())
  return loadAccountSession({ httpClient, tokenStore, verifyToken })
}

async function createRegisteredTokenStore() {
  const tokenStore = createMemoryTokenStore()
  await (await loadSession(tokenStore)).sendRequest(ENTITLEMENT_REQUEST)
  return { tokenStore, token: await tokenStore.readSecret('token') }
}

async function signWithOtherKey(token) {
  const { privateKey } = await generateKeyPair('ES256')
  return new SignJWT(decodeJwt(token))
    .setProtectedHeader(decodeProtectedHeader(token))
    .sign(privateKey)
}

describe('AccountSession', () => {
  it('creates one anonymous account for concurrent first requests', async () => {
    const fetchSpy = vi.fn(fetch)
    const session = await loadSession(undefined, fetchSpy)

    const [entitlement] = await Promise.all(
      [1, 2, 3].map(() => session.sendRequest(ENTITLEMENT_REQUEST))
    )

    expect(fetchSpy.mock.calls.filter(([url]) => url.endsWith('/auth/anonymous'))).toHaveLength(1)
    expect(session.store.getState().claims.sub).toBe(entitlement.userId)
  })

  it('rejects a token that the server did not sign and keeps the stored token', async () => {
    const { tokenStore, token } = await createRegisteredTokenStore()
    const forgedToken = await signWithOtherKey(token)
    const session = await loadSession(tokenStore, async (url, init) =>
      url.endsWith('/auth/refresh') ? Response.json({ token: forgedToken }) : fetch(url, init)
    )

    await expect(session.refreshToken()).rejects.toThrow(/signature/)
    expect(await tokenStore.readSecret('token')).toBe(token)
  })

  it('replaces a token that the server rejects and repeats the request', async () => {
    const { tokenStore, token } = await createRegisteredTokenStore()
    await tokenStore.writeSecret('token', await signWithOtherKey(token))

    const entitlement = await (await loadSession(tokenStore)).sendRequest(ENTITLEMENT_REQUEST)

    expect(entitlement.monthlyQuota).toBe(3)
  })

  it('replaces a malformed stored token', async () => {
    const tokenStore = createMemoryTokenStore()
    await tokenStore.writeSecret('token', 'truncated')

    const entitlement = await (await loadSession(tokenStore)).sendRequest(ENTITLEMENT_REQUEST)

    expect(decodeJwt(await tokenStore.readSecret('token')).sub).toBe(entitlement.userId)
  })

  it.each([
    ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
    ["a captive portal's 401", async () => new Response('<html>', { status: 401 })],
  ])('keeps the account after %s', async (_cause, fetchFunction) => {
    const { tokenStore, token } = await createRegisteredTokenStore()
    const session = await loadSession(tokenStore, fetchFunction)

    await expect(session.refreshToken()).rejects.toThrow()

    expect(await tokenStore.readSecret('token')).toBe(token)
    expect(session.store.getState().claims.sub).toBe(decodeJwt(token).sub)
  })
})
