import { sql } from 'drizzle-orm'
import { text, timestamp, uuid } from 'drizzle-orm/pg-core'

export const id = () => uuid().primaryKey().defaultRandom()

/** Milliseconds, as in JavaScript, so that a time in a cursor compares equal to its row's. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 })

export const textList = () =>
  text()
    .array()
    .notNull()
    .default(sql`'{}'`)
