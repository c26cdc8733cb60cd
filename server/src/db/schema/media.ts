import { mediaKinds } from '@wlj/contract/media'
import { sql } from 'drizzle-orm'
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { id, moment } from '../columns'
import { searchColumn, searchIndex } from '../search'
import { ownerId } from './accounts'

export const mediaItems = pgTable(
  'media_items',
  {
    id: id(),
    kind: text({ enum: mediaKinds }).notNull(),
    title: text().notNull(),
    topic: text().notNull(),
    body: text(),
    mediaKey: text(),
    minutes: integer().notNull(),
    /** Null while it is unpublished. */
    publishedAt: moment(),
    createdAt: moment().notNull(),
    search: searchColumn({ words: sql`array[title, topic]`, facets: { kind: sql`array[kind]` } }),
  },
  (item) => [
    index().on(item.publishedAt, item.id),
    index().on(item.mediaKey, item.minutes),
    searchIndex('media_items_by_prefix'),
    index().on(item.createdAt, item.id),
  ],
)

export const savedItems = pgTable(
  'saved_items',
  {
    userId: ownerId(),
    mediaItemId: uuid()
      .notNull()
      .references(() => mediaItems.id, { onDelete: 'cascade' }),
    createdAt: moment().notNull(),
  },
  (saved) => [
    primaryKey({ columns: [saved.mediaItemId, saved.userId] }),
    index().on(saved.userId, saved.createdAt, saved.mediaItemId),
  ],
)
