import type { PageQuery } from '@wlj/contract/pages'
import { and, eq, isNull, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import { paginate } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { blocks } from '../../db/schema/community'
import { shownName } from '../accounts/people'

/** A block works both ways: neither sees the other, so neither can reply to the other. */
export const notBlocked = (authorId: PgColumn, readerId: string) =>
  sql`${authorId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${readerId}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${readerId})`

export async function block({ db, clock }: Context, blockerId: string, blockedId: string) {
  const [row] = await db.select({ id: users.id }).from(users).where(eq(users.id, blockedId))
  if (found(row, 'member').id === blockerId) throw new Refusal('conflict', 'You cannot block yourself.')
  await db.insert(blocks).values({ blockerId, blockedId, createdAt: clock.now() }).onConflictDoNothing()
}

export async function unblock({ db }: Context, blockerId: string, blockedId: string) {
  await db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
}

export const listBlocked = ({ db }: Context, blockerId: string, { cursor }: PageQuery) =>
  paginate(
    db
      .select({ id: users.id, displayName: shownName, blockedAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId)),
    {
      where: and(eq(blocks.blockerId, blockerId), isNull(users.deletionRequestedAt)),
      by: [blocks.createdAt, blocks.blockedId],
      direction: 'desc',
      timeOf: (blocked) => blocked.blockedAt,
      cursor,
    },
  )
