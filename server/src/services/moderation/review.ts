import type { ReportedParams } from '@wlj/contract/moderation'
import { eq } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import { comments, posts } from '../../db/schema/community'
import { questions } from '../../db/schema/questions'
import { removePost } from '../community/posts'
import { removeComments } from '../community/removal'
import { removeQuestions } from '../questions/asking'
import { forgetReports, lockTarget } from './reports'

/** Keeps it, and clears its reports: it takes three new ones to hide a post again. */
export const restore = ({ db }: Context, { targetType, id }: ReportedParams) =>
  db.transaction(async (tx) => {
    await lockTarget(tx, { targetType, targetId: id })
    await forgetReports(tx, [id])
    if (targetType === 'post') await tx.update(posts).set({ state: 'visible' }).where(eq(posts.id, id))
  })

/** The same as its author deleting it. */
export async function remove(ctx: Context, { targetType, id }: ReportedParams) {
  if (targetType === 'post') return removePost(ctx, eq(posts.id, id))
  const [removed] = await ctx.db.transaction((tx) =>
    targetType === 'comment'
      ? removeComments(tx, eq(comments.id, id))
      : removeQuestions(tx, eq(questions.id, id)),
  )
  found(removed, targetType)
}
