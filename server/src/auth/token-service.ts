import { createPublicKey, type KeyObject } from 'node:crypto'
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

const TOKEN_LIFETIME = '90d'

const claimsSchema = tokenClaimsSchema.extend({ installation: z.uuid().optional() })

/** The authenticated caller. */
export interface Principal {
  userId: string
  /** Absent for an anonymous account. */
  email?: string
  /** The installation's row id. Absent after a sign-in that presented no token. */
  installationId?: string
}

export interface TokenService {
  keySet: JSONWebKeySet
  signToken(principal: Principal): Promise<string>
  verifyToken(token: string): Promise<Principal>
}

export async function createTokenService(privateKey: KeyObject): Promise<TokenService> {
  const publicKey = createPublicKey(privateKey)
  const publicJwk = await exportJWK(publicKey)
  const keyId = await calculateJwkThumbprint(publicJwk)

  return {
    keySet: { keys: [{ ...publicJwk, kid: keyId, alg: TOKEN_ALGORITHM, use: 'sig' }] },

    signToken: ({ userId, email, installationId }) =>
      new SignJWT({ email, installation: installationId })
        .setProtectedHeader({ alg: TOKEN_ALGORITHM, kid: keyId })
        .setSubject(userId)
        .setIssuer(TOKEN_ISSUER)
        .setAudience(TOKEN_AUDIENCE)
        .setIssuedAt()
        .setExpirationTime(TOKEN_LIFETIME)
        .sign(privateKey),

    async verifyToken(token) {
      try {
        const { payload } = await jwtVerify(token, publicKey, {
          algorithms: [TOKEN_ALGORITHM],
          issuer: TOKEN_ISSUER,
          audience: TOKEN_AUDIENCE,
        })
        const claims = claimsSchema.parse(payload)
        return { userId: claims.sub, email: claims.email, installationId: claims.installation }
      } catch (error) {
        if (!(error instanceof errors.JOSEError)) throw error
        throw new ApiError('token_invalid', `Bearer token rejected: ${error.message}`)
      }
    },
  }
}
