import { IdParams } from '@wlj/contract/fields'
import {
  CourseCategories,
  CourseOutline,
  CoursePage,
  CourseQuery,
  Enrollment,
  EnrollmentPage,
  EnrollmentQuery,
  Lesson,
  OwnEnrollment,
} from '@wlj/contract/learn'
import { findLesson, findOutline, listCategories, listCourses } from '../../services/learn/courses'
import { completeLesson, enrol, findEnrollment, listEnrollments } from '../../services/learn/enrollments'
import type { Routes } from '../routes'

const studying = {
  config: { access: 'paid' },
  schema: { params: IdParams, response: { 200: Enrollment } },
} as const

export const learnRoutes: Routes = (api, ctx) => {
  api.get(
    '/courses',
    {
      config: { access: 'preview', cached: true },
      schema: { querystring: CourseQuery, response: { 200: CoursePage } },
    },
    async ({ query, locked }) => ({ ...(await listCourses(ctx, query)), locked }),
  )

  api.get(
    '/course-categories',
    { config: { access: 'account', cached: true }, schema: { response: { 200: CourseCategories } } },
    () => listCategories(ctx),
  )

  api.get(
    '/courses/:id',
    {
      config: { access: 'preview', cached: true },
      schema: { params: IdParams, response: { 200: CourseOutline } },
    },
    async ({ params, locked }) => ({ ...(await findOutline(ctx, params.id)), locked }),
  )

  api.get(
    '/lessons/:id',
    { config: { access: 'paid', cached: true }, schema: { params: IdParams, response: { 200: Lesson } } },
    ({ params }) => findLesson(ctx, params.id),
  )

  api.put('/courses/:id/enrollment', studying, ({ viewer, params }) => enrol(ctx, viewer.userId, params.id))
  api.put('/lessons/:id/completion', studying, ({ viewer, params }) =>
    completeLesson(ctx, viewer.userId, params.id),
  )

  // Her progress and her certificates stay hers when her subscription lapses.
  api.get(
    '/courses/:id/enrollment',
    { config: { access: 'account' }, schema: { params: IdParams, response: { 200: OwnEnrollment } } },
    async ({ viewer, params }) => ({ enrollment: await findEnrollment(ctx, viewer.userId, params.id) }),
  )

  api.get(
    '/me/enrollments',
    {
      config: { access: 'account' },
      schema: { querystring: EnrollmentQuery, response: { 200: EnrollmentPage } },
    },
    ({ viewer, query }) => listEnrollments(ctx, viewer.userId, query),
  )
}
