import {
  keySetResponseSchema,
  TOKEN_ALGORITHM,
  TOKEN_AUDIENCE,
  TOKEN_ISSUER,
  tokenClaimsSchema,
  type TokenClaims,
} from '@smidge/core/api/auth'
import { createLocalJWKSet, decodeJwt, errors, jwtVerify } from 'jose'
import { z } from 'zod'
import type { ApiClient } from '@/lib/api/http-client'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'

const cachedKeySetSchema = z.object({ keys: keySetResponseSchema.shape.keys.catch([]) })

export type TokenVerifier = (token: string) => Promise<TokenClaims>

/** Verifies tokens against the server's cached public keys, which it refetches on an unknown key. */
export async function loadTokenVerifier(
  httpClient: ApiClient,
  storage: KeyValueStorage
): Promise<TokenVerifier> {
  const keySetStore = await loadPersistedStore(storage, 'key-set', cachedKeySetSchema)

  async function verifyWithCachedKeys(token: string): Promise<TokenClaims> {
    const { payload } = await jwtVerify(token, createLocalJWKSet(keySetStore.getState()), {
      algorithms: [TOKEN_ALGORITHM],
      issuer: TOKEN_ISSUER,
      audience: TOKEN_AUDIENCE,
      // The server enforces expiry. A wrong phone clock must not lock the user out.
      currentDate: new Date((decodeJwt(token).iat ?? 0) * 1000),
    })
    return tokenClaimsSchema.parse(payload)
  }

  return async (token) => {
    try {
      return await verifyWithCachedKeys(token)
    } catch (error) {
      if (!(error instanceof errors.JWKSNoMatchingKey)) throw error
    }
    keySetStore.setState(
      await httpClient.sendRequest({
        method: 'GET',
        path: '/.well-known/jwks.json',
        responseSchema: keySetResponseSchema,
      })
    )
    return verifyWithCachedKeys(token)
  }
}
