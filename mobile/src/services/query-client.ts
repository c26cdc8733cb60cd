import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'
import { DAY, SECOND } from '@wlj/contract/time'
import { failedWith } from './api-error'
import { reportFailure } from './failures'

export type QueryTraits = {
  /** Keep it on the phone, for offline starts. Of a paged list, the first page is kept. */
  persist?: boolean
  /** It can hold paid content, so a lock drops it. */
  paid?: boolean
  /** The screen reports failures itself; show no toast. */
  quiet?: boolean
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryTraits
    mutationMeta: Pick<QueryTraits, 'quiet'>
  }
}

/** Each login gets a client of its own, so a late answer can never reach the next person's screens. */
export function createQueryClient() {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      // `always`: fail when offline rather than pause, so that she is told.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: 30 * SECOND,
        gcTime: 7 * DAY,
      },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // The Offline banner and the "no longer here" screen already say these.
        if (query.meta?.quiet || failedWith(error, 'offline', 'not_found')) return
        reportFailure(error, () =>
          client.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' }),
        )
      },
    }),
    mutationCache: new MutationCache({
      onError(error, variables, _result, mutation) {
        // A second failure comes back through this same handler.
        if (!mutation.meta?.quiet)
          reportFailure(error, () => mutation.execute(variables).catch(() => undefined))
      },
    }),
  })
  return client
}
