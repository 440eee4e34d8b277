import {
  tokenClaimsSchema,
  tokenResponseSchema,
  type DeleteAccountOptions,
  type TokenClaims,
  type VerifyCodeRequest,
} from '@smidge/core/api/auth'
import { decodeJwt } from 'jose'
import pLimit from 'p-limit'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import {
  hasErrorCode,
  hasErrorReason,
  isTransientError,
  type ApiClient,
  type ApiRequest,
} from '@/lib/api/http-client'
import type { TokenStore, Unsubscribe } from '@/lib/services/device'
import type { TokenVerifier } from './token-verifier'

/** For the routes that send mail before they reply. The server waits 30 s for an SMTP reply. */
const MAIL_ROUTE_TIMEOUT_MS = 45_000

interface SignOut {
  /** Undefined for an anonymous account. */
  email?: string
  cause: 'requested' | 'token_rejected' | 'account_deleted'
}

export interface AccountState {
  /** Null until the app has been online once. */
  claims: TokenClaims | null
  /** How the previous account stopped being the current one. A sign-in clears it. */
  lastSignOut: SignOut | null
}

/** Sends requests as the current account, and creates an anonymous account when there is none. */
export interface AccountSession extends ApiClient {
  store: StoreApi<AccountState>
  /** Rejects unless `email` is signed in. With undefined, it is the same as `sendRequest`. */
  sendRequestAs<Result>(email: string | undefined, request: ApiRequest<Result>): Promise<Result>
  sendSignInCode(email: string): Promise<void>
  signIn(credentials: VerifyCodeRequest): Promise<void>
  /** Works offline. The token is revoked before the next request. */
  signOut(): Promise<void>
  /** Idempotent, so a repeat resolves if only the reply to an earlier call was lost. */
  deleteAccount(options?: DeleteAccountOptions): Promise<void>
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
  const store = createStore<AccountState>(() => ({ claims: storedClaims, lastSignOut: null }))

  async function acceptToken(token: string): Promise<void> {
    const claims = await verifyToken(token)
    await tokenStore.writeSecret('token', token)
    currentToken = token
    store.setState(claims.email ? { claims, lastSignOut: null } : { claims })
  }

  async function clearToken(cause: SignOut['cause']): Promise<void> {
    await tokenStore.deleteSecret('token')
    currentToken = null
    store.setState(({ claims }) => ({ claims: null, lastSignOut: { email: claims?.email, cause } }))
  }

  async function discardRejectedToken(token: string, error: unknown): Promise<void> {
    if (currentToken !== token) return
    await clearToken(
      hasErrorReason(error, 'account_deleted') ? 'account_deleted' : 'token_rejected'
    )
  }

  async function revokeSignedOutToken(): Promise<void> {
    const token = await tokenStore.readSecret('signedOutToken')
    if (!token) return
    try {
      await sendWithToken(
        { method: 'POST', path: '/auth/sign-out', responseSchema: z.void() },
        token
      )
    } catch (error) {
      if (isTransientError(error)) throw error
    }
    await tokenStore.deleteSecret('signedOutToken')
  }

  async function ensureToken(): Promise<string> {
    if (currentToken) return currentToken
    await revokeSignedOutToken()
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
      if (hasErrorCode(error, 'token_invalid'))
        await runExclusive(discardRejectedToken, token, error)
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

  function runAsAccount<Result>(
    email: string | undefined,
    operation: (token: string) => Promise<Result>
  ): Promise<Result> {
    if (!email) return runWithTokenRetry(operation)
    return email === store.getState().claims?.email
      ? runWithToken(operation)
      : Promise.reject(new Error('email is not the address of the current account'))
  }

  return {
    store,
    sendRequest: (request) => runWithTokenRetry((token) => sendWithToken(request, token)),
    sendRequestAs: (email, request) =>
      runAsAccount(email, (token) => sendWithToken(request, token)),
    sendSignInCode(email) {
      const request = createMailRequest('POST', '/auth/code', { email })
      return runWithTokenRetry((token) => sendWithToken(request, token))
    },
    signIn: (credentials) =>
      runWithTokenRetry((token) =>
        runExclusive(async () => {
          const request = createTokenRequest('/auth/verify', credentials)
          await acceptToken((await sendWithToken(request, token)).token)
        })
      ),
    signOut: () =>
      runExclusive(async () => {
        if (!currentToken) return
        await tokenStore.writeSecret('signedOutToken', currentToken)
        await clearToken('requested')
      }),
    async deleteAccount(options) {
      const query = options?.discardUnsentMessages ? '?discardUnsentMessages=true' : ''
      await runAsAccount(store.getState().claims?.email, (token) =>
        runExclusive(async () => {
          await sendWithToken(createMailRequest('DELETE', `/account${query}`), token)
          await clearToken('account_deleted')
        })
      ).catch((error: unknown) => {
        if (!hasErrorReason(error, 'account_deleted')) throw error
      })
    },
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

function createMailRequest(
  method: 'POST' | 'DELETE',
  path: string,
  json?: object
): ApiRequest<void> {
  return { method, path, json, responseSchema: z.void(), timeoutMs: MAIL_ROUTE_TIMEOUT_MS }
}
