import { randomUUID } from 'node:crypto'
import { expect, type Locator, type Page } from '@playwright/test'
import { ApiClient } from '../../dev/server/api-client'
import { extractSignInCode, type MailboxResponse } from '../../dev/server/received-mail'
import type { AppDriver } from './app-driver'

/** The server limits codes per address, so each test needs its own. */
export function createUniqueEmail(): string {
  return `ann.${randomUUID().slice(0, 8)}@example.com`
}

/** Returns a client for the app's current account, once the app has one. */
export async function createAccountClient(app: AppDriver): Promise<ApiClient> {
  const readToken = async (): Promise<string> =>
    (await app.getDevState<{ token: string }>('secrets')).token
  await expect.poll(readToken).toBeTruthy()
  return new ApiClient(app.addresses.apiUrl, await readToken())
}

export function getUsageCard(page: Page): Locator {
  return page.getByRole('group', { name: 'Your plan' })
}

export function getEmailField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'E-mail address' })
}

export function getCodeField(page: Page): Locator {
  return page.getByRole('textbox', { name: '6-digit code' })
}

export async function readSignInCode(app: AppDriver, email: string): Promise<string> {
  const { body } = await new ApiClient(app.addresses.apiUrl).sendRequest<MailboxResponse>(
    'GET',
    `/dev/mail?to=${encodeURIComponent(email)}`
  )
  return extractSignInCode(body.messages[0])!
}

/** Starts on Settings, and ends with the e-mailed code typed but not submitted. */
export async function enterSignInCode(app: AppDriver, email: string): Promise<void> {
  await app.getButton('Sign in').tap()
  await getEmailField(app.page).fill(email)
  await app.getButton('Send code').tap()
  await getCodeField(app.page).waitFor()
  await getCodeField(app.page).fill(await readSignInCode(app, email))
}

/** Starts and ends on Settings. */
export async function signIn(app: AppDriver, email: string): Promise<void> {
  await enterSignInCode(app, email)
  await app.getButton('Sign in').tap()
  await app.getButton('Sign out').waitFor()
}

/** Requests the code as another requester, so that the app's resend delay does not apply. */
export async function requestSignInCode(app: AppDriver, email: string): Promise<string> {
  const client = await new ApiClient(app.addresses.apiUrl).createAnonymousClient()
  await client.sendRequest('POST', '/auth/code', { email })
  return readSignInCode(app, email)
}

/** Starts and ends on Settings. */
export async function signOut(app: AppDriver): Promise<void> {
  await app.getButton('Sign out').tap()
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap()
  await app.getButton('Sign in').waitFor()
}
