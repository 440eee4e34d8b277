import { z } from 'zod'

export const TOKEN_ALGORITHM = 'ES256'
export const TOKEN_ISSUER = 'smidge'
export const TOKEN_AUDIENCE = 'smidge-app'

/** `email` is absent from the token of an anonymous account. */
export const tokenClaimsSchema = z.object({ sub: z.string(), email: z.string().optional() })

export const anonymousAuthRequestSchema = z.object({ installationId: z.uuid() })
export const tokenResponseSchema = z.object({ token: z.string() })
export const keySetResponseSchema = z.object({ keys: z.array(z.looseObject({ kty: z.string() })) })

export type TokenClaims = z.infer<typeof tokenClaimsSchema>

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10
export const SIGN_IN_RESEND_DELAY_SECONDS = 30

const MAX_EMAIL_LENGTH = 254
// Forms show these messages beside the field.
const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.'
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite(normalizeInput)
  .trim()
  .toLowerCase()
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE, abort: true })
      .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
      .regex(/@.+\../, EMAIL_MESSAGE)
  )

export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => normalizeInput(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE)

/** The server deletes a coaching session and its tips after this time. */
export const SESSION_RETENTION_DAYS = 90

export const deleteAccountQuerySchema = z.object({
  discardUnsentMessages: z.stringbool().default(false),
})
export const sendCodeRequestSchema = z.object({ email: emailSchema })
export const verifyCodeRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema })

export type DeleteAccountOptions = z.infer<typeof deleteAccountQuerySchema>
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>

/**
 * Maps the full-width characters of East Asian keyboards to ASCII, and removes the zero-width and
 * directional characters that text copied from a mail or contacts app contains.
 */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '')
}
