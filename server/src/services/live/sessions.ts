import type { AdminLiveSessionQuery } from '@wlj/contract/live'
import type { PageQuery } from '@wlj/contract/pages'
import { and, eq, getTableColumns, gt, or, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import type { Database } from '../../db/database'
import { paginate } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { liveSessions, registrations } from '../../db/schema/live'

export const sessionOver = () => new Refusal('session_closed', 'This session is over.')

/** Written as its index is, so that the planner can match the two. */
export const stillOpen = sql`${liveSessions.state} in ('scheduled', 'live')`

export const seatOf = (userId: string) =>
  and(eq(registrations.sessionId, liveSessions.id), eq(registrations.userId, userId))

/** Her part in a session, for a query that left-joins `seatOf` her. */
function partOf(userId: string) {
  const hosting = sql<boolean>`(${liveSessions.hostId} is not distinct from ${userId})`
  return {
    hosting,
    registered: sql<boolean>`${registrations.userId} is not null`,
    inside: sql<boolean>`${hosting} or ${registrations.joinedAt} is not null`,
  }
}

const seenBy = (db: Database, userId: string) =>
  db
    .select({
      ...getTableColumns(liveSessions),
      ...partOf(userId),
      hostName: sql<string>`coalesce(${users.displayName}, '')`,
    })
    .from(liveSessions)
    .leftJoin(users, eq(users.id, liveSessions.hostId))
    .leftJoin(registrations, seatOf(userId))

const pageOf = (
  db: Database,
  userId: string,
  where: SQL | undefined,
  direction: 'asc' | 'desc',
  cursor?: string,
) =>
  paginate(seenBy(db, userId), {
    where,
    by: [liveSessions.startsAt, liveSessions.id],
    direction,
    timeOf: (session) => session.startsAt,
    cursor,
  })

const lists = {
  upcoming: stillOpen,
  past: eq(liveSessions.state, 'ended'),
  canceled: eq(liveSessions.state, 'canceled'),
}

export const listSessions = ({ db }: Context, userId: string, { when, cursor }: AdminLiveSessionQuery) =>
  pageOf(db, userId, lists[when], when === 'upcoming' ? 'asc' : 'desc', cursor)

export const listHostedSessions = ({ db }: Context, hostId: string, { cursor }: PageQuery) =>
  pageOf(db, hostId, and(stillOpen, eq(liveSessions.hostId, hostId)), 'asc', cursor)

/** Her seats, soonest first. A canceled session stays until its date, so that she learns of it. */
export function listSeats({ db, clock }: Context, userId: string, { cursor }: PageQuery) {
  const ahead = or(stillOpen, and(lists.canceled, gt(liveSessions.startsAt, clock.now())))
  return pageOf(db, userId, and(eq(registrations.userId, userId), ahead), 'asc', cursor)
}

export async function findSession({ db }: Context, userId: string, id: string) {
  const [session] = await seenBy(db, userId).where(eq(liveSessions.id, id))
  return found(session, 'session')
}

/** Whoever changes a session or its seats holds this lock, so they take turns. */
export async function lockSession(tx: Database, id: string) {
  const [session] = await tx.select().from(liveSessions).where(eq(liveSessions.id, id)).for('no key update')
  return found(session, 'session')
}
