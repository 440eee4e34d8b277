import { subscribeToPlan } from './support/billing'
import { getPreview, waitForPreview } from './support/camera'
import { takePhoto } from './support/capture'
import { expect, test } from './support/fixtures'
import { countLibraryAssets, openGallery } from './support/photos'
import { getMicrophoneButton, startListening } from './support/voice'

const STEP_LABELS = ['Camera', 'Microphone', 'Speech recognition', 'Photo library']
const UNDETERMINED_STATUSES = createStatuses('undetermined')
const NEW_INSTALLATION = {
  devState: { permissions: UNDETERMINED_STATUSES },
  storedState: { onboarding: { isComplete: false } },
}

test('each skipped permission is requested at its first use', async ({ app, page }) => {
  const getStatuses = () => app.getDevState('permissions')
  await app.openApp(NEW_INSTALLATION)
  await expect(page.getByText('preview frames go to our server and are not kept')).toBeVisible()
  await app.getButton('Not now').dblclick()
  await answerSteps(app, 'Not now', STEP_LABELS.slice(1))

  await expect(page.getByText('Smidge needs the camera to take photos')).toBeVisible()
  expect(await getStatuses()).toEqual(UNDETERMINED_STATUSES)
  await app.getButton('Continue').tap()
  await waitForPreview(page)
  expect(await getStatuses()).toEqual({ ...UNDETERMINED_STATUSES, camera: 'granted' })

  await startListening(app)
  await subscribeToPlan(app, 'smidge.premium.monthly')
  expect(await getStatuses()).toEqual({
    ...createStatuses('granted'),
    photoLibrary: 'undetermined',
  })

  await takePhoto(app)
  await expect.poll(() => countLibraryAssets(app)).toBe(1)
})

test('each denied permission disables its feature until it is granted', async ({ app, page }) => {
  await app.openApp(NEW_INSTALLATION)
  await app.setDevState('permissionPrompt', { answer: 'denied' })
  await answerSteps(app, 'Continue')

  await app.getButton('Open Settings').tap()
  expect(await app.getDevState('permissions')).toEqual(createStatuses('denied'))
  expect(await app.getDevState('permissionPrompt')).toMatchObject({ settingsOpenCount: 1 })
  await app.getButton('Account and help').tap()
  await expect(app.getButton('Delete account')).toBeVisible()
  await app.getButton('Back').tap()

  await changeSystemSettings(app, { camera: 'granted', speech: 'granted' })
  await waitForPreview(page)
  await expect(getMicrophoneButton(app)).toBeHidden()
  await changeSystemSettings(app, { microphone: 'granted' })
  await expect(getMicrophoneButton(app)).toBeVisible()
  await changeSystemSettings(app, { speech: 'denied' })
  await expect(getMicrophoneButton(app)).toBeHidden()

  await subscribeToPlan(app, 'smidge.premium.monthly')
  await waitForPreview(page)
  await takePhoto(app)
  await expect(page.getByText('Access to Photos is off')).toBeVisible()
  expect(await countLibraryAssets(app)).toBe(0)
})

test('a reinstall shows onboarding once, and never while the phone is locked', async ({
  app,
  page,
}) => {
  await app.openApp()
  await waitForPreview(page)
  await takePhoto(app)
  await reinstallApp(app)
  await expect(page.getByLabel('Step 1 of 4')).toBeVisible()
  expect(await app.getDevState('permissions')).toEqual(UNDETERMINED_STATUSES)

  await changeSystemSettings(app, { camera: 'granted' })
  await expect(page.getByText('Already allowed')).toBeVisible()
  await expect(getPreview(page)).toHaveCount(0)
  await app.setDevState('lockState', { isLocked: true })
  await waitForPreview(page)
  await app.setDevState('lockState', { isLocked: false })
  await answerSteps(app, 'Continue')
  await waitForPreview(page)

  await app.restartApp()
  await openGallery(app)
  await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible()
})

function createStatuses(status) {
  return { camera: status, microphone: status, speech: status, photoLibrary: status }
}

async function answerSteps(app, buttonName, stepLabels = STEP_LABELS) {
  for (const label of stepLabels) {
    await expect(app.page.getByRole('main').getByText(label, { exact: true })).toBeVisible()
    await app.getButton(buttonName).tap()
  }
}

/** The dev panel is shown only in a wide window. */
async function reinstallApp(app) {
  const phoneSize = app.page.viewportSize()
  await app.page.setViewportSize({ ...phoneSize, width: 900 })
  await app.getButton('Reinstall app').click()
  await app.page.setViewportSize(phoneSize)
}

async function changeSystemSettings(app, statuses) {
  await app.setDevState('foreground', { isForeground: false })
  await app.setDevState('permissions', statuses)
  await app.setDevState('foreground', { isForeground: true })
}
