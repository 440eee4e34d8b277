import { waitForPreview } from '../support/camera'
import { getShutter, waitForSavedPhotos } from '../support/capture'
import { getBanner, getSessionChip, startCoaching } from '../support/coaching'
import { expect, test } from '../support/fixtures'
import { getDrawerPhotos } from '../support/photos'

test('acceptance 10: offline coaching', async ({ app, page }) => {
  await app.openApp()
  await waitForPreview(page)
  await expect(getSessionChip(page)).toHaveText('3 left')
  await app.setDevState('network', { isOnline: false })

  await app.getButton('Coach').tap()

  await expect(getBanner(page)).toContainText('Coaching needs a connection')
  await expect(getSessionChip(page)).toHaveText('3 left')
  await getShutter(app).tap()
  await expect(getDrawerPhotos(page)).toHaveCount(1)
  await waitForSavedPhotos(app, 1)

  // A replay of the offline tap would leave one session after this start, not two.
  await app.setDevState('network', { isOnline: true })
  await startCoaching(app)
  await expect(getSessionChip(page)).toContainText('2 left')
})
