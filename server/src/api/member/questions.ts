import { QuestionPage } from '@wlj/contract/questions'
import { PageQuery } from '@wlj/contract/pages'
import { listQuestions } from '../../services/questions/questions'
import type { Routes } from '../routes'

export const questionRoutes: Routes = (api, ctx) => {
  api.get(
    '/questions',
    { config: { access: 'preview' }, schema: { querystring: PageQuery, response: { 200: QuestionPage } } },
    async ({ query, locked }) => ({ ...(await listQuestions(ctx, query)), locked }),
  )
}
