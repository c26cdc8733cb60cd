import { after, DAY, HOUR, MINUTE, SECOND } from '@wlj/contract/time'
import { sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { isOverdue, type Terms } from './verdict'

/** An hour under a day, which leaves the paced run time to reach every row within one. */
export const dailyInterval = 23 * HOUR

/** Play forgets a token this long after it expires. */
const tokenAfterlife = 60 * DAY

/** Ahead of every routine check. */
export const firstInLine = new Date(0)

/** When to read the token again after a good answer; null when it is dead. */
export function nextCheck(row: Terms, now: Date): Date | null {
  if (row.storeState === 'abandoned') return null
  if (row.storeState === 'pending') return after(now, 10 * MINUTE)
  if (isOverdue(row, now)) return after(now, HOUR)

  const timeLeft = (row.expiresAt?.getTime() ?? -Infinity) - now.getTime()
  if (row.storeState === 'expired' && timeLeft < -tokenAfterlife) return null
  // Reading just after expiry finds a renewal before she needs it.
  return after(now, timeLeft > 0 ? Math.min(dailyInterval, timeLeft + MINUTE) : dailyInterval)
}

/** The time of the next try: `first` doubled for each one counted in `attempts`, and at most `longest`. */
export const backOff = (now: Date, attempts: PgColumn, first: number, longest: number) =>
  sql`${now.toISOString()}::timestamptz + make_interval(secs =>
    least(${first / SECOND}::float * 2 ^ least(${attempts}, 20), ${longest / SECOND}::float))`
