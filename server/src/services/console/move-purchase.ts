import { eq } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, invalidField, Refusal } from '../../core/errors'
import { users } from '../../db/schema/accounts'
import { subscriptions } from '../../db/schema/subscriptions'
import { recordCheck } from '../../gate/history'
import { lockPurchase } from '../../gate/save-answer'
import { findUser } from '../accounts/accounts'

interface Move {
  purchaseId: string
  /** The owner as the admin saw it. */
  fromId: string
  toId: string
  adminId: string
}

export async function movePurchase({ db, clock }: Context, { purchaseId, fromId, toId, adminId }: Move) {
  if (fromId === toId) throw invalidField('toMemberId', 'Choose another account')
  const [purchase] = await db.select().from(subscriptions).where(eq(subscriptions.id, purchaseId))
  const { purchaseToken } = found(purchase, 'purchase')

  await db.transaction(async (tx) => {
    const before = found(await lockPurchase(tx, purchaseToken), 'purchase')
    if (before.userId !== fromId) {
      throw new Refusal('conflict', 'This purchase is no longer on that account.')
    }
    // Held, so that she cannot ask for deletion, and have her renewals stopped, just before it arrives.
    const [receiver] = await tx.select().from(users).where(eq(users.id, toId)).for('share')
    const to = found(receiver, 'account')
    if (to.deletionRequestedAt) throw new Refusal('conflict', 'That account is being deleted.')
    const from = await findUser(tx, fromId)
    const admin = await findUser(tx, adminId)

    await tx.update(subscriptions).set({ userId: toId }).where(eq(subscriptions.id, purchaseId))
    // Support codes rather than names, which must not outlive an erasure in someone else's history.
    const storeSaid = `Moved from account ${from.supportCode} to account ${to.supportCode} by admin ${admin.supportCode}`
    const entry = { purchaseToken, at: clock.now(), storeSaid, before, adminId }
    for (const userId of [fromId, toId]) {
      await recordCheck(tx, { ...entry, userId, trigger: 'admin', outcome: 'moved' })
    }
  })
}
