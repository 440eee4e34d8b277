import AsyncStorage from '@react-native-async-storage/async-storage'
import { noop, type QueryClient } from '@tanstack/react-query'
import { loadAccountSession, type AccountSession } from '@/lib/account/account-session'
import { loadEntitlementCache, type EntitlementCache } from '@/lib/account/entitlement-cache'
import { loadTokenVerifier } from '@/lib/account/token-verifier'
import { createHttpClient, type ApiClient } from '@/lib/api/http-client'
import { createQueryClient } from '@/lib/api/query-client'
import { runMutation } from '@/lib/api/run-mutation'
import { createToastStore, type ToastStore } from '@/lib/notices/toast-store'
import { loadPermissions, type Permissions } from '@/lib/permissions/permissions'
import type { Services } from '@/lib/services/services'
import { loadSettingsStore, type SettingsStore } from '@/lib/settings/settings'
import { preloadStorage, type KeyValueStorage } from '@/lib/storage/persisted-store'

/** The objects that every feature may depend on. */
export interface BaseRuntime {
  services: Services
  storage: KeyValueStorage
  settingsStore: SettingsStore
  toastStore: ToastStore
  permissions: Permissions
  queryClient: QueryClient
  httpClient: ApiClient
  accountSession: AccountSession
  entitlementCache: EntitlementCache
}

export async function loadBaseRuntime(services: Services): Promise<BaseRuntime> {
  // Every read that can fail precedes the first subscription and request, so a launch that is
  // retried leaves no second runtime behind.
  const storage = await preloadStorage(AsyncStorage)
  const httpClient = createHttpClient(services)
  const accountSession = await loadAccountSession({
    httpClient,
    tokenStore: services.tokenStore,
    verifyToken: await loadTokenVerifier(httpClient, storage),
  })
  const permissions = await loadPermissions(services)

  const toastStore = createToastStore()
  const queryClient = createQueryClient(services.networkMonitor, services.foregroundMonitor)
  // The refresh waits for a connection and retries without delaying the launch.
  runMutation(queryClient, accountSession.refreshToken, { networkMode: 'online', retry: 3 }).catch(
    noop
  )

  return {
    services,
    storage,
    settingsStore: await loadSettingsStore(storage, toastStore),
    toastStore,
    permissions,
    queryClient,
    httpClient,
    accountSession,
    entitlementCache: await loadEntitlementCache(accountSession, queryClient, storage),
  }
}

/** Every call shares one result of `load`. A rejected load is repeated by the next call. */
export function memoizeLoader<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let resultPromise: Promise<Result> | undefined
  return () =>
    (resultPromise ??= load().catch((error: unknown) => {
      resultPromise = undefined
      throw error
    }))
}
