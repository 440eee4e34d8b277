import { Router } from 'express'
import { authenticateRequest } from '../auth/authenticate-request'
import type { Dependencies } from '../dependencies'
import { readEntitlement } from './quota'

export function createEntitlementRouter(dependencies: Dependencies): Router {
  const { database } = dependencies
  const router = Router()

  router.get('/entitlement', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    response.json(await readEntitlement(database, principal))
  })

  return router
}
