import fc from 'fast-check'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { getQuotaPeriod } from '../../src/entitlement/entitlement'

afterEach(() => vi.unstubAllEnvs())

describe('getQuotaPeriod', () => {
  describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'in time zone %s',
    (timeZone) => {
      it.each([
        ['2026-12-01T00:00Z', '2027-01-31', '2027-02-28'],
        ['2027-02-28T23:29Z', '2027-01-31', '2027-02-28'],
        ['2027-02-28T23:30Z', '2027-02-28', '2027-03-31'],
        ['2027-04-01T00:00Z', '2027-03-31', '2027-04-30'],
        ['2028-02-15T00:00Z', '2028-01-31', '2028-02-29'],
      ])('maps %s to [%s, %s) for a 31 January anchor', (time, startDate, resetDate) => {
        vi.stubEnv('TZ', timeZone)

        expect(getQuotaPeriod(new Date('2027-01-31T23:30Z'), new Date(time))).toEqual({
          startAt: new Date(`${startDate}T23:30Z`),
          resetAt: new Date(`${resetDate}T23:30Z`),
        })
      })
    }
  )

  it('returns contiguous periods that contain the given time', () => {
    const date = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true })
    const property = fc.property(date, date, (first, second) => {
      const [anchorAt, time] = first < second ? [first, second] : [second, first]
      const { startAt, resetAt } = getQuotaPeriod(anchorAt, time)

      expect(startAt <= time && time < resetAt).toBe(true)
      expect(getQuotaPeriod(anchorAt, resetAt).startAt).toEqual(resetAt)
    })
    fc.assert(property, { seed: 1, numRuns: 500 })
  })
})
