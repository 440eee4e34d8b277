import {
  anonymousAuthRequestSchema,
  deleteAccountQuerySchema,
  sendCodeRequestSchema,
  verifyCodeRequestSchema,
} from '@smidge/core/api/auth'
import { Router } from 'express'
import { ensureAnonymousAccount, isInstallationKnown } from '../accounts/accounts'
import { deleteAccount } from '../auth/account-deletion'
import { authenticateRequest, revokeTokenFamily } from '../auth/authentication'
import { sendSignInCode, signInWithCode } from '../auth/sign-in'
import { parseInput } from '../http/input-schemas'
import { getClientKey, readJsonBody } from '../http/request-input'
import type { Dependencies } from '../services/dependencies'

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
    const identity = await ensureAnonymousAccount(database, secretHash)
    response.json({ token: await tokenService.signToken(identity) })
  })

  router.post('/auth/code', async (request, response) => {
    // The token only identifies the requester, so an invalid one counts as absent.
    const principal = await authenticateRequest(dependencies, request).catch(() => undefined)
    const { email } = await readJsonBody(sendCodeRequestSchema, request, response)
    const clientKey = getClientKey(request)
    await rateLimiter.consumePoint('codesPerClient', clientKey)
    await sendSignInCode(dependencies, email, { clientKey, principal })
    response.sendStatus(204)
  })

  router.post('/auth/verify', async (request, response) => {
    const principal = request.headers.authorization
      ? await authenticateRequest(dependencies, request)
      : undefined
    const credentials = await readJsonBody(verifyCodeRequestSchema, request, response)
    const requester = { clientKey: getClientKey(request), principal }
    await rateLimiter.consumePoint('codeAttemptsPerClient', requester.clientKey)
    const identity = await signInWithCode(dependencies, { ...credentials, requester })
    response.json({ token: await tokenService.signToken(identity) })
  })

  router.post('/auth/refresh', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    response.json({ token: await tokenService.signToken(principal, principal.tokenFamilyId) })
  })

  router.post('/auth/sign-out', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    await rateLimiter.consumePoint('signOutsPerAccount', principal.userId)
    await revokeTokenFamily(database, principal)
    response.sendStatus(204)
  })

  router.delete('/account', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    await deleteAccount(
      dependencies,
      principal,
      parseInput(deleteAccountQuerySchema, request.query)
    )
    response.sendStatus(204)
  })

  return router
}
