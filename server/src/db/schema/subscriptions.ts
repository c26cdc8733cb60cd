import { checkOutcomes, checkTriggers, storeStates } from '@wlj/contract/store-checks'
import { sql, type SQLWrapper } from 'drizzle-orm'
import {
  bigint,
  boolean,
  index,
  integer,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { id, moment } from '../columns'
import { ownerId, users } from './accounts'

export type { CheckOutcome, CheckTrigger, StoreState } from '@wlj/contract/store-checks'

/** Drawn before each question to the store, so that all servers agree which answer is the later one. */
export const storeTickets = pgSequence('store_tickets')
const ticket = () => bigint({ mode: 'number' })

/** Play numbers renewals `ORDER..0`, `ORDER..1` and so on. She may quote any of her receipts. */
export const firstOrder = (orderId: SQLWrapper) => sql`upper(split_part(${orderId}, '..', 1))`

/** One row per purchase token, holding the store's last word on it. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: id(),
    userId: ownerId(),
    purchaseToken: text().notNull().unique(),
    productId: text().notNull(),
    planId: text(),
    orderId: text(),
    storeState: text({ enum: storeStates }).notNull(),
    expiresAt: moment(),
    autoRenews: boolean().notNull(),
    /** The token that this one takes over from in a plan change. */
    linkedToken: text(),
    replaced: boolean().notNull().default(false),
    updatedAt: moment().notNull(),

    /** The ticket of the answer that the row holds. */
    answerTicket: ticket().notNull(),
    /** Drawn when the refund list names the token; only an answer with a later ticket settles it. */
    refundTicket: ticket().notNull().default(0),
    /** Null once the token is dead. */
    checkDueAt: moment(),
    failedChecks: integer().notNull().default(0),
    expiryAskedAt: moment(),
    expiryAskOpen: boolean().notNull().default(false),

    /** Set while an acknowledgement is owed. Saved with the purchase, so no crash can come between them. */
    acknowledgeDueAt: moment(),
    acknowledgeAttempts: integer().notNull().default(0),
    acknowledged: boolean().notNull().default(false),
  },
  (row) => [
    index().on(row.userId),
    index().on(row.checkDueAt),
    index('subscriptions_by_first_order').on(firstOrder(row.orderId)),
    index()
      .on(row.linkedToken)
      .where(sql`${row.linkedToken} is not null`),
    index()
      .on(row.acknowledgeDueAt)
      .where(sql`${row.acknowledgeDueAt} is not null`),
  ],
)
export type Subscription = typeof subscriptions.$inferSelect

/** Tokens that she sent and the store has not yet answered for. */
export const unverifiedTokens = pgTable(
  'unverified_tokens',
  {
    userId: ownerId(),
    purchaseToken: text().notNull(),
    /** Orders the accounts that sent one token. Sending it again keeps her place. */
    arrival: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    sentAt: moment().notNull(),
    retryAt: moment().notNull(),
    attempts: integer().notNull().default(0),
  },
  (row) => [
    primaryKey({ columns: [row.userId, row.purchaseToken] }),
    index().on(row.purchaseToken),
    index().on(row.retryAt),
  ],
)

/** Her history: every check, failures included. */
export const subscriptionChecks = pgTable(
  'subscription_checks',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: ownerId(),
    subscriptionId: uuid(),
    tokenTail: text().notNull(),
    at: moment().notNull(),
    trigger: text({ enum: checkTriggers }).notNull(),
    outcome: text({ enum: checkOutcomes }).notNull(),
    /** The state, or the error, in a few plain words. */
    storeSaid: text().notNull(),
    stateBefore: text({ enum: storeStates }),
    stateAfter: text({ enum: storeStates }),
    expiryBefore: moment(),
    expiryAfter: moment(),
    /** Who moved the purchase. */
    adminId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (check) => [
    index().on(check.userId, check.id),
    index().on(check.at),
    index()
      .on(check.adminId)
      .where(sql`${check.adminId} is not null`),
  ],
)
