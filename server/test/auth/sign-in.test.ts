import { beforeEach, describe, expect, it } from 'vitest'
import { decodeJwt } from 'jose'
import { advanceClock, DAY_MS } from '../fixtures/clock'
import { countOutcomes, formatOutcome, runInParallel } from '../fixtures/requests'
import { createEmail } from '../fixtures/test-data'
import { setUpTestServer } from '../fixtures/test-server'

const context = setUpTestServer()
let email: string

beforeEach(() => {
  email = createEmail()
})

const sendCodeRequest = () => context.client.sendRequest('POST', '/auth/code', { email })
const submitCode = (code: string) =>
  context.client.sendRequest('POST', '/auth/verify', { email, code })
const getIncorrectCode = (code: string) => (code === '000000' ? '000001' : '000000')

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
    expect(countOutcomes(await runInParallel(4, sendCodeRequest))).toEqual({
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

  it.each([
    ['ann@example.invalid', '400 email_rejected'],
    ['ann@example.com\r\nBcc: bob@example.com', '400 request_invalid'],
  ])('rejects the address %j', async (address, expectedOutcome) => {
    email = address
    expect(formatOutcome(await sendCodeRequest())).toBe(expectedOutcome)
  })
})

describe('POST /auth/verify', () => {
  it('normalises the case and spacing of the address and the code', async () => {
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
      '400 code_invalid': 3,
    })
  })

  it("rejects another address's code", async () => {
    const code = await context.requestCode(createEmail())

    expect(formatOutcome(await submitCode(code))).toBe('400 code_invalid')
  })

  it.each([
    [599_999, '200'],
    [600_000, '400 code_invalid'],
  ])('for a code of age %i ms, returns %s', async (ageMs, expectedOutcome) => {
    const code = await context.requestCode(email)
    advanceClock(ageMs)

    expect(formatOutcome(await submitCode(code))).toBe(expectedOutcome)
  })

  it.each([
    [4, '200'],
    [5, '400 code_invalid'],
  ])(
    'for the correct code after %i parallel failures, returns %s',
    async (failureCount, expectedOutcome) => {
      const code = await context.requestCode(email)
      await runInParallel(failureCount, () => submitCode(getIncorrectCode(code)))

      expect(formatOutcome(await submitCode(code))).toBe(expectedOutcome)
    }
  )

  it('evaluates ten failures per address a day, not counting successes', async () => {
    await context.signIn(context.client, email)
    const incorrectCode = getIncorrectCode(await context.requestCode(email))
    const responses = await runInParallel(13, () => submitCode(incorrectCode))
    expect(countOutcomes(responses)).toEqual({ '400 code_invalid': 10, '429 rate_limited': 3 })

    expect(formatOutcome(await submitCode(await context.requestCode(email)))).toBe(
      '429 rate_limited'
    )
    advanceClock(DAY_MS)
    expect(formatOutcome(await submitCode(await context.requestCode(email)))).toBe('200')
  })
})
