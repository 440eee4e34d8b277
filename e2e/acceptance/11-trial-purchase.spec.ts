import { createAccountClient, getUsageCard } from '../support/account'
import { buySelectedPlan, getTierOption } from '../support/billing'
import { getSessionChip } from '../support/coaching'
import { expect, test } from '../support/fixtures'

test('acceptance 11: trial purchase', async ({ app, page }) => {
  await app.openApp()
  await app.getButton('Settings').tap()
  await app.getButton('Upgrade').tap()
  await page.getByRole('radio', { name: 'Annual' }).tap()
  await getTierOption(page, 'Elite').tap()
  await expect(app.getButton('Buy')).toHaveText('Buy Elite · 7 days free')

  await buySelectedPlan(app)

  await expect(getSessionChip(page)).toHaveText('300 left')
  expect(await (await createAccountClient(app)).getEntitlement()).toMatchObject({
    tier: 'elite',
    period: 'annual',
    isTrial: true,
    monthlyQuota: 300,
  })
  await app.getButton('Settings').tap()
  await expect(getUsageCard(page)).toHaveText(/Elite · Annual.*300 sessions left.*Free trial until/)
})
