import { eq } from 'drizzle-orm'
import type { Request } from 'express'
import { accounts } from '../db/schema'
import type { Dependencies } from '../dependencies'
import { ApiError } from '../http/api-error'
import { createMissingAccountError } from './accounts'
import type { Principal } from './token-service'

/** Rejects with `token_invalid` unless the request has a valid token of an existing account. */
export async function authenticateRequest(
  { database, tokenService }: Dependencies,
  request: Request
): Promise<Principal> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
  if (!token) throw new ApiError('token_invalid', 'Expected header "Authorization: Bearer <token>"')

  const principal = await tokenService.verifyToken(token)
  const accountCount = await database.$count(accounts, eq(accounts.id, principal.userId))
  if (accountCount === 0) throw createMissingAccountError()
  return principal
}
