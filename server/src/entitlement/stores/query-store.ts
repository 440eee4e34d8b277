import type { StorePlatform } from '@smidge/core/api/purchases'
import { ApiError } from '../../http/api-error'
import { STORE_TIMEOUT_MS } from './store-verifier'
import type { StoreSubscription, StoreVerifier, StoreVerifiers } from './store-verifier'

/**
 * Runs `query` on the platform's verifier with one overall timeout. Apple's API client and Google's
 * OAuth request have none, and a check that never settled would block all later ones.
 */
export async function queryStore(
  storeVerifiers: StoreVerifiers,
  platform: StorePlatform,
  query: (verifier: StoreVerifier) => Promise<StoreSubscription>
): Promise<StoreSubscription> {
  const verifier = storeVerifiers[platform]
  if (!verifier) throw new ApiError('store_unavailable', `No store is configured for ${platform}`)

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createTimeoutError(platform)), STORE_TIMEOUT_MS)
    void query(verifier)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}

function createTimeoutError(platform: StorePlatform): ApiError {
  const message = `The ${platform} store did not respond within ${STORE_TIMEOUT_MS} ms`
  return new ApiError('store_unavailable', message, { cause: new Error('Timeout') })
}
