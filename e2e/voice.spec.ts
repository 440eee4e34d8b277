import { COMMAND_PHRASES } from '@smidge/core/voice/command-phrases'
import { getBrightnessControl, getPreview } from './support/camera'
import { getCountdown, getShutter, waitForSavedPhotos } from './support/capture'
import {
  getBanner,
  getSceneChip,
  getSessionChip,
  getSpokenTexts,
  openScene,
  startCoaching,
} from './support/coaching'
import { getSelectedSwatch } from './support/filters'
import { expect, test } from './support/fixtures'
import { getMicrophoneButton, getVoiceCaption, sayPhrase, startListening } from './support/voice'

test('every command runs, offline too where it needs no server', async ({ app, page }) => {
  await openScene(app, 'pet-dog', {}, { storedState: { settings: { timerSeconds: 3 } } })
  await expect(getSessionChip(page)).toHaveText('3 left')
  await app.setDevState('network', { isOnline: false })
  await startListening(app)

  await sayPhrase(app, 'Raise the brightness, raise the brightness')
  await expect(getBrightnessControl(page)).toHaveText('+0.6')
  await sayPhrase(app, 'lower brightness')
  await expect(getBrightnessControl(page)).toHaveText('+0.3')
  await sayPhrase(app, 'next filter')
  await expect(getSelectedSwatch(page)).not.toHaveText('Original')
  await sayPhrase(app, 'previous filter')
  await expect(getSelectedSwatch(page)).toHaveText('Original')
  const phrasePattern = new RegExp(Object.values(COMMAND_PHRASES).join('|'), 'i')
  expect(await page.getByRole('main').ariaSnapshot()).not.toMatch(phrasePattern)
  await sayPhrase(app, 'check my composition')
  await expect(getBanner(page)).toContainText('Use the Coach button')
  await expect.poll(async () => (await getSpokenTexts(app)).at(-1)).toContain('Coach button')
  await sayPhrase(app, 'start analyzing')
  await expect(getBanner(page)).toContainText('Coaching needs a connection')
  await sayPhrase(app, 'Take a picture!')
  await expect(getCountdown(page)).toBeVisible()
  await waitForSavedPhotos(app, 1)

  await app.setDevState('network', { isOnline: true })
  await app.getButton('Timer').tap()
  await app.getButton('Timer').tap()
  await expect(app.getButton('Timer')).toContainText('10')
  await sayPhrase(app, 'we should start analyzing the sales numbers')
  await expect(getSessionChip(page)).toHaveText('3 left')
  await sayPhrase(app, 'start analysing')
  await expect(getSessionChip(page)).toHaveText(/2 left.*\d:\d\d/)
  await sayPhrase(app, 'take photo')
  await expect(getCountdown(page)).toBeVisible()
  await sayPhrase(app, 'stop the timer')
  await expect(getCountdown(page)).toHaveCount(0)
  await expect.poll(() => getSpokenTexts(app)).toContain('Timer cancelled.')
  await sayPhrase(app, 'Stop moving and sit down over there')
  await expect(getVoiceCaption(app)).toContainText('over there')
  await expect(getSessionChip(page)).toContainText(/\d:\d\d/)
  await sayPhrase(app, 'okay stop')
  await expect(getSessionChip(page)).toHaveText('2 left')
  await expect.poll(() => getSpokenTexts(app)).toContain('Coaching ended.')
})

test('a portrait session runs hands-free', async ({ app, page }) => {
  await openScene(app, 'person-full-body', { lightErrorEv: -2 })
  await startListening(app)

  await sayPhrase(app, 'start analyzing')
  await expect(getSceneChip(page)).toHaveText('Person')
  await expect(getBanner(page)).toHaveText(/^Brightness.*Fix it/)
  await expect(async () => {
    await sayPhrase(app, 'raise brightness')
    expect(await getBanner(page).textContent()).not.toMatch(/^Brightness.*Fix it/)
  }).toPass({ intervals: [0] })

  const spokenTextCount = (await getSpokenTexts(app)).length
  await sayPhrase(app, 'check my composition')
  await expect.poll(async () => (await getSpokenTexts(app)).length).toBeGreaterThan(spokenTextCount)

  await sayPhrase(app, 'take photo')
  await waitForSavedPhotos(app, 1)
  await expect(getSessionChip(page)).toHaveText('2 left')
})

test('first use leads through permission and download to the phrases', async ({ app, page }) => {
  const devState = {
    permissions: { microphone: 'undetermined', speech: 'undetermined' },
    recognition: { support: 'download_required' },
  }
  await page.setViewportSize({ width: 320, height: 568 })
  await openScene(app, 'pet-dog', { lightErrorEv: -1.5 }, { devState })
  const getLayout = () =>
    Promise.all([getPreview(page).boundingBox(), getShutter(app).boundingBox()])
  const expectedLayout = await getLayout()

  await getMicrophoneButton(app).tap()
  await app.getButton('Download').tap()
  await expect(page.getByRole('alert')).toContainText('English is ready')
  await page.getByRole('alert').getByRole('button').tap()
  await startListening(app)
  await app.getButton('What can I say').tap()
  await expect(page.getByRole('dialog').getByRole('listitem')).toContainText(
    Object.values(COMMAND_PHRASES),
    { ignoreCase: true }
  )
  await sayPhrase(app, 'next filter')
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await startCoaching(app)
  await expect(getBanner(page)).toContainText('Fix it')
  await sayPhrase(app, 'raise brightness')
  const captionBox = await getVoiceCaption(app).boundingBox()
  const bannerBox = await getBanner(page).boundingBox()
  expect(captionBox.y + captionBox.height).toBeLessThanOrEqual(bannerBox.y)
  expect(await getLayout()).toEqual(expectedLayout)

  await app.getButton('Gallery').tap()
  await expect.poll(() => app.getDevState('recognition')).toMatchObject({ isListening: false })
})
