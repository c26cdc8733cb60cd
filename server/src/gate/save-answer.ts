import { Id } from '@wlj/contract/fields'
import { and, eq, exists, inArray, isNotNull, notInArray, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Context } from '../core/context'
import { only, type Database } from '../db/database'
import { users } from '../db/schema/accounts'
import {
  subscriptions,
  unverifiedTokens,
  type StoreState,
  type Subscription,
} from '../db/schema/subscriptions'
import type { AskedQuestion, CheckResult } from './check'
import { recordCheck } from './history'
import { firstInLine, nextCheck } from './schedule'
import type { StorePurchase } from './store'

const unpaidStates: StoreState[] = ['pending', 'abandoned']

/** A payment that never went through can also end as canceled or expired, but then with no expiry. */
const wasPaid = ({ storeState, expiresAt }: Pick<Subscription, 'storeState' | 'expiresAt'>) =>
  !unpaidStates.includes(storeState) && expiresAt !== null

const withLinked = (purchaseToken: string, { linkedToken }: Pick<StorePurchase, 'linkedToken'>) =>
  linkedToken ? [purchaseToken, linkedToken] : [purchaseToken]

export async function saveAnswer(
  ctx: Context,
  { purchaseToken, trigger, senderId, ticket }: AskedQuestion,
  purchase: StorePurchase,
): Promise<CheckResult> {
  const now = ctx.clock.now()

  const { saved, ...result } = await ctx.db.transaction(async (tx) => {
    const before = await lockPurchase(tx, purchaseToken, withLinked(purchaseToken, purchase))
    const userId =
      before?.userId ??
      (senderId && ((await namedOwner(tx, purchase)) ?? (await firstSender(tx, purchaseToken)) ?? senderId))
    // Her account was erased while we were asking.
    if (!userId) return { outcome: 'outdated' as const }

    let saved: Subscription | undefined
    if (!before || before.answerTicket < ticket) {
      const fields = toFields(purchase, before, ticket, now)
      saved = only(
        await tx
          .insert(subscriptions)
          .values({ userId, purchaseToken, ...fields })
          .onConflictDoUpdate({ target: subscriptions.purchaseToken, set: fields })
          .returning(),
      )
      if (!before || saved.linkedToken) await retireReplaced(tx, saved)
    }

    const outcome = !saved ? 'outdated' : differs(before, saved) ? 'changed' : 'unchanged'
    const check = { purchaseToken, trigger, at: now, storeSaid: purchase.state }
    await recordCheck(tx, { ...check, userId, outcome, before, saved })
    if (senderId && senderId !== userId)
      await recordCheck(tx, { ...check, userId: senderId, outcome: 'taken' })
    return { ownerId: userId, outcome, saved } as const
  })

  if (saved?.acknowledgeDueAt) ctx.wake('acknowledge')
  return result
}

/**
 * Returns the token's row, held until the transaction ends. The locks are on the tokens
 * themselves, because a new purchase, or the plan that it replaces, may have no row yet.
 */
export async function lockPurchase(tx: Database, purchaseToken: string, tokens = [purchaseToken]) {
  for (const token of tokens.toSorted()) {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`)
  }
  const [row] = await tx
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.purchaseToken, purchaseToken))
    .for('update')
  return row
}

async function namedOwner(tx: Database, { storeAccountId }: StorePurchase) {
  const ours = Id.safeParse(storeAccountId)
  if (!ours.success) return undefined
  const [owner] = await tx.select({ id: users.id }).from(users).where(eq(users.storeAccountId, ours.data))
  return owner?.id
}

/** The first to send it may have met an outage, and still be waiting for our retry. */
async function firstSender(tx: Database, purchaseToken: string) {
  const [first] = await tx
    .select({ userId: unverifiedTokens.userId })
    .from(unverifiedTokens)
    .where(eq(unverifiedTokens.purchaseToken, purchaseToken))
    .orderBy(unverifiedTokens.arrival)
    .limit(1)
  return first?.userId
}

function toFields(purchase: StorePurchase, before: Subscription | undefined, ticket: number, now: Date) {
  const { state: storeState, autoRenews } = purchase
  const expiresAt = purchase.expiresAt ?? (before && wasPaid(before) ? before.expiresAt : null)
  const paid = wasPaid({ storeState, expiresAt })
  const acknowledged = Boolean(before?.acknowledged) || (paid && !purchase.awaitsAcknowledgement)
  const owesAcknowledgement = paid && !acknowledged && storeState !== 'expired'
  const askedBeforeRefund = ticket < (before?.refundTicket ?? 0)
  const terms = { storeState, expiresAt, autoRenews }

  return {
    ...terms,
    productId: purchase.productId,
    planId: purchase.planId,
    orderId: purchase.orderId ?? before?.orderId,
    linkedToken: purchase.linkedToken ?? before?.linkedToken,
    updatedAt: now,
    answerTicket: ticket,
    failedChecks: 0,
    checkDueAt: askedBeforeRefund
      ? firstInLine
      : nextCheck({ ...terms, replaced: before?.replaced ?? false }, now),
    acknowledged,
    acknowledgeDueAt: owesAcknowledgement ? (before?.acknowledgeDueAt ?? now) : null,
  }
}

/** An old plan stops counting once the new one is paid, in whichever order their tokens reach us. */
async function retireReplaced(tx: Database, row: Subscription) {
  const successor = alias(subscriptions, 'successor')
  const paidSuccessor = tx
    .select({ id: successor.id })
    .from(successor)
    .where(
      and(
        eq(successor.linkedToken, subscriptions.purchaseToken),
        notInArray(successor.storeState, unpaidStates),
        isNotNull(successor.expiresAt),
      ),
    )
  await tx
    .update(subscriptions)
    .set({ replaced: true })
    .where(
      and(inArray(subscriptions.purchaseToken, withLinked(row.purchaseToken, row)), exists(paidSuccessor)),
    )
}

const differs = (before: Subscription | undefined, saved: Subscription) =>
  before?.storeState !== saved.storeState ||
  before.autoRenews !== saved.autoRenews ||
  before.productId !== saved.productId ||
  before.expiresAt?.getTime() !== saved.expiresAt?.getTime()
