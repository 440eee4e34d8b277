import { subscribeToPlan } from './support/billing'
import { getSpokenTexts } from './support/coaching'
import { expect, test } from './support/fixtures'

test('settings survive a restart, and fall back while the photo library is denied', async ({
  app,
  page,
}) => {
  const getRadio = (name) => page.getByRole('radio', { name })
  const getSwitch = (name) => page.getByRole('switch', { name })
  await app.openApp({
    path: '/settings',
    devState: { permissions: { microphone: 'undetermined' } },
  })
  await expect(app.getButton('Save to Photos')).toContainText('With Premium or Elite')
  await subscribeToPlan(app, 'smidge.premium.monthly')

  for (let stepCount = 0; stepCount < 5; stepCount++) await app.getButton('Speak faster').tap()
  await expect(app.getButton('Speak faster')).toBeDisabled()
  await expect.poll(() => getSpokenTexts(app)).toContain('Speaking speed: 150%.')
  await getSwitch('Voice').tap()
  await getRadio('Balanced').tap()
  await getSwitch('Save to Photos').tap()
  await getRadio('Photos too').tap()
  await app.getButton('Microphone').tap()
  await expect(app.getButton('Microphone')).toContainText('Allowed')

  await page.reload()
  await expect(page.getByRole('group', { name: 'Speaking speed' })).toHaveText('150%')
  await expect(getSwitch('Voice')).not.toBeChecked()
  await expect(getRadio('Balanced')).toBeChecked()
  await expect(getSwitch('Save to Photos')).not.toBeChecked()
  await expect(getRadio('Photos too')).toBeChecked()

  await app.setDevState('permissions', { photoLibrary: 'denied' })
  await app.setDevState('foreground', { isForeground: true })
  await expect(page.getByText('Access to Photos is off')).toBeVisible()
  await expect(getRadio('In-app only')).toBeChecked()
  await expect(app.getButton('Photo library')).toContainText('Off')
  await app.getButton('Open Settings').tap()
  expect(await app.getDevState('permissionPrompt')).toMatchObject({ settingsOpenCount: 1 })

  await app.getButton('Back').tap()
  await app.getButton('Capture mode, Balanced').tap()
  await expect(app.getButton('Capture mode, Quality')).toBeVisible()
  await app.getButton('Settings').tap()
  await expect(getRadio('Balanced')).toBeChecked()
})
