import { after, DAY } from '@wlj/contract/time'
import { and, eq, gte } from 'drizzle-orm'
import { found, Refusal } from '../core/errors'
import { only, type Database } from '../db/database'
import { users } from '../db/schema/accounts'
import type { comments, posts } from '../db/schema/community'
import type { questions } from '../db/schema/questions'

type Written = typeof posts | typeof comments | typeof questions

/**
 * Runs `write` and returns the id of what it made, or of what an earlier try with this `clientId` made.
 * Her other writes wait behind it, so a limit holds however many arrive at once, and nothing slips in
 * behind her request for deletion.
 */
export const writeOnce = (
  db: Database,
  table: Written,
  { userId, clientId }: { userId: string; clientId?: string },
  write: (tx: Database) => Promise<{ id: string }[]>,
) =>
  db.transaction(async (tx) => {
    const [author] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update')
    if (found(author, 'account').deletionRequestedAt)
      throw new Refusal('deletion_pending', 'This account is being deleted.')

    const [earlier] = clientId
      ? await tx
          .select({ id: table.id })
          .from(table)
          .where(and(eq(table.userId, userId), eq(table.clientId, clientId)))
      : []
    return (earlier ?? only(await write(tx))).id
  })

export interface DailyLimit {
  table: Written
  perDay: number
  refusal: string
}

/** Call it inside `writeOnce`. The day is the UTC day. */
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
