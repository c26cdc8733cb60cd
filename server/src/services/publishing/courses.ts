import type { CourseInput } from '@wlj/contract/admin/catalogue'
import type { SearchQuery } from '@wlj/contract/pages'
import { and, eq, notInArray, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, invalidField, Refusal } from '../../core/errors'
import { only, type Database } from '../../db/database'
import { courses, lessons } from '../../db/schema/learn'
import { listAll } from './listing'
import { attachMedia } from './uploads'

export const listAllCourses = ({ db }: Context, query: SearchQuery) =>
  listAll(db.select().from(courses), courses, query)

export async function findWholeCourse(db: Database, id: string) {
  const [course] = await db.select().from(courses).where(eq(courses.id, id))
  const outline = await db.select().from(lessons).where(eq(lessons.courseId, id)).orderBy(lessons.order)
  return { ...found(course, 'course'), lessons: outline }
}

/** Creates a course, or replaces the one with this `id`. */
export const saveCourse = (
  ctx: Context,
  { lessons: outline, revision, ...input }: CourseInput,
  id?: string,
) =>
  ctx.db.transaction(async (tx) => {
    const fields = { ...input, minutes: outline.reduce((sum, lesson) => sum + lesson.minutes, 0) }
    const [course] = id
      ? await tx
          .update(courses)
          .set({ ...fields, revision: sql`${courses.revision} + 1` })
          .where(eq(courses.id, id))
          .returning()
      : await tx
          .insert(courses)
          .values({ ...fields, createdAt: ctx.clock.now() })
          .returning()
    const { id: courseId, revision: saved } = found(course, 'course')
    if (id && saved !== revision + 1) {
      throw new Refusal(
        'conflict',
        'Someone saved this course after you opened it. Open it again in a new tab, and carry your changes over.',
      )
    }

    await saveLessons({ ...ctx, db: tx }, courseId, outline)
    return findWholeCourse(tx, courseId)
  })

/** Lessons are updated in place, because members' progress points at them. */
async function saveLessons(ctx: Context, courseId: string, outline: CourseInput['lessons']) {
  const { db } = ctx
  const inCourse = eq(lessons.courseId, courseId)
  const kept: string[] = []

  for (const [order, { id, ...lesson }] of outline.entries()) {
    const fields = { ...lesson, order, mediaKey: await attachMedia(ctx, lesson, `lessons.${order}.mediaKey`) }
    const saved = id
      ? await db
          .update(lessons)
          .set(fields)
          .where(and(inCourse, eq(lessons.id, id), notInArray(lessons.id, kept)))
          .returning()
      : await db
          .insert(lessons)
          .values({ ...fields, courseId })
          .returning()
    if (saved.length === 0)
      throw invalidField(`lessons.${order}.id`, 'Not a lesson of this course, or listed twice')
    kept.push(only(saved).id)
  }
  await db.delete(lessons).where(and(inCourse, notInArray(lessons.id, kept)))
}
