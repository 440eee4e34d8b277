import { capturePreview, getMeanLuma, waitForPreview } from '../support/camera'
import { expect, test } from '../support/fixtures'
import { openGallery } from '../support/photos'

test('acceptance 1: first launch', async ({ app, page }) => {
  const measurePreviewLuma = async () => getMeanLuma(await capturePreview(page))
  await app.openApp({ devState: { camera: { lightErrorEv: -2 } } })
  await waitForPreview(page)
  await expect.poll(measurePreviewLuma).toBeGreaterThan(30)

  // A live preview follows the scene.
  const darkLuma = await measurePreviewLuma()
  await app.setDevState('camera', { lightErrorEv: 0 })
  await expect.poll(measurePreviewLuma).toBeGreaterThan(darkLuma * 1.4)

  await openGallery(app)
  await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible()
  await app.getButton('Open Camera').click()
  await waitForPreview(page)
})
