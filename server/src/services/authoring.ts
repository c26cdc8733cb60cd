import { after, DAY } from '@wlj/contract/time'
import { and, eq, gte } from 'drizzle-orm'
import { found, Refusal } from '../core/errors'
import type { Database } from '../db/database'
import { users } from '../db/schema/accounts'
import type { comments, posts } from '../db/schema/community'
import type { questions } from '../db/schema/questions'

type Written = typeof posts | typeof comments | typeof questions

/**
 * Takes her turn to write, until the transaction ends. Her other requests wait behind it, so a
 * limit holds however many arrive at once, and nothing slips in behind her request for deletion.
 */
export async function lockAuthor(tx: Database, userId: string) {
  const [author] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update')
  if (found(author, 'account').deletionRequestedAt)
    throw new Refusal('deletion_pending', 'This account is being deleted.')
}

/** The id of what an earlier try with this `clientId` made, if it got through. */
export async function sentBefore(tx: Database, table: Written, userId: string, clientId?: string) {
  if (!clientId) return undefined
  const [row] = await tx
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.userId, userId), eq(table.clientId, clientId)))
  return row?.id
}

export interface DailyLimit {
  table: Written
  perDay: number
  refusal: string
}

/** Call it under `lockAuthor`. The day is the UTC day. */
export async function keepDailyLimit(
  tx: Database,
  { table, perDay, refusal }: DailyLimit,
  userId: string,
  now: Date,
) {
  const midnight = after(now, -(now.getTime() % DAY))
  const used = await tx.$count(table, and(eq(table.userId, userId), gte(table.createdAt, midnight)))
  if (used >= perDay) throw new Refusal('daily_limit', refusal, { resetAt: after(midnight, DAY) })
}
