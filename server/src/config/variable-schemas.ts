import { emailSchema } from '@smidge/core/api/auth'
import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { z } from 'zod'
import { createParsedTextSchema, jsonTextSchema } from '../http/input-schemas'
import { RATE_LIMIT_NAMES } from './rate-limits'

const privateKeySchema = createParsedTextSchema(
  parsePrivateKey,
  'must be a P-256 private key in PEM'
)

export const serverVariablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  // A migration holds one connection for its lock and needs a second one.
  DATABASE_POOL_SIZE: createIntegerSchema(2).optional(),
  TOKEN_SIGNING_KEY: privateKeySchema,
  HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.string().pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' })),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an address, optionally as "Name <address>"'),
  SUPPORT_EMAIL: z.string().pipe(emailSchema),
  // No default is safe: a low count merges all clients, and a high one lets them forge an address.
  TRUSTED_PROXY_COUNT: createIntegerSchema(0),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ANALYSIS_WORKER_COUNT: createIntegerSchema(1).default(1),
  RATE_LIMITS: jsonTextSchema
    .pipe(z.partialRecord(z.enum(RATE_LIMIT_NAMES), z.int32().positive()))
    .default({}),
  // App Review buys in the sandbox against the production server.
  ALLOW_SANDBOX_PURCHASES: z.stringbool().default(true),
})

export const appStoreVariablesSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: createIntegerSchema(1),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  APP_STORE_ROOT_CERTIFICATE_PATHS: createParsedTextSchema(
    readCertificates,
    'must be comma-separated paths of readable certificate files'
  ),
})

export const googlePlayVariablesSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_KEY: jsonTextSchema.pipe(
    z.object({ client_email: z.string(), private_key: z.string() })
  ),
})

function createIntegerSchema(minimum: number): z.ZodCoercedNumber {
  const message = `must be an integer of at least ${minimum}`
  return z.coerce.number(message).int(message).min(minimum, message)
}

/** Accepts `\n` for line breaks, because many secret stores hold single-line values only. */
function parsePrivateKey(pem: string): KeyObject {
  const key = createPrivateKey(pem.replaceAll('\\n', '\n'))
  const curve = key.asymmetricKeyDetails?.namedCurve
  if (curve !== 'prime256v1') throw new Error(`Expected curve prime256v1, received ${curve}`)
  return key
}

function readCertificates(pathList: string): Buffer[] {
  return pathList.split(',').map((path) => new X509Certificate(readFileSync(path.trim())).raw)
}
