import { startSubscription } from '../dev/fakes/billing/store-account'
import { ApiClient } from '../dev/server/api-client'
import { encodeFakeReceipt } from '../dev/server/fake-receipt'
import {
  createAccountClient,
  createUniqueEmail,
  getUsageCard,
  requestSignInCode,
  signIn,
  signOut,
} from './support/account'
import {
  buySelectedPlan,
  getStoreAccount,
  getStoreSheetButton,
  getTierOption,
  subscribeToPlan,
  waitForFinishedPurchase,
} from './support/billing'
import { getSessionChip } from './support/coaching'
import { expect, test } from './support/fixtures'

test('Plans handles an unreachable store and a canceled, failed, pending and expired purchase', async ({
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

  const regularSize = page.viewportSize()
  const smallSize = { width: 320, height: 568 }
  for (const [size, fontSize] of [
    [smallSize, '100%'],
    [smallSize, '200%'],
    [regularSize, '200%'],
    [regularSize, '100%'],
  ]) {
    await page.setViewportSize(size)
    await page.evaluate((value) => (document.documentElement.style.fontSize = value), fontSize)
    await buySelectedPlan(app, 'Decline the payment')
    await expect(notice).toContainText('The purchase didn’t go through')
    await expect(notice).toBeInViewport({ ratio: 0.99 })
    await expect(app.getButton('Buy')).toBeInViewport({ ratio: 0.99 })
  }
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

test('a plan follows its first account until a restore, and ends at the next launch', async ({
  app,
  page,
}) => {
  const serverClient = new ApiClient(app.addresses.apiUrl)
  const guestEmail = createUniqueEmail()
  await app.openApp({ path: '/settings' })
  await subscribeToPlan(app, 'smidge.elite.monthly')
  await signIn(app, createUniqueEmail())
  await signOut(app)
  await signIn(app, guestEmail)
  await expect(getUsageCard(page)).toHaveText(/^Elite.*300 sessions left/)
  const credentials = { email: guestEmail, code: await requestSignInCode(app, guestEmail) }
  const guestClient = await (
    await serverClient.createAnonymousClient()
  ).obtainToken('/auth/verify', credentials)
  const getGuestTier = async () => (await guestClient.getEntitlement()).tier
  expect(await getGuestTier()).toBe('free')

  await app.getButton('Plans').tap()
  await app.getButton('Restore purchases').tap()
  await expect.poll(getGuestTier).toBe('elite')

  await getTierOption(page, 'Premium').tap()
  await buySelectedPlan(app)
  await expect(getTierOption(page, 'Premium')).toContainText('Your next plan')
  await app.getButton('Back').tap()
  await expect(getUsageCard(page)).toContainText('Your plan changes to Premium Monthly on')
  await app.getButton('Plans').tap()
  await expect(page.getByRole('status')).toContainText('Your plan changes to Premium Monthly on')

  const { subscription } = await getStoreAccount(app)
  const receipt = encodeFakeReceipt({ ...subscription, expiresAt: new Date().toISOString() })
  await serverClient.sendRequest('POST', '/dev/store/receipts', { platform: 'ios', receipt })
  await app.setDevState('billing', { isSynced: false })
  expect(await getGuestTier()).toBe('elite')
  await page.reload()
  await expect.poll(getGuestTier).toBe('free')
  await expect(app.getButton('Buy')).toContainText('Buy Elite')
})

test('Plans and Settings show no outdated result, count or date', async ({ app, page }) => {
  const verificationUrl = `${app.addresses.apiUrl}/entitlement/verify`
  await app.openApp({ path: '/settings' })
  await (await createAccountClient(app)).sendRequest('PUT', '/dev/usage', { usedThisPeriod: 5 })
  await returnToForeground(app)
  await expect(getUsageCard(page)).toHaveText(/Resets.*0 sessions left · 3\sused/)

  await page.route(verificationUrl, (route) =>
    route.fulfill({ status: 422, json: { error: { code: 'receipt_invalid', message: '' } } })
  )
  await app.getButton('Upgrade').tap()
  await buySelectedPlan(app)
  await expect(page.getByRole('status')).toContainText('We couldn’t confirm that purchase')
  await page.unroute(verificationUrl)
  await returnToForeground(app)
  await expect(getTierOption(page, 'Elite')).toContainText('Your plan')
  await expect(page.getByRole('status')).toBeEmpty()

  await (await createAccountClient(app)).startSession()
  await app.getButton('Back').tap()
  await returnToForeground(app)
  await expect(getUsageCard(page)).toContainText('299 sessions left')
  // `page.clock` cannot be uninstalled, so it would apply to the later tests in this tab.
  await page.evaluate((timeMs) => void (Date.now = () => timeMs), Date.now() + 32 * 86_400_000)
  await app.setDevState('network', { isOnline: false })
  await expect(getUsageCard(page)).toContainText('300 sessions left')
  await expect(getUsageCard(page)).not.toContainText('Resets')
})

async function returnToForeground(app) {
  for (const isForeground of [false, true]) await app.setDevState('foreground', { isForeground })
}
