import { chatLimits, type ChatInput, type ChatMessage } from '@wlj/contract/chat'
import { and, desc, eq, gt, isNull, lte, sql } from 'drizzle-orm'
import type { Context } from '../../../core/context'
import { Refusal } from '../../../core/errors'
import type { Database } from '../../../db/database'
import { users } from '../../../db/schema/accounts'
import { chatMessages, liveSessions } from '../../../db/schema/live'
import { shownName } from '../../accounts/people'
import { spend } from '../../rate-limits'

/** Takes the next position and saves the message in one statement, so the session's row is locked only briefly. */
export async function postMessage(ctx: Context, sessionId: string, userId: string, { id, text }: ChatInput) {
  const { db, clock } = ctx
  await spend(ctx, { name: 'chat', perMinute: chatLimits.perMinute }, userId)
  const turn = db.$with('turn').as(
    db
      .update(liveSessions)
      .set({ chatPosition: sql`${liveSessions.chatPosition} + 1` })
      .where(eq(liveSessions.id, sessionId))
      .returning({ position: liveSessions.chatPosition }),
  )
  const saved = await db
    .with(turn)
    .insert(chatMessages)
    .values({ id, sessionId, userId, text, position: sql`(select * from ${turn})`, createdAt: clock.now() })
    .onConflictDoNothing()
    .returning({ id: chatMessages.id })
  if (saved.length === 0) throw new Refusal('conflict', 'That message was already posted.')
}

const newestFirst = (db: Database, sessionId: string, after: number, upTo: number) =>
  db
    .select({
      id: chatMessages.id,
      userId: chatMessages.userId,
      name: shownName,
      text: chatMessages.text,
      at: chatMessages.createdAt,
    })
    .from(chatMessages)
    .innerJoin(users, and(eq(users.id, chatMessages.userId), isNull(users.deletionRequestedAt)))
    .where(
      and(
        eq(chatMessages.sessionId, sessionId),
        gt(chatMessages.position, after),
        lte(chatMessages.position, upTo),
      ),
    )
    .orderBy(desc(chatMessages.position))

const inOrder = (rows: Awaited<ReturnType<typeof newestFirst>>): ChatMessage[] =>
  rows.reverse().map((row) => ({ ...row, at: row.at.toISOString() }))

export const messagesBetween = async (db: Database, sessionId: string, after: number, upTo: number) =>
  inOrder(await newestFirst(db, sessionId, after, upTo))

export const historyUpTo = async (db: Database, sessionId: string, upTo: number) =>
  inOrder(await newestFirst(db, sessionId, 0, upTo).limit(chatLimits.history))
