import { linkLifeMinutes } from '@wlj/contract/admin/sign-in'
import { after, MINUTE } from '@wlj/contract/time'
import { and, eq, lte } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { Refusal } from '../../core/errors'
import type { Database } from '../../db/database'
import { signInLinks, users } from '../../db/schema/accounts'
import { createLogin, hashToken, newToken } from '../accounts/logins'
import { isActiveAdmin } from './roles'

/** The token is in the fragment, which a browser never sends: no proxy logs it and no link preview spends it. */
export async function issueLink(db: Database, userId: string, origin: string, now: Date) {
  const token = newToken()
  await db.delete(signInLinks).where(lte(signInLinks.expiresAt, now))
  await db
    .insert(signInLinks)
    .values({ tokenHash: hashToken(token), userId, expiresAt: after(now, linkLifeMinutes * MINUTE) })
  return new URL(`/console/#link=${token}`, origin).href
}

export function redeemLink({ db, clock }: Context, linkToken: string) {
  const now = clock.now()
  return db.transaction(async (tx) => {
    const [link] = await tx
      .delete(signInLinks)
      .where(eq(signInLinks.tokenHash, hashToken(linkToken)))
      .returning()
    const works =
      link && link.expiresAt > now && (await tx.$count(users, and(eq(users.id, link.userId), isActiveAdmin)))
    if (!works) throw new Refusal('unauthenticated', 'This link has been used, or has expired.')
    return { token: await createLogin(tx, link.userId, now), role: 'admin' as const, userId: link.userId }
  })
}
