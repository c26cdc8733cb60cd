import { after, MINUTE, SECOND } from '@wlj/contract/time'
import { and, eq, gt, isNull, lt, lte, or } from 'drizzle-orm'
import { setTimeout as pause } from 'node:timers/promises'
import type { Context } from '../core/context'
import { subscriptions } from '../db/schema/subscriptions'
import { checkToken } from './check'

/** How long her request waits for the store. A later answer is still saved. */
const patience = 3 * SECOND

/** Asks whether overdue rows were renewed, at most once a minute each, across all servers. */
export async function askAtExpiry(ctx: Context, subscriptionIds: string[]) {
  const deadline = AbortSignal.timeout(patience)
  const gaveUp = new Promise((resolve) => deadline.addEventListener('abort', resolve))
  await Promise.race([Promise.all(subscriptionIds.map((id) => askOrWait(ctx, id, deadline))), gaveUp])
}

async function askOrWait(ctx: Context, id: string, deadline: AbortSignal) {
  const { expiryAskedAt: askedAt, expiryAskOpen: askOpen } = subscriptions
  const thisRow = eq(subscriptions.id, id)
  const now = ctx.clock.now()

  const [turn] = await ctx.db
    .update(subscriptions)
    .set({ expiryAskedAt: now, expiryAskOpen: true })
    .where(
      and(
        thisRow,
        lte(subscriptions.expiresAt, now),
        or(isNull(askedAt), lt(askedAt, subscriptions.expiresAt), lte(askedAt, after(now, -MINUTE))),
      ),
    )
    .returning({ purchaseToken: subscriptions.purchaseToken })

  if (turn) {
    await checkToken(ctx, { purchaseToken: turn.purchaseToken, trigger: 'expiry' })
    await ctx.db
      .update(subscriptions)
      .set({ expiryAskOpen: false })
      .where(and(thisRow, eq(askedAt, now)))
    return
  }

  // The app opens with several requests at once. They all wait for the one that is asking.
  const stillAsking = () => and(thisRow, eq(askOpen, true), gt(askedAt, after(ctx.clock.now(), -patience)))
  while (!deadline.aborted && (await ctx.db.$count(subscriptions, stillAsking())) > 0) await pause(50)
}
