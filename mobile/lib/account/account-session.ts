import {
  tokenClaimsSchema,
  tokenResponseSchema,
  type TokenClaims,
  type VerifyCodeRequest,
} from '@smidge/core/api/auth'
import { decodeJwt } from 'jose'
import pLimit from 'p-limit'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { hasErrorCode, type ApiClient, type ApiRequest } from '@/lib/api/http-client'
import type { TokenStore, Unsubscribe } from '@/lib/services/device'
import type { TokenVerifier } from './token-verifier'

export interface AccountState {
  /** Null until the app has been online once. */
  claims: TokenClaims | null
  /** The address that was signed in until the server rejected its token. */
  expiredEmail: string | null
}

/** Sends requests as the current account, and creates an anonymous account when there is none. */
export interface AccountSession extends ApiClient {
  store: StoreApi<AccountState>
  signIn(credentials: VerifyCodeRequest): Promise<void>
  /** Works offline. */
  signOut(): Promise<void>
  deleteAccount(): Promise<void>
  /** Extends the stored token's lifetime. Does nothing without one. */
  refreshToken(): Promise<void>
  /** Calls `listener` when an account stops being the current one. */
  subscribeToAccountChange(listener: (previousClaims: TokenClaims) => void): Unsubscribe
}

interface AccountSessionDependencies {
  httpClient: ApiClient
  tokenStore: TokenStore
  verifyToken: TokenVerifier
}

export async function loadAccountSession({
  httpClient,
  tokenStore,
  verifyToken,
}: AccountSessionDependencies): Promise<AccountSession> {
  const storedToken = await tokenStore.readSecret('token')
  const storedClaims = storedToken ? decodeStoredClaims(storedToken) : null
  let currentToken = storedClaims && storedToken
  let pendingToken: Promise<string> | null = null
  // Sign-in invalidates the anonymous token. A request that then gets a 401 must wait for the
  // e-mail account's token, or it would replace that token with a new anonymous one.
  const runExclusive = pLimit(1)
  const store = createStore<AccountState>(() => ({ claims: storedClaims, expiredEmail: null }))

  async function acceptToken(token: string): Promise<void> {
    const claims = await verifyToken(token)
    await tokenStore.writeSecret('token', token)
    currentToken = token
    store.setState(claims.email ? { claims, expiredEmail: null } : { claims })
  }

  async function clearToken(): Promise<void> {
    await tokenStore.deleteSecret('token')
    currentToken = null
    store.setState({ claims: null })
  }

  async function discardRejectedToken(token: string): Promise<void> {
    if (currentToken !== token) return
    const email = store.getState().claims?.email
    await clearToken()
    if (email) store.setState({ expiredEmail: email })
  }

  async function ensureToken(): Promise<string> {
    if (currentToken) return currentToken
    const installationId = (await tokenStore.readSecret('installationId')) ?? crypto.randomUUID()
    await tokenStore.writeSecret('installationId', installationId)
    const request = createTokenRequest('/auth/anonymous', { installationId })
    const { token } = await httpClient.sendRequest(request)
    await acceptToken(token)
    return token
  }

  async function getToken(): Promise<string> {
    if (currentToken) return currentToken
    pendingToken ??= runExclusive(ensureToken).finally(() => (pendingToken = null))
    return pendingToken
  }

  function sendWithToken<Result>(request: ApiRequest<Result>, token: string): Promise<Result> {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` }
    return httpClient.sendRequest({ ...request, headers })
  }

  /** Runs `operation` with the current token, and discards the token if the server rejects it. */
  async function runWithToken<Result>(
    operation: (token: string) => Promise<Result>
  ): Promise<Result> {
    const token = await getToken()
    try {
      return await operation(token)
    } catch (error) {
      if (hasErrorCode(error, 'token_invalid')) await runExclusive(discardRejectedToken, token)
      throw error
    }
  }

  /** Repeats `operation` once, as the next account, if the server rejects the token. */
  function runWithTokenRetry<Result>(
    operation: (token: string) => Promise<Result>
  ): Promise<Result> {
    return runWithToken(operation).catch((error: unknown) => {
      if (!hasErrorCode(error, 'token_invalid')) throw error
      return runWithToken(operation)
    })
  }

  return {
    store,
    sendRequest: (request) => runWithTokenRetry((token) => sendWithToken(request, token)),
    signIn: (credentials) =>
      runWithTokenRetry((token) =>
        runExclusive(async () => {
          const request = createTokenRequest('/auth/verify', credentials)
          await acceptToken((await sendWithToken(request, token)).token)
        })
      ),
    signOut: () => runExclusive(clearToken),
    // Not retried: that would delete a new anonymous account and report success.
    deleteAccount: () =>
      runWithToken((token) =>
        runExclusive(async () => {
          await sendWithToken(
            { method: 'DELETE', path: '/account', responseSchema: z.void() },
            token
          )
          await clearToken()
        })
      ),
    async refreshToken() {
      const previousToken = currentToken
      if (!previousToken) return
      const request = createTokenRequest('/auth/refresh')
      const response = await runWithTokenRetry((token) => sendWithToken(request, token))
      await runExclusive(async () => {
        // A sign-in or sign-out during the request takes precedence.
        if (currentToken === previousToken) await acceptToken(response.token)
      })
    },
    subscribeToAccountChange: (listener) =>
      store.subscribe(({ claims }, { claims: previousClaims }) => {
        if (previousClaims && previousClaims.sub !== claims?.sub) listener(previousClaims)
      }),
  }
}

/** A stored token was verified before it was written, so launch needs no key set or network. */
function decodeStoredClaims(token: string): TokenClaims | null {
  try {
    return tokenClaimsSchema.parse(decodeJwt(token))
  } catch {
    // The iOS keychain survives a reinstall, so a malformed token would fail every launch.
    return null
  }
}

function createTokenRequest(path: string, json?: object): ApiRequest<{ token: string }> {
  return { method: 'POST', path, json, responseSchema: tokenResponseSchema }
}
