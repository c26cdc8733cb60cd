import { storeStates } from '@wlj/contract/store-checks'
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { moment } from '../columns'
import { users } from './accounts'

/** The demo's stand-in for Google's records. Empty in a real database. */
export const localPurchases = pgTable(
  'local_purchases',
  {
    purchaseToken: text().primaryKey(),
    storeAccountId: uuid().references(() => users.storeAccountId, { onDelete: 'set null' }),
    productId: text({ enum: ['monthly', 'yearly'] }).notNull(),
    state: text({ enum: storeStates }).notNull(),
    expiresAt: moment(),
    acknowledged: boolean().notNull().default(false),
    boughtAt: moment().notNull(),
    refundedAt: moment(),
  },
  (purchase) => [index().on(purchase.storeAccountId)],
)
export type LocalPurchase = typeof localPurchases.$inferSelect

/** What the Manage page has switched on: an outage, or how the next purchase goes. */
export const localSwitches = pgTable('local_switches', { name: text().primaryKey(), value: text().notNull() })
