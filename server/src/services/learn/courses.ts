import type { CourseQuery } from '@wlj/contract/learn'
import { sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import type { Database } from '../../db/database'
import { preparePages, type Paging } from '../../db/paging'
import { courses } from '../../db/schema/learn'
import { matches, paginateMatches } from '../../db/search'

const { id, title, summary, category, level, minutes, skills } = courses
export const courseCard = { id, title, summary, category, level, minutes, skills }

export const isPublished = sql`${courses.published}`

const selectCards = (db: Database) => db.select({ ...courseCard, createdAt: courses.createdAt }).from(courses)
const newestFirst = {
  where: isPublished,
  by: [courses.createdAt, courses.id],
  direction: 'desc',
  timeOf: (course) => course.createdAt,
} satisfies Paging<{ createdAt: Date }>
const allCourses = preparePages('courses', selectCards, newestFirst)

export function listCourses({ db }: Context, { cursor, q, ...facets }: CourseQuery) {
  const matching = matches(courses.search, q, facets)
  return matching
    ? paginateMatches(selectCards(db), { ...newestFirst, matching, cursor })
    : allCourses(db, cursor)
}
