import type { UseQueryResult } from '@tanstack/react-query'
import { useStanding, useVerdict } from '@/src/gate/hooks'
import { lockOf } from '@/src/services/pages'

/**
 * A query's data, unless it is a gated answer from the cache that the verdict does not bear out.
 * So a member never sees yesterday's locks, and nobody sees paid content on an old verdict.
 */
export function useShown<Data>(
  query: Pick<UseQueryResult<Data>, 'data' | 'isFetchedAfterMount' | 'isError'>,
) {
  const verdict = useVerdict()
  const locked = lockOf(query.data)
  // With no verdict to be had, the room's own answer is the only word there is.
  const fresh = useStanding() === 'unheard' || (query.isFetchedAfterMount && !query.isError)
  return locked === undefined || fresh || verdict === (locked ? 'locked' : 'open') ? query.data : undefined
}
