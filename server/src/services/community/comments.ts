import type { CommentEdit, CommentInput } from '@wlj/contract/community'
import type { PageQuery } from '@wlj/contract/pages'
import { and, eq, getTableColumns } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import type { Database } from '../../db/database'
import { paginate } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { comments, posts } from '../../db/schema/community'
import { person } from '../accounts/people'
import { writeOnce } from '../authoring'
import { notBlocked } from './blocks'
import { findPost, lockPost } from './feed'
import { removeComments } from './removal'

const commentsFor = (db: Database, readerId: string) =>
  db
    .select({
      ...getTableColumns(comments),
      author: person,
      mine: eq(comments.userId, readerId).mapWith(Boolean),
    })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.userId))

const findComment = async (db: Database, readerId: string, id: string) =>
  found((await commentsFor(db, readerId).where(eq(comments.id, id)))[0], 'comment')

const hers = (userId: string, id: string) => and(eq(comments.id, id), eq(comments.userId, userId))

export async function listComments({ db }: Context, readerId: string, postId: string, { cursor }: PageQuery) {
  await findPost(db, readerId, postId)
  return paginate(commentsFor(db, readerId), {
    where: and(eq(comments.postId, postId), notBlocked(comments.userId, readerId)),
    by: [comments.createdAt, comments.id],
    direction: 'asc',
    timeOf: (comment) => comment.createdAt,
    cursor,
  })
}

export const listOwnComments = ({ db }: Context, userId: string, { cursor }: PageQuery) =>
  paginate(commentsFor(db, userId), {
    where: eq(comments.userId, userId),
    by: [comments.createdAt, comments.id],
    direction: 'desc',
    timeOf: (comment) => comment.createdAt,
    cursor,
  })

export async function addComment(
  { db, clock }: Context,
  userId: string,
  postId: string,
  input: CommentInput,
) {
  const comment = { ...input, postId, userId, createdAt: clock.now() }
  const id = await writeOnce(db, comments, comment, async (tx) => {
    const { commentCount } = await lockPost(tx, userId, postId)
    await tx
      .update(posts)
      .set({ commentCount: commentCount + 1 })
      .where(eq(posts.id, postId))
    return tx.insert(comments).values(comment).returning()
  })
  return findComment(db, userId, id)
}

export async function editComment({ db, clock }: Context, userId: string, id: string, { text }: CommentEdit) {
  const [edited] = await db
    .update(comments)
    .set({ text, editedAt: clock.now() })
    .where(hers(userId, id))
    .returning()
  return findComment(db, userId, found(edited, 'comment').id)
}

export async function deleteComment({ db }: Context, userId: string, id: string) {
  const [removed] = await db.transaction((tx) => removeComments(tx, hers(userId, id)))
  found(removed, 'comment')
}
