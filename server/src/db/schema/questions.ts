import { questionStates } from '@wlj/contract/questions'
import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { id, moment } from '../columns'
import { ownerId, users } from './accounts'

/** A removed question keeps its row, emptied, because it still counts towards her daily limit. */
export const questions = pgTable(
  'questions',
  {
    id: id(),
    userId: ownerId(),
    clientId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    topic: text().notNull(),
    anonymous: boolean().notNull(),
    state: text({ enum: questionStates }).notNull().default('open'),
    claimedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    claimedAt: moment(),
    createdAt: moment().notNull(),
  },
  (question) => [
    unique().on(question.userId, question.clientId),
    index().on(question.userId, question.createdAt, question.id),
    index().on(question.claimedBy),
    index()
      .on(question.createdAt, question.id)
      .where(sql`${question.state} <> 'removed'`),
    index('questions_in_inbox')
      .on(question.createdAt, question.id)
      .where(sql`${question.state} in ('open', 'claimed')`),
  ],
)

export const answers = pgTable(
  'answers',
  {
    id: id(),
    questionId: uuid()
      .notNull()
      .unique()
      .references(() => questions.id, { onDelete: 'cascade' }),
    expertId: uuid().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    helpful: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (answer) => [index().on(answer.expertId)],
)
