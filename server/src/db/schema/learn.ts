import { lessonKinds, levels } from '@wlj/contract/learn'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { id, moment, textList } from '../columns'
import { searchColumn, searchIndex } from '../search'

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
    searchIndex(course.search),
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
