import type { Query, QueryClient } from '@tanstack/react-query'
import { answersIn, lockOf } from '@/src/services/pages'

/** A list can straddle a change of verdict, with some pages open and some locked. */
const locksIn = (query: Query) => answersIn(query.state.data).map(lockOf)

const isGated = (query: Query) => query.meta?.paid === true || lockOf(query.state.data) !== undefined

const holdsPaidContent = (query: Query) => locksIn(query).some((locked) => locked !== true)
const holdsPreviews = (query: Query) => locksIn(query).includes(true)

/** Asked for, or refused, under the verdict before. */
const isUnsettled = ({ state }: Query) => state.fetchStatus === 'fetching' || state.status === 'error'

/**
 * Drops what the verdict contradicts: paid content on a lock, previews on an unlock. Screens that are
 * showing fetch again. At launch nothing has `changed`, so requests on their way are left to finish.
 */
export function matchCacheTo(
  client: QueryClient,
  { locked, changed }: { locked: boolean; changed: boolean },
) {
  const contradicts = locked ? holdsPaidContent : holdsPreviews
  return client.resetQueries({
    predicate: (query) => isGated(query) && (contradicts(query) || (changed && isUnsettled(query))),
  })
}
