import {
  createAccountClient,
  createUniqueEmail,
  getCodeField,
  getEmailField,
  getUsageCard,
  readSignInCode,
  signIn,
} from './support/account'
import { subscribeToPlan } from './support/billing'
import { expect, test } from './support/fixtures'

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
  await getEmailField(page).fill(` ${email.toUpperCase()} `)
  await getEmailField(page).press('Enter')
  await expect(page.getByText('You can send a new code in')).toBeVisible()

  const code = await readSignInCode(app, email)
  await getCodeField(page).fill(code === '000000' ? '000001' : '000000')
  await app.getButton('Sign in').tap()
  await expect(getCodeField(page)).toHaveAccessibleDescription(/That code didn't work/)
  await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`)
  await app.getButton('Sign in').tap()
  await expect(app.getButton('Sign out')).toContainText(email)

  await app.setDevState('network', { isOnline: false })
  await page.reload()
  await expect(app.getButton('Sign out')).toContainText(email)
  await expect(getUsageCard(page)).toHaveText(/^Premium.*100 sessions left.*last known count/)

  await app.setDevState('network', { isOnline: true })
  await app.getButton('Sign out').tap()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap()
  await expect(app.getButton('Sign in')).toBeVisible()
  await expect(getUsageCard(page)).toHaveText(/^Premium.*100 sessions left/)
})

test('deletes the account only after a confirmation that reaches the server', async ({
  app,
  page,
}) => {
  await app.openApp({ path: '/settings' })
  await signIn(app, createUniqueEmail())
  const apiClient = await createAccountClient(app)
  const getAccountStatus = async () => (await apiClient.sendRequest('GET', '/entitlement')).status
  const dialog = page.getByRole('dialog')

  await app.getButton('Delete account').tap()
  await app.setDevState('network', { isOnline: false })
  await dialog.getByRole('button', { name: 'Delete account' }).tap()
  await expect(dialog).toContainText('Check your connection')
  await dialog.getByRole('button', { name: 'Cancel' }).tap()
  await app.setDevState('network', { isOnline: true })

  await app.getButton('Delete account').tap()
  expect(await getAccountStatus()).toBe(200)
  await dialog.getByRole('button', { name: 'Delete account' }).tap()

  await expect(page.getByRole('alert')).toHaveText('Your account has been deleted.')
  await expect(app.getButton('Sign in')).toBeVisible()
  expect(await getAccountStatus()).toBe(401)
})
