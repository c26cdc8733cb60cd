import type { QuestionPage } from '@wlj/contract/questions'
import type { PageQuery } from '@wlj/contract/pages'
import { http } from './http'

export const listQuestions = (query: PageQuery) => http.get<QuestionPage>('/questions', query)
