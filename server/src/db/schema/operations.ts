import type { Standing } from '@wlj/contract/admin/members'
import { bigint, boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { moment } from '../columns'

export type Mode = 'demo' | 'real'

/** The one row that describes this database. */
export const installation = pgTable('installation', {
  only: boolean().primaryKey().default(true),
  mode: text().$type<Mode>().notNull(),
  /** Signs media URLs, so that every server honours the others'. */
  signingKey: text().notNull(),
  /** Raised by a trigger whenever a catalogue table changes. */
  catalogueVersion: bigint({ mode: 'number' }).notNull().default(0),
})

/** Named times that all servers share, such as how far the refund list has been read. */
export const bookmarks = pgTable('bookmarks', { name: text().primaryKey(), at: moment().notNull() })

export const taskRuns = pgTable('task_runs', {
  name: text().primaryKey(),
  ranAt: moment().notNull(),
  succeededAt: moment(),
  /** Why the last run failed, if it did. */
  failure: text(),
})

/** The latest count of members by verdict, in one row. */
export const census = pgTable('census', {
  only: boolean().primaryKey().default(true),
  countedAt: moment().notNull(),
  standings: jsonb().$type<(Standing & { count: number })[]>().notNull(),
})

export const rateWindows = pgTable('rate_windows', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetAt: moment().notNull(),
})
