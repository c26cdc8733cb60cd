import { after, HOUR, MINUTE } from '@wlj/contract/time'
import { eq, sql } from 'drizzle-orm'
import type { Context } from '../core/context'
import { subscriptions, type Subscription } from '../db/schema/subscriptions'
import type { AskedQuestion, CheckResult } from './check'
import { recordCheck } from './history'
import { lockPurchase } from './save-answer'
import { backOff, dailyInterval } from './schedule'
import { isFinal, type StoreError, type StoreFault } from './store'

/** A failed call changes no state, unless the store says that the token is dead. It only sets the next try. */
export function saveFailure(
  { db, clock, log }: Context,
  { purchaseToken, trigger, senderId, ticket }: AskedQuestion,
  { fault, message }: StoreError,
): Promise<CheckResult> {
  const now = clock.now()
  if (!isFinal(fault)) log.warn({ fault, trigger }, message)

  return db.transaction(async (tx) => {
    const before = await lockPurchase(tx, purchaseToken)
    const changes = before && before.answerTicket < ticket && afterFailure(before, fault, ticket, now)
    const [saved] = changes
      ? await tx.update(subscriptions).set(changes).where(eq(subscriptions.id, before.id)).returning()
      : []

    const userId = before?.userId ?? senderId
    if (userId) {
      await recordCheck(tx, {
        userId,
        purchaseToken,
        trigger,
        at: now,
        outcome: fault,
        storeSaid: message,
        before,
        saved,
      })
    }
    return { ownerId: before?.userId, outcome: fault, fault }
  })
}

function afterFailure(row: Subscription, fault: StoreFault, ticket: number, now: Date) {
  if (fault === 'gone') {
    const storeState =
      row.storeState === 'pending' || row.storeState === 'abandoned' ? 'abandoned' : 'expired'
    return {
      storeState,
      answerTicket: ticket,
      updatedAt: now,
      checkDueAt: null,
      acknowledgeDueAt: null,
    } as const
  }
  if (!row.checkDueAt) return undefined
  if (fault === 'invalid') return { checkDueAt: after(now, dailyInterval) }

  const refundUnread = row.refundTicket > row.answerTicket
  return {
    failedChecks: sql`${subscriptions.failedChecks} + 1`,
    checkDueAt: backOff(now, subscriptions.failedChecks, MINUTE, refundUnread ? 4 * MINUTE : HOUR),
  }
}
