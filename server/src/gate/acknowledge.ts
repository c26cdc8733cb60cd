import { MINUTE, SECOND } from '@wlj/contract/time'
import { eq, min, sql } from 'drizzle-orm'
import type { Context } from '../core/context'
import { longestDue } from '../db/claim'
import { only } from '../db/database'
import { subscriptions, type Subscription } from '../db/schema/subscriptions'
import { checkToken } from './check'
import { recordCheck } from './history'
import { backOff } from './schedule'
import { isFinal, orFault, StoreError } from './store'

const batchSize = 20

/** Play refunds a purchase that is not acknowledged in 3 days. Returns when the next try is due. */
export async function acknowledgeDue(ctx: Context) {
  const now = ctx.clock.now()
  const { acknowledgeDueAt: dueAt, acknowledgeAttempts: attempts } = subscriptions
  const rows = await ctx.db
    .update(subscriptions)
    .set({
      acknowledgeAttempts: sql`${attempts} + 1`,
      acknowledgeDueAt: backOff(now, attempts, 5 * SECOND, 15 * MINUTE),
    })
    .where(longestDue(dueAt, now, batchSize))
    .returning()
  await Promise.all(rows.map((row) => acknowledge(ctx, row)))

  return only(await ctx.db.select({ next: min(dueAt) }).from(subscriptions)).next
}

async function acknowledge(ctx: Context, row: Subscription) {
  const { userId, purchaseToken } = row
  const answer = await orFault(ctx.store.acknowledge(purchaseToken, row.productId))
  const check = { userId, purchaseToken, trigger: 'acknowledge', at: ctx.clock.now(), before: row } as const

  if (answer instanceof StoreError) {
    await recordCheck(ctx.db, { ...check, outcome: answer.fault, storeSaid: answer.message })
    // The store also refuses when it has been done already, which only a read can tell.
    if (isFinal(answer.fault)) await checkToken(ctx, { purchaseToken, trigger: 'acknowledge' })
    return
  }
  await ctx.db.transaction(async (tx) => {
    await tx
      .update(subscriptions)
      .set({ acknowledged: true, acknowledgeDueAt: null })
      .where(eq(subscriptions.id, row.id))
    await recordCheck(tx, { ...check, outcome: 'acknowledged', storeSaid: 'acknowledged' })
  })
}
