import { mediaKinds } from '@wlj/contract/media'
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core'
import { id, moment } from '../columns'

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
  },
  (item) => [index().on(item.publishedAt, item.id)],
)
