import type { PageQuery } from '@wlj/contract/pages'
import type {
  OwnQuestionPage,
  Question,
  QuestionDetail,
  QuestionInput,
  QuestionPage,
} from '@wlj/contract/questions'
import { http } from './http'

export const listQuestions = (query: PageQuery) => http.get<QuestionPage>('/questions', query)
export const getQuestion = (id: string) => http.get<QuestionDetail>(`/questions/${id}`)

export const listOwnQuestions = (query: PageQuery) => http.get<OwnQuestionPage>('/me/questions', query)
export const getOwnQuestion = (id: string) => http.get<Question>(`/me/questions/${id}`)

export const askQuestion = (question: QuestionInput) => http.post<Question>('/questions', question)
export const closeQuestion = (id: string) => http.put<Question>(`/questions/${id}/closure`)
export const deleteQuestion = (id: string) => http.delete(`/questions/${id}`)

export const setHelpful = (id: string, helpful: boolean) =>
  http[helpful ? 'put' : 'delete']<Question>(`/questions/${id}/helpful`)
