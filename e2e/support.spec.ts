import { DEV_SUPPORT_EMAIL } from '../dev/server/received-mail'
import { createUniqueEmail, getEmailField } from './support/account'
import { expect, test } from './support/fixtures'
import { attachNewestPhoto, getMessageField } from './support/support-form'

const BODY = 'My dog 🐶 looks <b>green</b>.\nIs that the filter?'
const OPEN_OPTIONS = { path: '/support', devState: { photoFiles: { samplePhotoCount: 2 } } }

test('a message written offline survives restarts and reaches staff once', async ({
  app,
  page,
}) => {
  const email = createUniqueEmail()
  await app.openApp(OPEN_OPTIONS)
  await app.setDevState('network', { isOnline: false })
  await getMessageField(page).fill(BODY)
  await getEmailField(page).fill(email)
  await attachNewestPhoto(app)

  await page.reload()
  await expect(getMessageField(page)).toHaveValue(BODY)
  await app.getButton('Send').tap()
  await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible()

  await page.reload()
  await expect(page.getByText('Waiting to send')).toBeVisible()
  await expect(getMessageField(page)).toBeEmpty()
  expect(await listStaffMail(app, email)).toEqual([])

  await app.setDevState('network', { isOnline: true })
  await expect(page.getByText('Message sent')).toBeVisible()
  await page.reload()
  await expect(page.getByText('Message sent')).toBeVisible()
  await expect
    .poll(() => listStaffMail(app, email))
    .toMatchObject([
      { text: expect.stringContaining(BODY), attachments: [{ contentType: 'image/jpeg' }] },
    ])
})

test('invalid and rejected messages stay in the form to edit', async ({ app, page }) => {
  const email = createUniqueEmail()
  await app.openApp({ ...OPEN_OPTIONS, path: '/settings' })
  await app.getButton('Terms').tap()
  await expect(page.getByText('3 sessions for free, 100 with Premium or 300')).toBeVisible()
  await app.getButton('Back').tap()
  await app.getButton('Privacy').tap()
  await app.getButton('Ask us a question').tap()

  await getMessageField(page).fill('Too short')
  await app.getButton('Send').tap()
  await expect(getMessageField(page)).toBeFocused()
  await expect(getMessageField(page)).toHaveAccessibleDescription('Write at least 10 characters.')
  await expect(getEmailField(page)).toHaveAccessibleDescription(/Enter an e-mail address/)
  await getMessageField(page).fill('a'.repeat(2_001))
  await expect(page.getByText('2001 / 2000')).toBeVisible()
  await expect(getMessageField(page)).toHaveAccessibleDescription(/2000 characters or fewer/)

  await getMessageField(page).fill(BODY)
  await getEmailField(page).fill(email)
  await attachNewestPhoto(app)
  await page.route(`${app.addresses.apiUrl}/support`, (route) => route.fulfill({ status: 413 }), {
    times: 1,
  })
  await app.getButton('Send').tap()
  await expect(page.getByText('its photo was too big')).toBeVisible()
  await expect(getMessageField(page)).toHaveValue(BODY)

  await app.getButton('Send').tap()
  await expect(page.getByRole('heading', { name: 'Message sent' })).toBeVisible()
  await expect.poll(() => listStaffMail(app, email)).toMatchObject([{ attachments: [] }])
})

async function listStaffMail(app, replyTo) {
  const response = await fetch(`${app.addresses.apiUrl}/dev/mail?to=${DEV_SUPPORT_EMAIL}`)
  return (await response.json()).messages.filter((message) => message.replyTo === replyTo)
}
