import { sql } from 'drizzle-orm'
import type { Context } from '../core/context'
import { only } from '../db/database'
import type { CheckOutcome, CheckTrigger } from '../db/schema/subscriptions'
import { saveAnswer } from './save-answer'
import { saveFailure } from './save-failure'
import { orFault, StoreError, type StoreFault } from './store'

export interface Question {
  purchaseToken: string
  trigger: CheckTrigger
  /** The account that sent the token. Without one, only a row that exists is updated. */
  senderId?: string
}

export interface AskedQuestion extends Question {
  ticket: number
}

export interface CheckResult {
  /** Whose the token is, if anyone's. */
  ownerId?: string
  outcome: CheckOutcome
  fault?: StoreFault
}

export const nextTicket = sql<number>`nextval('store_tickets')`.mapWith(Number)

/** Asks the store about one token, saves what it says and records the check. Every trigger comes here. */
export async function checkToken(ctx: Context, question: Question): Promise<CheckResult> {
  const { ticket } = only(await ctx.db.select({ ticket: nextTicket }).from(sql`(select) as one`))
  const asked = { ...question, ticket }
  const answer = await orFault(ctx.store.read(question.purchaseToken))
  return answer instanceof StoreError ? saveFailure(ctx, asked, answer) : saveAnswer(ctx, asked, answer)
}
