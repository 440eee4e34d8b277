import { getCountdown, getShutter, waitForSavedPhotos } from '../support/capture'
import { getSpokenTexts, openScene } from '../support/coaching'
import { expect, test } from '../support/fixtures'
import { getDrawerPhotos, listPhotoFiles } from '../support/photos'

test('acceptance 4: self-timer', async ({ app, page }) => {
  await openScene(app, 'pet-dog')
  await app.getButton('Timer').tap()
  await app.getButton('Timer').tap()
  await expect(app.getButton('Timer')).toHaveText('5 s')

  await getShutter(app).tap()

  await expect(getCountdown(page)).toHaveText(/^[1-5]$/)
  expect(await listPhotoFiles(app)).toEqual([])
  await expect(getDrawerPhotos(page)).toHaveCount(1)
  await expect(getCountdown(page)).toBeHidden()
  expect(await getSpokenTexts(app)).toEqual(['5', '4', '3', '2', '1'])
  await waitForSavedPhotos(app, 1)
})
