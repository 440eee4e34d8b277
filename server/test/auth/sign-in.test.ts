import { beforeEach, describe, expect, it, vi } from 'vitest'
import { decodeJwt } from 'jose'
import { ApiClient } from '../../../dev/server/api-client'
import { MailDeliveryError } from '../../src/services/mailer'
import { countOutcomes, formatOutcome, runInParallel } from '../fixtures/requests'
import { advanceClock, createEmail, DAY_MS } from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const context = setUpTestServer({
  settings: { trustedProxyCount: 1, rateLimitOverrides: { codeFailuresPerEmailTotal: 60 } },
})
let email: string

beforeEach(() => {
  email = createEmail()
})

const sendCodeRequest = (client = context.client) =>
  client.sendRequest('POST', '/auth/code', { email })
const submitCode = (code: string, client = context.client) =>
  client.sendRequest('POST', '/auth/verify', { email, code })
const getIncorrectCode = (code: string) => (code === '000000' ? '000001' : '000000')
const createRequester = (address = '192.0.2.1') =>
  new ApiClient(context.server.url, undefined, {
    'X-Forwarded-For': address,
  }).createAnonymousClient()

describe('POST /auth/code', () => {
  it('replies identically for an existing and an unknown account', async () => {
    const unknownResponse = await sendCodeRequest()
    await context.signIn(context.client, email)
    advanceClock(30_000)
    const existingResponse = await sendCodeRequest()

    expect(unknownResponse.status).toBe(204)
    expect(existingResponse.status).toBe(204)
    expect([...existingResponse.headers.keys()]).toEqual([...unknownResponse.headers.keys()])
  })

  it('stores neither the code nor the address', async () => {
    const code = await context.requestCode(email)
    const rows = await Promise.all(
      ['sign_in_codes', 'rate_limits'].map((table) => context.queryRows(`table ${table}`))
    )

    expect(rows[0]).not.toHaveLength(0)
    expect(JSON.stringify(rows[0])).not.toContain(code)
    expect(JSON.stringify(rows)).not.toContain(email)
  })

  it('sends one mail for parallel requests and the next after the resend delay', async () => {
    advanceClock(0)
    expect(countOutcomes(await runInParallel(4, () => sendCodeRequest()))).toEqual({
      204: 1,
      '429 rate_limited': 3,
    })
    advanceClock(29_000)
    expect((await sendCodeRequest()).headers.get('Retry-After')).toBe('1')
    advanceClock(1_000)
    await sendCodeRequest()

    expect(context.server.mailServer.listMessages(email)).toHaveLength(2)
  })

  it('returns 429 for the sixth code to one address in an hour', async () => {
    for (let index = 0; index < 5; index++) await context.requestCode(email)
    advanceClock(30_000)

    expect(formatOutcome(await sendCodeRequest())).toBe('429 rate_limited')
  })

  it('returns 503 during an SMTP outage and allows an immediate retry', async () => {
    context.server.mailServer.setAvailability(false)
    expect(formatOutcome(await sendCodeRequest())).toBe('503 mail_unavailable')
    context.server.mailServer.setAvailability(true)
    expect(formatOutcome(await sendCodeRequest())).toBe('204')
  })

  it('keeps the previous code valid when a resend fails', async () => {
    const code = await context.requestCode(email)
    advanceClock(30_000)
    context.server.mailServer.setAvailability(false)

    expect(formatOutcome(await sendCodeRequest())).toBe('503 mail_unavailable')
    expect(formatOutcome(await submitCode(code))).toBe('200')
  })

  it('accepts a code whose mail the SMTP server never confirmed', async () => {
    const sendMail = vi
      .spyOn(context.server.dependencies.mailer, 'sendMail')
      .mockRejectedValue(new MailDeliveryError({ code: 'ETIMEDOUT', command: 'CONN' }))
    await sendCodeRequest()
    const [code] = sendMail.mock.calls[0][0].subject.split(' ')

    expect(formatOutcome(await submitCode(code))).toBe('200')
  })

  it.each([
    ['550 5.1.1 <ann@example.com>: User unknown', true],
    ['550-5.1.10 Null MX', true],
    ['550 No such user author@example.com', true],
    ['554 5.7.1 <ann@example.com>: Recipient address rejected', false],
    ['550 5.7.1 Not allowed', false],
    ['553 5.1.8 Domain of the envelope does not exist', false],
    ['530 Must issue STARTTLS first', false],
    ['550 relay not permitted', false],
    ['450 4.1.1 Try later', false],
  ])('maps the reply %j to isRecipientRejected %s', (response, isRecipientRejected) => {
    const error = new MailDeliveryError({ code: 'EENVELOPE', command: 'RCPT TO', response })

    expect(error.isRecipientRejected).toBe(isRecipientRejected)
    expect(error.message).not.toContain('@')
  })

  it.each([
    ['ann@example.invalid', '400 email_rejected'],
    ['ann@example.com\r\nBcc: bob@example.com', '400 request_invalid'],
  ])('rejects the address %j', async (address, expectedOutcome) => {
    email = address
    expect(formatOutcome(await sendCodeRequest())).toBe(expectedOutcome)
  })
})

