import { createAccountClient } from '../support/account'
import { waitForPreview } from '../support/camera'
import { getSessionChip } from '../support/coaching'
import { expect, test } from '../support/fixtures'

test('acceptance 3: quota spent', async ({ app, page }) => {
  await app.openApp()
  await waitForPreview(page)
  await expect(getSessionChip(page)).toHaveText('3 left')
  const apiClient = await createAccountClient(app)
  await apiClient.sendRequest('PUT', '/dev/usage', { usedThisPeriod: 3 })
  const startStatuses = []
  page.on('response', (response) => {
    if (response.url().endsWith('/coach/sessions')) startStatuses.push(response.status())
  })
  const resetDate = new Date((await apiClient.getEntitlement()).periodResetAt)
  const resetDay = resetDate.toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  })
  const plansHeading = page.getByRole('heading', { name: `More sessions on ${resetDay}.` })

  // The app's count is stale, so the server's 402 opens Plans.
  await app.getButton('Coach').tap()
  await expect(plansHeading).toBeVisible()
  await app.getButton('Back').tap()
  await waitForPreview(page)
  await expect(getSessionChip(page)).toHaveText('0 left')

  await app.getButton('Coach').tap()

  await expect(plansHeading).toBeVisible()
  await expect(app.getButton('Buy')).toBeEnabled()
  expect(startStatuses).toEqual([402])
  expect((await apiClient.getEntitlement()).usedThisPeriod).toBe(3)
})
