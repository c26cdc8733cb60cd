import type { PageQuery } from '@wlj/contract/pages'
import type { Context } from '../../core/context'
import { paginate } from '../../db/paging'
import { eq, getTableColumns, isNotNull, ne } from 'drizzle-orm'
import { answers, questions } from '../../db/schema/questions'

const withAnswered = { ...getTableColumns(questions), answered: isNotNull(answers.id).mapWith(Boolean) }

export const listQuestions = ({ db }: Context, { cursor }: PageQuery) =>
  paginate(db.select(withAnswered).from(questions).leftJoin(answers, eq(answers.questionId, questions.id)), {
    where: ne(questions.state, 'removed'),
    by: [questions.createdAt, questions.id],
    direction: 'desc',
    timeOf: (question) => question.createdAt,
    cursor,
  })
