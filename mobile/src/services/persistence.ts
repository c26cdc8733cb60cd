import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import type { Storage } from '@/src/platform/storage'
import { isPaged } from './pages'

const storageKey = 'queries'
/** Change it when a persisted answer changes shape. */
const cacheVersion = '1'
/** Android cannot read back a stored value over 2 MB. */
const mostQueries = 40
const writeDelay = 200

type SavedQuery = PersistedClient['clientState']['queries'][number]

/** Saved as a stale success, so that it shows at once and is fetched again whatever the phone's date. */
function forNextStart(query: SavedQuery): SavedQuery {
  const { data } = query.state
  const firstPage = isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data
  return {
    ...query,
    state: {
      ...query.state,
      data: firstPage,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  }
}

function trimmed(client: PersistedClient): PersistedClient {
  // Details go before lists and her profile do, and older ones first.
  const rank = ({ state, queryKey }: SavedQuery) => Number(isPaged(state.data) || queryKey.length === 1)
  const queries = [...client.clientState.queries]
    .sort((a, b) => rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, mostQueries)
  return { ...client, clientState: { mutations: [], queries: queries.map(forNextStart) } }
}

/** Keeps the queries marked `persist` in one account's storage. */
export function persistenceIn(storage: Storage): Omit<PersistQueryClientOptions, 'queryClient'> {
  let unwritten: PersistedClient | null = null

  function write() {
    // A full disk costs her the offline copy and nothing else.
    if (unwritten) storage.set(storageKey, trimmed(unwritten)).catch(() => undefined)
    unwritten = null
  }

  return {
    buster: cacheVersion,
    maxAge: Infinity,
    dehydrateOptions: {
      // A refetch that failed offline must not cost her the copy she had.
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    persister: {
      restoreClient: () => storage.get<PersistedClient>(storageKey),
      removeClient: () => storage.remove(storageKey),
      persistClient(client) {
        if (!unwritten) setTimeout(write, writeDelay)
        unwritten = client
      },
    },
  }
}
