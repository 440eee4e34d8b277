import { Router } from 'express'
import { verifyReceiptRequestSchema } from '@smidge/core/api/purchases'
import { authenticateRequest } from '../auth/authenticate-request'
import type { Dependencies } from '../dependencies'
import { readJsonBody } from '../http/request-input'
import { redeemReceipt } from './purchase-verification'
import { readEntitlement } from './quota'

export function createEntitlementRouter(dependencies: Dependencies): Router {
  const { database, rateLimiter } = dependencies
  const router = Router()

  router.get('/entitlement', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    response.json(await readEntitlement(database, principal))
  })

  router.post('/entitlement/verify', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    await rateLimiter.consumePoint('receiptsPerAccount', principal.userId)
    const receiptRequest = await readJsonBody(verifyReceiptRequestSchema, request, response)
    response.json(await redeemReceipt(dependencies, principal, receiptRequest))
  })

  return router
}
