import { CoursePage, CourseQuery } from '@wlj/contract/learn'
import { listCourses } from '../../services/learn/courses'
import type { Routes } from '../routes'

export const learnRoutes: Routes = (api, ctx) => {
  api.get(
    '/courses',
    {
      config: { access: 'preview', cached: true },
      schema: { querystring: CourseQuery, response: { 200: CoursePage } },
    },
    async ({ query, locked }) => ({ ...(await listCourses(ctx, query)), locked }),
  )
}
