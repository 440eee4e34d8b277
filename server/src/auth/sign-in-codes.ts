import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type VerifyCodeRequest,
} from '@smidge/core/api/auth'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { randomInt } from 'node:crypto'
import type { Transaction } from '../db/database'
import { signInCodes } from '../db/schema'
import type { Dependencies } from '../dependencies'
import { ApiError } from '../http/api-error'
import { MailDeliveryError, type OutgoingMail } from '../mail/mailer'
import type { KeyedHash } from './keyed-hash'

const MAX_ATTEMPTS_PER_CODE = 5

/** Replaces the address's code. It never reads accounts, so the reply cannot reveal one. */
export async function sendSignInCode(
  { database, rateLimiter, mailer, computeHash }: Dependencies,
  email: string
): Promise<void> {
  await rateLimiter.consumePoint('codeResendsPerEmail', email)
  await rateLimiter.consumePoint('codesPerEmail', email)

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  try {
    await mailer.sendMail(composeCodeMail(email, code))
  } catch (cause) {
    await rateLimiter.restorePoint('codeResendsPerEmail', email)
    await rateLimiter.restorePoint('codesPerEmail', email)
    throw cause instanceof MailDeliveryError && cause.isRecipientRejected
      ? new ApiError('email_rejected', 'The SMTP server rejected the address', { cause })
      : new ApiError('mail_unavailable', 'The SMTP server is unavailable', { cause })
  }

  // Stored after delivery, so that a failed resend leaves the previous code valid.
  const values = {
    ...hashCredentials(computeHash, { email, code }),
    expiresAt: addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES),
    attemptCount: 0,
  }
  await database
    .insert(signInCodes)
    .values(values)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values })
}

/**
 * Counts an attempt and deletes the code if it matches. The caller must commit after a mismatch
 * too. The row lock serialises parallel attempts.
 */
export async function redeemSignInCode(
  transaction: Transaction,
  computeHash: KeyedHash,
  credentials: VerifyCodeRequest
): Promise<boolean> {
  const { emailHash, codeHash } = hashCredentials(computeHash, credentials)
  const [storedCode] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        gt(signInCodes.expiresAt, new Date()),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE)
      )
    )
    .returning()
  // Both operands are keyed hashes, so the comparison's duration reveals nothing about the code.
  if (storedCode?.codeHash !== codeHash) return false

  await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash))
  return true
}

function hashCredentials(
  computeHash: KeyedHash,
  { email, code }: VerifyCodeRequest
): { emailHash: string; codeHash: string } {
  return {
    emailHash: computeHash('sign-in-email', email),
    codeHash: computeHash('sign-in-code', `${code}:${email}`),
  }
}

function composeCodeMail(email: string, code: string): OutgoingMail {
  const paragraphs = [
    `Enter this code in Smidge to sign in: ${code}`,
    `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this e-mail.",
  ]
  return { to: email, subject: `${code} is your Smidge code`, text: paragraphs.join('\n\n') }
}
