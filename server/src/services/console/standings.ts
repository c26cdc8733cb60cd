import type { Standing } from '@wlj/contract/admin/members'
import type { StoreState } from '@wlj/contract/store-checks'
import { after } from '@wlj/contract/time'
import { and, count, eq, isNull, sql } from 'drizzle-orm'
import type { Database } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { subscriptions as rows } from '../../db/schema/subscriptions'
import { decide, renewalLeeway, type Terms } from '../../gate/verdict'

/**
 * How many members have each verdict. The database only groups women whose purchases are alike,
 * and `decide` judges each group. Expiries are alike when they lie on the same side of now and of
 * the leeway's end, so each is rounded up to a whole number of leeways from now: -1, 0 or 1.
 */
export async function countStandings(db: Database, now: Date) {
  const edges = [after(now, -renewalLeeway), now].map((edge) => sql`${edge.toISOString()}::timestamptz`)
  const leeways = sql`case when ${rows.expiresAt} > ${edges[1]} then 1 when ${rows.expiresAt} > ${edges[0]} then 0 else -1 end`
  const terms = sql`concat_ws(' ', ${rows.storeState}, ${rows.autoRenews}, ${rows.replaced}, ${leeways})`

  // Looked up for each woman: a join turns quadratic when the planner has no statistics, as after a restore.
  const herTerms = db
    .select({ terms: sql`string_agg(distinct ${terms} collate "C", ',')` })
    .from(rows)
    .where(eq(rows.userId, users.id))
  const groups = await db
    .select({ terms: sql<string | null>`${herTerms}`, members: count() })
    .from(users)
    .where(and(eq(users.role, 'member'), isNull(users.deletionRequestedAt)))
    .groupBy(sql`1`)

  const standings = new Map<string, Standing & { count: number }>()
  for (const group of groups) {
    const alike = group.terms?.split(',').map((text) => readTerms(text, now)) ?? []
    const { access, state, reason } = decide(alike, 'member', now)
    const key = `${state} ${reason}`
    standings.set(key, { access, state, reason, count: (standings.get(key)?.count ?? 0) + group.members })
  }
  return [...standings.values()]
}

function readTerms(text: string, now: Date): Terms {
  const [storeState, autoRenews, replaced, leeways] = text.split(' ')
  return {
    storeState: storeState as StoreState,
    autoRenews: autoRenews === 't',
    replaced: replaced === 't',
    expiresAt: after(now, Number(leeways) * renewalLeeway),
  }
}
