import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm'
import { union } from 'drizzle-orm/pg-core'
import { isAnyOf, type Database } from '../../db/database'
import { comments, likes, posts } from '../../db/schema/community'
import { forgetReports } from '../moderation/reports'
import { notDeleted } from './feed'

/** In the order of their ids, so that two removals can never each wait for the other. */
const lockPosts = (tx: Database, which: SQL) =>
  tx.select({ id: posts.id }).from(posts).where(which).orderBy(posts.id).for('no key update')

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id)

/** Empties posts and takes their comments, likes and reports. Returns them as they were. */
export async function removePosts(tx: Database, which: SQL | undefined) {
  const removed = await tx
    .select({ id: posts.id, imageKeys: posts.imageKeys })
    .from(posts)
    .where(and(which, notDeleted))
    .for('no key update')
  const ids = idsOf(removed)

  await tx
    .update(posts)
    .set({ state: 'deleted', text: '', imageKeys: [], likeCount: 0, commentCount: 0 })
    .where(isAnyOf(posts.id, ids))
  await tx.delete(likes).where(isAnyOf(likes.postId, ids))
  const replies = await tx
    .delete(comments)
    .where(isAnyOf(comments.postId, ids))
    .returning({ id: comments.id })
  await forgetReports(tx, [...ids, ...idsOf(replies)])
  return removed
}

export async function removeComments(tx: Database, which: SQL | undefined) {
  const perPost = tx
    .select({ postId: comments.postId, gone: count().as('gone') })
    .from(comments)
    .where(which)
    .groupBy(comments.postId)
    .as('per_post')
  await lockPosts(tx, inArray(posts.id, tx.select({ id: perPost.postId }).from(perPost)))
  await tx
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} - ${perPost.gone}` })
    .from(perPost)
    .where(eq(posts.id, perPost.postId))

  const removed = await tx.delete(comments).where(which).returning({ id: comments.id })
  await forgetReports(tx, idsOf(removed))
  return removed
}

/** Takes away her posts, comments and likes, and leaves the counts on other women's posts right. */
export async function leaveCommunity(tx: Database, userId: string) {
  const liked = () => tx.select({ id: likes.postId }).from(likes).where(eq(likes.userId, userId))
  const touched = union(
    liked(),
    tx.select({ id: comments.postId }).from(comments).where(eq(comments.userId, userId)),
    tx.select({ id: posts.id }).from(posts).where(eq(posts.userId, userId)),
  )
  await lockPosts(tx, inArray(posts.id, touched))

  await removePosts(tx, eq(posts.userId, userId))
  await removeComments(tx, eq(comments.userId, userId))
  const unliked = await tx.delete(likes).where(eq(likes.userId, userId)).returning({ id: likes.postId })
  await tx
    .update(posts)
    .set({ likeCount: sql`${posts.likeCount} - 1` })
    .where(isAnyOf(posts.id, idsOf(unliked)))
}
