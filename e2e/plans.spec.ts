import { startSubscription } from '../dev/fakes/billing/store-account'
import { createAccountClient, getUsageCard } from './support/account'
import {
  buySelectedPlan,
  getStoreAccount,
  getStoreSheetButton,
  getTierOption,
  waitForFinishedPurchase,
} from './support/billing'
import { getSessionChip } from './support/coaching'
import { expect, test } from './support/fixtures'

test('Plans handles an unreachable store and a cancelled, failed, pending and expired purchase', async ({
  app,
  page,
}) => {
  await app.openApp({ path: '/plans', devState: { billing: { isReachable: false } } })
  const notice = page.getByRole('status')
  await expect(notice).toContainText('We can’t reach the store')
  await expect(app.getButton('Buy')).toBeDisabled()

  await app.setDevState('billing', { isReachable: true })
  await app.getButton('Try again').tap()
  await expect(getTierOption(page, 'Premium')).toContainText('$29.99 a year')
  await app.getButton('Restore purchases').tap()
  await expect(notice).toContainText('There’s no plan to restore')

  await buySelectedPlan(app, 'Decline the payment')
  await expect(notice).toContainText('The purchase didn’t go through')
  await buySelectedPlan(app, 'Cancel')
  await expect(page.getByText('Then $59.99 a year')).toBeVisible()
  await expect(notice).toBeEmpty()
  await buySelectedPlan(app, 'Leave pending')
  await expect(notice).toContainText('waiting for approval')

  const storeAccount = await getStoreAccount(app)
  await app.setDevState('billing', startSubscription(storeAccount, storeAccount.pendingProductId))
  await waitForFinishedPurchase(app)
  await expect(getTierOption(page, 'Elite')).toContainText('Your plan')
  await expect(notice).toBeEmpty()

  await app.getButton('Manage subscription').tap()
  await getStoreSheetButton(page, 'Expire now').tap()
  await expect(app.getButton('Buy')).toHaveText('Buy Elite')
})

test('a second install restores the plan with its usage', async ({ app, page }) => {
  await app.openApp({ path: '/plans' })
  await page.getByRole('radio', { name: 'Monthly', exact: true }).tap()
  await getTierOption(page, 'Premium').tap()
  await buySelectedPlan(app)
  await expect(getSessionChip(page)).toHaveText('100 left')
  await (await createAccountClient(app)).startSession()

  // The store account is all that the two installs share.
  await waitForFinishedPurchase(app)
  await page.evaluate(() => localStorage.clear())
  await app.setDevState('billing', { isSynced: false })
  await page.goto(`${app.addresses.appUrl}/settings`)
  await expect(getUsageCard(page)).toHaveText(/^Free.*3 sessions left/)

  await app.getButton('Upgrade').tap()
  await app.getButton('Restore purchases').tap()

  await expect(page.getByRole('status')).toHaveText('Your plan is restored.')
  await expect(app.getButton('Buy')).toBeHidden()
  await expect(getTierOption(page, 'Premium')).toContainText('Your plan')
  await app.getButton('Back').tap()
  await expect(getUsageCard(page)).toHaveText(/^Premium · Monthly.*99 sessions left/)
})
