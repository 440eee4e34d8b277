import { generateKeyPairSync } from 'node:crypto'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { describe, expect, it, onTestFinished } from 'vitest'
import { generateSecrets, serializeSecrets } from '../../dev/server/secrets'
import { loadConfig } from '../src/config/load-config'
import * as variableSchemas from '../src/config/variable-schemas'
import { createStoreVerifiers } from '../src/stores/create-store-verifiers'
import { createCertificateChain } from './fixtures/certificate-chain'

const { tokenSigningKey, hashSecret } = serializeSecrets(generateSecrets())
const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://smidge@127.0.0.1/smidge',
  TOKEN_SIGNING_KEY: tokenSigningKey,
  HASH_SECRET: hashSecret,
  SMTP_URL: 'smtps://user:password@127.0.0.1:465',
  MAIL_FROM: 'Smidge <no-reply@example.com>',
  SUPPORT_EMAIL: 'support@example.com',
  TRUSTED_PROXY_COUNT: '0',
}

function listIssues(environment: Record<string, string>) {
  try {
    loadConfig(environment)
    return []
  } catch (error) {
    return (error as Error).message.split('\n  ').slice(1)
  }
}

describe('loadConfig', () => {
  it('names every required variable that is missing or empty', () => {
    expect(listIssues({ HASH_SECRET: ' ' })).toEqual(
      Object.keys(REQUIRED_VARIABLES).map((name) => `${name}: is not set`)
    )
  })

  it('allows sandbox purchases and configures no store by default', () => {
    const config = loadConfig(REQUIRED_VARIABLES)

    expect(config).toMatchObject({ TRUSTED_PROXY_COUNT: 0, ALLOW_SANDBOX_PURCHASES: true })
    expect(createStoreVerifiers(config)).toEqual({ ios: undefined, android: undefined })
  })

  it.each([
    ['DATABASE_URL', 'mysql://root:password@127.0.0.1'],
    [
      'TOKEN_SIGNING_KEY',
      generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' }) as string,
    ],
    ['HASH_SECRET', 'password'],
    ['SMTP_URL', 'mail.example.com'],
    ['PORT', 'eighty'],
    ['RATE_LIMITS', '{"unknownLimit":1}'],
    ['ALLOW_SANDBOX_PURCHASES', 'sometimes'],
  ])('names an invalid %s without its value', (name, value) => {
    const issues = listIssues({ ...REQUIRED_VARIABLES, [name]: value })

    expect(issues).toEqual([expect.stringContaining(name)])
    expect(issues[0]).not.toContain(value)
  })

  it('requires all variables of a store once one is set', () => {
    expect(
      listIssues({ ...REQUIRED_VARIABLES, GOOGLE_PLAY_PACKAGE_NAME: 'com.example.smidge' })
    ).toEqual(['GOOGLE_PLAY_SERVICE_ACCOUNT_KEY: is not set'])
  })

  it('creates both store verifiers from complete variables', () => {
    const directory = mkdtempSync(path.join(os.tmpdir(), 'smidge-config-'))
    onTestFinished(() => rmSync(directory, { recursive: true }))
    writeFileSync(path.join(directory, 'root.cer'), createCertificateChain().rootCertificate)
    const { ios, android } = createStoreVerifiers(
      loadConfig({
        ...REQUIRED_VARIABLES,
        APP_STORE_BUNDLE_ID: 'com.example.smidge',
        APP_STORE_APP_ID: '1',
        APP_STORE_ISSUER_ID: 'issuer-id',
        APP_STORE_KEY_ID: 'key-id',
        APP_STORE_PRIVATE_KEY: tokenSigningKey.replaceAll('\n', '\\n'),
        APP_STORE_ROOT_CERTIFICATE_PATHS: path.join(directory, 'root.cer'),
        GOOGLE_PLAY_PACKAGE_NAME: 'com.example.smidge',
        GOOGLE_PLAY_SERVICE_ACCOUNT_KEY: '{"client_email":"a@example.com","private_key":"unused"}',
      })
    )

    expect(ios).toHaveProperty('verifyReceipt')
    expect(android).toHaveProperty('verifyReceipt')
  })

  it('has every variable listed in .env.example', () => {
    const exampleText = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')
    const names = Object.values(variableSchemas).flatMap((schema) => Object.keys(schema.shape))

    expect(names.filter((name) => !exampleText.includes(`${name}=`))).toEqual([])
  })
})
