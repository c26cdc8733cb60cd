import type { PageQuery } from '@wlj/contract/pages'
import type { AnswerInput, InboxPage, InboxQuestion } from '@wlj/contract/questions'
import { http } from './http'

export const listInbox = (query: PageQuery) => http.get<InboxPage>('/expert/questions', query)
export const getInboxQuestion = (id: string) => http.get<InboxQuestion>(`/expert/questions/${id}`)

export const setClaimed = (id: string, claimed: boolean) =>
  http[claimed ? 'put' : 'delete']<InboxQuestion>(`/expert/questions/${id}/claim`)

export const answerQuestion = (id: string, answer: AnswerInput) =>
  http.put<InboxQuestion>(`/expert/questions/${id}/answer`, answer)
