import type { CourseQuery } from '@wlj/contract/learn'
import { sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { courses } from '../../db/schema/learn'
import { matches, paginateMatches } from '../../db/search'

const { id, title, summary, category, level, minutes, skills } = courses
export const courseCard = { id, title, summary, category, level, minutes, skills }

export const isPublished = sql`${courses.published}`

export const listCourses = ({ db }: Context, { cursor, q, ...facets }: CourseQuery) =>
  paginateMatches(db.select({ ...courseCard, createdAt: courses.createdAt }).from(courses), {
    where: isPublished,
    matching: matches(courses.search, q, facets),
    by: [courses.createdAt, courses.id],
    direction: 'desc',
    timeOf: (course) => course.createdAt,
    cursor,
  })
