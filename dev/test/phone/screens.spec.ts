import { randomUUID } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'
import { expect, it } from '@jest/globals'
import { DEV_SUPPORT_EMAIL, extractSignInCode } from '../../server/received-mail'
import { launchApp } from './harness/app-process'
import { takePhoto } from './harness/saved-photos'
import {
  enterText,
  findByRole,
  findByText,
  openCamera,
  PHOTO_NAME,
  pressButton,
  waitForPreview,
} from './harness/user'
import { openLink } from './native/device'
import { network, sendServerRequest, setConnected } from './native/network'

it('opens Terms, Privacy and unknown links, and restarts the camera on return', async () => {
  await openCamera()
  await pressButton('Settings')
  for (const title of ['Terms', 'Privacy']) {
    await pressButton(title)
    await findByRole('heading', title)
    await pressButton('Back')
  }
  for (const [url, expectedHeading] of [
    ['smidge://viewer/unknown', 'This photo isn’t available'],
    ['smidge://unknown', 'Nothing at this link'],
  ]) {
    openLink(url)
    await findByRole('heading', expectedHeading)
    await pressButton('Open Camera')
    await waitForPreview()
  }
})

it('signs in with a mailed code, stays signed in offline, and deletes the account', async () => {
  const email = `${randomUUID()}@example.com`
  await openCamera()
  await pressButton('Settings')
  await pressButton(/^Sign in/)
  await enterText('E-mail address', email)
  await pressButton('Send code')
  await findByRole('heading', 'Check your inbox')
  await enterText('6-digit code', extractSignInCode(await waitForMail(email)))
  await pressButton('Sign in')
  await findByRole('button', /^Sign out/)

  network.isConnected = false
  await launchApp()
  await pressButton('Settings')
  await findByText(new RegExp(email))

  setConnected(true)
  await pressButton(/^Delete account/)
  await findByRole('heading', 'Delete your account?')
  await pressButton('Delete account')
  await findByRole('button', /^Sign in/)
})

it('sends a support message with a photo as multipart form data', async () => {
  const email = `${randomUUID()}@example.com`
  const body = 'My dog 🐶 looks green. Is that the filter?'
  await openCamera()
  await takePhoto()
  await pressButton('Settings')
  await pressButton(/^Contact support/)
  await enterText('Message', body)
  await enterText(/e-mail address/i, email)
  await pressButton(/^Add a photo/)
  await pressButton(PHOTO_NAME)
  await findByRole('button', 'Remove photo')
  await pressButton('Send')
  await findByRole('heading', 'Message sent')

  expect(await waitForMail(DEV_SUPPORT_EMAIL, (mail) => mail.replyTo === email)).toMatchObject({
    text: expect.stringContaining(body),
    attachments: [{ contentType: 'image/jpeg' }],
  })
})

/** The server sends mail in the background, on the real clock. */
async function waitForMail(recipient, isMatch = (_mail) => true) {
  for (let attemptCount = 0; attemptCount < 300; attemptCount++) {
    const { body } = await sendServerRequest(`/dev/mail?to=${encodeURIComponent(recipient)}`)
    const mail = JSON.parse(body).messages.find(isMatch)
    if (mail) return mail
    await setTimeout(50)
  }
  throw new Error(`No matching mail reached ${recipient}`)
}
