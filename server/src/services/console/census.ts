import { after, MINUTE } from '@wlj/contract/time'
import { gt } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { census } from '../../db/schema/operations'
import { countStandings } from './standings'

/** Counting reads every member, so beyond this many the overview does not wait for it. */
const countedOnRequest = 2000

/** Three times the task's period. */
const longestKept = 15 * MINUTE

export async function takeCensus({ db, clock }: Context) {
  const countedAt = clock.now()
  const taken = { countedAt, standings: await countStandings(db, countedAt) }
  await db.insert(census).values(taken).onConflictDoUpdate({ target: census.only, set: taken })
  return taken
}

/** A small membership is counted now, and a large one as the background task last counted it. */
export async function latestCensus(ctx: Context) {
  const [last] = await ctx.db
    .select({ countedAt: census.countedAt, standings: census.standings })
    .from(census)
    .where(gt(census.countedAt, after(ctx.clock.now(), -longestKept)))
  const members = last?.standings.reduce((sum, { count }) => sum + count, 0) ?? 0
  return last && members > countedOnRequest ? last : takeCensus(ctx)
}
