import { getZoomControl, waitForPreview } from '../support/camera'
import { takePhoto } from '../support/capture'
import { getSpokenTexts, startCoaching } from '../support/coaching'
import { getSelectedSwatch, getSwatches } from '../support/filters'
import { expect, test } from '../support/fixtures'
import { getMicrophoneButton } from '../support/voice'

test('acceptance 12: microphone denied', async ({ app, page }) => {
  await app.openApp({ devState: { permissions: { microphone: 'denied' } } })
  await waitForPreview(page)

  await expect(getMicrophoneButton(app)).toHaveCount(0)

  await getSwatches(page).nth(1).tap()
  await expect(getSelectedSwatch(page)).not.toHaveText('Original')
  await startCoaching(app)
  await expect.poll(() => getSpokenTexts(app)).not.toEqual([])
  await takePhoto(app)
  await app.getButton('Flip camera').tap()
  await expect(getZoomControl(page)).toHaveText('1.5×')
})
