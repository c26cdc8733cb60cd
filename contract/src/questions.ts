import { z } from 'zod'
import { Id, Instant, maxTagLength, text, type Wire } from './fields'
import { gated, gatedPage, page } from './pages'
import { Person } from './people'
import { HOUR } from './time'

export const questionStates = ['open', 'claimed', 'answered', 'closed', 'removed'] as const
export type QuestionState = (typeof questionStates)[number]

export const questionLimits = { title: 150, body: 3000, answer: 6000, perDay: 5 }

/** A claim with no answer lapses back to open after this long. */
export const claimLife = 48 * HOUR

/** What Ask offers. The server takes any topic, but a preview shows only these. */
export const questionTopics = [
  'Career',
  'Work',
  'Money',
  'Business',
  'Skills',
  'Health',
  'Family',
  'Relationships',
  'Safety',
  'Other',
] as const

export const QuestionInput = z.object({
  title: text(10, questionLimits.title),
  body: text(0, questionLimits.body).default(''),
  topic: text(1, maxTagLength),
  anonymous: z.boolean().default(true),
  clientId: Id.optional(),
})
export type QuestionInput = z.infer<typeof QuestionInput>

export const AnswerInput = z.object({ body: text(1, questionLimits.answer) })
export type AnswerInput = z.infer<typeof AnswerInput>

export const Answer = z.object({
  id: Id,
  body: z.string(),
  helpful: z.boolean(),
  createdAt: Instant,
  /** Null once the expert has deleted her account. */
  expertName: z.string().nullable(),
})
export type Answer = Wire<typeof Answer>

export const QuestionPreview = z.object({
  id: Id,
  topic: z.string(),
  createdAt: Instant,
  answered: z.boolean(),
})
export type QuestionPreview = Wire<typeof QuestionPreview>

export const Question = QuestionPreview.extend({
  title: z.string(),
  body: z.string(),
  anonymous: z.boolean(),
  state: z.enum(questionStates),
  /** Null on an anonymous question, except for experts and admins. */
  author: Person.nullable(),
  mine: z.boolean(),
  answer: Answer.nullable(),
})
export type Question = Wire<typeof Question>

export const QuestionPage = gatedPage(QuestionPreview, Question)
export type QuestionPage = Wire<typeof QuestionPage>

export const QuestionDetail = gated(QuestionPreview, Question)
export type QuestionDetail = Wire<typeof QuestionDetail>

export const OwnQuestionPage = page(Question)
export type OwnQuestionPage = Wire<typeof OwnQuestionPage>

export const InboxQuestion = Question.extend({
  /** Set while the expert who is reading holds the claim. */
  claimEndsAt: Instant.nullable(),
})
export type InboxQuestion = Wire<typeof InboxQuestion>

export const InboxPage = page(InboxQuestion)
export type InboxPage = Wire<typeof InboxPage>
