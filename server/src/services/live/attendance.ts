import { joinOpensEarly, joinWindow, sessionTimes, type Timing } from '@wlj/contract/live'
import { MINUTE } from '@wlj/contract/time'
import { and, eq, inArray, type SQL } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import { liveSessions, registrations, type Session } from '../../db/schema/live'
import { issuePass, type Pass } from '../../gate/passes'
import type { Viewer } from '../../gate/viewers'
import { sessionOver } from './sessions'

export function requireOpenWindow(session: Timing, now: Date, inside: boolean) {
  const window = joinWindow(session, now, inside)
  if (window === 'over') throw sessionOver()
  if (window === 'early') {
    throw new Refusal('session_not_open', `It opens ${joinOpensEarly / MINUTE} minutes before the start.`)
  }
}

/** Reads a session and these women's seats in one query. `check` then refuses any who may not be inside now. */
export async function readDoor({ db, clock }: Context, which: SQL, userIds: string[]) {
  const rows = await db
    .select({ session: liveSessions, seat: registrations })
    .from(liveSessions)
    .leftJoin(
      registrations,
      and(eq(registrations.sessionId, liveSessions.id), inArray(registrations.userId, userIds)),
    )
    .where(which)
  const { session } = found(rows[0], 'session')
  const seats = new Map(rows.map(({ seat }) => [seat?.userId, seat]))

  function check(userId: string) {
    const hosting = session.hostId === userId
    const seat = seats.get(userId)
    if (!seat && !hosting) throw new Refusal('forbidden', 'Register for this session to join it.')
    requireOpenWindow(session, clock.now(), hosting || Boolean(seat?.joinedAt))
    return seat
  }
  return { session, check }
}

/** Lets her in or refuses her. Join, the chat socket and every part of the stream come here. */
export async function enter(ctx: Context, userId: string, by: 'id' | 'chatRoomId', id: string) {
  const { session, check } = await readDoor(ctx, eq(liveSessions[by], id), [userId])
  const seat = check(userId)
  if (seat && !seat.joinedAt) {
    await ctx.db
      .update(registrations)
      .set({ joinedAt: ctx.clock.now() })
      .where(and(eq(registrations.sessionId, session.id), eq(registrations.userId, userId)))
  }
  return session
}

export const sessionPass = (
  ctx: Context,
  { loginHash }: Viewer,
  session: Session,
  use: Pick<Pass, 'purpose' | 'right'>,
) => issuePass(ctx, { ...use, loginHash, subject: session.id }, new Date(sessionTimes(session).cutOff))

export const watching = { purpose: 'stream', right: 'paid' } as const

export async function join(ctx: Context, viewer: Viewer, sessionId: string) {
  const session = await enter(ctx, viewer.userId, 'id', sessionId)
  return { chatRoomId: session.chatRoomId, pass: await sessionPass(ctx, viewer, session, watching) }
}
