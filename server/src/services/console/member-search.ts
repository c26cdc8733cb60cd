import type { MemberQuery } from '@wlj/contract/admin/members'
import { eq, inArray, isNotNull, or, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import type { Database } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { firstOrder, subscriptions } from '../../db/schema/subscriptions'
import { matches, paginateMatches, type Matching } from '../../db/search'
import { decide } from '../../gate/verdict'

const lastCharacter = '\u{10ffff}'

/** One condition for each thing that she might quote. Each has an index of its own. */
function quoting(db: Database, q: string | undefined): Matching {
  const byName = matches(users, q)
  if (!q) return byName
  // A range that the planner cannot read, so that it trusts the index however many addresses start alike.
  const [email, start] = [sql`lower(${users.email})`, sql`(select ${q.toLowerCase()}::text)`]
  const buyers = db
    .select({ id: subscriptions.userId })
    .from(subscriptions)
    .where(eq(firstOrder(subscriptions.orderId), firstOrder(sql`${q}::text`)))
  const byOthers = or(
    sql`(${email} ~>=~ ${start} and ${email} ~<~ (${start} || ${lastCharacter}))`,
    eq(users.supportCode, q.replace(/[\s-]/g, '').toUpperCase()),
    sql`${users.id} = any(array(${buyers}))`,
  )
  return { onRow: or(byName.onRow, byOthers), byIndex: or(byName.byIndex, byOthers) }
}

const inGroup = (group: MemberQuery['group']) =>
  group && (group === 'suspended' ? isNotNull(users.suspendedAt) : eq(users.role, group))

export async function listMembers({ db, clock }: Context, { q, group, cursor }: MemberQuery) {
  const { items, nextCursor } = await paginateMatches(db.select().from(users), {
    where: inGroup(group),
    matching: quoting(db, q),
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
