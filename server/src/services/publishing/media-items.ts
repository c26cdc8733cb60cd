import type { MediaItemInput } from '@wlj/contract/admin/catalogue'
import type { SearchQuery } from '@wlj/contract/pages'
import { eq, getTableColumns, isNotNull, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import type { Database } from '../../db/database'
import { mediaItems } from '../../db/schema/media'
import { listAll } from './listing'
import { attachMedia } from './uploads'

const whole = {
  ...getTableColumns(mediaItems),
  published: isNotNull(mediaItems.publishedAt).mapWith(Boolean),
}
const { body, ...withoutBody } = whole

export const listAllMediaItems = ({ db }: Context, query: SearchQuery) =>
  listAll(db.select(withoutBody).from(mediaItems), mediaItems, query)

export async function findAnyMediaItem(db: Database, id: string) {
  const [item] = await db.select(whole).from(mediaItems).where(eq(mediaItems.id, id))
  return found(item, 'media item')
}

/** Creates an item, or replaces the one with this `id`. An edit does not move it up the list. */
export const saveMediaItem = (ctx: Context, { published, ...input }: MediaItemInput, id?: string) =>
  ctx.db.transaction(async (tx) => {
    const now = ctx.clock.now()
    const fields = { ...input, mediaKey: await attachMedia({ ...ctx, db: tx }, input, 'mediaKey') }
    const stillPublishedAt = sql`coalesce(${mediaItems.publishedAt}, ${now.toISOString()})`
    const [item] = id
      ? await tx
          .update(mediaItems)
          .set({ ...fields, publishedAt: published ? stillPublishedAt : null })
          .where(eq(mediaItems.id, id))
          .returning(whole)
      : await tx
          .insert(mediaItems)
          .values({ ...fields, publishedAt: published ? now : null, createdAt: now })
          .returning(whole)
    return found(item, 'media item')
  })
