import { z } from 'zod'
import { Id, Instant, text, type Wire } from './fields'
import { gated, gatedPage, page, PageQuery, SearchQuery } from './pages'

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

export const CourseCategories = z.object({ categories: z.array(z.string()) })
export type CourseCategories = Wire<typeof CourseCategories>

const LessonPreview = z.object({ id: Id, title: z.string() })
const LessonSummary = LessonPreview.extend({ kind: z.enum(lessonKinds), minutes: z.number() })

export const CourseOutline = gated(
  Course.extend({ lessons: z.array(LessonPreview) }),
  Course.extend({ lessons: z.array(LessonSummary) }),
)
export type CourseOutline = Wire<typeof CourseOutline>

export const Lesson = LessonSummary.extend({
  courseId: Id,
  body: z.string().nullable(),
  mediaKey: z.string().nullable(),
})
export type Lesson = Wire<typeof Lesson>

export const Enrollment = z.object({
  id: Id,
  courseId: Id,
  course: Course,
  /** Of the lessons that the course has now. */
  completedLessonIds: z.array(Id),
  lessonCount: z.number(),
  /** From 0 to 1. */
  progress: z.number(),
  /** When she earned the certificate. It stays when lessons are added. */
  completedAt: Instant.nullable(),
})
export type Enrollment = Wire<typeof Enrollment>

export const OwnEnrollment = z.object({ enrollment: Enrollment.nullable() })
export type OwnEnrollment = Wire<typeof OwnEnrollment>

export const EnrollmentPage = page(Enrollment)
export type EnrollmentPage = Wire<typeof EnrollmentPage>

export const EnrollmentQuery = PageQuery.extend({ state: z.enum(['in_progress', 'completed']).optional() })
export type EnrollmentQuery = z.infer<typeof EnrollmentQuery>

/** Progress as it is shown: a whole percent that reaches 100 only when every lesson is done. */
export const percentOf = (progress: number) => (progress < 1 ? Math.min(Math.round(progress * 100), 99) : 100)
