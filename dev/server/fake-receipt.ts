// Bundled into the browser build, so it must not import Node modules.
import { z } from 'zod'
import { productIdSchema } from '@smidge/core/entitlement/products'

const RECEIPT_PREFIX = 'dev-store:'

const fakeSubscriptionSchema = z.object({
  /** Constant across renewals and plan changes, which therefore share one quota. */
  originalTransactionId: z.string().min(1).max(100),
  productId: productIdSchema,
  scheduledProductId: productIdSchema.nullish(),
  purchasedAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
  isTrial: z.boolean(),
})
const fakeReceiptSchema = fakeSubscriptionSchema.extend({ issuedAtMs: z.number() })

export type FakeSubscription = z.infer<typeof fakeSubscriptionSchema>
export type FakeReceipt = z.infer<typeof fakeReceiptSchema>

export function encodeFakeReceipt(subscription: FakeSubscription): string {
  return RECEIPT_PREFIX + JSON.stringify({ ...subscription, issuedAtMs: Date.now() })
}

export function decodeFakeReceipt(receipt: string): FakeReceipt | null {
  if (!receipt.startsWith(RECEIPT_PREFIX)) return null
  try {
    return fakeReceiptSchema.parse(JSON.parse(receipt.slice(RECEIPT_PREFIX.length)))
  } catch {
    return null
  }
}
