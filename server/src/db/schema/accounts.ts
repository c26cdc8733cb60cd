import { roles } from '@wlj/contract/account'
import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { id, moment, textList } from '../columns'
import { searchColumn, searchIndex } from '../search'

export const users = pgTable(
  'users',
  {
    id: id(),
    /** Null for an admin who was named by email and has not signed in with Google. */
    googleSub: text().unique(),
    email: text(),
    role: text({ enum: roles }).notNull().default('member'),
    displayName: text().notNull(),
    country: text(),
    headline: text().notNull().default(''),
    skills: textList(),
    womanConfirmed: boolean().notNull().default(false),
    /** Random, because the store must hold nothing that identifies her. */
    storeAccountId: uuid().notNull().unique().defaultRandom(),
    supportCode: text().notNull().unique(),
    createdAt: moment().notNull(),
    suspendedAt: moment(),
    deletionRequestedAt: moment(),
    search: searchColumn({ words: sql`array[display_name]` }),
  },
  (user) => [
    // With this operator class, the index also finds an address by how it starts.
    index('users_by_email').on(sql`lower(${user.email}) text_pattern_ops`),
    index().on(user.createdAt, user.id),
    searchIndex('users_by_prefix'),
    index()
      .on(user.role, user.createdAt, user.id)
      .where(sql`${user.role} <> 'member'`),
    index('users_suspended')
      .on(user.createdAt, user.id)
      .where(sql`${user.suspendedAt} is not null`),
    index()
      .on(user.deletionRequestedAt)
      .where(sql`${user.deletionRequestedAt} is not null`),
  ],
)
export type User = typeof users.$inferSelect

/** A reference to the user whose erasure takes the row with it. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })

export const logins = pgTable(
  'logins',
  { tokenHash: text().primaryKey(), userId: ownerId(), expiresAt: moment().notNull() },
  (login) => [index().on(login.userId), index().on(login.expiresAt)],
)

/** One-time links into the console. */
export const signInLinks = pgTable('sign_in_links', {
  tokenHash: text().primaryKey(),
  userId: ownerId(),
  expiresAt: moment().notNull(),
})
