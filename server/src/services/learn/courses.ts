import type { PageQuery } from '@wlj/contract/pages'
import type { Context } from '../../core/context'
import { paginate } from '../../db/paging'
import { sql } from 'drizzle-orm'
import { courses } from '../../db/schema/learn'

export const listCourses = ({ db }: Context, { cursor }: PageQuery) =>
  paginate(db.select().from(courses), {
    where: sql`${courses.published}`,
    by: [courses.createdAt, courses.id],
    direction: 'desc',
    timeOf: (course) => course.createdAt,
    cursor,
  })