describe('POST /auth/verify', () => {
  it('normalizes the case and spacing of the address and the code', async () => {
    const code = await context.requestCode(' Ann@Example.com ')
    const { token } = await context.client.obtainToken('/auth/verify', {
      email: 'ANN@example.com\n',
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    })

    expect(decodeJwt(token!).email).toBe('ann@example.com')
  })

  it('accepts a code once, also in parallel', async () => {
    const code = await context.requestCode(email)

    expect(countOutcomes(await runInParallel(4, () => submitCode(code)))).toEqual({
      200: 1,
      '400 code_invalid code_expired': 3,
    })
  })

  it("rejects another address's code", async () => {
    const code = await context.requestCode(createEmail())

    expect(formatOutcome(await submitCode(code))).toBe('400 code_invalid code_expired')
  })

  it.each([
    [599_999, '200'],
    [600_000, '400 code_invalid code_expired'],
  ])('for a code of age %i ms, returns %s', async (ageMs, expectedOutcome) => {
    const code = await context.requestCode(email)
    advanceClock(ageMs)

    expect(formatOutcome(await submitCode(code))).toBe(expectedOutcome)
  })

  it.each([
    [4, '200'],
    [5, '400 code_invalid code_expired'],
  ])(
    'for the correct code after %i parallel failures, returns %s',
    async (failureCount, expectedOutcome) => {
      const code = await context.requestCode(email)
      await runInParallel(failureCount, () => submitCode(getIncorrectCode(code)))

      expect(formatOutcome(await submitCode(code))).toBe(expectedOutcome)
    }
  )

  it('reports code_expired from the fifth failure, and counts no later attempt', async () => {
    const incorrectCode = getIncorrectCode(await context.requestCode(email))
    const responses = []
    for (let index = 0; index < 15; index++) responses.push(await submitCode(incorrectCode))

    expect(countOutcomes(responses)).toEqual({
      '400 code_invalid': 4,
      '400 code_invalid code_expired': 11,
    })
    expect(formatOutcome(await submitCode(await context.requestCode(email)))).toBe('200')
  })

  it("replaces the requester's previous code", async () => {
    const previousCode = await context.requestCode(email)
    await context.requestCode(email)

    expect(formatOutcome(await submitCode(previousCode))).toBe('400 code_invalid')
  })

  it('accepts the newest code from another requester and client', async () => {
    const code = await context.requestCode(email)

    expect(formatOutcome(await submitCode(code, await createRequester()))).toBe('200')
  })
})

describe('limits per address', () => {
  async function submitTenIncorrectCodes(client: ApiClient) {
    for (let index = 0; index < 2; index++) {
      const incorrectCode = getIncorrectCode(await context.requestCode(email, client))
      await runInParallel(5, () => submitCode(incorrectCode, client))
    }
  }
  const attemptSignIn = async (client: ApiClient) =>
    formatOutcome(await submitCode(await context.requestCode(email, client), client))

  it("block another requester on the same client without affecting the owner's codes", async () => {
    const [owner, otherRequester] = await runInParallel(2, () => createRequester())
    const code = await context.requestCode(email, owner)
    await submitTenIncorrectCodes(otherRequester)
    for (let index = 0; index < 3; index++) {
      expect(await attemptSignIn(otherRequester)).toBe('429 rate_limited')
    }
    advanceClock(30_000)
    expect(countOutcomes(await runInParallel(20, () => sendCodeRequest(otherRequester)))).toEqual({
      '429 rate_limited': 20,
    })

    expect(formatOutcome(await submitCode(code, owner))).toBe('200')
    expect(await attemptSignIn(await createRequester())).toBe('200')
  })

  it('allow 30 failures a day from one client, and codeFailuresPerEmailTotal from all', async () => {
    for (let clientIndex = 1; clientIndex <= 2; clientIndex++) {
      const address = `198.51.100.${clientIndex}`
      expect(await attemptSignIn(await createRequester(address))).toBe('200')
      for (let index = 0; index < 3; index++)
        await submitTenIncorrectCodes(await createRequester(address))
      expect(await attemptSignIn(await createRequester(address))).toBe('429 rate_limited')
    }

    expect(await attemptSignIn(await createRequester())).toBe('429 rate_limited')
    advanceClock(DAY_MS)
    expect(await attemptSignIn(await createRequester())).toBe('200')
  })
})
