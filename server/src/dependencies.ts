import type { KeyObject } from 'node:crypto'
import type { Logger } from 'pino'
import type { FrameAnalyzer } from './analysis/frame-analyzer'
import { createKeyedHash, type KeyedHash } from './auth/keyed-hash'
import { createTokenService, type TokenService } from './auth/token-service'
import { connectDatabase, migrateDatabase, type Database } from './db/database'
import { createRateLimiter, type RateLimiter, type RateLimitOverrides } from './http/rate-limiter'

export interface Secrets {
  /** A P-256 private key. */
  tokenSigningKey: KeyObject
  hashSecret: string
}

export interface Settings extends Secrets {
  databaseUrl: string
  databasePoolSize?: number
  trustedProxyCount: number
  rateLimitOverrides: RateLimitOverrides
}

/** The collaborators that each entry point constructs itself. */
export interface Adapters {
  logger: Logger
  frameAnalyzer: FrameAnalyzer
}

export interface Dependencies extends Adapters {
  settings: Settings
  database: Database
  tokenService: TokenService
  rateLimiter: RateLimiter
  computeHash: KeyedHash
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
  }
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.frameAnalyzer.close()
  await dependencies.database.$client.end()
}
