import type { MemberQuery } from '@wlj/contract/admin/members'
import { eq, inArray, isNotNull, or, sql } from 'drizzle-orm'
import { union } from 'drizzle-orm/pg-core'
import type { Context } from '../../core/context'
import type { Database } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { firstOrder, subscriptions } from '../../db/schema/subscriptions'
import { matches, paginateMatches } from '../../db/search'
import { decide } from '../../gate/verdict'

/** One branch for each thing that she might quote, so that each is read from its own index. */
function accountsQuoting(db: Database, q: string) {
  const ids = () => db.select({ id: users.id }).from(users)
  const emailStart = `${q.toLowerCase().replace(/[\\%_]/g, '\\$&')}%`
  return union(
    ids().where(sql`lower(${users.email}) like ${emailStart}`),
    ids().where(eq(users.supportCode, q.replace(/[\s-]/g, '').toUpperCase())),
    db
      .select({ id: subscriptions.userId })
      .from(subscriptions)
      .where(eq(firstOrder(subscriptions.orderId), firstOrder(sql`${q}::text`))),
  )
}

const inGroup = (group: MemberQuery['group']) =>
  group && (group === 'suspended' ? isNotNull(users.suspendedAt) : eq(users.role, group))

export async function listMembers({ db, clock }: Context, { q, group, cursor }: MemberQuery) {
  const { items, nextCursor } = await paginateMatches(db.select().from(users), {
    where: inGroup(group),
    matching: q
      ? or(matches(users.search, q), sql`${users.id} = any(array(${accountsQuoting(db, q)}))`)
      : undefined,
    by: [users.createdAt, users.id],
    direction: 'desc',
    timeOf: (user) => user.createdAt,
    cursor,
  })
  const ids = items.map((user) => user.id)
  const rows = await db.select().from(subscriptions).where(inArray(subscriptions.userId, ids))
  const rowsOf = (userId: string) => rows.filter((row) => row.userId === userId)

  return {
    items: items.map((user) => ({ ...user, verdict: decide(rowsOf(user.id), user.role, clock.now()) })),
    nextCursor,
  }
}
