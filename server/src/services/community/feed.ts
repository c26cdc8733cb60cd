import type { PageQuery } from '@wlj/contract/pages'
import { and, eq, getTableColumns, ne, or, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import type { Database } from '../../db/database'
import { paginate } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { likes, posts } from '../../db/schema/community'
import { person } from '../accounts/people'
import { notBlocked } from './blocks'

export const notDeleted = ne(posts.state, 'deleted')

/** A hidden post stays in its author's feed, marked, so that she knows where it went. */
const shownTo = (readerId: string) =>
  and(
    notDeleted,
    or(eq(posts.state, 'visible'), eq(posts.userId, readerId)),
    notBlocked(posts.userId, readerId),
  )

const postsFor = (db: Database, readerId: string) =>
  db
    .select({
      ...getTableColumns(posts),
      author: person,
      mine: eq(posts.userId, readerId).mapWith(Boolean),
      // Not EXISTS, which PostgreSQL may answer by reading every like that she ever gave.
      liked: sql<boolean>`coalesce((select true from ${likes}
        where ${likes.postId} = ${posts.id} and ${likes.userId} = ${readerId}), false)`,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.userId))

const newestPosts = (db: Database, readerId: string, where: SQL | undefined, { cursor }: PageQuery) =>
  paginate(postsFor(db, readerId), {
    where,
    by: [posts.createdAt, posts.id],
    direction: 'desc',
    timeOf: (post) => post.createdAt,
    cursor,
  })

export const listFeed = ({ db }: Context, readerId: string, query: PageQuery) =>
  newestPosts(db, readerId, shownTo(readerId), query)

export const listOwnPosts = ({ db }: Context, userId: string, query: PageQuery) =>
  newestPosts(db, userId, and(eq(posts.userId, userId), notDeleted), query)

export async function findPost(db: Database, readerId: string, id: string, among = shownTo(readerId)) {
  const [post] = await postsFor(db, readerId).where(and(eq(posts.id, id), among))
  return found(post, 'post')
}

/** Holds a post that she can see. Whatever changes its likes or comments takes this lock first. */
export async function lockPost(tx: Database, readerId: string, id: string) {
  const [post] = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), shownTo(readerId)))
    .for('no key update', { of: posts })
  return found(post, 'post')
}
