import type { MediaQuery } from '@wlj/contract/media'
import { and, eq, isNotNull, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import { paginate } from '../../db/paging'
import { mediaItems, savedItems } from '../../db/schema/media'
import { matches, paginateMatches } from '../../db/search'

const { id, kind, title, topic, minutes, body, mediaKey } = mediaItems

const isPublished = isNotNull(mediaItems.publishedAt)
/** The column, typed as never null, which it is under `isPublished`. */
const publishedAt = sql`${mediaItems.publishedAt}`.mapWith(mediaItems.createdAt)
const itemCard = { id, kind, title, topic, minutes, publishedAt }

export const listMediaItems = ({ db }: Context, { cursor, q, ...facets }: MediaQuery) =>
  paginateMatches(db.select(itemCard).from(mediaItems), {
    where: isPublished,
    matching: matches(mediaItems, q, facets),
    by: [mediaItems.publishedAt, id],
    direction: 'desc',
    timeOf: (item) => item.publishedAt,
    cursor,
  })

export async function findMediaItem({ db }: Context, itemId: string) {
  const [item] = await db
    .select({ ...itemCard, body, mediaKey })
    .from(mediaItems)
    .where(and(eq(id, itemId), isPublished))
  return found(item, 'item')
}

export const listSavedItems = ({ db }: Context, userId: string, { cursor, q, ...facets }: MediaQuery) =>
  paginate(
    db
      .select({ ...itemCard, savedAt: savedItems.createdAt })
      .from(savedItems)
      .innerJoin(mediaItems, eq(id, savedItems.mediaItemId)),
    {
      where: and(eq(savedItems.userId, userId), isPublished, matches(mediaItems, q, facets).onRow),
      by: [savedItems.createdAt, savedItems.mediaItemId],
      direction: 'desc',
      timeOf: (item) => item.savedAt,
      cursor,
    },
  )

const herMark = (userId: string, itemId: string) =>
  and(eq(savedItems.userId, userId), eq(savedItems.mediaItemId, itemId))

export const findSavedMark = async ({ db }: Context, userId: string, itemId: string) => ({
  saved: (await db.$count(savedItems, herMark(userId, itemId))) > 0,
})

export async function saveItem(ctx: Context, userId: string, itemId: string) {
  await findMediaItem(ctx, itemId)
  await ctx.db
    .insert(savedItems)
    .values({ userId, mediaItemId: itemId, createdAt: ctx.clock.now() })
    .onConflictDoNothing()
  return { saved: true }
}

export async function unsaveItem({ db }: Context, userId: string, itemId: string) {
  await db.delete(savedItems).where(herMark(userId, itemId))
  return { saved: false }
}
