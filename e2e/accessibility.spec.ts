import { auditScreen } from './support/accessibility'
import { createUniqueEmail, getCodeField, getEmailField, readSignInCode } from './support/account'
import { getShutter } from './support/capture'
import { getMarker, getSessionChip, openScene, startCoaching } from './support/coaching'
import { expect, test } from './support/fixtures'
import { getGalleryPhotos, openGallery } from './support/photos'
import { getMessageField } from './support/support-form'
import { getMicrophoneButton, startListening } from './support/voice'

test.use({ reducedMotion: 'reduce' })

test('Camera and its overlays pass the accessibility audit', async ({ app, page }) => {
  await openScene(
    app,
    'pet-dog',
    { defocusSigmaPx: 1.5 },
    { devState: { recognition: { support: 'download_required' } } }
  )
  await getMicrophoneButton(app).tap()
  await app.getButton('Download').waitFor()
  await auditScreen(page, 'voice failure dialog')
  await app.getButton('Download').tap()
  await expect(page.getByRole('alert')).toContainText('English is ready')
  await app.getButton('Dismiss').tap()
  await startListening(app)
  await app.getButton('What can I say').tap()
  await auditScreen(page, 'command list')
  await app.getButton('Done').tap()

  await startCoaching(app)
  await getMarker(page, 'target-ring').waitFor()
  await auditScreen(page, 'focus cue')

  await getShutter(app).tap()
  // The drawer stays open while it has the focus.
  await app.getButton('Show all photos').focus()
  await auditScreen(page, 'drawer')

  await app.setDevState('photoFiles', { isDiskFull: true })
  await getShutter(app).tap()
  const toastBox = await page.getByRole('alert').boundingBox()
  const chipBox = await getSessionChip(page).boundingBox()
  expect(toastBox.y).toBeGreaterThanOrEqual(chipBox.y + chipBox.height)
  const overlayOptions = { overlapSelector: '[role=alert]' }
  await auditScreen(page, 'toast', overlayOptions)

  await app.getButton('Timer').click({ clickCount: 3 })
  await getShutter(app).tap()
  await expect(page.getByRole('alert')).toBeHidden()
  await auditScreen(page, 'countdown', { overlapSelector: '[role=timer]' })
})

test('onboarding, Gallery and Viewer pass the accessibility audit', async ({ app, page }) => {
  await app.openApp({
    storedState: { onboarding: { isComplete: false } },
    devState: {
      permissions: { camera: 'undetermined' },
      permissionPrompt: { answer: 'denied' },
      photoFiles: { samplePhotoCount: 1 },
    },
  })
  for (const stepNumber of [1, 2, 3, 4]) {
    await page.getByRole('img', { name: `Step ${stepNumber} of 4` }).waitFor()
    await auditScreen(page, `onboarding step ${stepNumber}`)
    await app.getButton('Continue').tap()
  }
  await app.getButton('Open Settings').waitFor()
  await auditScreen(page, 'camera denied')

  await openGallery(app)
  await getGalleryPhotos(page).waitFor()
  await auditScreen(page, 'Gallery')
  await getGalleryPhotos(page).tap()
  await auditScreen(page, 'Viewer')
  await app.getButton('Delete').tap()
  await auditScreen(page, 'delete photo dialog')
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap()
  await page.getByText('No photos yet').waitFor()
  await auditScreen(page, 'empty Gallery')
  await app.setDevState('lockState', { isLocked: true })
  await auditScreen(page, 'locked')
})

test('Settings and the screens under it pass the accessibility audit', async ({ app, page }) => {
  await app.openApp({
    path: '/missing',
    devState: { permissions: { camera: 'denied' }, photoFiles: { samplePhotoCount: 1 } },
  })
  await auditScreen(page, 'not found')
  await app.getButton('Open Camera').tap()
  await app.getButton('Account and help').tap()
  await page.getByText('sessions left').waitFor()
  await auditScreen(page, 'Settings')
  for (const [rowTitle, closeLabel] of [
    ['Plans', 'Back'],
    ['Terms', 'Back'],
    ['Privacy', 'Back'],
    ['Delete account', 'Cancel'],
  ]) {
    await app.getButton(rowTitle).tap()
    await auditScreen(page, rowTitle)
    await app.getButton(closeLabel).tap()
  }

  const email = createUniqueEmail()
  await app.getButton('Sign in').tap()
  await app.getButton('Send code').tap()
  await auditScreen(page, 'e-mail form with an error')
  await getEmailField(page).fill(email)
  await app.getButton('Send code').tap()
  await getCodeField(page).waitFor()
  await auditScreen(page, 'code form')
  await getCodeField(page).fill(await readSignInCode(app, email))
  await app.getButton('Sign in').tap()
  await app.getButton('Dismiss').tap()
  await app.getButton('Sign out').tap()
  await auditScreen(page, 'sign-out dialog')
  await app.getButton('Cancel').tap()

  await app.setDevState('network', { isOnline: false })
  await app.getButton('Contact support').tap()
  await app.getButton('Add a photo').tap()
  await auditScreen(page, 'photo picker')
  await getGalleryPhotos(page).tap()
  await app.getButton('Remove photo').waitFor()
  await auditScreen(page, 'offline support form')
  await getMessageField(page).fill('How do I zoom in?')
  await app.getButton('Send').tap()
  await auditScreen(page, 'queued support message')
})
