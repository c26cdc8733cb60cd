import { after, DAY, MINUTE } from '@wlj/contract/time'
import { and, inArray, lte, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { longestDue } from '../../db/claim'
import { files } from '../../db/schema/files'
import { nextReview } from './files'
import { isUsed } from './uses'

const batchSize = 200

/** Returns how many it looked at. An unused file first loses its size, so that nothing can attach it any more. */
async function review(ctx: Context, which: SQL | undefined) {
  const retryAt = after(ctx.clock.now(), 10 * MINUTE)
  const reviewed = await ctx.db
    .update(files)
    .set({
      size: sql`case when ${isUsed} then ${files.size} end`,
      reviewAt: sql`case when ${isUsed} then ${nextReview(ctx).toISOString()}::timestamptz else ${retryAt.toISOString()} end`,
    })
    .where(which)
    .returning({ key: files.key, size: files.size })

  const unused = reviewed.filter(({ size }) => size === null).map(({ key }) => key)
  for (const key of unused) await ctx.files.remove(key)
  await ctx.db.delete(files).where(inArray(files.key, unused))
  return reviewed.length
}

/** Removes at once those of `keys` that nothing uses. Call it after the change has committed. */
export async function removeUnusedFiles(ctx: Context, keys: string[]) {
  const now = ctx.clock.now()
  const named = inArray(files.key, keys)
  await ctx.db.update(files).set({ reviewAt: now }).where(named)
  await review(ctx, and(named, lte(files.reviewAt, now)))
}

/** Looks at every file once a day, so neither a crash nor an upload that was never attached leaves one behind. */
export async function sweepFiles(ctx: Context, signal: AbortSignal) {
  const now = ctx.clock.now()
  await ctx.files.removeUnfinished(after(now, -DAY))
  let more = true
  while (more && !signal.aborted) {
    more = (await review(ctx, longestDue(files.reviewAt, now, batchSize))) === batchSize
  }
}
