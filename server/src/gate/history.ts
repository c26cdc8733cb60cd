import { after, DAY } from '@wlj/contract/time'
import { and, lt, notInArray } from 'drizzle-orm'
import type { Database } from '../db/database'
import {
  subscriptionChecks,
  type CheckOutcome,
  type CheckTrigger,
  type Subscription,
} from '../db/schema/subscriptions'

/** Enough to tell tokens apart, and too little to use one. */
export const tokenTail = (purchaseToken: string) =>
  purchaseToken.slice(-Math.min(6, Math.ceil(purchaseToken.length / 2)))

export interface Check {
  userId: string
  purchaseToken: string
  at: Date
  trigger: CheckTrigger
  outcome: CheckOutcome
  storeSaid: string
  /** The row before the check, and after it if it was written. */
  before?: Subscription
  saved?: Subscription
  adminId?: string
}

export async function recordCheck(db: Database, { purchaseToken, before, saved = before, ...check }: Check) {
  await db.insert(subscriptionChecks).values({
    ...check,
    subscriptionId: saved?.id,
    tokenTail: tokenTail(purchaseToken),
    stateBefore: before?.storeState,
    stateAfter: saved?.storeState,
    expiryBefore: before?.expiresAt,
    expiryAfter: saved?.expiresAt,
  })
}

/** Changes stay for as long as her account does; the daily "nothing new" would pile up without end. */
export async function forgetRoutineChecks(db: Database, now: Date) {
  await db
    .delete(subscriptionChecks)
    .where(
      and(
        lt(subscriptionChecks.at, after(now, -90 * DAY)),
        notInArray(subscriptionChecks.outcome, ['changed', 'acknowledged', 'moved', 'gone']),
      ),
    )
}
