import type { KeyObject } from 'node:crypto'
import type { Logger } from 'pino'
import type { FrameAnalyzer } from './analysis/frame-analyzer'
import { createKeyedHash, type KeyedHash } from './auth/keyed-hash'
import { createTokenService, type TokenService } from './auth/token-service'
import { connectDatabase, migrateDatabase, type Database } from './db/database'
import type { StoreVerifiers } from './entitlement/stores/store-verifier'
import { createRateLimiter, type RateLimiter, type RateLimitOverrides } from './http/rate-limiter'
import { createJobQueue, type JobQueue } from './jobs/job-queue'
import { createSmtpMailer, type Mailer } from './mail/mailer'

export interface Secrets {
  /** A P-256 private key. */
  tokenSigningKey: KeyObject
  hashSecret: string
}

export interface Settings extends Secrets {
  databaseUrl: string
  databasePoolSize?: number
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
  await migrateDatabase(database)
  const computeHash = createKeyedHash(settings.hashSecret)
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
