import { after, MINUTE } from '@wlj/contract/time'
import { lte, sql } from 'drizzle-orm'
import type { Context } from '../core/context'
import { Refusal } from '../core/errors'
import { only, type Database } from '../db/database'
import { rateWindows } from '../db/schema/operations'

/** Calls that share a name share an allowance. */
export interface RateLimit {
  name: string
  perMinute: number
}

/** Counts one call by `who`. The count is in the database, so a second server does not double the allowance. */
export async function spend({ db, clock }: Context, { name, perMinute }: RateLimit, who: string) {
  const now = clock.now()
  const lapsed = lte(rateWindows.resetAt, now)
  const { used, resetAt } = only(
    await db
      .insert(rateWindows)
      .values({ key: `${name}:${who}`, used: 1, resetAt: after(now, MINUTE) })
      .onConflictDoUpdate({
        target: rateWindows.key,
        set: {
          used: sql`case when ${lapsed} then 1 else ${rateWindows.used} + 1 end`,
          resetAt: sql`case when ${lapsed} then excluded.reset_at else ${rateWindows.resetAt} end`,
        },
      })
      .returning(),
  )
  if (used > perMinute) throw new Refusal('rate_limited', 'Too many tries. Wait a minute.', { resetAt })
}

export async function forgetLapsedWindows(db: Database, now: Date) {
  await db.delete(rateWindows).where(lte(rateWindows.resetAt, now))
}
