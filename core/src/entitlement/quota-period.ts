import { utc } from '@date-fns/utc'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'

/** The half-open interval [startAt, resetAt). */
interface QuotaPeriod {
  startAt: Date
  resetAt: Date
}

/**
 * Returns the monthly period that contains `time`, or the first one if `time` precedes `anchorAt`.
 * Each boundary is computed from the anchor, so a short month does not shift the later ones.
 */
export function getQuotaPeriod(anchorAt: Date, time: Date): QuotaPeriod {
  const getBoundary = (index: number): Date => new Date(addMonths(anchorAt, index, { in: utc }))
  const monthCount = differenceInCalendarMonths(time, anchorAt, { in: utc })
  const periodIndex = Math.max(0, getBoundary(monthCount) > time ? monthCount - 1 : monthCount)
  return { startAt: getBoundary(periodIndex), resetAt: getBoundary(periodIndex + 1) }
}
