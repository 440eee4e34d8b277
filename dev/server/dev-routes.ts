import { Router } from 'express'
import { z } from 'zod'
import { authenticateRequest } from '@smidge/server/auth/authenticate-request'
import { runTransaction } from '@smidge/server/db/database'
import type { Dependencies } from '@smidge/server/dependencies'
import { lockQuota, readEntitlement } from '@smidge/server/entitlement/quota'
import { updateUsageCounter } from '@smidge/server/entitlement/usage-counters'
import { handleError } from '@smidge/server/http/handle-error'
import { readJsonBody } from '@smidge/server/http/request-input'
import { createRequestLogger } from '@smidge/server/logger'

const usageRequestSchema = z.object({ usedThisPeriod: z.int32().nonnegative() })

/** The routes that the dev panel and the tests call, mounted at `/dev`. */
export function createDevRouter(dependencies: Dependencies): Router {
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

  return router.use(handleError)
}
