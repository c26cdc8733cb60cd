import { erasureDelay } from '@wlj/contract/deletion'
import { after } from '@wlj/contract/time'
import { eq, lte } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { users } from '../../db/schema/accounts'
import { reports } from '../../db/schema/community'
import { applications } from '../../db/schema/jobs'
import { forgetLapsedWindows } from '../rate-limits'
import { forgetSettledStops, noteOwedStops } from './renewals'
import { removeHerImages, withdraw } from './request'

/** One account that cannot be erased holds up no other, and fails the run so that admins see it. */
export async function eraseDueAccounts(ctx: Context, signal: AbortSignal) {
  const now = ctx.clock.now()
  const due = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, after(now, -erasureDelay)))
    .orderBy(users.deletionRequestedAt)
  if (due.length === 0) return

  // Her purchases go with her, so first note any that the store still has to stop.
  await noteOwedStops(ctx.db, now)
  const failures: unknown[] = []
  for (const { id } of due) {
    if (signal.aborted) break
    await erase(ctx, id).catch((error: unknown) => failures.push(error))
  }
  await forgetSettledStops(ctx.db, now)
  await forgetLapsedWindows(ctx.db, now)
  if (failures.length > 0)
    throw new AggregateError(failures, `${failures.length} accounts could not be erased`)
}

/** Her row goes last: until it has, the next run finds her and does the rest. */
async function erase(ctx: Context, userId: string) {
  // A like can have been on its way when she asked.
  await ctx.db.transaction((tx) => withdraw(tx, userId))
  await removeHerImages(ctx, userId)

  await ctx.db.transaction(async (tx) => {
    await tx
      .update(applications)
      .set({ coverNote: '', cvUrl: null, portfolioUrl: null, replyEmail: null, profile: null })
      .where(eq(applications.userId, userId))
    await tx.update(reports).set({ reason: '' }).where(eq(reports.reporterId, userId))
    // Every other row of hers, her purchase tokens among them, goes by its foreign key.
    await tx.delete(users).where(eq(users.id, userId))
  })
}
