import { CertificateScreen } from '@/components/features/learn/CertificateScreen'
import { CourseScreen } from '@/components/features/learn/CourseScreen'
import { LessonScreen } from '@/components/features/learn/LessonScreen'
import { MyCoursesScreen } from '@/components/features/learn/MyCoursesScreen'
import type { Screens } from '../screens'

export type LearnParams = {
  Course: { id: string }
  Lesson: { id: string; courseId: string }
  Certificate: { courseId: string }
  MyCourses: undefined
}

export const learnScreens: Screens<LearnParams> = {
  Course: CourseScreen,
  Lesson: LessonScreen,
  Certificate: CertificateScreen,
  MyCourses: MyCoursesScreen,
}
