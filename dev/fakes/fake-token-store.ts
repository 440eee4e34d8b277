import type { SecretName, TokenStore } from '@/lib/services/token-store'
import { createDevStore } from '../state/dev-store'

export const secretStore = createDevStore<Record<SecretName, string | null>>(
  'secrets',
  { token: null, installationId: null },
  { isPersisted: true }
)

export const fakeTokenStore: TokenStore = {
  readSecret: async (name) => secretStore.getState()[name],
  writeSecret: async (name, value) => secretStore.setState({ [name]: value }),
  deleteSecret: async (name) => secretStore.setState({ [name]: null }),
}
