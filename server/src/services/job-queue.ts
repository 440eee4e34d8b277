import { secondsInDay } from 'date-fns/constants'
import type pg from 'pg'
import PgBoss from 'pg-boss'
import type { Logger } from 'pino'
import { runWithMigrationLock, type Database, type Transaction } from '../db/database'

const MAIL_RETRY_DELAY_SECONDS = 60
const MAIL_RETRY_DAYS = 30
/** A job that stays active for this long, as after a replica was killed, counts as failed. */
const JOB_TIMEOUT_SECONDS = 300

const QUEUES = {
  'support-mail': {
    batchSize: 3,
    retryDelay: MAIL_RETRY_DELAY_SECONDS,
    retryLimit: (MAIL_RETRY_DAYS * secondsInDay) / MAIL_RETRY_DELAY_SECONDS,
    retentionMinutes: (MAIL_RETRY_DAYS * secondsInDay) / 60,
  },
  // A purchase whose check failed becomes due again, so the queue itself does not retry.
  'purchase-check': { batchSize: 10, retryLimit: 0 },
}

type QueueName = keyof typeof QUEUES

/** A job holds only the id of the row that it concerns. */
export interface JobQueue {
  /** The jobs commit or roll back with `transaction`. */
  enqueueJobs(transaction: Transaction, queueName: QueueName, rowIds: string[]): Promise<void>
  /** Claims one batch of due jobs, runs them concurrently and records each result. */
  processJobs(queueName: QueueName, handleJob: (rowId: string) => Promise<void>): Promise<void>
  close(): Promise<void>
}

export async function createJobQueue(database: Database, logger: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ db: adaptClient(database.$client), schedule: false })
  boss.on('error', (error) => logger.warn({ err: error }, 'Job queue maintenance failed'))
  await runWithMigrationLock(database, async () => {
    await boss.start()
    for (const [name, { batchSize, ...retryOptions }] of Object.entries(QUEUES)) {
      await boss.createQueue(name, { name, expireInSeconds: JOB_TIMEOUT_SECONDS, ...retryOptions })
    }
  })

  return {
    async enqueueJobs(transaction, name, rowIds) {
      const jobs = rowIds.map((rowId) => ({ name, data: { rowId } }))
      await boss.insert(jobs, { db: adaptClient(transaction.$client) })
    },

    // boss.work() does not await its complete() and fail() calls, so a database outage during a
    // job would terminate the process with an unhandled rejection.
    async processJobs(queueName, handleJob) {
      const { batchSize } = QUEUES[queueName]
      const jobs = await boss.fetch<{ rowId: string }>(queueName, { batchSize })
      const results = jobs.map(async ({ id, data: { rowId } }) => {
        try {
          await handleJob(rowId)
          await boss.complete(queueName, id)
        } catch (error) {
          logger.error({ err: error, queueName, rowId }, 'Job failed')
          await boss.fail(queueName, id)
        }
      })
      await Promise.all(results)
    },

    close: () => boss.stop({ graceful: false }),
  }
}

function adaptClient(client: pg.Pool | pg.PoolClient): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) }
}
