import { joinWindow } from '@wlj/contract/live'
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import type { Database } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { liveSessions, registrations } from '../../db/schema/live'
import { findSession, lockSession, seatOf, sessionOver } from './sessions'

const countSeats = (tx: Database, change: 1 | -1, sessions: SQL) =>
  tx
    .update(liveSessions)
    .set({ seatsTaken: sql`${liveSessions.seatsTaken} + ${change}` })
    .where(sessions)

/** Gives her a seat, or returns the one that she holds. */
export async function register(ctx: Context, userId: string, sessionId: string) {
  const now = ctx.clock.now()
  await ctx.db.transaction(async (tx) => {
    // A deletion request waits for this lock, and then frees this seat with her others.
    const [account] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
      .for('share')
    found(account, 'account')

    const session = await lockSession(tx, sessionId)
    if (joinWindow(session, now) === 'over') throw sessionOver()
    const added = await tx
      .insert(registrations)
      .values({ sessionId, userId, createdAt: now })
      .onConflictDoNothing()
      .returning()
    if (added.length === 0) return
    if (session.seatsTaken >= session.capacity) throw new Refusal('session_full', 'Session full')
    await countSeats(tx, 1, eq(liveSessions.id, sessionId))
  })
  return findSession(ctx, userId, sessionId)
}

/** Frees all of her seats, or the one at `sessionId`. Call it inside a transaction. */
export async function freeSeats(tx: Database, userId: string, sessionId?: string) {
  // Locked in one order, so that two women who leave the same sessions cannot deadlock.
  const held = await tx
    .select({ id: liveSessions.id })
    .from(liveSessions)
    .innerJoin(registrations, seatOf(userId))
    .where(sessionId ? eq(liveSessions.id, sessionId) : undefined)
    .orderBy(liveSessions.id)
    .for('no key update', { of: liveSessions })
  const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id)

  const freed = await tx
    .delete(registrations)
    .where(and(eq(registrations.userId, userId), inArray(registrations.sessionId, idsOf(held))))
    .returning({ id: registrations.sessionId })
  await countSeats(tx, -1, inArray(liveSessions.id, idsOf(freed)))
}

export const giveUpSeat = ({ db }: Context, userId: string, sessionId: string) =>
  db.transaction((tx) => freeSeats(tx, userId, sessionId))
