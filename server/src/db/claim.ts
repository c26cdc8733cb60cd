import { lte, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

/**
 * The where of an update that claims the `limit` rows longest due. Servers never get the same
 * row, provided that the update moves `dueAt` on; if the claimer dies, the row comes due again.
 */
export const longestDue = (dueAt: PgColumn, now: Date, limit: number) =>
  sql`ctid = any(array(
    select ctid from ${dueAt.table} where ${lte(dueAt, now)} order by ${dueAt} limit ${limit} for update skip locked))`
