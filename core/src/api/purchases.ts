import { z } from 'zod'

export const storePlatformSchema = z.enum(['ios', 'android'])

/** `receipt` is a StoreKit 2 signed transaction (JWS) or a Google Play purchase token. */
export const verifyReceiptRequestSchema = z.object({
  platform: storePlatformSchema,
  receipt: z.string().min(1).max(16_384),
  /** Moves the purchase from another e-mail account to the caller's. */
  isRestore: z.boolean().optional(),
})

export type StorePlatform = z.infer<typeof storePlatformSchema>
export type VerifyReceiptRequest = z.infer<typeof verifyReceiptRequestSchema>
