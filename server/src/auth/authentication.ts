import { addDays } from 'date-fns/addDays'
import { and, eq } from 'drizzle-orm'
import type { Request } from 'express'
import { createMissingAccountError, lockAccount } from '../accounts/accounts'
import { runTransaction, type Database } from '../db/database'
import { accounts, revokedTokens } from '../db/schema'
import { ApiError } from '../http/api-error'
import type { Dependencies } from '../services/dependencies'
import { TOKEN_LIFETIME_DAYS, type Principal } from '../services/token-service'

/** The extra day covers a refresh in flight, and clock differences between replicas. */
const REVOCATION_LIFETIME_DAYS = TOKEN_LIFETIME_DAYS + 1

/** Rejects with `token_invalid` unless the request has an unrevoked token of an existing account. */
export async function authenticateRequest(
  { database, tokenService }: Dependencies,
  request: Request
): Promise<Principal> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
  if (!token) throw new ApiError('token_invalid', 'Expected header "Authorization: Bearer <token>"')

  const principal = await tokenService.verifyToken(token)
  const { userId, tokenFamilyId } = principal
  const [account] = await database
    .select({ revokedFamilyId: revokedTokens.tokenFamilyId })
    .from(accounts)
    .leftJoin(
      revokedTokens,
      and(eq(revokedTokens.userId, userId), eq(revokedTokens.tokenFamilyId, tokenFamilyId))
    )
    .where(eq(accounts.id, userId))
  if (!account) throw await createMissingAccountError(database, principal)
  if (account.revokedFamilyId) throw new ApiError('token_invalid', 'The token has been revoked')
  return principal
}

export function revokeTokenFamily(database: Database, principal: Principal): Promise<void> {
  const { userId, tokenFamilyId } = principal
  const expiresAt = addDays(new Date(), REVOCATION_LIFETIME_DAYS)
  return runTransaction(database, async (transaction) => {
    await lockAccount(transaction, principal)
    await transaction
      .insert(revokedTokens)
      .values({ userId, tokenFamilyId, expiresAt })
      .onConflictDoNothing()
  })
}
