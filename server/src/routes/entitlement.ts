import { Router } from 'express'
import { verifyReceiptRequestSchema } from '@smidge/core/api/purchases'
import { authenticateRequest } from '../auth/authentication'
import { readEntitlement } from '../entitlement/quota'
import { readJsonBody } from '../http/request-input'
import { redeemReceipt, withdrawReceipt } from '../purchases/receipts'
import type { Dependencies } from '../services/dependencies'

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
    await redeemReceipt(dependencies, principal, receiptRequest)
    response.json(await readEntitlement(database, principal))
  })

  router.delete('/entitlement/receipt', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    await rateLimiter.consumePoint('receiptsPerAccount', principal.userId)
    await withdrawReceipt(dependencies, principal)
    response.json(await readEntitlement(database, principal))
  })

  return router
}
