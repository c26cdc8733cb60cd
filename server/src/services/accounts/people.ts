import { sql } from 'drizzle-orm'
import { users } from '../../db/schema/accounts'

/** An account can have no name until Profile setup is done. */
export const shownName = sql<string>`coalesce(nullif(${users.displayName}, ''), 'A member')`

/** The columns of a `Person`. */
export const person = {
  id: users.id,
  displayName: shownName,
  headline: users.headline,
  country: users.country,
}
