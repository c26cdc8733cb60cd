import { communityLimits, type PostEdit, type PostInput } from '@wlj/contract/community'
import { and, eq, type SQL } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import { posts } from '../../db/schema/community'
import { keepDailyLimit, writeOnce } from '../authoring'
import { attachFiles } from '../files/files'
import { removeUnusedFiles } from '../files/sweep'
import { findPost, notDeleted } from './feed'
import { removePosts } from './removal'

const dailyLimit = {
  table: posts,
  perDay: communityLimits.postsPerDay,
  refusal: `You can create at most ${communityLimits.postsPerDay} posts a day.`,
}

const hers = (userId: string, id: string) => and(eq(posts.id, id), eq(posts.userId, userId), notDeleted)

export async function createPost(ctx: Context, userId: string, input: PostInput) {
  const post = { ...input, userId, createdAt: ctx.clock.now() }
  const id = await writeOnce(ctx.db, posts, post, async (tx) => {
    await keepDailyLimit(tx, dailyLimit, userId, post.createdAt)
    await attachFiles({ ...ctx, db: tx }, input.imageKeys, {
      field: 'imageKeys',
      purpose: 'post_image',
      uploaderId: userId,
    })
    return tx.insert(posts).values(post).returning()
  })
  return findPost(ctx.db, userId, id, eq(posts.userId, userId))
}

/** Editing leaves a hidden post hidden. */
export async function editPost({ db, clock }: Context, userId: string, id: string, edit: PostEdit) {
  const [edited] = await db
    .update(posts)
    .set({ ...edit, editedAt: clock.now() })
    .where(hers(userId, id))
    .returning()
  return findPost(db, userId, found(edited, 'post').id)
}

/** Takes its images and comments with it. */
export async function removePost(ctx: Context, which: SQL | undefined) {
  const [removed] = await ctx.db.transaction((tx) => removePosts(tx, which))
  await removeUnusedFiles(ctx, found(removed, 'post').imageKeys)
}

export const deletePost = (ctx: Context, userId: string, id: string) => removePost(ctx, hers(userId, id))
