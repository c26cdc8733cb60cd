import type {
  CourseCategories,
  CourseOutline,
  CoursePage,
  CourseQuery,
  Enrollment,
  EnrollmentPage,
  EnrollmentQuery,
  Lesson,
  OwnEnrollment,
} from '@wlj/contract/learn'
import { http } from './http'

export const listCourses = (query: CourseQuery) => http.get<CoursePage>('/courses', query)
export const listCategories = () => http.get<CourseCategories>('/course-categories')
export const getOutline = (id: string) => http.get<CourseOutline>(`/courses/${id}`)
export const getLesson = (id: string) => http.get<Lesson>(`/lessons/${id}`)

export const listEnrollments = (query: EnrollmentQuery) => http.get<EnrollmentPage>('/me/enrollments', query)
export const getEnrollment = (courseId: string) => http.get<OwnEnrollment>(`/courses/${courseId}/enrollment`)
export const enrol = (courseId: string) => http.put<Enrollment>(`/courses/${courseId}/enrollment`)
export const completeLesson = (id: string) => http.put<Enrollment>(`/lessons/${id}/completion`)
