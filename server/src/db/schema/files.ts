import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { moment } from '../columns'
import { users } from './accounts'

export const filePurposes = ['catalogue', 'post_image'] as const

/** A row is written before its bytes and deleted after them, so a crash leaves no file unaccounted for. */
export const files = pgTable(
  'files',
  {
    key: text().primaryKey(),
    contentType: text().notNull(),
    /** Null while the bytes are arriving or being removed. */
    size: bigint({ mode: 'number' }),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    purpose: text({ enum: filePurposes }).notNull(),
    createdAt: moment().notNull(),
    /** When it is next looked at, and removed if nothing uses it. */
    reviewAt: moment().notNull(),
  },
  (file) => [index().on(file.reviewAt), index().on(file.uploaderId)],
)
export type StoredFile = typeof files.$inferSelect
