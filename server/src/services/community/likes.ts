import { and, eq } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { likes, posts } from '../../db/schema/community'
import { lockPost } from './feed'

export const setLiked = ({ db }: Context, userId: string, postId: string, liked: boolean) =>
  db.transaction(async (tx) => {
    const post = await lockPost(tx, userId, postId)
    const changed = liked
      ? await tx.insert(likes).values({ postId, userId }).onConflictDoNothing().returning()
      : await tx
          .delete(likes)
          .where(and(eq(likes.postId, postId), eq(likes.userId, userId)))
          .returning()

    const likeCount = post.likeCount + (liked ? changed.length : -changed.length)
    await tx.update(posts).set({ likeCount }).where(eq(posts.id, postId))
    return { liked, likeCount }
  })
