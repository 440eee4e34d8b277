import { setTimeout as delay } from 'node:timers/promises'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { lt } from 'drizzle-orm'
import { SESSION_RETENTION_DAYS } from '@smidge/core/api/auth'
import { deleteSessionsBefore } from './coaching/sessions'
import { rateLimits, revokedTokens, signInCodes } from './db/schema'
import { checkPurchase, enqueueDuePurchaseChecks } from './purchases/purchase-checks'
import type { Dependencies } from './services/dependencies'
import { deleteObsoleteAttachments, deliverSupportMessage } from './support/staff-mail'

interface BackgroundTask {
  intervalMs: number
  runTask(dependencies: Dependencies): Promise<void>
}

/** Every replica runs all of these. Row locks give each unit of work to one of them. */
export const BACKGROUND_TASKS: BackgroundTask[] = [
  { intervalMs: 1_000, runTask: processSupportMail },
  { intervalMs: 10_000, runTask: enqueueDuePurchaseChecks },
  { intervalMs: 1_000, runTask: processPurchaseChecks },
  { intervalMs: millisecondsInHour, runTask: deleteExpiredRows },
]

/** Returns a function that stops the tasks and waits for those in progress. */
export function startBackgroundTasks(dependencies: Dependencies): () => Promise<void> {
  const controller = new AbortController()
  const loops = BACKGROUND_TASKS.map((task) => repeatTask(task, dependencies, controller.signal))
  return async () => {
    controller.abort()
    await Promise.all(loops)
  }
}

async function repeatTask(
  { intervalMs, runTask }: BackgroundTask,
  dependencies: Dependencies,
  signal: AbortSignal
): Promise<void> {
  while (!signal.aborted) {
    await runTask(dependencies).catch((error: unknown) =>
      dependencies.logger.error({ err: error, taskName: runTask.name }, 'Background task failed')
    )
    // The delay rejects only when it is aborted.
    await delay(intervalMs, undefined, { signal }).catch(() => {})
  }
}

function processSupportMail(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies
  return jobQueue.processJobs('support-mail', (id) => deliverSupportMessage(dependencies, id))
}

function processPurchaseChecks(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies
  return jobQueue.processJobs('purchase-check', (id) => checkPurchase(dependencies, id))
}

async function deleteExpiredRows({ database }: Dependencies): Promise<void> {
  const now = new Date()
  const retentionCutoff = new Date(now.getTime() - SESSION_RETENTION_DAYS * millisecondsInDay)
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()))
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now))
  await database.delete(revokedTokens).where(lt(revokedTokens.expiresAt, now))
  await deleteObsoleteAttachments(database, retentionCutoff)
  await deleteSessionsBefore(database, retentionCutoff)
}
