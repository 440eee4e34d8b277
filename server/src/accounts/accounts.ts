import { eq } from 'drizzle-orm'
import { acquireAdvisoryLock, runTransaction } from '../db/database'
import type { Database, QueryExecutor, Transaction } from '../db/database'
import { accounts, installations, usageCounters, type Account } from '../db/schema'
import { ApiError } from '../http/api-error'
import type { Identity } from '../services/token-service'
import { insertUsageCounter } from './usage-counters'

export async function isInstallationKnown(
  database: Database,
  secretHash: string
): Promise<boolean> {
  return (await database.$count(installations, eq(installations.secretHash, secretHash))) > 0
}

/** Returns the installation's anonymous account, which is recreated after a merge or deletion. */
export function ensureAnonymousAccount(database: Database, secretHash: string): Promise<Identity> {
  return runTransaction(database, async (transaction) => {
    await acquireAdvisoryLock(transaction, `installation:${secretHash}`)
    const installationId = await ensureInstallation(transaction, secretHash)
    const [existingAccount] = await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.installationId, installationId))
    const account = existingAccount ?? (await insertAccount(transaction, { installationId }))
    return { userId: account.id, installationId }
  })
}

/**
 * Inserts an e-mail account if `email` is given, otherwise an anonymous one. The account takes its
 * installation's anchor, so signing in or out does not move the reset date.
 */
export async function insertAccount(
  transaction: Transaction,
  { email, installationId }: Omit<Identity, 'userId'>
): Promise<Account> {
  const createdAt = new Date()
  const anchorAt = installationId
    ? (await getInstallationCounter(transaction, installationId)).anchorAt
    : createdAt
  const usageCounterId = await insertUsageCounter(transaction, anchorAt)
  const [account] = await transaction
    .insert(accounts)
    .values({ ...(email ? { email } : { installationId }), usageCounterId, createdAt })
    .returning()
  return account
}

export async function getInstallationCounter(
  transaction: Transaction,
  installationId: string
): Promise<{ id: string; anchorAt: Date }> {
  const [counter] = await transaction
    .select({ id: usageCounters.id, anchorAt: usageCounters.anchorAt })
    .from(installations)
    .innerJoin(usageCounters, eq(usageCounters.id, installations.usageCounterId))
    .where(eq(installations.id, installationId))
  return counter
}

/** Every transaction that changes an account's sessions, usage or purchases takes this lock first. */
export async function lockAccount(transaction: Transaction, identity: Identity): Promise<Account> {
  const [account] = await transaction
    .select()
    .from(accounts)
    .where(eq(accounts.id, identity.userId))
    .for('update')
  if (!account) throw await createMissingAccountError(transaction, identity)
  return account
}

/** Cascades to sessions, tips and support messages. Installation and purchase usage remains. */
export async function deleteAccountRows(transaction: Transaction, account: Account): Promise<void> {
  await transaction.delete(accounts).where(eq(accounts.id, account.id))
  await transaction.delete(usageCounters).where(eq(usageCounters.id, account.usageCounterId))
}

/** `account_deleted` confirms a deletion to an app that did not receive its reply. */
export async function createMissingAccountError(
  executor: QueryExecutor,
  { email }: Identity
): Promise<ApiError> {
  const isDeleted = email && (await executor.$count(accounts, eq(accounts.email, email))) === 0
  return new ApiError('token_invalid', 'The account of this token was merged or deleted', {
    reason: isDeleted ? 'account_deleted' : undefined,
  })
}

async function ensureInstallation(transaction: Transaction, secretHash: string): Promise<string> {
  const [existingInstallation] = await transaction
    .select()
    .from(installations)
    .where(eq(installations.secretHash, secretHash))
  if (existingInstallation) return existingInstallation.id

  const usageCounterId = await insertUsageCounter(transaction, new Date())
  const [installation] = await transaction
    .insert(installations)
    .values({ secretHash, usageCounterId })
    .returning()
  return installation.id
}
