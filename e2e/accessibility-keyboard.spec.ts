import { tabToElement } from './support/accessibility'
import { getBrightnessControl, getZoomControl, waitForPreview } from './support/camera'
import { getShutter } from './support/capture'
import { DOG_TARGET_EV, getSpokenTexts, openScene } from './support/coaching'
import { expect, test } from './support/fixtures'
import { getGalleryPhotos } from './support/photos'

test('a keyboard and a screen reader can coach, capture and delete', async ({ app, page }) => {
  const { keyboard } = page
  const waitForAnnouncement = (text) =>
    expect
      .poll(async () => (await app.getDevState('screenReader')).announcedTexts, { intervals: [50] })
      .toContain(text)
  const devState = { screenReader: { isEnabled: true }, photoFiles: { samplePhotoCount: 2 } }
  await openScene(
    app,
    'pet-dog',
    { lightErrorEv: DOG_TARGET_EV, defocusSigmaPx: 1.5 },
    { devState }
  )

  expect(await tabToElement(app.getButton('Coach'))).toEqual([
    'Timer, off',
    'Aspect ratio, 3:4',
    'Live Photo, off',
    'Capture mode, Quality',
    'Settings',
    'Camera preview',
    'Zoom',
    'Brightness',
    'Filter family',
    'Filters',
    'Gallery',
    'Flip camera, facing away',
    'Shutter',
    'Microphone, off',
    'Coach',
  ])
  await keyboard.press('Enter')
  await waitForAnnouncement('Use Fix it to make your dog sharp.')
  await activateControl(app.getButton('Fix it'))
  await expect(app.getButton('Recheck')).toBeFocused()

  await activateControl(getShutter(app))
  await waitForAnnouncement('Picture saved.')
  await expect(getShutter(app)).toBeFocused()
  expect(await getSpokenTexts(app)).toEqual([])

  await activateControl(app.getButton('Gallery'))
  await expect(page.getByRole('main').filter({ hasText: '3 photos' })).toBeFocused()
  const photoTile = getGalleryPhotos(page).nth(1)
  await activateControl(photoTile)
  await activateControl(app.getButton('Next photo'))
  await activateControl(app.getButton('Delete'))
  await page.getByRole('dialog').waitFor()
  expect(await tabToElement(app.getButton('Cancel'))).toEqual(['Delete', 'Cancel'])
  await keyboard.press('Escape')
  await expect(app.getButton('Delete')).toBeFocused()
  await keyboard.press('Enter')
  await activateControl(page.getByRole('dialog').getByRole('button', { name: 'Delete' }))
  await waitForAnnouncement('Deleted.')
  await activateControl(app.getButton('Back'))
  await expect(photoTile).toBeFocused()
  await activateControl(app.getButton('Back'))
  await expect(app.getButton('Gallery')).toBeFocused()

  await waitForPreview(page)
  await tabToElement(getZoomControl(page))
  await keyboard.press('ArrowUp')
  await expect(getZoomControl(page)).not.toHaveText('1.0×')
  await keyboard.press('Tab')
  await keyboard.press('ArrowDown')
  await expect(getBrightnessControl(page)).toHaveText('−0.3')

  await activateControl(app.getButton('Settings'))
  await activateControl(page.getByRole('switch', { name: 'Voice' }), 'Space')
  await expect(page.getByRole('switch', { name: 'Voice' })).not.toBeChecked()
  await tabToElement(page.getByRole('radio', { name: 'Quality' }))
  await keyboard.press('ArrowRight')
  await expect(page.getByRole('radio', { name: 'Balanced', checked: true })).toBeFocused()
})

async function activateControl(control, key = 'Enter') {
  await tabToElement(control)
  await control.page().keyboard.press(key)
}
