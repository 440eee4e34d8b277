import express, { type Express } from 'express'
import helmet from 'helmet'
import { ApiError } from './http/api-error'
import { handleError } from './http/api-error'
import { createAuthRouter } from './routes/auth'
import { createCoachingRouter } from './routes/coaching'
import { createEntitlementRouter } from './routes/entitlement'
import { createSupportRouter } from './routes/support'
import type { Dependencies } from './services/dependencies'
import { createRequestLogger } from './services/logger'

const HEALTH_QUERY = { text: 'select 1', query_timeout: 2_000 }

export function createApp(dependencies: Dependencies): Express {
  const app = express()
  app.set('trust proxy', dependencies.settings.trustedProxyCount)
  app.set('etag', false)
  app.use(createRequestLogger(dependencies.logger), helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store')
    next()
  })

  app.get('/health', async (_request, response) => {
    await dependencies.database.$client.query(HEALTH_QUERY).catch((cause: unknown) => {
      throw new ApiError('database_unavailable', 'The database is unreachable', { cause })
    })
    response.json({ status: 'ok' })
  })
  app.use(
    createCoachingRouter(dependencies),
    createEntitlementRouter(dependencies),
    createAuthRouter(dependencies),
    createSupportRouter(dependencies)
  )

  app.use((request) => {
    throw new ApiError('route_not_found', `No route matches ${request.method} ${request.path}`)
  })
  app.use(handleError)
  return app
}
