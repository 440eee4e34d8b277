import { z } from 'zod'

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), reason: z.string().optional() }),
})

export type ErrorResponse = z.infer<typeof errorResponseSchema>

/** `account_deleted` refines `token_invalid`, and `code_expired` refines `code_invalid`. */
export type ErrorReason = 'account_deleted' | 'code_expired'

export const HTTP_STATUS_BY_ERROR_CODE = {
  request_invalid: 400,
  code_invalid: 400,
  email_rejected: 400,
  token_invalid: 401,
  quota_exhausted: 402,
  route_not_found: 404,
  session_not_found: 404,
  message_not_found: 404,
  session_ended: 409,
  request_too_large: 413,
  attachment_too_large: 413,
  frame_not_jpeg: 415,
  attachment_not_image: 415,
  frame_corrupt: 422,
  frame_dimensions_invalid: 422,
  receipt_invalid: 422,
  receipt_expired: 422,
  rate_limited: 429,
  internal_error: 500,
  analyzer_overloaded: 503,
  database_unavailable: 503,
  mail_unavailable: 503,
  store_unavailable: 503,
} as const

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE
