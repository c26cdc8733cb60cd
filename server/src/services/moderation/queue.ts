import type { ReportedQuery } from '@wlj/contract/moderation'
import { and, eq, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { paginate } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { comments, posts, reports } from '../../db/schema/community'
import { questions } from '../../db/schema/questions'
import { person } from '../accounts/people'

const sameTarget = sql`from ${reports} as other where other.target_id = ${reports.targetId}`

/**
 * Each thing stands in the queue once, at the place of its first report. With the comparison outside
 * the subquery, the planner expects almost no matches and reads every report.
 */
const isFirstReport = sql`(select other.id = ${reports.id} ${sameTarget} order by other.created_at, other.id limit 1)`

const reported = {
  id: reports.id,
  targetId: reports.targetId,
  targetType: reports.targetType,
  firstReportedAt: reports.createdAt,
  reportCount: sql`(select count(*) ${sameTarget})`.mapWith(Number),
  reasons: sql<string[]>`array(
    select other.reason ${sameTarget} and other.reason <> '' order by other.created_at desc limit 10)`,
  title: questions.title,
  text: sql<string>`coalesce(${posts.text}, ${comments.text}, ${questions.body})`,
  imageKeys: sql<string[]>`coalesce(${posts.imageKeys}, '{}')`,
  anonymous: sql<boolean>`${questions.anonymous} is true`,
  hidden: sql<boolean>`${posts.state} is not distinct from 'hidden'`,
  createdAt: sql`coalesce(${posts.createdAt}, ${comments.createdAt}, ${questions.createdAt})`.mapWith(
    posts.createdAt,
  ),
  author: person,
}

/** What waits for an admin, longest first. */
export async function listReported({ db }: Context, { targetType, cursor }: ReportedQuery) {
  const query = db
    .select(reported)
    .from(reports)
    .leftJoin(posts, eq(posts.id, reports.targetId))
    .leftJoin(comments, eq(comments.id, reports.targetId))
    .leftJoin(questions, eq(questions.id, reports.targetId))
    .innerJoin(users, eq(users.id, sql`coalesce(${posts.userId}, ${comments.userId}, ${questions.userId})`))
  const { items, nextCursor } = await paginate(query, {
    where: and(targetType && eq(reports.targetType, targetType), isFirstReport),
    by: [reports.createdAt, reports.id],
    direction: 'asc',
    timeOf: (item) => item.firstReportedAt,
    cursor,
  })
  return { items: items.map(({ targetId, ...item }) => ({ ...item, id: targetId })), nextCursor }
}
