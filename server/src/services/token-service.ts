import { createPublicKey, randomUUID, type KeyObject } from 'node:crypto'
import { calculateJwkThumbprint, errors, exportJWK, jwtVerify, SignJWT } from 'jose'
import type { JSONWebKeySet } from 'jose'
import { z } from 'zod'
import {
  TOKEN_ALGORITHM,
  TOKEN_AUDIENCE,
  TOKEN_ISSUER,
  tokenClaimsSchema,
} from '@smidge/core/api/auth'
import { ApiError } from '../http/api-error'

export const TOKEN_LIFETIME_DAYS = 90

const claimsSchema = tokenClaimsSchema.extend({
  installation: z.uuid().optional(),
  sid: z.uuid().optional(),
})

export interface Identity {
  userId: string
  /** Absent for an anonymous account. */
  email?: string
  /** The installation's row id. Absent after a sign-in that presented no token. */
  installationId?: string
}

/** The authenticated caller. */
export interface Principal extends Identity {
  /** Shared by a token and those refreshed from it, which a sign-out revokes together. */
  tokenFamilyId: string
}

export interface TokenService {
  keySet: JSONWebKeySet
  /** Starts a new token family unless `tokenFamilyId` is given. */
  signToken(identity: Identity, tokenFamilyId?: string): Promise<string>
  verifyToken(token: string): Promise<Principal>
}

export async function createTokenService(privateKey: KeyObject): Promise<TokenService> {
  const publicKey = createPublicKey(privateKey)
  const publicJwk = await exportJWK(publicKey)
  const keyId = await calculateJwkThumbprint(publicJwk)

  return {
    keySet: { keys: [{ ...publicJwk, kid: keyId, alg: TOKEN_ALGORITHM, use: 'sig' }] },

    signToken: ({ userId, email, installationId }, tokenFamilyId = randomUUID()) =>
      new SignJWT({ email, installation: installationId, sid: tokenFamilyId })
        .setProtectedHeader({ alg: TOKEN_ALGORITHM, kid: keyId })
        .setSubject(userId)
        .setIssuer(TOKEN_ISSUER)
        .setAudience(TOKEN_AUDIENCE)
        .setIssuedAt()
        .setExpirationTime(`${TOKEN_LIFETIME_DAYS}d`)
        .sign(privateKey),

    async verifyToken(token) {
      try {
        const { payload } = await jwtVerify(token, publicKey, {
          algorithms: [TOKEN_ALGORITHM],
          issuer: TOKEN_ISSUER,
          audience: TOKEN_AUDIENCE,
        })
        const { sub, email, installation, sid } = claimsSchema.parse(payload)
        // Tokens of version 1.0 have no `sid`, so those of one installation form a family.
        const tokenFamilyId = sid ?? installation ?? sub
        return { userId: sub, email, installationId: installation, tokenFamilyId }
      } catch (error) {
        if (!(error instanceof errors.JOSEError)) throw error
        throw new ApiError('token_invalid', `Bearer token rejected: ${error.message}`)
      }
    },
  }
}
