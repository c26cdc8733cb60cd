import type { PageQuery } from '@wlj/contract/pages'
import { claimLife, questionTopics } from '@wlj/contract/questions'
import { after } from '@wlj/contract/time'
import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import { paginate } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { answers, questions } from '../../db/schema/questions'
import type { Viewer } from '../../gate/viewers'
import { person } from '../accounts/people'
import { notBlocked } from '../community/blocks'

export type Reader = Pick<Viewer, 'userId' | 'role'>

export const notRemoved = ne(questions.state, 'removed')

export const askedBy = (userId: string) => and(eq(questions.userId, userId), notRemoved)

/** A block leaves anonymous questions alone: one that vanished with it would give its asker away. */
const shownTo = (readerId: string) =>
  and(notRemoved, or(questions.anonymous.getSQL(), notBlocked(questions.userId, readerId)))

const experts = alias(users, 'experts')

const select = ({ db }: Context) =>
  db
    .select({
      id: questions.id,
      question: questions,
      asker: person,
      answer: answers,
      expertName: sql<string | null>`case when ${experts.deletionRequestedAt} is null
        then nullif(${experts.displayName}, '') end`,
    })
    .from(questions)
    .innerJoin(users, eq(users.id, questions.userId))
    .leftJoin(answers, eq(answers.questionId, questions.id))
    .leftJoin(experts, eq(experts.id, answers.expertId))

type Row = Awaited<ReturnType<typeof select>>[number]

/** The one place that decides who learns the asker's name. A claim lapses here too, by the clock alone. */
function toQuestion({ question, asker, answer, expertName }: Row, reader: Reader, now: Date) {
  const { id, title, body, topic, anonymous, createdAt, claimedAt } = question
  const claimEnd = question.state === 'claimed' && claimedAt ? after(claimedAt, claimLife) : null
  const lapsed = claimEnd !== null && claimEnd <= now
  return {
    ...{ id, title, body, topic, anonymous, createdAt },
    state: lapsed ? ('open' as const) : question.state,
    claimEndsAt: !lapsed && question.claimedBy === reader.userId ? claimEnd : null,
    author: anonymous && reader.role === 'member' ? null : asker,
    mine: question.userId === reader.userId,
    answered: answer !== null,
    answer: answer && { ...answer, expertName },
  }
}

export async function findQuestion(ctx: Context, reader: Reader, id: string, among?: SQL) {
  const [row] = await select(ctx).where(and(eq(questions.id, id), among))
  return toQuestion(found(row, 'question'), reader, ctx.clock.now())
}

export async function listQuestions(
  ctx: Context,
  reader: Reader,
  { cursor }: PageQuery,
  where: SQL | undefined,
  direction: 'asc' | 'desc' = 'desc',
) {
  const { items, nextCursor } = await paginate(select(ctx), {
    where,
    by: [questions.createdAt, questions.id],
    direction,
    timeOf: ({ question }) => question.createdAt,
    cursor,
  })
  return { items: items.map((row) => toQuestion(row, reader, ctx.clock.now())), nextCursor }
}

const listedTopics = new Set(questionTopics.map((topic) => topic.toLowerCase()))

/** A topic that she typed herself is her words, and a preview holds none. */
const withListedTopic = <Asked extends { topic: string }>(question: Asked) =>
  listedTopics.has(question.topic.toLowerCase()) ? question : { ...question, topic: 'Other' }

export async function listEveryones(ctx: Context, reader: Reader, locked: boolean, query: PageQuery) {
  const { items, nextCursor } = await listQuestions(ctx, reader, query, shownTo(reader.userId))
  return { items: locked ? items.map(withListedTopic) : items, nextCursor, locked }
}

export async function findAnyones(ctx: Context, reader: Reader, locked: boolean, id: string) {
  const question = await findQuestion(ctx, reader, id, shownTo(reader.userId))
  return { ...(locked ? withListedTopic(question) : question), locked }
}

export const listOwnQuestions = (ctx: Context, reader: Reader, query: PageQuery) =>
  listQuestions(ctx, reader, query, askedBy(reader.userId))

export const findOwnQuestion = (ctx: Context, reader: Reader, id: string) =>
  findQuestion(ctx, reader, id, askedBy(reader.userId))
