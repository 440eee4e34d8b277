import { fileURLToPath } from 'node:url'
import type { Logger } from 'pino'
import { storePlatformSchema } from '@smidge/core/api/purchases'
import { createPooledFrameAnalyzer } from './analysis/pooled-frame-analyzer'
import { createApp } from './app'
import { startBackgroundTasks } from './background-tasks'
import { ConfigError, listStoreVariableNames, loadConfig, type Config } from './config/load-config'
import { startHttpServer } from './http/http-server'
import { closeDependencies, createDependencies, type Settings } from './services/dependencies'
import { createLogger } from './services/logger'
import { createStoreVerifiers } from './stores/create-store-verifiers'

const SHUTDOWN_TIMEOUT_MS = 25_000

try {
  const config = loadConfig(process.env)
  await runServer(config, createLogger(config.LOG_LEVEL))
} catch (error) {
  if (error instanceof ConfigError) console.error(error.message)
  else createLogger('fatal').fatal({ err: error }, 'Server failed')
  process.exit(1)
}

async function runServer(config: Config, logger: Logger): Promise<void> {
  const storeVerifiers = createStoreVerifiers(config)
  for (const platform of storePlatformSchema.options.filter((name) => !storeVerifiers[name])) {
    const unsetVariables = listStoreVariableNames(platform)
    logger.warn({ platform, unsetVariables }, 'Store is not configured; its receipts get a 503')
  }
  const frameAnalyzer = await createPooledFrameAnalyzer({
    workerCount: config.ANALYSIS_WORKER_COUNT,
    workerPath: fileURLToPath(new URL('./analysis-worker.js', import.meta.url)),
    modelDirectory: fileURLToPath(new URL('../models', import.meta.url)),
  })
  const adapters = { logger, frameAnalyzer, storeVerifiers }
  const dependencies = await createDependencies(getSettings(config), adapters)
  const address = { port: config.PORT, host: config.HOST }
  const httpServer = await startHttpServer(createApp(dependencies), address)
  const stopBackgroundTasks = startBackgroundTasks(dependencies)

  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve)
    logger.info({ port: httpServer.port }, 'Server listening')
  })
  logger.info({ signal }, 'Shutting down')
  setTimeout(() => {
    logger.fatal(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)
    process.exit(1)
  }, SHUTDOWN_TIMEOUT_MS).unref()
  await Promise.all([httpServer.close(), stopBackgroundTasks()])
  await closeDependencies(dependencies)
}

function getSettings(config: Config): Settings {
  return {
    databaseUrl: config.DATABASE_URL,
    databasePoolSize: config.DATABASE_POOL_SIZE,
    migrationDirectory: fileURLToPath(new URL('../migrations', import.meta.url)),
    tokenSigningKey: config.TOKEN_SIGNING_KEY,
    hashSecret: config.HASH_SECRET,
    smtpUrl: config.SMTP_URL,
    mailFrom: config.MAIL_FROM,
    supportEmail: config.SUPPORT_EMAIL,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    rateLimitOverrides: config.RATE_LIMITS,
  }
}
