import { profileLimits, type Role } from '@wlj/contract/account'
import { and, eq, isNull, sql } from 'drizzle-orm'
import type { Context } from '../../core/context'
import { found, Refusal } from '../../core/errors'
import { only, type Database } from '../../db/database'
import { users, type User } from '../../db/schema/accounts'
import { findUser, newSupportCode } from '../accounts/accounts'

export const isActiveAdmin = and(
  eq(users.role, 'admin'),
  isNull(users.suspendedAt),
  isNull(users.deletionRequestedAt),
)

/** Changes to staff go one at a time, or two admins could demote each other at once. */
export const lockStaff = (tx: Database) => tx.execute(sql`select pg_advisory_xact_lock(hashtext('staff'))`)

function changeAccount(db: Database, userId: string, change: Partial<Pick<User, 'role' | 'suspendedAt'>>) {
  return db.transaction(async (tx) => {
    await lockStaff(tx)
    const [user] = await tx.update(users).set(change).where(eq(users.id, userId)).returning()
    found(user, 'account')
    if ((await tx.$count(users, isActiveAdmin)) === 0) {
      throw new Refusal('conflict', 'This is the last admin. Make someone else an admin first.')
    }
  })
}

export const setRole = ({ db }: Context, userId: string, role: Role) => changeAccount(db, userId, { role })

export async function setSuspended({ db, clock }: Context, userId: string, suspended: boolean) {
  const { suspendedAt } = await findUser(db, userId)
  await changeAccount(db, userId, { suspendedAt: suspended ? (suspendedAt ?? clock.now()) : null })
}

/** The operator's way back in, so it also lifts a suspension. */
export const makeAdmin = (db: Database, userId: string) =>
  db.update(users).set({ role: 'admin', suspendedAt: null }).where(eq(users.id, userId))

/** Promotes the account with this address, or creates one. */
export function appointAdmin(db: Database, email: string, now: Date) {
  return db.transaction(async (tx) => {
    await lockStaff(tx)
    const holders = await tx
      .select()
      .from(users)
      .where(and(sql`lower(${users.email}) = lower(${email})`, isNull(users.deletionRequestedAt)))

    const admin = holders.find((holder) => holder.role === 'admin')
    // An address can change hands, and guessing would give the console to a stranger.
    if (!admin && holders.length > 1) {
      throw new Refusal(
        'conflict',
        `${holders.length} accounts have the address ${email}. Make a link for another address, and promote the right one under Members.`,
      )
    }
    const user = admin ?? holders[0]
    if (user) {
      await makeAdmin(tx, user.id)
      return { userId: user.id, change: admin ? 'none' : 'promoted' } as const
    }

    const displayName = email.slice(0, Math.min(email.indexOf('@'), profileLimits.displayName))
    const created = await tx
      .insert(users)
      .values({ email, displayName, role: 'admin', supportCode: newSupportCode(), createdAt: now })
      .returning()
    return { userId: only(created).id, change: 'created' } as const
  })
}
