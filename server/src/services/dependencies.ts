import { createHmac, type KeyObject } from 'node:crypto'
import type { Logger } from 'pino'
import type { FrameAnalyzer } from '../analysis/frame-analyzer'
import type { RateLimitOverrides } from '../config/rate-limits'
import { connectDatabase, migrateDatabase, type Database } from '../db/database'
import type { StoreVerifiers } from '../stores/store-verifier'
import { createJobQueue, type JobQueue } from './job-queue'
import { createSmtpMailer, type Mailer } from './mailer'
import { createRateLimiter, type KeyedHash, type RateLimiter } from './rate-limiter'
import { createTokenService, type TokenService } from './token-service'

export interface Secrets {
  /** A P-256 private key. */
  tokenSigningKey: KeyObject
  hashSecret: string
}

export interface Settings extends Secrets {
  databaseUrl: string
  databasePoolSize?: number
  migrationDirectory: string
  smtpUrl: string
  mailFrom: string
  supportEmail: string
  trustedProxyCount: number
  rateLimitOverrides: RateLimitOverrides
}

/** The collaborators that each entry point constructs itself. */
interface Adapters {
  logger: Logger
  frameAnalyzer: FrameAnalyzer
  storeVerifiers: StoreVerifiers
}

export interface Dependencies extends Adapters {
  settings: Settings
  database: Database
  tokenService: TokenService
  rateLimiter: RateLimiter
  computeHash: KeyedHash
  mailer: Mailer
  jobQueue: JobQueue
}

/** Connects to the database and migrates it. */
export async function createDependencies(
  settings: Settings,
  adapters: Adapters
): Promise<Dependencies> {
  const database = connectDatabase(settings.databaseUrl, adapters.logger, settings.databasePoolSize)
  await migrateDatabase(database, settings.migrationDirectory)
  const computeHash: KeyedHash = (purpose, value) =>
    createHmac('sha256', settings.hashSecret).update(`${purpose}\0${value}`).digest('base64url')
  return {
    ...adapters,
    settings,
    database,
    computeHash,
    tokenService: await createTokenService(settings.tokenSigningKey),
    rateLimiter: createRateLimiter(database, computeHash, settings.rateLimitOverrides),
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    jobQueue: await createJobQueue(database, adapters.logger),
  }
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await Promise.all([dependencies.frameAnalyzer.close(), dependencies.jobQueue.close()])
  await dependencies.database.$client.end()
}
