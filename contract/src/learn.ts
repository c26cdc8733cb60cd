import { z } from 'zod'
import { Id, text, type Wire } from './fields'
import { gatedPage, SearchQuery } from './pages'

export const levels = ['beginner', 'intermediate', 'advanced'] as const
export const lessonKinds = ['video', 'text'] as const

/** Nothing on a course's card is paid, so a visitor sees the same fields as a member. */
export const Course = z.object({
  id: Id,
  title: z.string(),
  summary: z.string(),
  category: z.string(),
  level: z.enum(levels),
  minutes: z.number(),
  skills: z.array(z.string()),
})
export type Course = Wire<typeof Course>

export const CoursePage = gatedPage(Course, Course)
export type CoursePage = Wire<typeof CoursePage>

export const CourseQuery = SearchQuery.extend({
  category: text(0, 100).optional(),
  level: z.enum(levels).optional(),
})
export type CourseQuery = z.infer<typeof CourseQuery>
