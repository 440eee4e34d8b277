export type SecretName = 'token' | 'installationId'

/** Storage for credentials, encrypted by the operating system. */
export interface TokenStore {
  readSecret(name: SecretName): Promise<string | null>
  writeSecret(name: SecretName, value: string): Promise<void>
  deleteSecret(name: SecretName): Promise<void>
}
