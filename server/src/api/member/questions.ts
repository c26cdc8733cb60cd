import { IdParams } from '@wlj/contract/fields'
import { PageQuery } from '@wlj/contract/pages'
import {
  OwnQuestionPage,
  Question,
  QuestionDetail,
  QuestionInput,
  QuestionPage,
} from '@wlj/contract/questions'
import { ask, closeQuestion, deleteQuestion, setHelpful } from '../../services/questions/asking'
import {
  findAnyones,
  findOwnQuestion,
  listEveryones,
  listOwnQuestions,
} from '../../services/questions/reading'
import { noContent, type Routes } from '../routes'

/** Her own questions and their answers stay hers when her subscription lapses. */
const herQuestion = {
  config: { access: 'account' },
  schema: { params: IdParams, response: { 200: Question } },
} as const

export const questionRoutes: Routes = (api, ctx) => {
  api.get(
    '/questions',
    { config: { access: 'preview' }, schema: { querystring: PageQuery, response: { 200: QuestionPage } } },
    ({ viewer, locked, query }) => listEveryones(ctx, viewer, locked, query),
  )

  api.get(
    '/questions/:id',
    { config: { access: 'preview' }, schema: { params: IdParams, response: { 200: QuestionDetail } } },
    ({ viewer, locked, params }) => findAnyones(ctx, viewer, locked, params.id),
  )

  api.post(
    '/questions',
    { config: { access: 'paid' }, schema: { body: QuestionInput, response: { 200: Question } } },
    ({ viewer, body }) => ask(ctx, viewer, body),
  )

  api.get(
    '/me/questions',
    { config: { access: 'account' }, schema: { querystring: PageQuery, response: { 200: OwnQuestionPage } } },
    ({ viewer, query }) => listOwnQuestions(ctx, viewer, query),
  )

  api.get('/me/questions/:id', herQuestion, ({ viewer, params }) => findOwnQuestion(ctx, viewer, params.id))
  api.put('/questions/:id/closure', herQuestion, ({ viewer, params }) =>
    closeQuestion(ctx, viewer, params.id),
  )
  api.put('/questions/:id/helpful', herQuestion, ({ viewer, params }) =>
    setHelpful(ctx, viewer, params.id, true),
  )
  api.delete('/questions/:id/helpful', herQuestion, ({ viewer, params }) =>
    setHelpful(ctx, viewer, params.id, false),
  )

  api.delete(
    '/questions/:id',
    { config: { access: 'account' }, schema: { params: IdParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await deleteQuestion(ctx, viewer.userId, params.id)
      return reply.code(204).send()
    },
  )
}
