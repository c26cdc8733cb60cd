import type { CourseQuery } from '@wlj/contract/learn'
import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import { preparePages } from '../../db/busy-pages'
import type { Database } from '../../db/database'
import type { Paging } from '../../db/paging'
import { courses, lessons } from '../../db/schema/learn'
import { matches, paginateMatches } from '../../db/search'

const { id, title, summary, category, level, minutes, skills } = courses
export const courseCard = { id, title, summary, category, level, minutes, skills }

export const isPublished = sql`${courses.published}`

const datedCard = { ...courseCard, createdAt: courses.createdAt }
const selectCards = (db: Database) => db.select(datedCard).from(courses)
const newestFirst = {
  where: isPublished,
  by: [courses.createdAt, courses.id],
  direction: 'desc',
  timeOf: (course) => course.createdAt,
} satisfies Paging<{ createdAt: Date }>
const allCourses = preparePages('courses', datedCard, newestFirst)

export function listCourses({ db }: Context, { cursor, q, ...facets }: CourseQuery) {
  const matching = matches(courses, q, facets)
  return matching.onRow
    ? paginateMatches(selectCards(db), { ...newestFirst, matching, cursor })
    : allCourses(db, cursor)
}

const mostCategories = 50

/** Hops along the index from one category to the next, so the number of courses does not matter. */
export async function listCategories({ db }: Context) {
  const rows = await db
    .select({ name: sql<string>`min(name collate "C")` })
    .from(
      sql`(
    with recursive hops(name) as (
      select min(${category}) from ${courses} where ${isPublished}
      union all
      select (select min(${category}) from ${courses} where ${isPublished} and ${category} > name)
      from hops where name is not null)
    select name from hops where name is not null limit ${mostCategories}) names`,
    )
    .groupBy(sql`search_fold(name)`)
    .orderBy(sql`search_fold(name)`)
  return { categories: rows.map(({ name }) => name) }
}

export async function findCourse({ db }: Context, courseId: string) {
  const [course] = await selectCards(db).where(and(eq(id, courseId), isPublished))
  return found(course, 'course')
}

export async function findOutline(ctx: Context, courseId: string) {
  const course = await findCourse(ctx, courseId)
  const outline = await ctx.db
    .select({ id: lessons.id, title: lessons.title, kind: lessons.kind, minutes: lessons.minutes })
    .from(lessons)
    .where(eq(lessons.courseId, courseId))
    .orderBy(lessons.order)
  return { ...course, lessons: outline }
}

export async function findLesson({ db }: Context, lessonId: string) {
  const [lesson] = await db
    .select(getTableColumns(lessons))
    .from(lessons)
    .innerJoin(courses, eq(id, lessons.courseId))
    .where(and(eq(lessons.id, lessonId), isPublished))
  return found(lesson, 'lesson')
}
