import { waitForPreview } from '../support/camera'
import { getBanner, getSessionChip, startCoaching } from '../support/coaching'
import { expect, test } from '../support/fixtures'

test('acceptance 10: offline coaching', async ({ app, page }) => {
  await app.openApp()
  await waitForPreview(page)
  await expect(getSessionChip(page)).toHaveText('3 left')
  await app.setDevState('network', { isOnline: false })

  await app.getButton('Coach').tap()

  await expect(getBanner(page)).toContainText('Coaching needs a connection')
  await expect(getSessionChip(page)).toHaveText('3 left')

  // A replay of the offline tap would leave one session after this start, not two.
  await app.setDevState('network', { isOnline: true })
  await startCoaching(app)
  await expect(getSessionChip(page)).toContainText('2 left')
})
