import type { CoursePage } from '@wlj/contract/learn'
import type { PageQuery } from '@wlj/contract/pages'
import { http } from './http'

export const listCourses = (query: PageQuery) => http.get<CoursePage>('/courses', query)
