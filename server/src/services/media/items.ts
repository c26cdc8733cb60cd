import type { PageQuery } from '@wlj/contract/pages'
import type { Context } from '../../core/context'
import { paginate } from '../../db/paging'
import { getTableColumns, isNotNull, sql } from 'drizzle-orm'
import { mediaItems } from '../../db/schema/media'

const published = {
  ...getTableColumns(mediaItems),
  publishedAt: sql`${mediaItems.publishedAt}`.mapWith(mediaItems.createdAt),
}

export const listMediaItems = ({ db }: Context, { cursor }: PageQuery) =>
  paginate(db.select(published).from(mediaItems), {
    where: isNotNull(mediaItems.publishedAt),
    by: [mediaItems.publishedAt, mediaItems.id],
    direction: 'desc',
    timeOf: (item) => item.publishedAt,
    cursor,
  })
