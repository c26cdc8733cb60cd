import { after, DAY, HOUR, SECOND } from '@wlj/contract/time'
import { and, eq, inArray, isNotNull, lt, min, not, notExists, or, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { longestDue } from '../../db/claim'
import { only, type Database } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { renewalStops } from '../../db/schema/deletion'
import { subscriptions } from '../../db/schema/subscriptions'
import { checkToken } from '../../gate/check'
import { recordCheck } from '../../gate/history'
import { backOff } from '../../gate/schedule'
import { isFinal, orFault, StoreError } from '../../gate/store'

const batchSize = 20

/** A prepaid plan never renews. One that is on hold or paused would start again by itself. */
const willCharge = and(
  eq(subscriptions.autoRenews, true),
  not(subscriptions.replaced),
  inArray(subscriptions.storeState, ['active', 'grace', 'on_hold', 'paused']),
)

/** Read off her purchases on every run, so it also finds one that the store confirms after she asked. */
export async function noteOwedStops(db: Database, now: Date) {
  await db
    .insert(renewalStops)
    .select(
      db
        .select({
          purchaseToken: subscriptions.purchaseToken,
          dueAt: sql`${now.toISOString()}::timestamptz`.as('due_at'),
          attempts: sql`0`.as('attempts'),
          settledAt: sql`null::timestamptz`.as('settled_at'),
        })
        .from(users)
        .innerJoin(subscriptions, eq(subscriptions.userId, users.id))
        .where(and(isNotNull(users.deletionRequestedAt), willCharge)),
    )
    .onConflictDoNothing()
}

/** A settled stop is kept for a day, so a plan that still shows as renewing is asked about daily and no more. */
export async function forgetSettledStops(db: Database, now: Date) {
  const { purchaseToken, settledAt } = renewalStops
  const erased = notExists(
    db.select().from(subscriptions).where(eq(subscriptions.purchaseToken, purchaseToken)),
  )
  await db.delete(renewalStops).where(and(isNotNull(settledAt), or(lt(settledAt, after(now, -DAY)), erased)))
}

/** Tells the store to stop charging women who asked for deletion. Returns when the next try is due. */
export async function stopDueRenewals(ctx: Context) {
  const now = ctx.clock.now()
  const { dueAt, attempts } = renewalStops
  await noteOwedStops(ctx.db, now)
  const stops = await ctx.db
    .update(renewalStops)
    .set({ attempts: sql`${attempts} + 1`, dueAt: backOff(now, attempts, 15 * SECOND, HOUR) })
    .where(longestDue(dueAt, now, batchSize))
    .returning()
  await Promise.all(stops.map(({ purchaseToken }) => stopRenewals(ctx, purchaseToken)))
  await forgetSettledStops(ctx.db, now)

  return only(await ctx.db.select({ next: min(dueAt) }).from(renewalStops)).next
}

async function stopRenewals(ctx: Context, purchaseToken: string) {
  const answer = await orFault(ctx.store.stopRenewals(purchaseToken))
  const at = ctx.clock.now()
  const [before] = await ctx.db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.purchaseToken, purchaseToken))
  const question = { purchaseToken, trigger: 'deletion' } as const

  if (answer instanceof StoreError) {
    const failure = { outcome: answer.fault, storeSaid: answer.message }
    if (before) await recordCheck(ctx.db, { ...question, ...failure, userId: before.userId, at, before })
    if (!isFinal(answer.fault)) return
  }
  await ctx.db
    .update(renewalStops)
    .set({ dueAt: null, settledAt: at })
    .where(eq(renewalStops.purchaseToken, purchaseToken))
  if (before) await checkToken(ctx, question)
}
