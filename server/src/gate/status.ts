import { eq } from 'drizzle-orm'
import type { Context } from '../core/context'
import type { Database } from '../db/database'
import { subscriptions } from '../db/schema/subscriptions'
import { askAtExpiry } from './expiry'
import { decide, isOverdue, type Verdict } from './verdict'
import type { Viewer } from './viewers'

export const subscriptionsOf = (db: Database, userId: string) =>
  db.select().from(subscriptions).where(eq(subscriptions.userId, userId))

/** Her verdict as of now. The store is asked first if a renewal is overdue, and otherwise never. */
export async function currentVerdict(ctx: Context, viewer: Viewer): Promise<Verdict> {
  const now = ctx.clock.now()
  const overdue = viewer.subscriptions.filter((row) => isOverdue(row, now))
  if (overdue.length === 0) return decide(viewer.subscriptions, viewer.role, now)

  await askAtExpiry(
    ctx,
    overdue.map((row) => row.id),
  )
  return decide(await subscriptionsOf(ctx.db, viewer.userId), viewer.role, ctx.clock.now())
}

/** The verdict on what is stored, with all that the app and the console say about it. */
export async function subscriptionStatus(
  ctx: Context,
  { userId, role, storeAccountId }: Pick<Viewer, 'userId' | 'role' | 'storeAccountId'>,
) {
  const rows = await subscriptionsOf(ctx.db, userId)
  const decidedAt = ctx.clock.now()
  const { row, ...verdict } = decide(rows, role, decidedAt)
  const running = verdict.state === 'canceled' || verdict.state === 'expired' ? undefined : row

  return {
    ...verdict,
    productId: row?.productId ?? null,
    planId: row?.planId ?? null,
    expiresAt: row?.expiresAt ?? null,
    willRenew: running !== undefined && running.autoRenews && running.storeState !== 'canceled',
    manageUrl: ctx.store.manageUrl(storeAccountId, running?.productId ?? null),
    storeAccountId,
    decidedAt,
  }
}
