import type { HistoryQuery } from '@wlj/contract/admin/members'
import { pageSize } from '@wlj/contract/pages'
import { after } from '@wlj/contract/time'
import { and, desc, eq, getTableColumns, inArray, lt, ne, notInArray } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Context } from '../../core/context'
import type { Database } from '../../db/database'
import { users } from '../../db/schema/accounts'
import {
  subscriptionChecks as checks,
  subscriptions,
  unverifiedTokens,
  type Subscription,
} from '../../db/schema/subscriptions'
import { tokenTail } from '../../gate/history'
import { subscriptionsOf } from '../../gate/status'
import { decide, isOverdue, renewalLeeway } from '../../gate/verdict'
import { refreshPurchases } from '../../gate/verify'
import { findUser } from '../accounts/accounts'

/** All that support needs to answer "I paid and it is locked". */
export async function describeMember({ db, clock }: Context, userId: string) {
  const user = await findUser(db, userId)
  const rows = await subscriptionsOf(db, userId).orderBy(desc(subscriptions.expiresAt), subscriptions.id)
  const now = clock.now()
  const verdict = decide(rows, user.role, now)
  const waiting = await db
    .select()
    .from(unverifiedTokens)
    .where(eq(unverifiedTokens.userId, userId))
    .orderBy(desc(unverifiedTokens.sentAt))
    .limit(pageSize)

  return {
    ...user,
    verdict,
    decidingPurchaseId: verdict.row?.id ?? null,
    purchases: rows.map((row) => toPurchase(row, now)),
    waiting: waiting.map(({ purchaseToken, ...sent }) => ({ ...sent, tokenTail: tokenTail(purchaseToken) })),
    heldElsewhere: (await heldElsewhere(db, userId)).map(({ row, owner }) => ({
      purchase: toPurchase(row, now),
      owner,
    })),
  }
}

function toPurchase({ purchaseToken, linkedToken, ...row }: Subscription, now: Date) {
  return {
    ...row,
    tokenTail: tokenTail(purchaseToken),
    opens: decide([row], 'member', now).access,
    awaitsAcknowledgement: row.acknowledgeDueAt !== null,
    refundListed: row.refundTicket > 0,
    leewayEndsAt: row.expiresAt && isOverdue(row, now) ? after(row.expiresAt, renewalLeeway) : null,
  }
}

/** A refusal is recorded at the same moment as the owner's check of that token, which names the purchase. */
function heldElsewhere(db: Database, userId: string) {
  const owners = alias(checks, 'owners_check')
  const refused = db
    .select({ id: owners.subscriptionId })
    .from(checks)
    .innerJoin(owners, and(eq(owners.at, checks.at), eq(owners.tokenTail, checks.tokenTail)))
    .where(and(eq(checks.userId, userId), eq(checks.outcome, 'taken')))
  return db
    .select({ row: subscriptions, owner: users })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(and(inArray(subscriptions.id, refused), ne(subscriptions.userId, userId)))
    .orderBy(desc(subscriptions.expiresAt))
    .limit(pageSize)
}

export async function recheckMember(ctx: Context, userId: string) {
  const storeAnswered = await refreshPurchases(ctx, userId, 'admin')
  return { ...(await describeMember(ctx, userId)), storeAnswered }
}

/** Newest first. It pages by id, since checks of one moment must keep their order. */
export async function memberHistory({ db }: Context, userId: string, { cursor, show }: HistoryQuery) {
  await findUser(db, userId)
  const rows = await db
    .select({ ...getTableColumns(checks), adminName: users.displayName })
    .from(checks)
    .leftJoin(users, eq(users.id, checks.adminId))
    .where(
      and(
        eq(checks.userId, userId),
        cursor ? lt(checks.id, Number(cursor)) : undefined,
        show && notInArray(checks.outcome, ['unchanged', 'outdated']),
      ),
    )
    .orderBy(desc(checks.id))
    .limit(pageSize + 1)
  const items = rows.slice(0, pageSize)
  return { items, nextCursor: rows.length > pageSize ? `${items.at(-1)?.id}` : null }
}
