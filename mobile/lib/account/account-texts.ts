import type { ErrorCode } from '@smidge/core/api/errors'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { ApiError, hasErrorReason } from '@/lib/api/http-client'

const TEXT_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  code_invalid: "That code didn't work. Check it and try again, or send a new one.",
  email_rejected: 'We can’t send to that address. Check it for typos.',
  mail_unavailable: 'We can’t send e-mail right now. Try again in a few minutes.',
}

/** Maps the error of an account request to user-facing text. */
export function getAccountErrorText(error: unknown): string {
  if (!(error instanceof ApiError) || error.code === null) {
    return 'Smidge can’t connect. Check your connection and try again.'
  }
  if (error.code === 'rate_limited') {
    const waitMs = (error.retryAfterSeconds ?? 60) * 1000
    const waitText = formatDistanceStrict(0, waitMs, { roundingMethod: 'ceil' })
    return `Too many tries for now. Try again in ${waitText}.`
  }
  if (hasErrorReason(error, 'code_expired')) {
    return "That code didn't work. It has expired or had too many tries, so send a new one."
  }
  const text = TEXT_BY_ERROR_CODE[error.code as ErrorCode]
  return text ?? 'Something went wrong on our side. Try again in a moment.'
}
