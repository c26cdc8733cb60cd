import { z } from 'zod'
import { Id, Instant, type Wire } from './fields'
import { gatedPage } from './pages'

export const questionStates = ['open', 'claimed', 'answered', 'closed', 'removed'] as const

export const QuestionPreview = z.object({
  id: Id,
  topic: z.string(),
  createdAt: Instant,
  answered: z.boolean(),
})
export type QuestionPreview = Wire<typeof QuestionPreview>

export const Question = QuestionPreview.extend({ title: z.string(), body: z.string() })
export type Question = Wire<typeof Question>

export const QuestionPage = gatedPage(QuestionPreview, Question)
export type QuestionPage = Wire<typeof QuestionPage>
