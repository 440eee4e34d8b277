import {
  anonymousAuthRequestSchema,
  sendCodeRequestSchema,
  verifyCodeRequestSchema,
} from '@smidge/core/api/auth'
import { Router } from 'express'
import { runTransaction } from '../db/database'
import type { Dependencies } from '../dependencies'
import { lockQuota } from '../entitlement/quota'
import { getClientKey, readJsonBody } from '../http/request-input'
import { deleteAccount, ensureAnonymousAccount, isInstallationKnown } from './accounts'
import { authenticateRequest } from './authenticate-request'
import { signInWithCode } from './sign-in'
import { sendSignInCode } from './sign-in-codes'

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

  router.post('/auth/code', async (request, response) => {
    const { email } = await readJsonBody(sendCodeRequestSchema, request, response)
    await rateLimiter.consumePoint('codesPerClient', getClientKey(request))
    await sendSignInCode(dependencies, email)
    response.sendStatus(204)
  })

  router.post('/auth/verify', async (request, response) => {
    const caller = request.headers.authorization
      ? await authenticateRequest(dependencies, request)
      : undefined
    const credentials = await readJsonBody(verifyCodeRequestSchema, request, response)
    await rateLimiter.consumePoint('codeAttemptsPerClient', getClientKey(request))
    const principal = await signInWithCode(dependencies, credentials, caller)
    response.json({ token: await tokenService.signToken(principal) })
  })

  router.post('/auth/refresh', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    response.json({ token: await tokenService.signToken(principal) })
  })

  router.delete('/account', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    await runTransaction(database, async (transaction) => {
      // Settles an expired session first: its refund goes to counters that outlive the account.
      const { account } = await lockQuota(transaction, principal)
      await deleteAccount(transaction, account)
    })
    response.sendStatus(204)
  })

  return router
}
