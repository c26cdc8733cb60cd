import type { EnrollmentQuery } from '@wlj/contract/learn'
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import type { Database } from '../../db/database'
import { paginate } from '../../db/paging'
import { courses, enrollments, lessons } from '../../db/schema/learn'
import { courseCard, findCourse, findLesson, isPublished } from './courses'

const { id, userId, courseId, completedLessonIds, completedAt, activeAt } = enrollments

const itsLessons = sql`from ${lessons} where ${lessons.courseId} = ${courseId}`
const isDone = sql`${lessons.id} = any(${completedLessonIds})`

const selectEnrollments = (db: Database) =>
  db
    .select({
      id,
      courseId,
      completedAt,
      activeAt,
      course: courseCard,
      completedLessonIds: sql<
        string[]
      >`array(select ${lessons.id}::text ${itsLessons} and ${isDone} order by ${lessons.order})`,
      lessonCount: sql<number>`(select count(*)::int ${itsLessons})`,
      progress: sql<number>`(select coalesce(avg((${isDone})::int), 0)::float8 ${itsLessons})`,
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, courseId))

/** Runs before every read, since she also finishes when an admin removes the lesson that she had left. */
const awardCertificates = ({ db, clock }: Context, which: SQL | undefined) =>
  db
    .update(enrollments)
    .set({ completedAt: clock.now() })
    .where(and(which, isNull(completedAt), sql`(select bool_and(${isDone}) ${itsLessons})`))

export async function findEnrollment(ctx: Context, learner: string, course: string) {
  const hers = and(eq(userId, learner), eq(courseId, course))
  await awardCertificates(ctx, hers)
  const [enrollment] = await selectEnrollments(ctx.db).where(hers)
  return enrollment ?? null
}

/** A certificate outlives its course; an unfinished course waits out of sight while it is unpublished. */
const states = { in_progress: and(isNull(completedAt), isPublished), completed: isNotNull(completedAt) }

export async function listEnrollments(ctx: Context, learner: string, { state, cursor }: EnrollmentQuery) {
  await awardCertificates(ctx, eq(userId, learner))
  return paginate(selectEnrollments(ctx.db), {
    where: and(eq(userId, learner), state && states[state]),
    by: [activeAt, id],
    direction: 'desc',
    timeOf: (enrollment) => enrollment.activeAt,
    cursor,
  })
}

export async function enrol(ctx: Context, learner: string, course: string) {
  await findCourse(ctx, course)
  await ctx.db
    .insert(enrollments)
    .values({ userId: learner, courseId: course, activeAt: ctx.clock.now() })
    .onConflictDoNothing()
  return found(await findEnrollment(ctx, learner, course), 'enrollment')
}

/** Enrols her if she has not. One statement adds the lesson, so two devices cannot overwrite each other. */
export async function completeLesson(ctx: Context, learner: string, lessonId: string) {
  const lesson = await findLesson(ctx, lessonId)
  const now = ctx.clock.now()
  await ctx.db
    .insert(enrollments)
    .values({ userId: learner, courseId: lesson.courseId, completedLessonIds: [lesson.id], activeAt: now })
    .onConflictDoUpdate({
      target: [courseId, userId],
      set: { completedLessonIds: sql`${completedLessonIds} || ${lesson.id}::uuid`, activeAt: now },
      setWhere: sql`${lesson.id}::uuid <> all(${completedLessonIds})`,
    })
  return found(await findEnrollment(ctx, learner, lesson.courseId), 'enrollment')
}
