import { profileLimits, type ProfileInput } from '@wlj/contract/account'
import { eq, sql } from 'drizzle-orm'
import { randomInt } from 'node:crypto'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import { only, type Database } from '../../db/database'
import { users } from '../../db/schema/accounts'
import type { Identity } from './identity'
import { createLogin } from './logins'

/** No 0, O, 1 or I, since she may read it out. */
const codeLetters = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'

export const newSupportCode = () =>
  Array.from({ length: 8 }, () => codeLetters[randomInt(codeLetters.length)]).join('')

export async function findOrCreateUser(db: Database, { subject, email, name, role }: Identity, now: Date) {
  const displayName = [...(name ?? '')].slice(0, profileLimits.displayName).join('')
  return only(
    await db
      .insert(users)
      .values({ googleSub: subject, email, displayName, role, supportCode: newSupportCode(), createdAt: now })
      .onConflictDoUpdate({
        target: users.googleSub,
        set: { email: sql`coalesce(excluded.email, ${users.email})` },
      })
      .returning(),
  )
}

export async function signIn({ db, clock, identity }: Context, idToken: string) {
  const user = await findOrCreateUser(db, await identity.identify(idToken), clock.now())
  return { token: await createLogin(db, user.id, clock.now()), role: user.role, userId: user.id }
}

export async function findUser(db: Database, userId: string) {
  const [user] = await db.select().from(users).where(eq(users.id, userId))
  return found(user, 'account')
}

export async function saveProfile(db: Database, userId: string, profile: ProfileInput) {
  const [user] = await db.update(users).set(profile).where(eq(users.id, userId)).returning()
  return found(user, 'account')
}
