import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { SignJWT } from 'jose'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { ApiClient } from '../../dev/server/api-client'
import { generateSecrets } from '../../dev/server/secrets'
import { MIGRATION_DIRECTORY } from '../../dev/server/start-dev-server'
import journal from '../migrations/meta/_journal.json'
import { connectDatabase, migrateDatabase, runTransaction } from '../src/db/database'
import { createJobQueue } from '../src/services/job-queue'
import { createLogger } from '../src/services/logger'
import release from './fixtures/first-release.json'
import { formatOutcome, getTier, sendFakeReceipt } from './fixtures/requests'
import { createSubscription } from './fixtures/test-data'
import { setUpTestServer } from './fixtures/test-server'

const secrets = { ...generateSecrets(), hashSecret: release.hashSecret }
const context = setUpTestServer({ secrets }, restoreFirstRelease)

beforeEach(() => void vi.setSystemTime(release.dumpedAt))

async function restoreFirstRelease(databaseUrl: string) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'smidge-migrations-'))
  await cp(MIGRATION_DIRECTORY, directory, { recursive: true })
  const firstJournal = { ...journal, entries: journal.entries.slice(0, 1) }
  await writeFile(path.join(directory, 'meta/_journal.json'), JSON.stringify(firstJournal))
  const logger = createLogger('silent')
  const database = connectDatabase(databaseUrl, logger)
  await migrateDatabase(database, directory)
  await rm(directory, { recursive: true })

  const pool = database.$client
  await pool.query(await readFile(new URL('./fixtures/first-release.sql', import.meta.url), 'utf8'))
  const { rows } = await pool.query(`select id from support_messages where status = 'queued'`)
  const jobQueue = await createJobQueue(database, logger)
  await runTransaction(database, (transaction) =>
    jobQueue.enqueueJobs(transaction, 'support-mail', [rows[0].id])
  )
  await jobQueue.close()
  await pool.end()
}

async function createClient(name: keyof typeof release.claimsByName) {
  const token = await new SignJWT(release.claimsByName[name])
    .setProtectedHeader({ alg: 'ES256' })
    .sign(secrets.tokenSigningKey)
  return new ApiClient(context.server.url, token)
}

describe('a database and tokens of version 1.0', () => {
  it('keep the plan of an anonymous account, which follows its first sign-in', async () => {
    expect(await getTier(await createClient('anonymous'))).toBe('premium')

    const client = await context.client.createAnonymousClient(release.anonymousInstallationId)
    await context.signIn(client, 'ann@example.com')
    expect(await getTier(await context.signIn(context.client, 'ann@example.com'))).toBe('premium')
  })

  it('keep both links of a shared purchase, and its usage, until a restore', async () => {
    const [payer, guest] = [await createClient('payer'), await createClient('guest')]
    const subscription = createSubscription({ originalTransactionId: 'shared' })
    await sendFakeReceipt(payer, subscription)
    expect(await guest.getEntitlement()).toMatchObject({ tier: 'premium', usedThisPeriod: 1 })

    await sendFakeReceipt(payer, subscription, { isRestore: true })
    expect([await getTier(payer), await getTier(guest)]).toEqual(['premium', 'free'])
  })

  it.each([
    ['new@example.com', '200'],
    ['exhausted@example.com', '400 code_invalid code_expired'],
  ] as const)('answer the stored code of %s with %s', async (email, expectedOutcome) => {
    const code = release.codeByEmail[email]
    const response = await context.client.sendRequest('POST', '/auth/verify', { email, code })

    expect(formatOutcome(response)).toBe(expectedOutcome)
  })

  it('mail the queued message with its attachment, and keep no attachment', async () => {
    await context.runBackgroundTasks()

    expect(context.server.mailServer.listMessages().filter(({ replyTo }) => replyTo)).toMatchObject(
      [
        {
          text: expect.stringContaining('is queued'),
          attachments: [{ fileName: 'attachment.gif' }],
        },
      ]
    )
    expect(
      await context.queryRows('select status, attachment_bytes from support_messages')
    ).toEqual(Array(2).fill({ status: 'sent', attachment_bytes: null }))
  })

  it('revoke a token when one that was refreshed from it signs out', async () => {
    const client = await createClient('guest')
    await (await client.obtainToken('/auth/refresh')).sendRequest('POST', '/auth/sign-out')

    expect(formatOutcome(await client.sendRequest('GET', '/entitlement'))).toBe('401 token_invalid')
  })
})
