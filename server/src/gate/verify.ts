import { after, SECOND } from '@wlj/contract/time'
import { and, desc, eq, isNotNull } from 'drizzle-orm'
import type { Context } from '../core/context'
import { Refusal } from '../core/errors'
import { subscriptions, unverifiedTokens, type CheckTrigger } from '../db/schema/subscriptions'
import { checkToken, type CheckResult } from './check'
import { isFinal } from './store'

/** Bounds what one refresh can cost in store calls. Older tokens are still read daily. */
const tokensPerRefresh = 5

const storeFailed = ({ fault }: CheckResult) =>
  fault !== undefined && !isFinal(fault) && fault !== 'unknown_state'

/** Checks a token that she sent, and lets go of our note of it once the store has answered. */
export async function settleToken(
  ctx: Context,
  userId: string,
  purchaseToken: string,
  trigger: CheckTrigger,
) {
  const result = await checkToken(ctx, { purchaseToken, trigger, senderId: userId })
  if (result.ownerId || !result.fault || isFinal(result.fault)) {
    await ctx.db
      .delete(unverifiedTokens)
      .where(and(eq(unverifiedTokens.userId, userId), eq(unverifiedTokens.purchaseToken, purchaseToken)))
  }
  return result
}

export async function verifyPurchase(ctx: Context, userId: string, purchaseToken: string) {
  // Noted before asking: if the store is down, or we are killed, the purchase no longer depends on her phone.
  const now = ctx.clock.now()
  const sent = { sentAt: now, retryAt: after(now, 15 * SECOND) }
  await ctx.db
    .insert(unverifiedTokens)
    .values({ userId, purchaseToken, ...sent })
    .onConflictDoUpdate({ target: [unverifiedTokens.userId, unverifiedTokens.purchaseToken], set: sent })

  const result = await settleToken(ctx, userId, purchaseToken, 'verify')
  if (result.ownerId && result.ownerId !== userId) {
    throw new Refusal(
      'purchase_taken',
      'This purchase belongs to another account. Sign in with that one to use it.',
    )
  }
  if (!result.ownerId && result.fault === 'invalid') {
    throw new Refusal('purchase_invalid', 'The store does not know this as a subscription to this app.')
  }
  if (storeFailed(result)) {
    throw new Refusal(
      'store_unavailable',
      'The store cannot be reached. Your purchase is safe, and we keep trying.',
    )
  }
}

/** Reads her live tokens afresh. Returns whether the store answered for all of them. */
export async function refreshPurchases(ctx: Context, userId: string, trigger: 'refresh' | 'admin') {
  const known = await ctx.db
    .select({ purchaseToken: subscriptions.purchaseToken })
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), isNotNull(subscriptions.checkDueAt)))
    .orderBy(eq(subscriptions.storeState, 'expired'), subscriptions.replaced, desc(subscriptions.expiresAt))
    .limit(tokensPerRefresh)
  const waiting = await ctx.db
    .select({ purchaseToken: unverifiedTokens.purchaseToken })
    .from(unverifiedTokens)
    .where(eq(unverifiedTokens.userId, userId))
    .orderBy(desc(unverifiedTokens.sentAt))
    .limit(tokensPerRefresh)

  const results = await Promise.all([
    ...known.map(({ purchaseToken }) => checkToken(ctx, { purchaseToken, trigger })),
    ...waiting.map(({ purchaseToken }) => settleToken(ctx, userId, purchaseToken, trigger)),
  ])
  return !results.some(storeFailed)
}
