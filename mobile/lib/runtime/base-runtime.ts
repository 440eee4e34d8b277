import AsyncStorage from '@react-native-async-storage/async-storage'
import { noop, type QueryClient } from '@tanstack/react-query'
import { loadAccountSession, type AccountSession } from '@/lib/account/account-session'
import { loadEntitlementCache, type EntitlementCache } from '@/lib/account/entitlement-cache'
import { createTokenVerifier } from '@/lib/account/token-verifier'
import { createHttpClient, type ApiClient } from '@/lib/api/http-client'
import { createQueryClient } from '@/lib/api/query-client'
import { createToastStore, type ToastStore } from '@/lib/notices/toast-store'
import { loadPermissions, type Permissions } from '@/lib/permissions/permissions'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/persisted-store'
import type { Services } from '@/lib/services/services'
import { settingsSchema, type SettingsStore } from '@/lib/settings/settings'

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
  const storage = AsyncStorage
  const queryClient = createQueryClient(services.networkMonitor, services.foregroundMonitor)
  const httpClient = createHttpClient(services)
  const accountSession = await loadAccountSession({
    httpClient,
    tokenStore: services.tokenStore,
    verifyToken: await createTokenVerifier(httpClient, storage),
  })

  // As a query, the refresh waits for a connection and retries without delaying the launch.
  queryClient
    .query({
      queryKey: ['token-refresh'],
      queryFn: () => accountSession.refreshToken().then(() => null),
    })
    .catch(noop)

  return {
    services,
    storage,
    settingsStore: await loadPersistedStore(storage, 'settings', settingsSchema),
    toastStore: createToastStore(),
    permissions: await loadPermissions(services),
    queryClient,
    httpClient,
    accountSession,
    entitlementCache: await loadEntitlementCache(accountSession, queryClient, storage),
  }
}
