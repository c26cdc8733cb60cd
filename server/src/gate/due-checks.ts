import { after, DAY, HOUR, MINUTE, SECOND } from '@wlj/contract/time'
import { lt, min, sql } from 'drizzle-orm'
import type { Context } from '../core/context'
import { longestDue } from '../db/claim'
import { only } from '../db/database'
import { bookmarks } from '../db/schema/operations'
import {
  subscriptions,
  unverifiedTokens,
  type CheckTrigger,
  type Subscription,
} from '../db/schema/subscriptions'
import { checkToken } from './check'
import { backOff } from './schedule'
import { settleToken } from './verify'

/** 1,800 a minute for all servers together, which leaves 1,200 of Play's 3,000 for members who are waiting. */
const readsPerSecond = 30
const unverifiedPerSecond = 10

/** If its server dies, a claimed row comes due again after this long. */
const claimLife = 2 * MINUTE

/** Reads every token whose time has come, a batch each second, until none is due or `signal` aborts. */
export async function checkDueTokens(ctx: Context, signal: AbortSignal) {
  // By then Play has refunded a purchase that nobody acknowledged.
  await ctx.db.delete(unverifiedTokens).where(lt(unverifiedTokens.sentAt, after(ctx.clock.now(), -3 * DAY)))

  while (true) {
    await ctx.clock.sleep(await reserveTime(ctx, SECOND), signal)
    if (signal.aborted) return ctx.clock.now()

    const checks = await claimBatch(ctx)
    if (checks.length === 0) break
    const results = await Promise.all(
      checks.map((check) =>
        check().catch((err: unknown) => ctx.log.error({ err }, 'A token could not be checked')),
      ),
    )
    if (results.some((result) => result?.fault === 'over_quota')) await reserveTime(ctx, MINUTE)
  }
  // A woman may be waiting on one of these, so they do not wait for the next minute's run.
  return only(await ctx.db.select({ next: min(unverifiedTokens.retryAt) }).from(unverifiedTokens)).next
}

/** Books the next free stretch of the pace that all servers share, and returns the wait until it begins. */
async function reserveTime({ db, clock }: Context, length: number) {
  const now = clock.now()
  const { at: end } = only(
    await db
      .insert(bookmarks)
      .values({ name: 'store-pace', at: after(now, length) })
      .onConflictDoUpdate({
        target: bookmarks.name,
        set: { at: sql`greatest(${bookmarks.at} + make_interval(secs => ${length / SECOND}), excluded.at)` },
      })
      .returning(),
  )
  return end.getTime() - length - now.getTime()
}

async function claimBatch(ctx: Context) {
  const now = ctx.clock.now()
  const unverified = await ctx.db
    .update(unverifiedTokens)
    .set({
      attempts: sql`${unverifiedTokens.attempts} + 1`,
      retryAt: backOff(now, unverifiedTokens.attempts, MINUTE, HOUR),
    })
    .where(longestDue(unverifiedTokens.retryAt, now, unverifiedPerSecond))
    .returning()
  const known = await ctx.db
    .update(subscriptions)
    .set({ checkDueAt: after(now, claimLife) })
    .where(longestDue(subscriptions.checkDueAt, now, readsPerSecond - unverified.length))
    .returning()

  return [
    ...unverified.map((sent) => () => settleToken(ctx, sent.userId, sent.purchaseToken, 'retry')),
    ...known.map((row) => () => checkToken(ctx, { purchaseToken: row.purchaseToken, trigger: whyDue(row) })),
  ]
}

function whyDue(row: Subscription): CheckTrigger {
  if (row.refundTicket > row.answerTicket) return 'refund'
  return row.failedChecks > 0 ? 'retry' : 'daily'
}
