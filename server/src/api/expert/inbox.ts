import { IdParams } from '@wlj/contract/fields'
import { PageQuery } from '@wlj/contract/pages'
import { AnswerInput, InboxPage, InboxQuestion } from '@wlj/contract/questions'
import { answer, claim, findInboxQuestion, listInbox, release } from '../../services/questions/inbox'
import type { Routes } from '../routes'

const config = { access: 'expert' } as const
const schema = { params: IdParams, response: { 200: InboxQuestion } }

export const inboxRoutes: Routes = (api, ctx) => {
  api.get(
    '/expert/questions',
    { config, schema: { querystring: PageQuery, response: { 200: InboxPage } } },
    ({ viewer, query }) => listInbox(ctx, viewer, query),
  )

  api.get('/expert/questions/:id', { config, schema }, ({ viewer, params }) =>
    findInboxQuestion(ctx, viewer, params.id),
  )
  api.put('/expert/questions/:id/claim', { config, schema }, ({ viewer, params }) =>
    claim(ctx, viewer, params.id),
  )
  api.delete('/expert/questions/:id/claim', { config, schema }, ({ viewer, params }) =>
    release(ctx, viewer, params.id),
  )

  api.put(
    '/expert/questions/:id/answer',
    { config, schema: { ...schema, body: AnswerInput } },
    ({ viewer, params, body }) => answer(ctx, viewer, params.id, body),
  )
}
