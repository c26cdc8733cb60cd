import { questionLimits, type QuestionInput } from '@wlj/contract/questions'
import { and, eq, type SQL } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import { isAnyOf, type Database } from '../../db/database'
import { answers, questions } from '../../db/schema/questions'
import { keepDailyLimit, writeOnce } from '../authoring'
import { forgetReports } from '../moderation/reports'
import { askedBy, findOwnQuestion, findQuestion, notRemoved, type Reader } from './reading'

const dailyLimit = {
  table: questions,
  perDay: questionLimits.perDay,
  refusal: `You can ask at most ${questionLimits.perDay} questions a day.`,
}

export const unclaimed = { claimedBy: null, claimedAt: null }

export async function ask(ctx: Context, asker: Reader, input: QuestionInput) {
  const question = { ...input, userId: asker.userId, createdAt: ctx.clock.now() }
  const id = await writeOnce(ctx.db, questions, question, async (tx) => {
    await keepDailyLimit(tx, dailyLimit, asker.userId, question.createdAt)
    return tx.insert(questions).values(question).returning()
  })
  return findQuestion(ctx, asker, id)
}

export async function closeQuestion(ctx: Context, asker: Reader, id: string) {
  await ctx.db
    .update(questions)
    .set({ state: 'closed', ...unclaimed })
    .where(and(eq(questions.id, id), askedBy(asker.userId)))
  return findOwnQuestion(ctx, asker, id)
}

export async function setHelpful(ctx: Context, asker: Reader, id: string, helpful: boolean) {
  const question = await findOwnQuestion(ctx, asker, id)
  const answer = found(question.answer, 'answer')
  await ctx.db.update(answers).set({ helpful }).where(eq(answers.id, answer.id))
  return { ...question, answer: { ...answer, helpful } }
}

/** Empties questions, and takes their answers and reports. */
export async function removeQuestions(tx: Database, which: SQL | undefined) {
  const removed = await tx
    .update(questions)
    .set({ state: 'removed', title: '', body: '', topic: '', ...unclaimed })
    .where(and(which, notRemoved))
    .returning({ id: questions.id })
  const ids = removed.map(({ id }) => id)
  await tx.delete(answers).where(isAnyOf(answers.questionId, ids))
  await forgetReports(tx, ids)
  return removed
}

export async function deleteQuestion({ db }: Context, userId: string, id: string) {
  const [removed] = await db.transaction((tx) =>
    removeQuestions(tx, and(eq(questions.id, id), askedBy(userId))),
  )
  found(removed, 'question')
}
