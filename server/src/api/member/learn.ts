import { CoursePage } from '@wlj/contract/learn'
import { PageQuery } from '@wlj/contract/pages'
import { listCourses } from '../../services/learn/courses'
import type { Routes } from '../routes'

export const learnRoutes: Routes = (api, ctx) => {
  api.get(
    '/courses',
    {
      config: { access: 'preview', cached: true },
      schema: { querystring: PageQuery, response: { 200: CoursePage } },
    },
    async ({ query, locked }) => ({ ...(await listCourses(ctx, query)), locked }),
  )
}
