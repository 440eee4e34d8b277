import { getZoomControl, waitForPreview } from '../support/camera'
import { expect, test } from '../support/fixtures'

test('acceptance 6: front camera', async ({ app, page }) => {
  await app.openApp()
  await waitForPreview(page)
  await expect(getZoomControl(page)).toHaveText('1.0×')

  await app.getButton('Flip camera').click()

  await expect(getZoomControl(page)).toHaveText('1.5×')
  await waitForPreview(page)
  expect(await app.getDevState('camera')).toMatchObject({ lens: 'front', zoomFactor: 1.5 })
})
