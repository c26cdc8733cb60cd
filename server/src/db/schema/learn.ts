import { lessonKinds, levels } from '@wlj/contract/learn'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { id, moment, textList } from '../columns'
import { searchColumn, searchIndex } from '../search'
import { ownerId } from './accounts'

export const courses = pgTable(
  'courses',
  {
    id: id(),
    title: text().notNull(),
    summary: text().notNull(),
    category: text().notNull(),
    level: text({ enum: levels }).notNull(),
    /** The sum of its lessons' minutes. */
    minutes: integer().notNull(),
    skills: textList(),
    published: boolean().notNull().default(false),
    /** Counts its saves in the console. */
    revision: integer().notNull().default(0),
    createdAt: moment().notNull(),
    search: searchColumn({
      words: sql`array[title, summary, category] || skills`,
      facets: { category: sql`array[category]`, level: sql`array[level]` },
    }),
  },
  (course) => [
    index()
      .on(course.createdAt, course.id)
      .where(sql`${course.published}`),
    index()
      .on(course.category)
      .where(sql`${course.published}`),
    searchIndex('courses_by_prefix'),
    index('all_courses_by_age').on(course.createdAt, course.id),
  ],
)

export const lessons = pgTable(
  'lessons',
  {
    id: id(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    title: text().notNull(),
    kind: text({ enum: lessonKinds }).notNull(),
    mediaKey: text(),
    body: text(),
    minutes: integer().notNull(),
  },
  (lesson) => [index().on(lesson.courseId, lesson.order), index().on(lesson.mediaKey, lesson.minutes)],
)

export const enrollments = pgTable(
  'enrollments',
  {
    id: id(),
    userId: ownerId(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    /** May name lessons that have since been removed, so progress is worked out when it is read. */
    completedLessonIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    completedAt: moment(),
    /** When she enrolled, or last finished a lesson. */
    activeAt: moment().notNull(),
  },
  (enrollment) => [
    unique().on(enrollment.courseId, enrollment.userId),
    index().on(enrollment.userId, enrollment.activeAt, enrollment.id),
  ],
)
