import { ApiClient } from '../dev/server/api-client'
import {
  createAccountClient,
  createUniqueEmail,
  getCodeField,
  getEmailField,
  getUsageCard,
  readSignInCode,
  requestSignInCode,
  signIn,
  signOut,
} from './support/account'
import { subscribeToPlan } from './support/billing'
import { expect, test } from './support/fixtures'
import { getMessageField } from './support/support-form'

test('signs in with the e-mailed code after errors, stays signed in offline, and signs out', async ({
  app,
  page,
}) => {
  const email = createUniqueEmail()
  await app.openApp({ path: '/settings' })
  await subscribeToPlan(app, 'smidge.premium.monthly')
  await app.getButton('Sign in').tap()

  await getEmailField(page).fill('ann@example')
  await app.getButton('Send code').tap()
  await expect(getEmailField(page)).toHaveAccessibleDescription(/Enter an e-mail address like/)
  await getEmailField(page).fill(` \u202A${email.toUpperCase()}\u202C\u200B `)
  await getEmailField(page).press('Enter')
  await expect(page.getByText('You can send a new code in')).toBeVisible()

  await app.getButton('Back').tap()
  await openCodeForm(app, email)
  const incorrectCode = (await readSignInCode(app, email)) === '000000' ? '000001' : '000000'
  for (const expectedText of [...Array(4).fill(/didn't work. Check it/), /too many tries/]) {
    await getCodeField(page).clear()
    await getCodeField(page).fill(incorrectCode)
    await getCodeField(page).press('Enter')
    await expect(getCodeField(page)).toHaveAccessibleDescription(expectedText)
  }
  await expect(app.getButton('Send a new code')).toBeVisible()
  const code = await requestSignInCode(app, email)
  await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`)
  await app.getButton('Sign in').tap()
  await expect(app.getButton('Sign out')).toContainText(email)

  await app.setDevState('network', { isOnline: false })
  await page.reload()
  await expect(app.getButton('Sign out')).toContainText(email)
  await expect(getUsageCard(page)).toHaveText(/^Premium.*100 sessions left.*last known count/)

  await app.setDevState('network', { isOnline: true })
  const apiClient = await createAccountClient(app)
  await signOut(app)
  await expect(getUsageCard(page)).toHaveText(/^Premium.*100 sessions left/)
  expect((await apiClient.sendRequest('POST', '/auth/refresh')).status).toBe(401)
})

test('an unsent message and a deletion concern only the account that is signed in', async ({
  app,
  page,
}) => {
  const email = createUniqueEmail()
  const dialog = page.getByRole('dialog')
  await app.openApp({ path: '/settings' })
  await signIn(app, email)
  await app.setDevState('network', { isOnline: false })
  await app.getButton('Contact support').tap()
  await getMessageField(page).fill('A private question')
  await app.getButton('Send').tap()
  await app.getButton('Write another').tap()
  await getMessageField(page).fill('A private draft')
  await app.getButton('Back').tap()
  await app.getButton('Delete account').tap()
  await expect(dialog).toContainText('Your unsent message to support will be deleted too.')
  await app.getButton('Cancel').tap()
  await signOut(app)
  await app.setDevState('network', { isOnline: true })

  await signIn(app, createUniqueEmail())
  await app.getButton('Contact support').tap()
  await expect(getMessageField(page)).toHaveValue('')
  await expect(page.getByText('A private question')).toBeHidden()
  await app.getButton('Back').tap()
  await signOut(app)

  await app.getButton('Delete account').tap()
  await expect(dialog).toContainText('only this phone’s data')
  await app.getButton('Delete this phone’s data').tap()
  await expect(page.getByRole('alert')).toHaveText(/^This phone’s data has been deleted/)
  await app.getButton('Dismiss').tap()
  await app.getButton('Delete account').tap()
  await openCodeForm(app, email, dialog)
  await getCodeField(page).fill(await requestSignInCode(app, email))
  await getCodeField(page).press('Enter')

  await app.getButton('Contact support').tap()
  await expect(getMessageField(page)).toHaveValue('A private draft')
  await expect(page.getByText('Message sent')).toBeVisible()
})

test('reports a deletion during a mail outage and after a lost reply', async ({ app, page }) => {
  const email = createUniqueEmail()
  const dialog = page.getByRole('dialog')
  const deleteButton = dialog.getByRole('button', { name: 'Delete account' })
  const routeDeletion = (handler) =>
    page.route(`${app.addresses.apiUrl}/account*`, handler, { times: 1 })
  // The server refuses another account's message id for as long as it stores that message.
  const message = { id: crypto.randomUUID(), email, body: 'Sent from an earlier install' }
  async function sendFromNewInstallation() {
    const client = await new ApiClient(app.addresses.apiUrl).createAnonymousClient()
    return (await client.sendSupportMessage(message)).status
  }
  await sendFromNewInstallation()
  await app.openApp({ path: '/settings' })
  await signIn(app, email)

  await app.getButton('Delete account').tap()
  await expect(dialog).toContainText(email)
  await routeDeletion((route) =>
    route.fulfill({ status: 503, json: { error: { code: 'mail_unavailable', message: '' } } })
  )
  await deleteButton.tap()
  await expect(dialog).toContainText('Your message hasn’t reached our support team')
  expect(await sendFromNewInstallation()).toBe(404)

  let deletionRoute
  await routeDeletion((route) => void (deletionRoute = route))
  await deleteButton.tap()
  await expect(dialog).toContainText('This can’t be stopped now.')
  await expect(app.getButton('Cancel')).toBeHidden()
  await expect.poll(() => deletionRoute?.request().url()).toContain('discardUnsentMessages=true')
  await deletionRoute.fetch()
  await deletionRoute.abort()
  await expect(dialog).toContainText('Smidge couldn’t confirm the deletion.')

  await deleteButton.tap()
  await expect(dialog).toBeHidden()
  await expect(page.getByRole('alert')).toHaveText('Your account has been deleted.')
  expect(await sendFromNewInstallation()).toBe(200)
})

async function openCodeForm(app, email, container = app.page) {
  await container.getByRole('button', { name: 'Sign in' }).tap()
  await getEmailField(app.page).fill(email)
  await app.getButton('I already have a code').tap()
}
