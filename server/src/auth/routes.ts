import { Router } from 'express'
import { anonymousAuthRequestSchema } from '@smidge/core/api/auth'
import type { Dependencies } from '../dependencies'
import { getClientKey } from '../http/client-address'
import { readJsonBody } from '../http/request-input'
import { ensureAnonymousAccount, isInstallationKnown } from './accounts'
import { authenticateRequest } from './authenticate-request'

export function createAuthRouter(dependencies: Dependencies): Router {
  const { database, tokenService, rateLimiter, computeHash } = dependencies
  const router = Router()

  router.get('/.well-known/jwks.json', (_request, response) => {
    response.json(tokenService.keySet)
  })

  router.post('/auth/anonymous', async (request, response) => {
    const { installationId } = await readJsonBody(anonymousAuthRequestSchema, request, response)
    const secretHash = computeHash('installation', installationId.toLowerCase())
    if (!(await isInstallationKnown(database, secretHash))) {
      await rateLimiter.consumePoint('installationsPerClient', getClientKey(request))
    }
    const principal = await ensureAnonymousAccount(database, secretHash)
    response.json({ token: await tokenService.signToken(principal) })
  })

  router.post('/auth/refresh', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    response.json({ token: await tokenService.signToken(principal) })
  })

  return router
}
