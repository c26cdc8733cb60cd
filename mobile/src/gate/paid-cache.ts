import type { Query, QueryClient } from '@tanstack/react-query'
import { lockOf } from '@/src/services/pages'

const isPaid = (query: Query) => query.meta?.paid === true || lockOf(query.state.data) !== undefined
const inFlight = (query: Query) => query.state.fetchStatus === 'fetching'

/** Drops paid content, and any answer on its way that may hold some. Rooms on screen fetch their previews. */
export const dropPaidContent = (client: QueryClient) =>
  client.resetQueries({ predicate: (query) => isPaid(query) && lockOf(query.state.data) !== true })

/** Drops previews and refusals, so that every room opens without a restart. */
export const dropPreviews = (client: QueryClient) =>
  client.resetQueries({
    predicate: (query) =>
      isPaid(query) &&
      (lockOf(query.state.data) ??
        (query.state.data === undefined && (inFlight(query) || query.state.status === 'error'))),
  })
