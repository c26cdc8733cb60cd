import { index, integer, pgTable, text } from 'drizzle-orm/pg-core'
import { moment } from '../columns'

/**
 * Subscriptions that the store must stop renewing. A row names no account, so it can outlast her
 * erasure: a store that is down neither delays that nor goes on charging her.
 */
export const renewalStops = pgTable(
  'renewal_stops',
  {
    purchaseToken: text().primaryKey(),
    /** Null once the store has had its last word. */
    dueAt: moment(),
    attempts: integer().notNull().default(0),
    settledAt: moment(),
  },
  (stop) => [index().on(stop.dueAt)],
)
