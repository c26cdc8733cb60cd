import type { PageQuery } from '@wlj/contract/pages'
import type { Context } from '../../core/context'
import { paginate } from '../../db/paging'
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import { users } from '../../db/schema/accounts'
import { liveSessions } from '../../db/schema/live'

const withHost = {
  ...getTableColumns(liveSessions),
  hostName: sql<string>`coalesce(${users.displayName}, '')`,
}

export const listSessions = ({ db }: Context, { cursor }: PageQuery) =>
  paginate(db.select(withHost).from(liveSessions).leftJoin(users, eq(users.id, liveSessions.hostId)), {
    where: inArray(liveSessions.state, ['scheduled', 'live']),
    by: [liveSessions.startsAt, liveSessions.id],
    direction: 'asc',
    timeOf: (session) => session.startsAt,
    cursor,
  })
