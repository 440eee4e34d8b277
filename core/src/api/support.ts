import { z } from 'zod'
import { emailSchema } from './auth'

const MIN_SUPPORT_BODY_LENGTH = 10
export const MAX_SUPPORT_BODY_LENGTH = 2_000
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024
export const ATTACHMENT_FIELD_NAME = 'attachment'

/** Forms show the messages of this schema beside the field. */
export const supportBodySchema = z
  .string('Write a message.')
  .overwrite(normalizeSupportBody)
  .refine(
    (body) => getSupportBodyLength(body) >= MIN_SUPPORT_BODY_LENGTH,
    `Write at least ${MIN_SUPPORT_BODY_LENGTH} characters.`
  )
  .refine(
    (body) => getSupportBodyLength(body) <= MAX_SUPPORT_BODY_LENGTH,
    `Keep it to ${MAX_SUPPORT_BODY_LENGTH} characters or fewer.`
  )

/** The text fields of the multipart request. An anonymous account must supply `email`. */
export const supportRequestSchema = z.object({
  id: z.uuid(),
  body: supportBodySchema,
  email: emailSchema.optional(),
})
export const supportResponseSchema = z.object({ id: z.uuid() })

/** Counts the code points that the length limits apply to. */
export function getSupportBodyLength(body: string): number {
  return Array.from(normalizeSupportBody(body)).length
}

// Multipart encoding expands LF to CRLF, and PostgreSQL text cannot contain NUL.
function normalizeSupportBody(body: string): string {
  return body.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim()
}
