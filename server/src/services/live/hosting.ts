import { isClosed, playlistName } from '@wlj/contract/live'
import { eq } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import { liveSessions, type Session } from '../../db/schema/live'
import type { Viewer } from '../../gate/viewers'
import { requireOpenWindow, sessionPass } from './attendance'
import { checkPlaylist } from './playlist'
import { changeSession } from './schedule'
import { dropOldSegments, segmentsOf, streamKey } from './stream-files'

export const broadcasting = { purpose: 'broadcast', right: 'expert' } as const

/** A player starts three segments behind the newest, and some give up on a shorter playlist. */
const segmentsToStart = 3

function requireHost(session: Session, userId: string) {
  if (session.hostId !== userId) throw new Refusal('forbidden', 'Only its host can run this session.')
}

/** Returns the pass for her encoder. She may ask again, as after signing in on another phone. */
export async function goLive(ctx: Context, host: Viewer, sessionId: string) {
  const session = await changeSession(ctx, sessionId, (current) => {
    requireHost(current, host.userId)
    requireOpenWindow(current, ctx.clock.now(), true)
    return { state: 'live' }
  })
  return sessionPass(ctx, host, session, broadcasting)
}

export async function endSession(ctx: Context, hostId: string, sessionId: string) {
  await changeSession(ctx, sessionId, (session) => {
    requireHost(session, hostId)
    if (session.state === 'scheduled') throw new Refusal('conflict', 'This session has not gone live.')
    return { state: isClosed(session.state) ? session.state : 'ended' }
  })
  ctx.wake('live-sessions')
}

async function onAir({ db, clock }: Context, hostId: string, sessionId: string) {
  const [row] = await db.select().from(liveSessions).where(eq(liveSessions.id, sessionId))
  const session = found(row, 'session')
  requireHost(session, hostId)
  requireOpenWindow(session, clock.now(), true)
  return session
}

export async function receiveSegment(
  ctx: Context,
  hostId: string,
  sessionId: string,
  name: string,
  bytes: Buffer,
) {
  await onAir(ctx, hostId, sessionId)
  await ctx.files.save(streamKey(sessionId, name), [bytes])
  await dropOldSegments(ctx, sessionId)
}

export async function receivePlaylist(ctx: Context, hostId: string, sessionId: string, bytes: Buffer) {
  const { streaming } = await onAir(ctx, hostId, sessionId)
  await ctx.files.save(streamKey(sessionId, playlistName), [Buffer.from(checkPlaylist(bytes.toString()))])
  if (!streaming && (await segmentsOf(ctx, sessionId)).length >= segmentsToStart) {
    await ctx.db.update(liveSessions).set({ streaming: true }).where(eq(liveSessions.id, sessionId))
  }
}
