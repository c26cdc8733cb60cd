import type { Role } from '@wlj/contract/account'
import { eq, sql } from 'drizzle-orm'
import { batched, batchKeys } from '../db/batching'
import { only, type Database } from '../db/database'
import { jsonRows } from '../db/json-rows'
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

const loginsPerQuery = 200

/** Requests that arrive together share one query, which starts after the last of them arrived. */
export function createViewerReader(db: Database): ViewerReader {
  const { id, storeState, expiresAt, autoRenews, replaced } = subscriptions
  const fields = {
    person: {
      loginHash: logins.tokenHash,
      loginExpiresAt: logins.expiresAt,
      userId: users.id,
      role: users.role,
      storeAccountId: users.storeAccountId,
      suspendedAt: users.suspendedAt,
      deletionRequestedAt: users.deletionRequestedAt,
    },
    subscription: { id, storeState, expiresAt, autoRenews, replaced },
  }
  const asking = sql`${logins}
    join ${users} on ${eq(users.id, logins.userId)}
    left join ${subscriptions} on ${eq(subscriptions.userId, users.id)}
    where ${logins.tokenHash} = any(${batchKeys('hashes', 'text')})`
  const query = db
    .select({ rows: jsonRows(fields, asking), catalogueVersion: installation.catalogueVersion })
    .from(installation)
    .prepare('viewers')

  return batched(loginsPerQuery, async (hashes: readonly string[]) => {
    const { rows, catalogueVersion } = only(await query.execute({ hashes }))
    const viewers = new Map<string, Viewer>()
    for (const { person, subscription } of rows) {
      const viewer: Viewer =
        viewers.get(person.loginHash) ?? Object.assign(person, { subscriptions: [], catalogueVersion })
      // Null for a woman who has none.
      if (subscription.id) viewer.subscriptions.push(subscription)
      viewers.set(person.loginHash, viewer)
    }
    return hashes.map((hash) => viewers.get(hash))
  })
}
