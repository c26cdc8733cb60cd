import { reportsToHide, type ReportInput } from '@wlj/contract/moderation'
import { and, eq, ne } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import { isAnyOf, only, type Database } from '../../db/database'
import { comments, posts, reports } from '../../db/schema/community'
import { questions } from '../../db/schema/questions'

const targets = {
  post: { table: posts, standing: ne(posts.state, 'deleted') },
  comment: { table: comments, standing: undefined },
  question: { table: questions, standing: ne(questions.state, 'removed') },
}

/** Holds what is being reported or reviewed, so that its reports are counted one at a time. */
export async function lockTarget(tx: Database, { targetType, targetId }: Omit<ReportInput, 'reason'>) {
  const { table, standing } = targets[targetType]
  const [target] = await tx
    .select({ authorId: table.userId })
    .from(table)
    .where(and(eq(table.id, targetId), standing))
    .for('no key update')
  return found(target, targetType)
}

/** An account has one report on a thing; reporting it again only changes her reason. */
export const report = ({ db, clock }: Context, reporterId: string, input: ReportInput) =>
  db.transaction(async (tx) => {
    const { targetType, targetId, reason } = input
    const { authorId } = await lockTarget(tx, input)
    if (authorId === reporterId) throw new Refusal('conflict', `You cannot report your own ${targetType}.`)

    const saved = only(
      await tx
        .insert(reports)
        .values({ ...input, reporterId, createdAt: clock.now() })
        .onConflictDoUpdate({ target: [reports.targetId, reports.reporterId], set: { reason } })
        .returning(),
    )
    if (
      targetType === 'post' &&
      (await tx.$count(reports, eq(reports.targetId, targetId))) >= reportsToHide
    ) {
      await tx.update(posts).set({ state: 'hidden' }).where(eq(posts.id, targetId))
    }
    return saved
  })

export async function forgetReports(tx: Database, targetIds: string[]) {
  await tx.delete(reports).where(isAnyOf(reports.targetId, targetIds))
}
