import { isIPv6 } from 'node:net'
import { fileURLToPath } from 'node:url'
import cors from 'cors'
import express, { type Request } from 'express'
import type { DestinationStream, LevelWithSilent } from 'pino'
import type { FrameAnalyzer } from '@smidge/server/analysis/frame-analyzer'
import { createApp } from '@smidge/server/app'
import { startBackgroundTasks } from '@smidge/server/background-tasks'
import type { RateLimitOverrides } from '@smidge/server/config/rate-limits'
import { startHttpServer } from '@smidge/server/http/http-server'
import { closeDependencies, createDependencies } from '@smidge/server/services/dependencies'
import type { Dependencies, Secrets, Settings } from '@smidge/server/services/dependencies'
import { createLogger } from '@smidge/server/services/logger'
import type { StoreVerifiers } from '@smidge/server/stores/store-verifier'
import type { DatabaseAddress } from './databases'
import { createDevRouter } from './dev-routes'
import { createFakeStoreVerifier } from './fake-store-verifier'
import { startMailServer, type MailServer } from './mail-server'
import { DEV_SUPPORT_EMAIL, type ReceivedMail } from './received-mail'
import { generateSecrets } from './secrets'

export const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../../server/migrations', import.meta.url)
)

const LOOPBACK_HOST = '127.0.0.1'
const LOOPBACK_HOSTNAMES = [LOOPBACK_HOST, 'localhost', '[::1]']
const WILDCARD_HOSTS = ['0.0.0.0', '::']

/** All test accounts share one client address. The other limits keep their production values. */
export const DEV_RATE_LIMITS: RateLimitOverrides = {
  installationsPerClient: 100_000,
  codesPerClient: 100_000,
  codeAttemptsPerClient: 100_000,
}

export interface DevServerOptions {
  database: DatabaseAddress
  /** Closed together with the server. */
  frameAnalyzer: FrameAnalyzer
  /** The default is the fake store on both platforms. */
  storeVerifiers?: StoreVerifiers
  port?: number
  host?: string
  secrets?: Secrets
  settings?: Partial<Settings>
  logLevel?: LevelWithSilent
  logDestination?: DestinationStream
  onMail?: (mail: ReceivedMail) => void
  /** Tests that control the clock pass false and run the tasks themselves. */
  runsBackgroundTasks?: boolean
}

export interface DevServer {
  url: string
  dependencies: Dependencies
  mailServer: MailServer
  close(): Promise<void>
}

/** Serves the production app behind CORS and the `/dev` routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {
    port = 0,
    host = LOOPBACK_HOST,
    secrets = generateSecrets(),
    runsBackgroundTasks = true,
  } = options
  const mailServer = await startMailServer(options.onMail)
  const fakeStore = createFakeStoreVerifier()
  const dependencies = await createDependencies(
    {
      ...secrets,
      databaseUrl: options.database.url,
      migrationDirectory: MIGRATION_DIRECTORY,
      smtpUrl: mailServer.smtpUrl,
      mailFrom: 'Smidge <no-reply@smidge.example>',
      supportEmail: DEV_SUPPORT_EMAIL,
      trustedProxyCount: 0,
      ...options.settings,
      rateLimitOverrides: { ...DEV_RATE_LIMITS, ...options.settings?.rateLimitOverrides },
    },
    {
      logger: createLogger(options.logLevel ?? 'error', options.logDestination),
      frameAnalyzer: options.frameAnalyzer,
      storeVerifiers: options.storeVerifiers ?? { ios: fakeStore, android: fakeStore },
    }
  )
  const stopBackgroundTasks = runsBackgroundTasks ? startBackgroundTasks(dependencies) : undefined

  const app = express()
    .use(
      cors<Request>((request, callback) =>
        callback(null, {
          origin: isOriginAllowed(request),
          exposedHeaders: ['Retry-After'],
          maxAge: 7_200,
        })
      )
    )
    .use('/dev', createDevRouter(dependencies, mailServer, fakeStore))
    .use(createApp(dependencies))
  const closeServices = async (): Promise<void> => {
    await stopBackgroundTasks?.()
    await Promise.all([closeDependencies(dependencies), mailServer.close()])
  }
  const httpServer = await startHttpServer(app, { port, host }).catch(async (error: unknown) => {
    await closeServices()
    throw error
  })

  return {
    url: `http://${formatUrlHost(host)}:${httpServer.port}`,
    dependencies,
    mailServer,
    close: () => httpServer.close().then(closeServices),
  }
}

/** Allows pages on loopback and, for a server exposed to the LAN, pages on the same host. */
function isOriginAllowed({ headers: { origin = '' }, hostname }: Request): boolean {
  return (
    URL.canParse(origin) && [...LOOPBACK_HOSTNAMES, hostname].includes(new URL(origin).hostname)
  )
}

function formatUrlHost(host: string): string {
  if (WILDCARD_HOSTS.includes(host)) return LOOPBACK_HOST
  return isIPv6(host) ? `[${host}]` : host
}
