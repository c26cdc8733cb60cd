import type { PageQuery } from '@wlj/contract/pages'
import { claimLife, type AnswerInput } from '@wlj/contract/questions'
import { after } from '@wlj/contract/time'
import { and, eq, inArray, lte, or, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { Refusal } from '../../core/errors'
import type { Database } from '../../db/database'
import { answers, questions } from '../../db/schema/questions'
import { unclaimed } from './asking'
import { findQuestion, listQuestions, notRemoved, type Reader } from './reading'

const unanswered = inArray(questions.state, ['open', 'claimed'])

/** An open question has no claim time. Asking for its state again would make the planner expect too few rows. */
const free = (now: Date) => sql`coalesce(${lte(questions.claimedAt, after(now, -claimLife))}, true)`

/** What she can take, and what she has taken, oldest first. */
export function listInbox(ctx: Context, expert: Reader, query: PageQuery) {
  const waiting = and(unanswered, or(free(ctx.clock.now()), eq(questions.claimedBy, expert.userId)))
  return listQuestions(ctx, expert, query, waiting, 'asc')
}

export const findInboxQuestion = (ctx: Context, expert: Reader, id: string) =>
  findQuestion(ctx, expert, id, notRemoved)

const obstacles = {
  open: 'Claim this question before you answer it.',
  claimed: 'Another expert has claimed this question.',
  answered: 'This question has been answered.',
  closed: 'The asker has closed this question.',
  removed: 'This question has been removed.',
}

/** One statement decides a race. Claiming again what she holds does not buy more time. */
export async function claim(ctx: Context, expert: Reader, id: string) {
  const now = ctx.clock.now()
  await ctx.db
    .update(questions)
    .set({ state: 'claimed', claimedBy: expert.userId, claimedAt: now })
    .where(and(eq(questions.id, id), unanswered, free(now)))

  const question = await findInboxQuestion(ctx, expert, id)
  if (!question.claimEndsAt) throw new Refusal('conflict', obstacles[question.state])
  return question
}

export async function releaseClaims(db: Database, expertId: string, which?: SQL) {
  await db
    .update(questions)
    .set({ state: 'open', ...unclaimed })
    .where(and(which, eq(questions.state, 'claimed'), eq(questions.claimedBy, expertId)))
}

export async function release(ctx: Context, expert: Reader, id: string) {
  await releaseClaims(ctx.db, expert.userId, eq(questions.id, id))
  return findInboxQuestion(ctx, expert, id)
}

/** Her answer is taken after her claim has lapsed too, unless another expert has claimed it since. */
export async function answer(ctx: Context, expert: Reader, id: string, { body }: AnswerInput) {
  const saved = await ctx.db.transaction(async (tx) => {
    const [hers] = await tx
      .update(questions)
      .set({ state: 'answered' })
      .where(and(eq(questions.id, id), eq(questions.claimedBy, expert.userId)))
      .returning({ id: questions.id })
    if (!hers) return false

    await tx
      .insert(answers)
      .values({ questionId: id, expertId: expert.userId, body, createdAt: ctx.clock.now() })
      .onConflictDoUpdate({ target: answers.questionId, set: { body } })
    return true
  })

  const question = await findInboxQuestion(ctx, expert, id)
  if (!saved) throw new Refusal('conflict', obstacles[question.state])
  return question
}
