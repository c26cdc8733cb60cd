import type { PageQuery } from '@wlj/contract/pages'
import type { Context } from '../../core/context'
import { paginate } from '../../db/paging'
import { eq, getTableColumns } from 'drizzle-orm'
import { users } from '../../db/schema/accounts'
import { posts } from '../../db/schema/community'

const withAuthor = {
  ...getTableColumns(posts),
  author: { id: users.id, displayName: users.displayName, headline: users.headline },
}

export const listPosts = ({ db }: Context, { cursor }: PageQuery) =>
  paginate(db.select(withAuthor).from(posts).innerJoin(users, eq(users.id, posts.userId)), {
    where: eq(posts.state, 'visible'),
    by: [posts.createdAt, posts.id],
    direction: 'desc',
    timeOf: (post) => post.createdAt,
    cursor,
  })
