import { tokenClaimsSchema, tokenResponseSchema, type TokenClaims } from '@smidge/core/api/auth'
import { decodeJwt } from 'jose'
import { createStore, type StoreApi } from 'zustand'
import { ApiError, type ApiClient, type ApiRequest } from '@/lib/api/http-client'
import type { TokenStore } from '@/lib/services/token-store'
import type { TokenVerifier } from './token-verifier'

export interface AccountState {
  /** Null until the app has been online once. */
  claims: TokenClaims | null
}

/** Sends requests as the current account, and creates an anonymous account when there is none. */
export interface AccountSession extends ApiClient {
  store: StoreApi<AccountState>
  /** Verifies `token`, stores it and makes its account the current one. */
  acceptToken(token: string): Promise<void>
  clearToken(): Promise<void>
  /** Extends the stored token's lifetime. Does nothing without one. */
  refreshToken(): Promise<void>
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
  let currentToken = await tokenStore.readSecret('token')
  let pendingAnonymousToken: Promise<string> | null = null
  // A stored token was verified before it was written, so launch needs no key set or network.
  const store = createStore<AccountState>(() => ({
    claims: currentToken ? tokenClaimsSchema.parse(decodeJwt(currentToken)) : null,
  }))

  async function acceptToken(token: string): Promise<void> {
    const claims = await verifyToken(token)
    await tokenStore.writeSecret('token', token)
    currentToken = token
    store.setState({ claims })
  }

  async function clearToken(): Promise<void> {
    currentToken = null
    await tokenStore.deleteSecret('token')
    store.setState({ claims: null })
  }

  async function requestAnonymousToken(): Promise<string> {
    const installationId = (await tokenStore.readSecret('installationId')) ?? crypto.randomUUID()
    await tokenStore.writeSecret('installationId', installationId)
    const { token } = await httpClient.sendRequest({
      method: 'POST',
      path: '/auth/anonymous',
      json: { installationId },
      responseSchema: tokenResponseSchema,
    })
    await acceptToken(token)
    return token
  }

  async function getToken(): Promise<string> {
    if (currentToken) return currentToken
    pendingAnonymousToken ??= requestAnonymousToken().finally(() => (pendingAnonymousToken = null))
    return pendingAnonymousToken
  }

  function sendWithToken<Result>(request: ApiRequest<Result>, token: string): Promise<Result> {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` }
    return httpClient.sendRequest({ ...request, headers })
  }

  async function sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const token = await getToken()
    try {
      return await sendWithToken(request, token)
    } catch (error) {
      if (!isTokenRejection(error)) throw error
      if (currentToken === token) await clearToken()
      return sendWithToken(request, await getToken())
    }
  }

  async function refreshToken(): Promise<void> {
    const previousToken = currentToken
    if (!previousToken) return
    const { token } = await sendRequest({
      method: 'POST',
      path: '/auth/refresh',
      responseSchema: tokenResponseSchema,
    })
    // A sign-in or sign-out during the request takes precedence.
    if (currentToken === previousToken) await acceptToken(token)
  }

  return { store, sendRequest, acceptToken, clearToken, refreshToken }
}

function isTokenRejection(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code !== null
}
