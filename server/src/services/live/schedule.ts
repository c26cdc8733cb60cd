import type { LiveSessionInput } from '@wlj/contract/live'
import { and, eq, isNull } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { invalidField, Refusal } from '../../core/errors'
import { only, type Database } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { liveSessions, registrations, type Session } from '../../db/schema/live'
import { attachFiles } from '../files/files'
import { removeUnusedFiles } from '../files/sweep'
import { lockSession, sessionOver } from './sessions'

const canHost = and(eq(users.role, 'expert'), isNull(users.suspendedAt), isNull(users.deletionRequestedAt))

export const listHosts = ({ db }: Context) =>
  db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(canHost)
    .orderBy(users.displayName)

async function toColumns(db: Database, input: LiveSessionInput) {
  if ((await db.$count(users, and(eq(users.id, input.hostId), canHost))) === 0) {
    throw invalidField('hostId', 'Choose an expert')
  }
  return { ...input, startsAt: new Date(input.startsAt) }
}

/** Saves what `decide` returns, given the session as it stands under its lock. */
export const changeSession = (
  { db }: Context,
  id: string,
  decide: (session: Session, tx: Database) => Partial<Session> | Promise<Partial<Session>>,
) =>
  db.transaction(async (tx) => {
    const change = await decide(await lockSession(tx, id), tx)
    return only(await tx.update(liveSessions).set(change).where(eq(liveSessions.id, id)).returning())
  })

export async function scheduleSession({ db }: Context, input: LiveSessionInput) {
  return only(
    await db
      .insert(liveSessions)
      .values(await toColumns(db, input))
      .returning(),
  )
}

export const editSession = (ctx: Context, id: string, input: LiveSessionInput) =>
  changeSession(ctx, id, async (session, tx) => {
    const columns = await toColumns(tx, input)
    if (columns.capacity < session.seatsTaken) {
      throw invalidField('capacity', `${session.seatsTaken} seats are already taken`)
    }
    if (columns.startsAt.getTime() !== session.startsAt.getTime()) {
      if (session.state !== 'scheduled') throw invalidField('startsAt', 'Only a scheduled session can move')
      await tx.update(registrations).set({ joinedAt: null }).where(eq(registrations.sessionId, id))
    }
    return columns
  })

export const cancelSession = (ctx: Context, id: string) =>
  changeSession(ctx, id, ({ state }) => {
    if (state === 'ended') throw sessionOver()
    return { state: 'canceled' }
  })

export async function setRecording(ctx: Context, id: string, recordingKey: string | null) {
  const dropped: string[] = []
  const session = await changeSession(ctx, id, async (current, tx) => {
    if (current.recordingKey) dropped.push(current.recordingKey)
    if (!recordingKey) return { recordingKey }
    if (current.state !== 'ended')
      throw new Refusal('conflict', 'Only a session that has ended can have a recording.')
    const field = 'recordingKey'
    const [file] = await attachFiles({ ...ctx, db: tx }, [recordingKey], { field, purpose: 'catalogue' })
    if (!file?.contentType.startsWith('video/')) throw invalidField(field, 'Choose a video')
    return { recordingKey }
  })
  await removeUnusedFiles(ctx, dropped)
  return session
}
