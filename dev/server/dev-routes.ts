import { emailSchema } from '@smidge/core/api/auth'
import { verifyReceiptRequestSchema } from '@smidge/core/api/purchases'
import {
  PLAN_BY_PRODUCT_ID,
  productIdSchema,
  type ProductId,
} from '@smidge/core/entitlement/products'
import { updateUsageCounter } from '@smidge/server/accounts/usage-counters'
import { authenticateRequest } from '@smidge/server/auth/authentication'
import { runTransaction } from '@smidge/server/db/database'
import { accountPurchases } from '@smidge/server/db/schema'
import { lockQuota, readEntitlement } from '@smidge/server/entitlement/quota'
import { handleError } from '@smidge/server/http/api-error'
import { parseInput } from '@smidge/server/http/input-schemas'
import { readJsonBody } from '@smidge/server/http/request-input'
import { unlinkDevicePurchases } from '@smidge/server/purchases/purchase-links'
import { redeemReceipt } from '@smidge/server/purchases/receipts'
import type { Dependencies } from '@smidge/server/services/dependencies'
import { createRequestLogger } from '@smidge/server/services/logger'
import type { StoreVerifier } from '@smidge/server/stores/store-verifier'
import { addMonths } from 'date-fns/addMonths'
import { eq } from 'drizzle-orm'
import { Router } from 'express'
import { z } from 'zod'
import { encodeFakeReceipt } from './fake-receipt'
import type { MailServer } from './mail-server'
import type { MailboxResponse } from './received-mail'

const usageRequestSchema = z.object({ usedThisPeriod: z.int32().nonnegative() })
const planRequestSchema = z.object({ productId: productIdSchema.nullable() })
const mailboxQuerySchema = z.object({ to: emailSchema.optional() })

/** The routes that the dev panel and the tests call, mounted at `/dev`. */
export function createDevRouter(
  dependencies: Dependencies,
  mailServer: MailServer,
  fakeStore: StoreVerifier
): Router {
  const { database, logger } = dependencies
  const router = Router().use(createRequestLogger(logger))

  router.put('/usage', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    const { usedThisPeriod } = await readJsonBody(usageRequestSchema, request, response)
    await runTransaction(database, async (transaction) => {
      const { chargeableCounters } = await lockQuota(transaction, principal)
      for (const counter of chargeableCounters) {
        await updateUsageCounter(transaction, counter, { usedCount: usedThisPeriod })
      }
    })
    response.json(await readEntitlement(database, principal))
  })

  router.put('/plan', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    const { productId } = await readJsonBody(planRequestSchema, request, response)
    await database.delete(accountPurchases).where(eq(accountPurchases.userId, principal.userId))
    await unlinkDevicePurchases(database, principal)
    if (productId) {
      const receipt = createPlanReceipt(principal.userId, productId)
      await redeemReceipt(dependencies, principal, { platform: 'ios', receipt })
    }
    response.json(await readEntitlement(database, principal))
  })

  // Updates only the fake store's backend. As in production, the server has to query it.
  router.post('/store/receipts', async (request, response) => {
    const { receipt } = await readJsonBody(verifyReceiptRequestSchema, request, response)
    await fakeStore.verifyReceipt(receipt)
    response.sendStatus(204)
  })

  router.get('/mail', (request, response) => {
    const { to } = parseInput(mailboxQuerySchema, request.query)
    response.json({ messages: mailServer.listMessages(to) } satisfies MailboxResponse)
  })

  return router.use(handleError)
}

function createPlanReceipt(userId: string, productId: ProductId): string {
  const now = new Date()
  const monthCount = PLAN_BY_PRODUCT_ID[productId].period === 'annual' ? 12 : 1
  return encodeFakeReceipt({
    originalTransactionId: userId,
    productId,
    purchasedAt: now.toISOString(),
    expiresAt: addMonths(now, monthCount).toISOString(),
    isTrial: false,
  })
}
