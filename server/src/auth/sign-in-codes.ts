import { SIGN_IN_CODE_LIFETIME_MINUTES, type VerifyCodeRequest } from '@smidge/core/api/auth'
import { addMinutes } from 'date-fns/addMinutes'
import { and, desc, eq, gt, ne, type SQL } from 'drizzle-orm'
import type { QueryExecutor, Transaction } from '../db/database'
import { signInCodes, type SignInCode } from '../db/schema'
import type { Dependencies } from '../services/dependencies'
import type { Principal } from '../services/token-service'

/** Counted for each requester, so that the failures of one cannot invalidate another's code. */
const MAX_ATTEMPTS_PER_CODE = 5

/** The sender of a code request or of an attempt. */
export interface Requester {
  clientKey: string
  principal?: Principal
}

export interface CodeRequest extends VerifyCodeRequest {
  requester: Requester
}

/** `expired`: no code of the address accepts another attempt from this requester. */
type RedemptionResult = 'redeemed' | 'incorrect' | 'expired'

export function getRequesterKey({ clientKey, principal }: Requester): string {
  return principal?.installationId ?? clientKey
}

/** Stores a code that is about to be mailed. The requester's last confirmed code stays valid. */
export async function storeUnconfirmedCode(
  dependencies: Dependencies,
  request: CodeRequest
): Promise<void> {
  const { database } = dependencies
  const hashes = hashRequest(dependencies, request)
  const expiresAt = addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES)
  await database.delete(signInCodes).where(and(matchRequester(hashes), signInCodes.isUnconfirmed))
  await database
    .insert(signInCodes)
    .values({ ...hashes, expiresAt, isUnconfirmed: true })
    .onConflictDoNothing()
}

/** Makes a mailed code the requester's only one. */
export async function confirmCode(dependencies: Dependencies, request: CodeRequest): Promise<void> {
  const { database } = dependencies
  const hashes = hashRequest(dependencies, request)
  await database
    .delete(signInCodes)
    .where(and(matchRequester(hashes), ne(signInCodes.codeHash, hashes.codeHash)))
  await database.update(signInCodes).set({ isUnconfirmed: false }).where(matchCode(hashes))
}

/** Deletes the code if it matches, and otherwise counts a failure, which the caller must commit. */
export async function redeemCode(
  dependencies: Dependencies,
  transaction: Transaction,
  request: CodeRequest
): Promise<RedemptionResult> {
  const hashes = hashRequest(dependencies, request)
  const candidates = await lockCandidateCodes(dependencies, transaction, request)
  // Both operands are keyed hashes, so the comparison's duration reveals nothing about the code.
  if (candidates.some(({ codeHash }) => codeHash === hashes.codeHash)) {
    await transaction.delete(signInCodes).where(matchCode(hashes))
    return 'redeemed'
  }

  for (const candidate of candidates) {
    const { failedRequesterHashes } = candidate
    failedRequesterHashes.push(hashes.requesterHash)
    await transaction.update(signInCodes).set({ failedRequesterHashes }).where(matchCode(candidate))
  }
  return candidates.some((code) => hasAttemptsLeft(code, hashes)) ? 'incorrect' : 'expired'
}

/**
 * Returns the codes that an attempt is compared with: the requester's own and the address's newest.
 * Comparing with all would let many code requests multiply the probability of a correct guess.
 */
export async function lockCandidateCodes(
  dependencies: Dependencies,
  executor: QueryExecutor,
  request: CodeRequest
): Promise<SignInCode[]> {
  const hashes = hashRequest(dependencies, request)
  const unexpiredCodes = await executor
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.emailHash, hashes.emailHash), gt(signInCodes.expiresAt, new Date())))
    .orderBy(desc(signInCodes.expiresAt), signInCodes.codeHash)
    .for('update')

  // A code that was requested without a token is stored under the client's address.
  const ownerHash = unexpiredCodes.some((code) => code.requesterHash === hashes.requesterHash)
    ? hashes.requesterHash
    : hashRequester(dependencies, request.email, request.requester.clientKey)
  return unexpiredCodes
    .filter((code, index) => index === 0 || code.requesterHash === ownerHash)
    .filter((code) => hasAttemptsLeft(code, hashes))
}

export async function deleteSignInCodes(
  dependencies: Dependencies,
  transaction: Transaction,
  email: string
): Promise<void> {
  await transaction
    .delete(signInCodes)
    .where(eq(signInCodes.emailHash, hashEmail(dependencies, email)))
}

type RequestHashes = Record<'emailHash' | 'codeHash' | 'requesterHash', string>

function hashRequest(
  dependencies: Dependencies,
  { email, code, requester }: CodeRequest
): RequestHashes {
  return {
    emailHash: hashEmail(dependencies, email),
    codeHash: dependencies.computeHash('sign-in-code', `${code}:${email}`),
    requesterHash: hashRequester(dependencies, email, getRequesterKey(requester)),
  }
}

function hashEmail({ computeHash }: Dependencies, email: string): string {
  return computeHash('sign-in-email', email)
}

function hashRequester({ computeHash }: Dependencies, email: string, requesterKey: string): string {
  return computeHash('sign-in-requester', `${requesterKey} ${email}`)
}

function hasAttemptsLeft(code: SignInCode, { requesterHash }: RequestHashes): boolean {
  const failureCount = code.failedRequesterHashes.filter((hash) => hash === requesterHash).length
  return failureCount < MAX_ATTEMPTS_PER_CODE
}

function matchRequester({ emailHash, requesterHash }: RequestHashes): SQL | undefined {
  return and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.requesterHash, requesterHash))
}

function matchCode({ emailHash, codeHash }: RequestHashes | SignInCode): SQL | undefined {
  return and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash))
}
