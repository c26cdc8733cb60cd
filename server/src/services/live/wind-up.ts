import { longestOverrun } from '@wlj/contract/live'
import { after } from '@wlj/contract/time'
import { and, eq, lt, notInArray, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { chatMessages, liveSessions } from '../../db/schema/live'
import { stillOpen } from './sessions'
import { streams } from './stream-files'

/** Ends the sessions that have overrun, then removes the chat and the stream of every closed one. */
export async function windUpSessions({ db, clock, files }: Context) {
  const lastEnd = after(clock.now(), -longestOverrun)
  const plannedEnd = sql`${liveSessions.startsAt} + ${liveSessions.durationMin} * interval '1 minute'`
  await db
    .update(liveSessions)
    .set({ state: 'ended' })
    .where(and(stillOpen, lt(liveSessions.startsAt, lastEnd), lt(plannedEnd, lastEnd.toISOString())))

  const open = db.select({ id: liveSessions.id }).from(liveSessions).where(stillOpen)
  await db.delete(chatMessages).where(notInArray(chatMessages.sessionId, open))

  // Listed before the query, so that the folder of a session that goes live meanwhile is not taken for a stray.
  const folders = await files.list(streams)
  const live = await db
    .select({ id: liveSessions.id })
    .from(liveSessions)
    .where(eq(liveSessions.state, 'live'))
  for (const folder of folders) {
    if (!live.some(({ id }) => id === folder)) await files.remove(`${streams}/${folder}`)
  }
}
