import { after, DAY, HOUR, MINUTE, SECOND } from '@wlj/contract/time'
import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm'
import type { Context } from '../core/context'
import { bookmarks } from '../db/schema/operations'
import { subscriptions } from '../db/schema/subscriptions'
import { nextTicket } from './check'
import { firstInLine } from './schedule'

const bookmark = 'refunds-read'

/** Play refuses a start more than 30 days back. */
const furthestBack = 30 * DAY - HOUR

/** Covers a refund that Play lists late, or before the token's own state shows it. */
const overlap = 15 * MINUTE

/**
 * Puts each token on the store's refund list first in line to be read.
 * It locks nobody itself: the refund may be of an old order, and the subscription still paid.
 */
export async function markRefunds(ctx: Context) {
  const { db, clock } = ctx
  const startedAt = clock.now()
  const [last] = await db.select().from(bookmarks).where(eq(bookmarks.name, bookmark))
  const unread = last ? startedAt.getTime() - last.at.getTime() + overlap : Infinity
  const since = after(startedAt, -Math.min(unread, furthestBack))

  let page: string | undefined
  do {
    // The list allows 30 calls in 30 seconds.
    if (page) await clock.sleep(2 * SECOND)
    const { purchaseTokens, nextPage } = await ctx.store.listRefunds(since, page)
    await db
      .update(subscriptions)
      .set({ refundTicket: nextTicket, checkDueAt: firstInLine, failedChecks: 0 })
      .where(
        and(
          inArray(subscriptions.purchaseToken, purchaseTokens),
          isNotNull(subscriptions.checkDueAt),
          ne(subscriptions.storeState, 'expired'),
        ),
      )
    if (purchaseTokens.length > 0) ctx.wake('store-checks')
    page = nextPage
  } while (page)

  await db
    .insert(bookmarks)
    .values({ name: bookmark, at: startedAt })
    .onConflictDoUpdate({ target: bookmarks.name, set: { at: startedAt } })
}
