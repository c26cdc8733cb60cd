import { storeProblems } from '@wlj/contract/admin/overview'
import { pageSize } from '@wlj/contract/pages'
import { after, DAY, HOUR } from '@wlj/contract/time'
import { and, count, desc, eq, gt, inArray, isNotNull, lt, max, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { only, type Database } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { taskRuns } from '../../db/schema/operations'
import { subscriptionChecks as checks, subscriptions, unverifiedTokens } from '../../db/schema/subscriptions'
import { tokenTail } from '../../gate/history'
import { firstInLine } from '../../gate/schedule'
import { latestCensus } from './census'

export async function gateOverview(ctx: Context) {
  const { db, clock } = ctx
  const now = clock.now()
  const late = and(gt(subscriptions.checkDueAt, firstInLine), lt(subscriptions.checkDueAt, after(now, -HOUR)))
  const [census, runs, lateChecks, waitingTokens, unacknowledged, storeErrors, lastAnswer] =
    await Promise.all([
      latestCensus(ctx),
      db.select().from(taskRuns),
      db.$count(subscriptions, late),
      db.$count(unverifiedTokens),
      findUnacknowledged(db),
      storeErrorsSince(db, after(now, -DAY)),
      db
        .select({ at: max(checks.at) })
        .from(checks)
        .where(inArray(checks.outcome, ['changed', 'unchanged'])),
    ])
  const lastRun = (task: string) => runs.find((run) => run.name === task) ?? null

  return {
    asOf: now,
    ...census,
    dailyCheck: lastRun('store-checks'),
    refundCheck: lastRun('refunds'),
    lateChecks,
    waitingTokens,
    unacknowledged,
    storeErrors,
    storeLastAnsweredAt: only(lastAnswer).at,
  }
}

async function findUnacknowledged(db: Database) {
  const owed = isNotNull(subscriptions.acknowledgeDueAt)
  const rows = await db
    .select({
      id: subscriptions.id,
      purchaseToken: subscriptions.purchaseToken,
      attempts: subscriptions.acknowledgeAttempts,
      retryAt: sql`${subscriptions.acknowledgeDueAt}`.mapWith(subscriptions.acknowledgeDueAt),
      owner: users,
    })
    .from(subscriptions)
    .innerJoin(users, eq(users.id, subscriptions.userId))
    .where(owed)
    .orderBy(desc(subscriptions.acknowledgeAttempts), subscriptions.id)
    .limit(pageSize)
  return {
    count: await db.$count(subscriptions, owed),
    items: rows.map(({ purchaseToken, ...row }) => ({ ...row, tokenTail: tokenTail(purchaseToken) })),
  }
}

function storeErrorsSince(db: Database, since: Date) {
  const lastAt = sql`max(${checks.at})`.mapWith(checks.at)
  return db
    .select({
      problem: sql<(typeof storeProblems)[number]>`${checks.outcome}`,
      message: checks.storeSaid,
      count: count(),
      lastAt,
    })
    .from(checks)
    .where(and(gt(checks.at, since), inArray(checks.outcome, storeProblems)))
    .groupBy(checks.outcome, checks.storeSaid)
    .orderBy(desc(lastAt))
    .limit(pageSize)
}
