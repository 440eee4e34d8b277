import { createPrivateKey, generateKeyPairSync, randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import type { Secrets } from '@smidge/server/services/dependencies'

const STATE_DIRECTORY = fileURLToPath(new URL('../.state', import.meta.url))

export function generateSecrets(): Secrets {
  return {
    tokenSigningKey: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey,
    hashSecret: randomBytes(32).toString('hex'),
  }
}

export function serializeSecrets(secrets: Secrets): Record<keyof Secrets, string> {
  const pem = secrets.tokenSigningKey.export({ type: 'pkcs8', format: 'pem' }).toString()
  return { ...secrets, tokenSigningKey: pem }
}

/** Generates the secrets on first use, so that tokens and installations survive a restart. */
export async function loadPersistentSecrets(stateDirectory = STATE_DIRECTORY): Promise<Secrets> {
  const filePath = path.join(stateDirectory, 'secrets.json')
  if (!existsSync(filePath)) {
    await mkdir(stateDirectory, { recursive: true })
    await writeFile(filePath, JSON.stringify(serializeSecrets(generateSecrets())), { mode: 0o600 })
  }
  const { tokenSigningKey, hashSecret } = JSON.parse(await readFile(filePath, 'utf8'))
  return { tokenSigningKey: createPrivateKey(tokenSigningKey), hashSecret }
}
