import { after, DAY } from '@wlj/contract/time'
import { eq, lt } from 'drizzle-orm'
import { hash, randomBytes } from 'node:crypto'
import type { Context } from '../../core/context'
import type { Database } from '../../db/database'
import { logins } from '../../db/schema/accounts'
import type { Viewer } from '../../gate/viewers'

const loginLife = 30 * DAY

export const newToken = () => randomBytes(32).toString('base64url')

/** Only hashes are stored, so a copy of the database signs nobody in. */
export const hashToken = (token: string) => hash('sha256', token, 'hex')

export async function createLogin(db: Database, userId: string, now: Date) {
  const token = newToken()
  await db.insert(logins).values({ tokenHash: hashToken(token), userId, expiresAt: after(now, loginLife) })
  return token
}

/** Slides the expiry on, once a day at most. Her request does not wait for the write. */
export function keepLoginAlive({ db, clock, log }: Context, { loginHash, loginExpiresAt }: Viewer) {
  const expiresAt = after(clock.now(), loginLife)
  if (expiresAt.getTime() - loginExpiresAt.getTime() < DAY) return
  db.update(logins)
    .set({ expiresAt })
    .where(eq(logins.tokenHash, loginHash))
    .catch((err: unknown) => log.warn({ err }, 'A login could not be extended'))
}

export async function endLogin(db: Database, loginHash: string) {
  await db.delete(logins).where(eq(logins.tokenHash, loginHash))
}

export async function forgetExpiredLogins(db: Database, now: Date) {
  await db.delete(logins).where(lt(logins.expiresAt, now))
}
