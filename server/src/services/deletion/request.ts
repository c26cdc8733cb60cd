import { and, eq } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import type { Database } from '../../db/database'
import { logins, signInLinks, users } from '../../db/schema/accounts'
import { files } from '../../db/schema/files'
import { chatMessages } from '../../db/schema/live'
import { questions } from '../../db/schema/questions'
import { findUser } from '../accounts/accounts'
import { leaveCommunity } from '../community/removal'
import { isActiveAdmin, lockStaff } from '../console/roles'
import { removeUnusedFiles } from '../files/sweep'
import { freeSeats } from '../live/seats'
import { removeQuestions } from '../questions/asking'
import { releaseClaims } from '../questions/inbox'

/** Takes away all that other members can see of her, or that she keeps from them. */
export async function withdraw(tx: Database, userId: string) {
  await leaveCommunity(tx, userId)
  await removeQuestions(tx, eq(questions.userId, userId))
  await releaseClaims(tx, userId)
  await freeSeats(tx, userId)
  await tx.delete(chatMessages).where(eq(chatMessages.userId, userId))
}

/** What an admin uploaded for the catalogue is the platform's, and stays. */
export async function removeHerImages(ctx: Context, userId: string) {
  const hers = await ctx.db
    .select({ key: files.key })
    .from(files)
    .where(and(eq(files.uploaderId, userId), eq(files.purpose, 'post_image')))
  await removeUnusedFiles(
    ctx,
    hers.map(({ key }) => key),
  )
}

/** Asking again changes nothing, and does not put her erasure off. */
export async function requestDeletion(ctx: Context, userId: string) {
  const user = await ctx.db.transaction(async (tx) => {
    await lockStaff(tx)
    const { role, deletionRequestedAt } = await findUser(tx, userId)
    const [user] = await tx
      .update(users)
      .set({ deletionRequestedAt: deletionRequestedAt ?? ctx.clock.now() })
      .where(eq(users.id, userId))
      .returning()
    if (role === 'admin' && (await tx.$count(users, isActiveAdmin)) === 0) {
      throw new Refusal('conflict', 'You are the last admin. Make someone else an admin first.')
    }

    await tx.delete(logins).where(eq(logins.userId, userId))
    await tx.delete(signInLinks).where(eq(signInLinks.userId, userId))
    await withdraw(tx, userId)
    return found(user, 'account')
  })

  ctx.wake('stop-renewals')
  // She is signed out by now and could not ask again. Erasure makes up for a failure here.
  await removeHerImages(ctx, userId).catch((err: unknown) =>
    ctx.log.warn({ err }, 'Her images could not be removed yet'),
  )
  return user
}
