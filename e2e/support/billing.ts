import { expect, type Locator, type Page } from '@playwright/test'
import type { ProductId } from '@smidge/core/entitlement/products'
import { startSubscription, type StoreAccount } from '../../dev/fakes/billing/store-account'
import type { AppDriver } from './app-driver'

/** Starts a subscription at the store, on any screen, and waits until the server has granted it. */
export async function subscribeToPlan(app: AppDriver, productId: ProductId): Promise<void> {
  await app.setDevState('billing', startSubscription(await getStoreAccount(app), productId))
  await waitForFinishedPurchase(app)
}

export function getStoreAccount(app: AppDriver): Promise<StoreAccount> {
  return app.getDevState<StoreAccount>('billing')
}

/** The app finishes a transaction only after the server has verified it. */
export async function waitForFinishedPurchase(app: AppDriver): Promise<void> {
  await expect(async () => {
    const { finishedTransactionId, subscription } = await getStoreAccount(app)
    expect(finishedTransactionId).toBe(subscription?.transactionId)
  }).toPass({ intervals: [50], timeout: 20_000 })
}

export function getTierOption(page: Page, tierName: 'Premium' | 'Elite'): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${tierName}`) })
}

export function getStoreSheetButton(page: Page, name: string): Locator {
  return page.getByRole('dialog', { name: 'Test store' }).getByRole('button', { name })
}

/** Taps Buy on Plans, then the store sheet's button named `answerName`. */
export async function buySelectedPlan(app: AppDriver, answerName = 'Subscribe'): Promise<void> {
  await app.getButton('Buy').tap()
  await getStoreSheetButton(app.page, answerName).tap()
}
