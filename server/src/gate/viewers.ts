import type { Role } from '@wlj/contract/account'
import DataLoader from 'dataloader'
import { eq, sql } from 'drizzle-orm'
import type { Database } from '../db/database'
import { logins, users } from '../db/schema/accounts'
import { installation } from '../db/schema/operations'
import { subscriptions } from '../db/schema/subscriptions'
import type { Terms } from './verdict'

/** Whoever holds a login, as the database has her at this request. */
export interface Viewer {
  loginHash: string
  loginExpiresAt: Date
  userId: string
  role: Role
  storeAccountId: string
  suspendedAt: Date | null
  deletionRequestedAt: Date | null
  subscriptions: (Terms & { id: string })[]
  /** Read in the same trip, so that a cached page is never older than the request. */
  catalogueVersion: number
}

export type ViewerReader = (loginHash: string) => Promise<Viewer | undefined>

/**
 * Requests that arrive in one turn of the event loop share one query. Nothing is cached,
 * and the query starts after the last of them arrived, so each sees the database afresh.
 */
export function createViewerReader(db: Database): ViewerReader {
  const query = db
    .select({
      loginHash: logins.tokenHash,
      loginExpiresAt: logins.expiresAt,
      userId: users.id,
      role: users.role,
      storeAccountId: users.storeAccountId,
      suspendedAt: users.suspendedAt,
      deletionRequestedAt: users.deletionRequestedAt,
      catalogueVersion: sql`(select ${installation.catalogueVersion} from ${installation})`.mapWith(Number),
      subscription: {
        id: subscriptions.id,
        storeState: subscriptions.storeState,
        expiresAt: subscriptions.expiresAt,
        autoRenews: subscriptions.autoRenews,
        replaced: subscriptions.replaced,
      },
    })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(sql`${logins.tokenHash} = any(${sql.placeholder('hashes')})`)
    .prepare('viewers')

  async function readAll(hashes: readonly string[]) {
    const viewers = new Map<string, Viewer>()
    for (const { subscription, ...person } of await query.execute({ hashes })) {
      const viewer = viewers.get(person.loginHash) ?? { ...person, subscriptions: [] }
      if (subscription) viewer.subscriptions.push(subscription)
      viewers.set(person.loginHash, viewer)
    }
    return hashes.map((hash) => viewers.get(hash))
  }

  const loader = new DataLoader(readAll, { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate })
  return (loginHash) => loader.load(loginHash)
}
